import type { Estimate } from '@crm/domain/estimates/records';
import { useMemo } from 'react';
import { matchesQuery } from '@/components/matches-query';
import { newestFirst } from '@/components/newest-first';
import { useRecords } from '@/offline/records';
import { recipientOf } from '../../shared/useRecipient';

const byId = <Item extends { id: string }>(items: readonly Item[]) =>
  new Map<string | null, Item>(items.map((item) => [item.id, item]));

/** The estimates on this device, newest first, and those among them that match the search. */
export function useEstimateRows(query: string): { all: Estimate[]; found: Estimate[] } {
  const estimates = useRecords('estimates');
  const leads = useRecords('leads');
  const clients = useRecords('clients');
  const all = useMemo(() => newestFirst(estimates), [estimates]);

  const found = useMemo(() => {
    if (query.trim() === '') return all;
    const [leadsById, clientsById] = [byId(leads), byId(clients)];
    return all.filter(({ number, title, leadId, clientId }) => {
      const { name, address } = recipientOf(leadsById.get(leadId), clientsById.get(clientId));
      return matchesQuery(query, [`#${number ?? ''}`, title, name, address]);
    });
  }, [all, leads, clients, query]);

  return { all, found };
}
