import type { Tax } from '@crm/domain/estimates/content';
import { addUp } from '@crm/domain/invoices/amounts';
import type { Amounts } from '@crm/domain/invoices/amounts';
import type { JobMilestone } from '@crm/domain/jobs/milestones';
import type { JobStatus, StatusChange } from '@crm/domain/jobs/records';
import { ZERO } from '@crm/domain/money';
import { index, integer, jsonb, numeric, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, instant, syncedColumns, syncedKeys } from '../db/columns';
import { estimates } from '../estimates/tables';
import { clients } from '../people/tables';
import { members } from '../team/tables';

export const jobs = pgTable(
  'jobs',
  {
    ...syncedColumns(),
    estimateId: uuid().notNull(),
    clientId: uuid().notNull(),
    authorId: uuid().notNull(),
    title: text().notNull(),
    address: text(),
    status: text().$type<JobStatus>().notNull().default('scheduled'),
    statusChanges: jsonb().$type<StatusChange[]>().notNull().default([]),
    completedAt: instant(),
    assignedMemberIds: uuid().array().notNull().default([]),
    daysAdded: integer().notNull().default(0),
    lastChangeOrderNumber: integer().notNull().default(0),
    contractValue: numeric().notNull(),
    taxes: jsonb().$type<Tax[]>().notNull(),
    milestones: jsonb().$type<JobMilestone[]>().notNull(),
    /** The parts of negative change orders that nothing unpaid was left to absorb. */
    surplus: jsonb().$type<Amounts>().notNull().default(addUp([])),
    /** The surplus, less what refunds have paid back. */
    owedToClient: numeric().notNull().default(ZERO),
    accountingId: text(),
  },
  (table) => [
    ...syncedKeys(table),
    unique().on(table.companyId, table.estimateId),
    index().on(table.companyId, table.createdAt, table.id),
    index().on(table.companyId, table.clientId),
    // With the value, so that the dashboard's sum reads only the index.
    index().on(table.companyId, table.status, table.contractValue),
    belongsTo('jobs_estimate', table, table.estimateId, estimates),
    belongsTo('jobs_client', table, table.clientId, clients),
    belongsTo('jobs_author', table, table.authorId, members),
  ],
);

export type JobRow = typeof jobs.$inferSelect;
