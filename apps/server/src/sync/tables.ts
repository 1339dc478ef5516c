import type { CollectionName } from '@crm/contract/table';
import { index, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { companyColumns, companyKey, syncedColumns, syncedKeys } from '../db/columns';

export const tombstones = pgTable(
  'tombstones',
  { ...syncedColumns(), collection: text().$type<CollectionName>().notNull(), recordId: uuid().notNull() },
  (table) => [...syncedKeys(table), index().on(table.companyId, table.recordId)],
);

/** The answer given to a write with an idempotency key, which is the row's id. */
export const receipts = pgTable(
  'receipts',
  { ...companyColumns(), memberId: uuid().notNull(), call: text().notNull(), response: json().notNull() },
  // Upkeep deletes the old ones of all companies at once.
  (table) => [companyKey(table), index().on(table.createdAt)],
);
