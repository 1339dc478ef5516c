import * as z from 'zod';
import * as f from '../fields';
import { can } from '../permissions';
import type { Role } from '../permissions';

export const MAX_TASK_LENGTH = 2000;
export const NO_TASK_TEXT = 'Say what needs doing';

export const taskForm = z.object({
  text: f.text(MAX_TASK_LENGTH).trim().min(1, NO_TASK_TEXT),
  assigneeId: f.id.nullable(),
});

export const taskInput = taskForm.extend({ jobId: f.id, done: z.boolean() }).partial();
export type TaskInput = z.infer<typeof taskInput>;

export const task = z.object({
  ...f.recordFields,
  jobId: f.out.text,
  text: f.out.text,
  done: z.boolean(),
  assigneeId: f.out.maybeText,
});
export type Task = z.infer<typeof task>;

/** A task brings its assignee onto the job, so only those who assign jobs may look beyond its crew. */
export const mayAssignTask = (
  member: { id: string; role: Role },
  job: { assignedMemberIds: readonly string[] },
  assigneeId: string,
): boolean =>
  can(member.role, 'jobs.manage') || assigneeId === member.id || job.assignedMemberIds.includes(assigneeId);
