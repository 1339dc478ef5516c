import type { Values } from '@crm/domain/accounting/columns';
import type { Entity, SyncLog } from '@crm/domain/accounting/records';
import { sql } from 'drizzle-orm';
import { bigint, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { companyColumns, companyKey, revisionColumn } from '../db/columns';

/** What has been exchanged about a record. It outlives the record, so that an old file cannot bring that back. */
export const accountingLinks = pgTable(
  'accounting_links',
  {
    ...companyColumns(),
    rev: revisionColumn(),
    entity: text().$type<Entity>().notNull(),
    localId: uuid().notNull(),
    accountingId: text(),
    agreed: jsonb().$type<Values>().notNull(),
    held: jsonb().$type<Values[]>().notNull(),
  },
  (table) => [
    companyKey(table),
    uniqueIndex().on(table.companyId, table.entity, table.localId),
    uniqueIndex()
      .on(table.companyId, table.entity, table.accountingId)
      .where(sql`accounting_id is not null`),
  ],
);

export const syncLogs = pgTable(
  'sync_logs',
  {
    ...companyColumns(),
    /** Orders the rows that one transaction writes, which share their time. */
    position: bigint({ mode: 'number' }).notNull(),
    entity: text().$type<Entity>().notNull(),
    direction: text().$type<SyncLog['direction']>().notNull(),
    localId: uuid(),
    subject: text(),
    row: integer(),
    result: text().$type<SyncLog['result']>().notNull(),
    message: text().notNull(),
  },
  (table) => [companyKey(table), index().on(table.companyId, table.position, table.id)],
);
