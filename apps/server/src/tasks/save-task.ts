import { mayAssignTask, NO_TASK_TEXT } from '@crm/domain/tasks/records';
import type { TaskInput } from '@crm/domain/tasks/records';
import { demand } from '../context';
import type { StaffContext } from '../context';
import { insertRow, updateRow } from '../db/rows';
import { forbidden, invalid } from '../http/refusal';
import { assignToJob } from '../jobs/access';
import { jobSource } from '../jobs/source';
import { assertNotDeleted } from '../sync/deleted';
import { findForPut, getRow } from '../sync/source';
import { assertActiveMembers } from '../team/members';
import { taskSource } from './source';
import { tasks } from './tables';
import type { TaskRow } from './tables';

export async function saveTask(ctx: StaffContext, id: string, input: TaskInput): Promise<TaskRow> {
  const before = await findForPut(ctx, taskSource, id);
  if (!before) await assertNotDeleted(ctx, taskSource, id);
  const { jobId, text, done = false, assigneeId = null } = { ...before, ...input };
  const onlyTicks = before && text === before.text && assigneeId === before.assigneeId;
  if (!onlyTicks) demand(ctx, 'tasks.edit');
  if (!jobId) throw invalid('Choose a job', 'jobId');
  if (before && jobId !== before.jobId) throw invalid('A task cannot move to another job', 'jobId');
  const job = await getRow(ctx, jobSource, jobId);
  if (!text) throw invalid(NO_TASK_TEXT, 'text');

  if (assigneeId && assigneeId !== before?.assigneeId) {
    await assertActiveMembers(ctx, [assigneeId], 'assigneeId');
    if (!mayAssignTask(ctx.member, job, assigneeId)) throw forbidden();
    await assignToJob(ctx, jobId, [assigneeId]);
  }

  const details = { text, done, assigneeId };
  return before ? updateRow(ctx.tx, tasks, id, details) : insertRow(ctx.tx, tasks, { id, jobId, ...details });
}
