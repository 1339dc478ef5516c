import type { TimeEntry } from '@crm/domain/time/records';
import { needsReview } from '@crm/domain/time/rules';
import { useRecords } from '@/offline/records';
import { useNow } from '@/session/useNow';

/** From every week, oldest first. */
export function useEntriesToReview(): TimeEntry[] {
  const now = useNow();
  return useRecords('timeEntries')
    .filter((entry) => needsReview(entry, now))
    .sort((a, b) => a.clockIn.localeCompare(b.clockIn));
}
