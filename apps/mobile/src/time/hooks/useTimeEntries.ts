// The mirror holds recent time. Whatever reaches further back is fetched, and kept only in memory.
import type { CallInput } from '@crm/contract/client';
import { addDays, dayIn } from '@crm/domain/calendar';
import type { Day } from '@crm/domain/calendar';
import type { Job } from '@crm/domain/jobs/records';
import { fallsIn, periodOf } from '@crm/domain/time/hours';
import { MIRRORED_TIME_DAYS } from '@crm/domain/time/records';
import type { TimeEntry } from '@crm/domain/time/records';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/api/client';
import { everyPage } from '@/api/every-page';
import { useRecords } from '@/offline/records';
import { useCompany, useMember, useToday } from '@/session/company';

export interface Entries {
  /** Latest first. */
  entries: TimeEntry[];
  /** Set while older entries are still to come from the server. */
  missing: { error: Error | null; retry: () => void } | null;
}

function useEntries(
  firstDay: Day,
  filter: CallInput<'listTimeEntries'>['query'],
  belongs: (entry: TimeEntry) => boolean,
): Entries {
  const { role } = useMember();
  const mirrored = useRecords('timeEntries');
  const reachesBack = firstDay <= addDays(useToday(), 1 - MIRRORED_TIME_DAYS);
  const { data, error, refetch } = useQuery({
    queryKey: ['time-entries', role, filter],
    enabled: reachesBack,
    queryFn: () => everyPage((page) => api.listTimeEntries({ query: { ...filter, ...page.query } })),
  });
  const latest = new Map([...(data ?? []), ...mirrored].map((entry) => [entry.id, entry]));
  return {
    entries: [...latest.values()].filter(belongs).sort((a, b) => b.clockIn.localeCompare(a.clockIn)),
    missing: reachesBack && !data ? { error, retry: () => void refetch() } : null,
  };
}

export function useWeekEntries(monday: Day): Entries {
  const week = periodOf(monday, 7, useCompany().timezone);
  return useEntries(monday, { from: monday, to: addDays(monday, 6) }, (entry) => fallsIn(entry, week));
}

export function useJobEntries({ id, createdAt }: Job): Entries {
  return useEntries(dayIn(createdAt, useCompany().timezone), { jobId: id }, ({ jobId }) => jobId === id);
}
