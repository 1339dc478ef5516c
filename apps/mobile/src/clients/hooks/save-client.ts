import type { Client, ClientInput } from '@crm/domain/people/clients';
import { api } from '@/api/client';
import { changedFields } from '@/components/changed-fields';
import { newStamps, queueChanges, queueNew } from '@/offline/record-writes';
import { syncNow, whenSent } from '@/offline/sync';

/** Resolves to the new client's id. */
export async function addClient(body: ClientInput & { name: string }): Promise<string> {
  const record: Client = {
    ...newStamps(),
    phone: null,
    email: null,
    addresses: [],
    archived: false,
    ...body,
  };
  await queueNew('clients', { record, body, label: `New client ${body.name}` });
  return record.id;
}

export async function changeClient(client: Client, values: ClientInput): Promise<void> {
  const { id, name } = client;
  await queueChanges('clients', {
    id,
    changes: changedFields(client, values),
    label: `Changes to client ${name}`,
  });
}

export async function deleteClient(id: string): Promise<void> {
  // An edit that arrived after the deletion would be refused, and wait on the Sync screen.
  await whenSent('clients', id);
  await api.deleteClient({ params: { id } });
  void syncNow();
}
