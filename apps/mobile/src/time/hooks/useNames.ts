import { useWithHistory } from '@/jobs/hooks/useHistory';
import { useRecords } from '@/offline/records';
import { NO_JOB } from '../wording';

export function useNames() {
  const members = new Map(useRecords('members').map(({ id, name }) => [id, name]));
  const jobs = new Map(useWithHistory('jobs').map(({ id, title }) => [id, title]));
  return {
    memberName: (id: string) => members.get(id) ?? 'Team member',
    // The job closed long ago, or the member is no longer on it.
    jobTitle: (id: string | null) => (id ? (jobs.get(id) ?? 'An earlier job') : NO_JOB),
  };
}
