import type { Job } from '@crm/domain/jobs/records';
import { formatMoney } from '@crm/domain/money';
import { router } from 'expo-router';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { IconBadge } from '@/components/IconBadge';
import { IconLine } from '@/components/IconLine';
import { PendingChip } from '@/components/PendingChip';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useTeam } from '@/team/hooks/useTeam';
import { useClientOf } from '../hooks/useJobs';
import { JobStatusChip } from './JobStatusChip';

export function JobCard({ job }: { job: Job }) {
  const client = useClientOf(job);
  const crew = useTeam().filter(({ id }) => job.assignedMemberIds.includes(id));
  return (
    <Card style={{ flexGrow: 1 }} onPress={() => router.push(`/jobs/${job.id}`)}>
      <Row gap="md">
        <IconBadge name="briefcase-outline" />
        <Stack grow gap="none">
          <Text variant="heading" numberOfLines={2}>
            {job.title}
          </Text>
          {job.contractValue && (
            <Text variant="caption" color="muted">
              {formatMoney(job.contractValue)} before tax
            </Text>
          )}
        </Stack>
        <JobStatusChip status={job.status} />
      </Row>
      <Divider />
      <Stack gap="sm">
        <IconLine icon="account-outline" text={client?.name} />
        <IconLine icon="map-marker-outline" text={job.address} />
        <IconLine icon="account-hard-hat-outline" text={crew.map(({ name }) => name).join(', ')} />
        <PendingChip collection="jobs" id={job.id} />
      </Stack>
    </Card>
  );
}
