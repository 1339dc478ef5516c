// The mirror starts without work that closed long ago. That is fetched on request, and kept only in memory.
import type { RecordOf } from '@crm/contract/table';
import { addDays } from '@crm/domain/calendar';
import { MIRRORED_DAYS } from '@crm/domain/jobs/records';
import { can } from '@crm/domain/permissions';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/api/client';
import { everyPage } from '@/api/every-page';
import { useRecords } from '@/offline/records';
import { useCompany, useMember, useToday } from '@/session/company';

type Historic = 'jobs' | 'invoices' | 'changeOrders';
type History = { [Name in Historic]: RecordOf<Name>[] };

export function useHistory() {
  const { role } = useMember();
  const { createdAt } = useCompany();
  const today = useToday();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['job-history', role],
    enabled: false,
    queryFn: async (): Promise<History> => ({
      jobs: await everyPage(api.listJobs),
      changeOrders: await everyPage(api.listChangeOrders),
      invoices: can(role, 'invoices') ? await everyPage(api.listInvoices) : [],
    }),
  });
  const mayHaveMore = !data && createdAt < addDays(today, -MIRRORED_DAYS);
  return { history: data, mayHaveMore, error, loading: isFetching, load: () => void refetch() };
}

/** The mirror's records, and the older ones once they have been fetched. */
export function useWithHistory<Name extends Historic>(collection: Name): RecordOf<Name>[] {
  const mirrored = useRecords(collection);
  const { history } = useHistory();
  const today = useToday();
  if (!history) return mirrored;
  const held = new Set(mirrored.map(({ id }) => id));
  // A recent record that the mirror lacks has been deleted, or is no longer this member's.
  const isOld = ({ id, updatedAt }: RecordOf<Name>) =>
    !held.has(id) && updatedAt < addDays(today, 1 - MIRRORED_DAYS);
  return [...mirrored, ...history[collection].filter(isOld)];
}
