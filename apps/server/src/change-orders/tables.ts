import type { ChangeOrderStatus } from '@crm/domain/change-orders/records';
import type { Line } from '@crm/domain/estimates/content';
import type { TaxShare } from '@crm/domain/estimates/schedule';
import { index, integer, jsonb, numeric, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, instant, syncedColumns, syncedKeys } from '../db/columns';
import { jobs } from '../jobs/tables';
import { members } from '../team/tables';

export const changeOrders = pgTable(
  'change_orders',
  {
    ...syncedColumns(),
    jobId: uuid().notNull(),
    authorId: uuid().notNull(),
    number: integer().notNull(),
    description: text().notNull(),
    lines: jsonb().$type<Line[]>().notNull(),
    mediaKeys: text().array().notNull(),
    daysAdded: integer().notNull(),
    amount: numeric().notNull(),
    taxes: jsonb().$type<TaxShare[]>().notNull(),
    total: numeric().notNull(),
    status: text().$type<ChangeOrderStatus>().notNull().default('draft'),
    sentAt: instant(),
    decidedAt: instant(),
    decidedFromIp: text(),
    declineReason: text(),
  },
  (table) => [
    ...syncedKeys(table),
    unique().on(table.companyId, table.jobId, table.number),
    index().on(table.companyId, table.createdAt, table.id),
    belongsTo('change_orders_job', table, table.jobId, jobs),
    belongsTo('change_orders_author', table, table.authorId, members),
  ],
);

export type ChangeOrderRow = typeof changeOrders.$inferSelect;
