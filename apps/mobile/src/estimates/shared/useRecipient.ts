import type { EstimateSummary } from '@crm/domain/estimates/records';
import type { Client } from '@crm/domain/people/clients';
import type { Lead } from '@crm/domain/people/leads';
import { useRecord } from '@/offline/records';

export interface Recipient {
  name: string;
  email: string | null;
  phone: string | null;
  address: string | null;
}

/** A lead's details come first, as they do when the server sends. */
export function recipientOf(lead: Lead | undefined, client: Client | undefined): Recipient {
  return {
    name: lead?.name ?? client?.name ?? 'the client',
    email: lead?.email ?? client?.email ?? null,
    phone: lead?.phone ?? client?.phone ?? null,
    address: lead?.address ?? client?.addresses[0] ?? null,
  };
}

/** Whom an estimate is for. */
export function useRecipient(whom: Partial<Pick<EstimateSummary, 'leadId' | 'clientId'>> | undefined) {
  const lead = useRecord('leads', whom?.leadId);
  return recipientOf(lead, useRecord('clients', whom?.clientId ?? lead?.clientId));
}
