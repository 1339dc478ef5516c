import { useMemo } from 'react';
import { newestFirst } from '@/components/newest-first';
import { useRecords } from '@/offline/records';
import type { NewEstimate } from '../../editor/hooks/useCreateEstimate';
import { recipientOf, type Recipient } from '../../shared/useRecipient';

export type Whom = Pick<NewEstimate, 'leadId' | 'clientId'>;

export interface Person extends Recipient {
  id: string;
  kind: 'Lead' | 'Client' | 'Lost lead';
  whom: Whom;
}

/** Open leads from the newest, then clients by name, then lost leads. A won lead is listed as its client. */
export function usePeople(): Person[] {
  const leads = useRecords('leads');
  const clients = useRecords('clients');
  return useMemo(() => {
    const asLeads = newestFirst(leads)
      .filter(({ stage, clientId }) => stage !== 'won' || clientId === null)
      .map((lead): Person => ({
        ...recipientOf(lead, undefined),
        id: lead.id,
        kind: lead.stage === 'lost' ? 'Lost lead' : 'Lead',
        whom: { leadId: lead.id },
      }));
    const asClients = clients
      .filter(({ archived }) => !archived)
      .sort((a, b) => a.name.localeCompare(b.name))
      .map((client): Person => ({
        ...recipientOf(undefined, client),
        id: client.id,
        kind: 'Client',
        whom: { clientId: client.id },
      }));
    return [
      ...asLeads.filter(({ kind }) => kind === 'Lead'),
      ...asClients,
      ...asLeads.filter(({ kind }) => kind === 'Lost lead'),
    ];
  }, [leads, clients]);
}
