// What hangs from a job. The records of work that closed long ago are fetched when the job is opened.
import type { RecordOf } from '@crm/contract/table';
import { addDays } from '@crm/domain/calendar';
import { MIRRORED_DAYS } from '@crm/domain/jobs/records';
import type { Job } from '@crm/domain/jobs/records';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/api/client';
import { errorMessage } from '@/api/errors';
import { everyPage } from '@/api/every-page';
import { queryClient } from '@/api/query-client';
import { queueDeletion } from '@/offline/record-writes';
import { getRecord, useRecords } from '@/offline/records';
import { useToday } from '@/session/company';

const lists = {
  visits: 'listVisits',
  tasks: 'listTasks',
  photos: 'listPhotos',
  documents: 'listDocuments',
  expenses: 'listExpenses',
} as const;

type Kind = keyof typeof lists;
type OnJob = RecordOf<Kind>;

export interface OlderRecords {
  loading: boolean;
  error: string | null;
  retry: () => void;
}

const olderKey = (kind: Kind, jobId: string | null) => ['older-job-records', kind, jobId];

async function fetchOlder(kind: Kind, jobId: string): Promise<OnJob[]> {
  const all = await everyPage<OnJob>(({ query }) => api[lists[kind]]({ query: { ...query, jobId } }));
  return all.filter(({ id }) => !getRecord(kind, id));
}

export function useJobRecords<Name extends Kind>(kind: Name, job: Job) {
  const mirrored = useRecords(kind) as OnJob[];
  const today = useToday();
  const { data, error, isLoading, refetch } = useQuery({
    queryKey: olderKey(kind, job.id),
    queryFn: () => fetchOlder(kind, job.id),
    enabled: job.createdAt < addDays(today, 1 - MIRRORED_DAYS),
  });
  const all = [...(data?.filter(({ id }) => !getRecord(kind, id)) ?? []), ...mirrored];
  const older: OlderRecords = {
    loading: isLoading,
    error: error && !data ? errorMessage(error) : null,
    retry: () => void refetch(),
  };
  return { records: all.filter(({ jobId }) => jobId === job.id) as RecordOf<Name>[], older };
}

export async function deleteJobRecord(
  kind: Kind,
  { id, jobId }: OnJob,
  { label, mediaKey }: { label: string; mediaKey?: string | null },
): Promise<void> {
  await queueDeletion(kind, { id, label, mediaKey });
  queryClient.setQueryData<OnJob[]>(olderKey(kind, jobId), (older) =>
    older?.filter((other) => other.id !== id),
  );
}
