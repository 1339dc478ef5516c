import { Loading } from '@/components/Loading';
import { RetryBanner } from '@/components/RetryBanner';
import type { OlderRecords } from '../hooks/job-records';

/** Shows only on an old job, while what the device does not keep is on its way or out of reach. */
export function OlderRecordsNote({ noun, older }: { noun: string; older: OlderRecords }) {
  if (older.loading) return <Loading label={`Loading older ${noun}…`} />;
  if (!older.error) return null;
  return (
    <RetryBanner
      tone="warning"
      title={`Older ${noun} may be missing`}
      message={older.error}
      onRetry={older.retry}
    />
  );
}
