import type { PriceChange } from '@crm/domain/pricebook/records';
import { and, eq, sql } from 'drizzle-orm';
import type { CompanyContext } from '../context';
import { items } from './tables';

/** Returns how many prices changed: those that were still what the caller saw. */
export async function changePrices(ctx: CompanyContext, changes: readonly PriceChange[]): Promise<number> {
  const changed = await ctx.tx
    .update(items)
    .set({ price: sql`change."to"`, samplePrice: sql`coalesce(change."samplePrice", false)` })
    .from(
      sql`jsonb_to_recordset(${JSON.stringify(changes)}::text::jsonb)
        as change(id uuid, "from" numeric, "to" numeric, "samplePrice" boolean)`,
    )
    .where(and(eq(items.id, sql`change.id`), eq(items.price, sql`change."from"`)))
    .returning({ id: items.id });
  return changed.length;
}
