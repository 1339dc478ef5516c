import type { Task, TaskInput } from '@crm/domain/tasks/records';
import { changedFields } from '@/components/changed-fields';
import { deleteJobRecord } from '@/jobs/hooks/job-records';
import { newId } from '@/offline/ids';
import { enqueue } from '@/offline/outbox';

export function addTask(body: Pick<Task, 'jobId' | 'text' | 'assigneeId'>): Promise<void> {
  const id = newId();
  const now = new Date().toISOString();
  const create = { id, createdAt: now, updatedAt: now, done: false, ...body };
  return enqueue(
    'putTask',
    { params: { id }, body },
    { label: `New task “${body.text}”`, effects: [{ collection: 'tasks', id, create }] },
  );
}

export async function changeTask(task: Task, values: TaskInput): Promise<void> {
  const { id, text } = task;
  const body = changedFields(task, values);
  if (Object.keys(body).length === 0) return;
  await enqueue(
    'putTask',
    { params: { id }, body },
    { label: `Changes to task “${text}”`, effects: [{ collection: 'tasks', id, patch: body }] },
  );
}

export const deleteTask = (task: Task): Promise<void> =>
  deleteJobRecord('tasks', task, { label: `Delete task “${task.text}”` });
