import type { Task, TaskInput } from '@crm/domain/tasks/records';
import { changedFields } from '@/components/changed-fields';
import { deleteJobRecord } from '@/jobs/hooks/job-records';
import { newStamps, queueChanges, queueNew } from '@/offline/record-writes';

export function addTask(body: Pick<Task, 'jobId' | 'text' | 'assigneeId'>): Promise<void> {
  const record = { ...newStamps(), done: false, ...body };
  return queueNew('tasks', { record, body, label: `New task “${body.text}”` });
}

export async function changeTask(task: Task, values: TaskInput): Promise<void> {
  const { id, text } = task;
  await queueChanges('tasks', {
    id,
    changes: changedFields(task, values),
    label: `Changes to task “${text}”`,
  });
}

export const deleteTask = (task: Task): Promise<void> =>
  deleteJobRecord('tasks', task, { label: `Delete task “${task.text}”` });
