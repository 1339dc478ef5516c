import type { Task } from '@crm/domain/tasks/records';

/** Oldest first, done or not, so that a tick moves nothing under the finger. */
export const inTaskOrder = (tasks: readonly Task[]): Task[] =>
  [...tasks].sort((a, b) => a.createdAt.localeCompare(b.createdAt) || a.id.localeCompare(b.id));
