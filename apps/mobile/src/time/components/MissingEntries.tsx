import { MIRRORED_TIME_DAYS } from '@crm/domain/time/records';
import { errorMessage } from '@/api/errors';
import { ErrorState } from '@/components/ErrorState';
import { Loading } from '@/components/Loading';
import type { Entries } from '../hooks/useTimeEntries';

/** Stands in for totals that would be too low without the server's older entries. */
export function MissingEntries({ error, retry }: NonNullable<Entries['missing']>) {
  if (!error) return <Loading label="Loading older time…" />;
  const title = `Time from over ${MIRRORED_TIME_DAYS} days ago didn’t load`;
  return <ErrorState title={title} message={errorMessage(error)} onRetry={retry} />;
}
