import { router } from 'expo-router';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { JobStatusChip } from '@/jobs/components/JobStatusChip';
import { ShowOlder } from '@/jobs/components/ShowOlder';
import { useJobsOfClient } from '../hooks/useClients';

export function JobsCard({ clientId }: { clientId: string }) {
  const jobs = useJobsOfClient(clientId);
  return (
    <Card flush={jobs.length > 0} title="Jobs">
      {jobs.length === 0 && (
        <Text color="muted">No current or recent jobs. One starts when this client signs an estimate.</Text>
      )}
      {jobs.map(({ id, title, address, status }) => (
        <ListRow
          key={id}
          divider
          title={title}
          subtitle={address}
          trailing={<JobStatusChip status={status} />}
          onPress={() => router.push(`/jobs/${id}`)}
        />
      ))}
      <ShowOlder />
    </Card>
  );
}
