import { sql } from 'drizzle-orm';
import { boolean, check, index, numeric, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, instant, syncedColumns, syncedKeys } from '../db/columns';
import { jobs } from '../jobs/tables';
import { members } from '../team/tables';

// Written out, because the planner uses a partial index only for a query that repeats its condition.
export const isOpenRow = sql`(clock_out is null and not removed)`;
export const isUnsettledRow = sql`((clock_out is null or flagged) and not removed)`;

export const timeEntries = pgTable(
  'time_entries',
  {
    ...syncedColumns(),
    memberId: uuid().notNull(),
    jobId: uuid(),
    clockIn: instant().notNull(),
    clockOut: instant(),
    /** The member's when the entry was made; null is unknown. */
    hourlyCost: numeric(),
    editedNote: text(),
    editedById: uuid(),
    flagged: boolean().notNull().default(false),
    removed: boolean().notNull().default(false),
    managersToldAt: instant(),
  },
  (table) => [
    ...syncedKeys(table),
    uniqueIndex('time_entries_one_open').on(table.companyId, table.memberId).where(isOpenRow),
    index('time_entries_unsettled').on(table.companyId).where(isUnsettledRow),
    index().on(table.companyId, table.clockIn, table.id),
    index().on(table.companyId, table.memberId, table.clockOut),
    index().on(table.companyId, table.jobId),
    check('time_entries_in_order', sql`clock_out >= clock_in`),
    belongsTo('time_entries_member', table, table.memberId, members),
    belongsTo('time_entries_editor', table, table.editedById, members),
    belongsTo('time_entries_job', table, table.jobId, jobs),
  ],
);

export type TimeEntryRow = typeof timeEntries.$inferSelect;
