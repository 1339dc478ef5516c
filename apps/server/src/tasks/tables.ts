import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, syncedColumns, syncedKeys } from '../db/columns';
import { jobs } from '../jobs/tables';
import { members } from '../team/tables';

export const tasks = pgTable(
  'tasks',
  {
    ...syncedColumns(),
    jobId: uuid().notNull(),
    text: text().notNull(),
    done: boolean().notNull(),
    assigneeId: uuid(),
  },
  (table) => [
    ...syncedKeys(table),
    index().on(table.companyId, table.createdAt, table.id),
    index().on(table.companyId, table.jobId),
    belongsTo('tasks_job', table, table.jobId, jobs),
    belongsTo('tasks_assignee', table, table.assigneeId, members),
  ],
);

export type TaskRow = typeof tasks.$inferSelect;
