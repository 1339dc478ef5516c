import { whyNotStatus } from '@crm/domain/jobs/records';
import type { JobInput, JobStatus } from '@crm/domain/jobs/records';
import type { StaffContext } from '../context';
import { conflict } from '../http/refusal';
import { requestReview } from '../ratings/request-review';
import { cancelVisitsOfJob, releaseMember } from '../visits/follow-changes';
import { setAssignees } from './access';
import { billMilestones } from './bill-milestones';
import { saveJob } from './rows';
import type { JobRow } from './tables';

async function changeStatus(ctx: StaffContext, before: JobRow, status: JobStatus): Promise<JobRow> {
  const refusal = whyNotStatus(before.status, status);
  if (refusal) throw conflict('job_closed', refusal);
  const at = ctx.now.toISOString();
  const job = await saveJob(ctx, before.id, {
    status,
    statusChanges: [...before.statusChanges, { status, at }],
    completedAt: status === 'completed' ? at : null,
  });
  if (status === 'cancelled') await cancelVisitsOfJob(ctx, job.id);
  if (status !== 'completed') return job;
  const billed = await billMilestones(ctx, job, () => true);
  await requestReview(ctx, job.id);
  return billed;
}

export async function updateJob(ctx: StaffContext, before: JobRow, input: JobInput): Promise<JobRow> {
  const { status, assignedMemberIds, title, address } = input;
  let job = before;
  if (title !== undefined || address !== undefined) job = await saveJob(ctx, job.id, { title, address });
  if (assignedMemberIds) job = await setAssignees(ctx, job, assignedMemberIds);
  for (const memberId of before.assignedMemberIds) {
    if (!job.assignedMemberIds.includes(memberId)) await releaseMember(ctx, memberId, job.id);
  }
  if (status && status !== job.status) job = await changeStatus(ctx, job, status);
  return job;
}
