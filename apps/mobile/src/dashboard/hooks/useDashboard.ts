import type { Dashboard } from '@crm/contract/areas/dashboard';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { api } from '@/api/client';
import { keepLastKnown, readLastKnown } from '@/offline/last-known';
import { useRecords } from '@/offline/records';
import { useToday } from '@/session/company';
import { useSession } from '@/session/session';

/** The server's figures, or the last ones it gave while it is out of reach. */
export function useDashboard() {
  const key = `dashboard/${useSession(({ identity }) => identity?.member?.id)}`;
  const kept = useQuery({
    queryKey: [key, 'kept'],
    queryFn: () => readLastKnown<Dashboard>(key),
    staleTime: Infinity,
  });
  const { data, error, refetch } = useQuery({
    queryKey: [key],
    queryFn: async ({ signal }) => {
      const known = { value: await api.getDashboard(), at: new Date().toISOString() };
      if (!signal.aborted) keepLastKnown(key, known);
      return known;
    },
  });

  // Whatever moves a figure also changes one of these.
  const [estimates, jobs, invoices] = [useRecords('estimates'), useRecords('jobs'), useRecords('invoices')];
  const today = useToday();
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) void refetch();
  }, [focused, estimates, jobs, invoices, today, refetch]);

  const known = data ?? kept.data;
  return { figures: known?.value, asOf: known?.at, error: kept.isPending ? null : error, refetch };
}
