import type { Lead, LeadInput } from '@crm/domain/people/leads';
import { changedFields } from '@/components/changed-fields';
import { newId } from '@/offline/ids';
import { enqueue } from '@/offline/outbox';
import { getMember } from '@/session/company';

/** Resolves to the new lead's id. */
export async function addLead(body: LeadInput & { name: string }): Promise<string> {
  const id = newId();
  const now = new Date().toISOString();
  const create: Lead = {
    id,
    createdAt: now,
    updatedAt: now,
    phone: null,
    email: null,
    address: null,
    source: null,
    notes: null,
    stage: 'new',
    lostReason: null,
    nextFollowUpAt: null,
    followUpsSent: 0,
    clientId: null,
    ownerMemberId: getMember().id,
    ...body,
  };
  await enqueue(
    'putLead',
    { params: { id }, body },
    { label: `New lead ${body.name}`, effects: [{ collection: 'leads', id, create }] },
  );
  return id;
}

export async function changeLead(lead: Lead, values: LeadInput): Promise<void> {
  const { id, name } = lead;
  const body = changedFields(lead, values);
  if (Object.keys(body).length === 0) return;
  await enqueue(
    'putLead',
    { params: { id }, body },
    { label: `Changes to lead ${name}`, effects: [{ collection: 'leads', id, patch: body }] },
  );
}
