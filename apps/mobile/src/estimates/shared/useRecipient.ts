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

export function recipientOf(lead: Lead | undefined, client: Client | undefined): Recipient {
  return {
    name: client?.name ?? lead?.name ?? 'the client',
    email: client?.email ?? lead?.email ?? null,
    phone: client?.phone ?? lead?.phone ?? null,
    address: lead?.address ?? client?.addresses[0] ?? null,
  };
}

/** Whom an estimate is for. */
export function useRecipient(whom: Partial<Pick<EstimateSummary, 'leadId' | 'clientId'>> | undefined) {
  return recipientOf(useRecord('leads', whom?.leadId), useRecord('clients', whom?.clientId));
}
