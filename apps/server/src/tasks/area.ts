import { endpoints } from '@crm/contract/areas/tasks';
import { and } from 'drizzle-orm';
import { defineArea } from '../area';
import { eqIfGiven } from '../db/rows';
import { listPage } from '../sync/list-page';
import { getRow, removeVisibleRow } from '../sync/source';
import { saveTask } from './save-task';
import { taskSource as source } from './source';
import { tasks } from './tables';

export const area = defineArea(endpoints, {
  sources: [source],
  handlers: {
    listTasks(ctx, { query }) {
      const { jobId, assigneeId } = query;
      const where = and(eqIfGiven(tasks.jobId, jobId), eqIfGiven(tasks.assigneeId, assigneeId));
      return listPage(ctx, source, query, { where, order: { by: tasks.createdAt } });
    },
    getTask: (ctx, { params }) => getRow(ctx, source, params.id),
    putTask: (ctx, { params, body }) => saveTask(ctx, params.id, body),
    async deleteTask(ctx, { params }) {
      await removeVisibleRow(ctx, source, params.id);
      return { ok: true };
    },
  },
});
