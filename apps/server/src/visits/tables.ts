import type { VisitKind } from '@crm/domain/visits/records';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, instant, syncedColumns, syncedKeys } from '../db/columns';
import { jobs } from '../jobs/tables';
import { leads } from '../people/tables';

export const visits = pgTable(
  'visits',
  {
    ...syncedColumns(),
    jobId: uuid(),
    leadId: uuid(),
    kind: text().$type<VisitKind>().notNull(),
    start: instant().notNull(),
    end: instant().notNull(),
    memberIds: uuid().array().notNull(),
  },
  (table) => [
    ...syncedKeys(table),
    index().on(table.companyId, table.start, table.id),
    index().on(table.companyId, table.jobId),
    index().on(table.companyId, table.leadId),
    belongsTo('visits_job', table, table.jobId, jobs),
    belongsTo('visits_lead', table, table.leadId, leads),
  ],
);

export type VisitRow = typeof visits.$inferSelect;
