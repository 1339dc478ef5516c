import { dayIn, formatDay } from '@crm/domain/calendar';
import { describeDays } from '@crm/domain/change-orders/records';
import type { Job } from '@crm/domain/jobs/records';
import { formatMoney } from '@crm/domain/money';
import { router } from 'expo-router';
import { useCan } from '@/authorization/useCan';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { ListRow } from '@/components/ListRow';
import { PendingChip } from '@/components/PendingChip';
import { PersonCard } from '@/components/PersonCard';
import { Text } from '@/components/Text';
import { useRecord } from '@/offline/records';
import { useCompany } from '@/session/company';
import { useClientOf } from '../hooks/useJobs';
import { CrewCard } from './CrewCard';
import { JobStatusChip } from './JobStatusChip';
import { OwedBanner } from './OwedBanner';
import { PortalCard } from './PortalCard';
import { ProfitCard } from './ProfitCard';
import { RatingCard } from './RatingCard';
import { StatusCard } from './StatusCard';

export function OverviewTab({ job }: { job: Job }) {
  const client = useClientOf(job);
  const { timezone } = useCompany();
  const manages = useCan('jobs.manage');
  const seesProfit = useCan('invoices');
  const dayOf = (at: string | null) => at && formatDay(dayIn(at, timezone));

  return (
    <>
      <OwedBanner job={job} />
      <PersonCard
        person={client ?? { name: 'Client' }}
        chips={
          <>
            <JobStatusChip status={job.status} />
            <PendingChip collection="jobs" id={job.id} />
          </>
        }
      >
        <Fact label="Address" value={job.address} />
        <Fact label="Signed" value={dayOf(job.createdAt)} />
        <Fact label="Completed" value={dayOf(job.completedAt)} />
        <Fact label="Change orders" value={describeDays(job.daysAdded)} />
      </PersonCard>
      {job.rating && <RatingCard rating={job.rating} />}
      {manages && <StatusCard job={job} />}
      {job.contractValue && (
        <Card flush>
          <ListRow
            icon="file-sign"
            title="Contract value"
            subtitle="Before tax, with approved change orders"
            trailing={
              <Text variant="heading" color="brandText">
                {formatMoney(job.contractValue)}
              </Text>
            }
          />
          <RelatedRows job={job} />
        </Card>
      )}
      {seesProfit && <ProfitCard job={job} />}
      <CrewCard job={job} />
      <PortalCard job={job} />
    </>
  );
}

function RelatedRows({ job: { estimateId, clientId } }: { job: Job }) {
  const estimate = useRecord('estimates', estimateId);
  return (
    <>
      {estimate && (
        <ListRow
          divider
          icon="file-document-outline"
          tone="purple"
          title={`Signed estimate ${estimate.number ?? ''}`}
          onPress={() => router.push(`/estimates/${estimate.id}`)}
        />
      )}
      <ListRow
        divider
        icon="card-account-details-outline"
        tone="pink"
        title="Client record"
        onPress={() => router.push(`/clients/${clientId}`)}
      />
    </>
  );
}
