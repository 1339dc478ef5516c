import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, syncedColumns, syncedKeys } from '../db/columns';
import { jobs } from '../jobs/tables';

export const documents = pgTable(
  'documents',
  {
    ...syncedColumns(),
    jobId: uuid().notNull(),
    name: text().notNull(),
    key: text().notNull(),
    mime: text().notNull(),
    priced: boolean().notNull(),
    clientVisible: boolean().notNull().default(false),
  },
  (table) => [
    ...syncedKeys(table),
    index().on(table.companyId, table.jobId),
    index().on(table.companyId, table.createdAt, table.id),
    belongsTo('documents_job', table, table.jobId, jobs),
  ],
);
