import type { ExpenseCategory } from '@crm/domain/expenses/records';
import { date, index, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, syncedColumns, syncedKeys } from '../db/columns';
import { jobs } from '../jobs/tables';
import { members } from '../team/tables';

export const expenses = pgTable(
  'expenses',
  {
    ...syncedColumns(),
    jobId: uuid().notNull(),
    memberId: uuid().notNull(),
    category: text().$type<ExpenseCategory>().notNull(),
    amount: numeric().notNull(),
    date: date().notNull(),
    vendor: text(),
    receiptKey: text(),
    accountingId: text(),
  },
  (table) => [
    ...syncedKeys(table),
    index().on(table.companyId, table.jobId),
    index().on(table.companyId, table.date, table.id),
    belongsTo('expenses_job', table, table.jobId, jobs),
    belongsTo('expenses_member', table, table.memberId, members),
  ],
);

export type ExpenseRow = typeof expenses.$inferSelect;
