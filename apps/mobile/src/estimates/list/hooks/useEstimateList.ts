import { useMemo } from 'react';
import { newestFirst } from '@/components/newest-first';
import { useFilteredList } from '@/components/useFilteredList';
import { useRecords } from '@/offline/records';
import { useToday } from '@/session/company';
import { statusLooks, statusToday } from '../../shared/EstimateStatusChip';
import { recipientOf } from '../../shared/useRecipient';
import { filters, passes } from '../filters';

const looks = { all: { label: 'All' }, open: { label: 'Open' }, ...statusLooks };

function useById<Item extends { id: string }>(items: readonly Item[]) {
  return useMemo(() => new Map<string | null, Item>(items.map((item) => [item.id, item])), [items]);
}

/** The estimates on this device, newest first. */
export function useEstimateList() {
  const estimates = useRecords('estimates');
  const leads = useById(useRecords('leads'));
  const clients = useById(useRecords('clients'));
  const today = useToday();
  return useFilteredList({
    items: useMemo(() => newestFirst(estimates), [estimates]),
    filters,
    labelOf: (filter) => looks[filter].label,
    isWithin: (estimate, filter) => passes(statusToday(estimate, today), filter),
    wordsOf({ number, title, leadId, clientId }) {
      const { name, address } = recipientOf(leads.get(leadId), clients.get(clientId));
      return [`#${number ?? ''}`, title, name, address];
    },
  });
}
