import type { PhotoPhase } from '@crm/domain/photos/records';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, instant, syncedColumns, syncedKeys } from '../db/columns';
import { jobs } from '../jobs/tables';
import { members } from '../team/tables';

export const photos = pgTable(
  'photos',
  {
    ...syncedColumns(),
    jobId: uuid().notNull(),
    key: text().notNull(),
    phase: text().$type<PhotoPhase>().notNull(),
    clientVisible: boolean().notNull().default(false),
    takenAt: instant().notNull(),
    byMemberId: uuid().notNull(),
  },
  (table) => [
    ...syncedKeys(table),
    index().on(table.companyId, table.jobId),
    index().on(table.companyId, table.createdAt, table.id),
    belongsTo('photos_job', table, table.jobId, jobs),
    belongsTo('photos_member', table, table.byMemberId, members),
  ],
);
