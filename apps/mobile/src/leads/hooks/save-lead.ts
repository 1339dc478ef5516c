import type { Lead, LeadInput } from '@crm/domain/people/leads';
import { changedFields } from '@/components/changed-fields';
import { newStamps, queueChanges, queueNew } from '@/offline/record-writes';
import { getMember } from '@/session/company';

/** Resolves to the new lead's id. */
export async function addLead(body: LeadInput & { name: string }): Promise<string> {
  const record: Lead = {
    ...newStamps(),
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
  await queueNew('leads', { record, body, label: `New lead ${body.name}` });
  return record.id;
}

export async function changeLead(lead: Lead, values: LeadInput): Promise<void> {
  const { id, name } = lead;
  await queueChanges('leads', { id, changes: changedFields(lead, values), label: `Changes to lead ${name}` });
}
