import { sql } from 'drizzle-orm';
import type { CompanyContext } from '../context';
import { isAnyOf } from '../db/bulk';
import { items } from './tables';

/** Counts one more estimate for each of these items, however often it is named. */
export async function countUses(ctx: CompanyContext, itemIds: readonly string[]): Promise<void> {
  if (itemIds.length === 0) return;
  await ctx.tx
    .update(items)
    .set({ useCount: sql`${items.useCount} + 1`, updatedAt: items.updatedAt })
    .where(isAnyOf(items.id, itemIds));
}
