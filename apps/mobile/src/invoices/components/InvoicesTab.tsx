import { formatDay } from '@crm/domain/calendar';
import { amountsOf, isUnbilled } from '@crm/domain/jobs/milestones';
import type { JobMilestone } from '@crm/domain/jobs/milestones';
import type { Job } from '@crm/domain/jobs/records';
import { formatMoney, isPositive, sum } from '@crm/domain/money';
import { router } from 'expo-router';
import { useState } from 'react';
import { NEEDS_CONNECTION, useOnline } from '@/api/connection';
import { attempt } from '@/components/attempt';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { confirm } from '@/components/dialog';
import { ListRow } from '@/components/ListRow';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { AmountRow } from '@/jobs/components/AmountRows';
import { OwedBanner } from '@/jobs/components/OwedBanner';
import { billMilestone } from '@/jobs/hooks/job-actions';
import { useInvoices } from '../hooks/useInvoices';
import { InvoiceStatusChip } from './InvoiceStatusChip';
import { TestModeBanner } from './TestModeBanner';

const triggers: Record<JobMilestone['trigger'], string> = {
  on_sign: 'Due on signing',
  manual: 'Billed when you choose',
  on_complete: 'Billed on completion',
  change_order: 'Billed when you choose',
};

function MilestoneRow({ job, milestone }: { job: Job; milestone: JobMilestone }) {
  const online = useOnline();
  const [billing, setBilling] = useState(false);
  const { id, name, trigger, lines } = milestone;
  const { total } = amountsOf(milestone);
  const changes = lines.slice(1).map((line) => `${line.name}: ${formatMoney(line.total)}`);

  async function bill() {
    const message = `An invoice for ${formatMoney(total)} goes to the client.`;
    if (!(await confirm({ title: `Bill “${name}”?`, message, confirmLabel: 'Send invoice' }))) return;
    setBilling(true);
    await attempt(() => billMilestone(job, id), 'Invoice made');
    setBilling(false);
  }

  return (
    <ListRow
      divider
      title={name}
      subtitle={[
        job.status === 'cancelled' ? 'Not billed: the job is cancelled' : triggers[trigger],
        ...changes,
      ].join('\n')}
      trailing={<Text variant="strong">{formatMoney(total)}</Text>}
      action={
        job.status !== 'cancelled' &&
        isPositive(total) && (
          <Button
            label="Bill now"
            aria-label={`Bill ${name} now`}
            variant="soft"
            size="small"
            disabled={!online}
            loading={billing}
            onPress={bill}
          />
        )
      }
    />
  );
}

export function InvoicesTab({ job }: { job: Job }) {
  const invoices = useInvoices()
    .filter(({ jobId }) => jobId === job.id)
    .reverse();
  const unbilled = job.milestones?.filter(isUnbilled) ?? [];
  const online = useOnline();
  return (
    <>
      <TestModeBanner />
      <OwedBanner job={job} />
      <Card title="Invoices" flush={invoices.length > 0}>
        {invoices.length === 0 && <Text color="muted">Nothing has been billed on this job.</Text>}
        {invoices.map((invoice) => (
          <ListRow
            key={invoice.id}
            divider
            title={`Invoice ${invoice.number}`}
            subtitle={`${invoice.title}, due ${formatDay(invoice.dueDate)}`}
            trailing={
              <Stack gap="xs" align="flex-end">
                <Text variant="strong">{formatMoney(invoice.total)}</Text>
                <InvoiceStatusChip invoice={invoice} />
              </Stack>
            }
            onPress={() => router.push(`/invoices/${invoice.id}`)}
          />
        ))}
      </Card>
      {unbilled.length > 0 && (
        <Card flush title="Still to bill" action={!online && <Chip label={NEEDS_CONNECTION} />}>
          {unbilled.map((milestone) => (
            <MilestoneRow key={milestone.id} job={job} milestone={milestone} />
          ))}
        </Card>
      )}
      <Card>
        <AmountRow label="Paid" amount={sum(invoices.map(({ paid }) => paid))} />
        <AmountRow main label="Balance due" amount={sum(invoices.map(({ balance }) => balance))} />
      </Card>
    </>
  );
}
