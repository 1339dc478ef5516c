import type { Task } from '@crm/domain/tasks/records';
import { useRecords } from '@/offline/records';

/** Oldest first, and a tick moves nothing under the finger. */
export const useTasks = (keep: (task: Task) => boolean): Task[] =>
  useRecords('tasks')
    .filter(keep)
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt) || a.id.localeCompare(b.id));
