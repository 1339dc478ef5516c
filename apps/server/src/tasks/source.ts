import { onVisibleJob } from '../jobs/access';
import { onWorkingJob } from '../jobs/working-set';
import { defineSource } from '../sync/source';
import { tasks } from './tables';

export const taskSource = defineSource('tasks', {
  noun: 'task',
  table: tasks,
  visible: (ctx) => onVisibleJob(ctx, tasks.jobId),
  workingSet: (ctx) => onWorkingJob(ctx, tasks.jobId),
  present: (_ctx, rows) => rows,
});
