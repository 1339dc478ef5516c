import type { Bundle, BundlePart } from '@crm/domain/pricebook/records';
import { boolean, index, integer, jsonb, numeric, pgTable, text } from 'drizzle-orm/pg-core';
import { syncedColumns, syncedKeys } from '../db/columns';

// Rows are archived and never deleted, so estimates, kits and add-on lists can always name them.
const tileColumns = () => ({
  ...syncedColumns(),
  name: text().notNull(),
  category: text(),
  description: text(),
  icon: text(),
  favourite: boolean().notNull().default(false),
  archived: boolean().notNull().default(false),
});

export const items = pgTable(
  'items',
  {
    ...tileColumns(),
    price: numeric().notNull(),
    cost: numeric(),
    unit: text(),
    code: text(),
    note: text(),
    defaultQty: numeric().notNull().default('1'),
    taxable: boolean().notNull().default(true),
    /** The first is the cover. */
    photoKeys: text().array().notNull().default([]),
    addOnIds: text().array().notNull().default([]),
    samplePrice: boolean().notNull().default(false),
    useCount: integer().notNull().default(0),
    sourceId: text(),
  },
  (table) => [...syncedKeys(table), index().on(table.companyId, table.name, table.id)],
);

export type ItemRow = typeof items.$inferSelect;

export const bundles = pgTable(
  'bundles',
  {
    ...tileColumns(),
    kind: text().$type<Bundle['kind']>().notNull(),
    parts: jsonb().$type<BundlePart[]>().notNull(),
  },
  syncedKeys,
);
