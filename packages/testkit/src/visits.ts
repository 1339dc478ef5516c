import type { Client } from '@crm/contract/client';
import type { TaskInput } from '@crm/domain/tasks/records';
import type { VisitInput } from '@crm/domain/visits/records';
import { newId } from './builders';

const HOUR = 3_600_000;

/** Name its `jobId` or `leadId`. It starts in a week and lasts two hours, unless it says otherwise. */
export function addVisit(api: Client, visit: VisitInput) {
  const start = visit.start ?? new Date(Date.now() + 7 * 24 * HOUR).toISOString();
  const end = new Date(Date.parse(start) + 2 * HOUR).toISOString();
  return api.putVisit({ params: { id: newId() }, body: { start, end, ...visit } });
}

export const addTask = (api: Client, task: TaskInput & { jobId: string }) =>
  api.putTask({ params: { id: newId() }, body: { text: 'Protect the floor', ...task } });
