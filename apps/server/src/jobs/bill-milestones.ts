import { isUnbilled } from '@crm/domain/jobs/milestones';
import type { JobMilestone } from '@crm/domain/jobs/milestones';
import type { CompanyContext } from '../context';
import { conflict, notFound } from '../http/refusal';
import { issueInvoice } from '../invoices/issue-invoice';
import { saveJob } from './rows';
import type { JobRow } from './tables';

export function assertNotCancelled({ status }: JobRow): void {
  if (status === 'cancelled')
    throw conflict('job_cancelled', 'This job is cancelled, so nothing more can be billed.');
}

/** Bills, in schedule order, the unbilled milestones that `isDue` picks. */
export async function billMilestones(
  ctx: CompanyContext,
  job: JobRow,
  isDue: (milestone: JobMilestone) => boolean,
): Promise<JobRow> {
  const due = job.milestones.filter((milestone) => isUnbilled(milestone) && isDue(milestone));
  if (due.length === 0) return job;
  assertNotCancelled(job);
  for (const milestone of due) await issueInvoice(ctx, job, milestone);
  const milestones = job.milestones.map((milestone) =>
    due.includes(milestone) ? { ...milestone, state: 'billed' as const } : milestone,
  );
  return saveJob(ctx, job.id, { milestones });
}

/** Billing a milestone twice changes nothing. */
export function billMilestone(ctx: CompanyContext, job: JobRow, milestoneId: string): Promise<JobRow> {
  const milestone = job.milestones.find(({ id }) => id === milestoneId);
  if (!milestone) throw notFound('milestone');
  if (milestone.state === 'written_off') throw conflict('written_off', 'This milestone was written off.');
  return billMilestones(ctx, job, (candidate) => candidate === milestone);
}
