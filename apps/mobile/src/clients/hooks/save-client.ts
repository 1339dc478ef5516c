import type { Client, ClientInput } from '@crm/domain/people/clients';
import { api } from '@/api/client';
import { changedFields } from '@/components/changed-fields';
import { newId } from '@/offline/ids';
import { enqueue } from '@/offline/outbox';
import { syncNow, whenSent } from '@/offline/sync';

/** Resolves to the new client's id. */
export async function addClient(body: ClientInput & { name: string }): Promise<string> {
  const id = newId();
  const now = new Date().toISOString();
  const create: Client = {
    id,
    createdAt: now,
    updatedAt: now,
    phone: null,
    email: null,
    addresses: [],
    archived: false,
    ...body,
  };
  await enqueue(
    'putClient',
    { params: { id }, body },
    { label: `New client ${body.name}`, effects: [{ collection: 'clients', id, create }] },
  );
  return id;
}

export async function changeClient(client: Client, values: ClientInput): Promise<void> {
  const { id, name } = client;
  const body = changedFields(client, values);
  if (Object.keys(body).length === 0) return;
  await enqueue(
    'putClient',
    { params: { id }, body },
    { label: `Changes to client ${name}`, effects: [{ collection: 'clients', id, patch: body }] },
  );
}

export async function deleteClient(id: string): Promise<void> {
  // An edit that arrived after the deletion would bring the client back.
  await whenSent('clients', id);
  await api.deleteClient({ params: { id } });
  void syncNow();
}
