import { unbilledTotal } from '@crm/domain/jobs/milestones';
import { activeStatuses, isActive, jobStatusLabels } from '@crm/domain/jobs/records';
import type { Job, JobStatus } from '@crm/domain/jobs/records';
import { formatMoney, isPositive } from '@crm/domain/money';
import { useState } from 'react';
import { useOnline } from '@/api/connection';
import { attempt } from '@/components/attempt';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirm } from '@/components/dialog';
import { OfflineNote } from '@/components/OfflineNote';
import { Row } from '@/components/Row';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { useCompany } from '@/session/company';
import { changeJob, completeJob } from '../hooks/job-actions';

const options = activeStatuses.map((value) => ({ value, label: jobStatusLabels[value] }));

export function StatusCard({ job }: { job: Job }) {
  const online = useOnline();
  const { reviewRequests } = useCompany();
  const [completing, setCompleting] = useState(false);
  const moveTo = (status: JobStatus) => attempt(() => changeJob(job, { status }));

  async function complete() {
    const left = unbilledTotal(job.milestones ?? []);
    const billing = isPositive(left)
      ? `The remaining ${formatMoney(left)} is invoiced to the client now.`
      : 'Nothing is left to invoice.';
    const message =
      reviewRequests && !job.rating ? `${billing} The client is asked to rate the work.` : billing;
    if (!(await confirm({ title: 'Complete this job?', message, confirmLabel: 'Complete job' }))) return;
    setCompleting(true);
    await attempt(() => completeJob(job), 'Job completed');
    setCompleting(false);
  }

  async function cancel() {
    const agreed = await confirm({
      title: 'Cancel this job?',
      message:
        'Nothing more is billed, and automatic reminders stop. Upcoming visits are cancelled, and the client is told. Invoices already sent stay open until you void them.',
      confirmLabel: 'Cancel job',
      cancelLabel: 'Keep job',
      destructive: true,
    });
    if (agreed) await moveTo('cancelled');
  }

  if (!isActive(job.status)) {
    return (
      <Card
        title="Status"
        action={
          <Button label="Reopen job" variant="secondary" size="small" onPress={() => moveTo('in_progress')} />
        }
      >
        <Text color="muted">
          This job is {jobStatusLabels[job.status].toLowerCase()}. Reopening it changes no invoice.
        </Text>
      </Card>
    );
  }
  return (
    <Card title="Status">
      <Segmented<JobStatus> label="Status" options={options} value={job.status} onChange={moveTo} />
      <Row wrap>
        <Button label="Cancel job" variant="dangerGhost" onPress={cancel} />
        <Button
          grow
          label="Complete job"
          icon="check"
          disabled={!online}
          loading={completing}
          onPress={complete}
        />
      </Row>
      <OfflineNote message="Completing bills the client, so it needs a connection." />
    </Card>
  );
}
