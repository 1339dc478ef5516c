import type { Job } from '@crm/domain/jobs/records';
import { newestFirst } from '@/components/newest-first';
import { useRecord, useRecords } from '@/offline/records';
import { useWithHistory } from './useHistory';

export const useJobs = (): Job[] => newestFirst(useWithHistory('jobs'));

export const useJob = (id: string | undefined): Job | undefined =>
  useWithHistory('jobs').find((job) => job.id === id);

export const useClientOf = (record: { clientId: string } | undefined) =>
  useRecord('clients', record?.clientId);

export function useClientNames(): Map<string, string> {
  return new Map(useRecords('clients').map(({ id, name }) => [id, name]));
}
