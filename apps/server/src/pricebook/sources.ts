import type { Item } from '@crm/domain/pricebook/records';
import { defineSource } from '../sync/source';
import { bundles, items } from './tables';
import type { ItemRow } from './tables';

export const itemOf = (row: ItemRow): Item => ({ ...row, photoKey: row.photoKeys[0] ?? null });

// Whoever may read the pricebook reads all of it.
export const itemSource = defineSource('items', {
  noun: 'item',
  table: items,
  visible: () => undefined,
  present: (_ctx, rows) => rows.map(itemOf),
  mediaKeys: items.photoKeys,
});

export const bundleSource = defineSource('bundles', {
  noun: 'level set or kit',
  table: bundles,
  visible: () => undefined,
  present: (_ctx, rows) => rows,
});
