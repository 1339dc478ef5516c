import { isActive, jobStatuses, jobStatusLabels } from '@crm/domain/jobs/records';
import { router } from 'expo-router';
import { useCan } from '@/authorization/useCan';
import { EmptyState } from '@/components/EmptyState';
import { FilteredScreen } from '@/components/FilteredScreen';
import { useFilteredList } from '@/components/useFilteredList';
import { JobCard } from '../components/JobCard';
import { ShowOlder } from '../components/ShowOlder';
import { useClientNames, useJobs } from '../hooks/useJobs';

const labels = { all: 'All', active: 'Active', ...jobStatusLabels };

export function JobsScreen() {
  const clientNames = useClientNames();
  const sells = useCan('estimates');
  const list = useFilteredList({
    items: useJobs(),
    filters: ['all', 'active', ...jobStatuses],
    labelOf: (filter) => labels[filter],
    isWithin: ({ status }, filter) =>
      filter === 'all' || (filter === 'active' ? isActive(status) : status === filter),
    wordsOf: ({ title, address, clientId }) => [title, address, clientNames.get(clientId)],
  });

  return (
    <FilteredScreen
      title="Jobs"
      list={list}
      footer={<ShowOlder />}
      renderItem={(job) => <JobCard job={job} />}
      empty={
        <EmptyState
          icon="briefcase-outline"
          title="No jobs yet"
          message={
            sells
              ? 'A job starts when a client signs an estimate.'
              : 'Jobs appear here once the office assigns you.'
          }
          action={
            sells ? { label: 'Go to estimates', onPress: () => router.navigate('/estimates') } : undefined
          }
        />
      }
    />
  );
}
