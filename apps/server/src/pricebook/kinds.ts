import type { Entry } from '@crm/domain/pricebook/entries';
import { sql } from 'drizzle-orm';
import type { CompanyContext } from '../context';
import { isAnyOf } from '../db/bulk';
import { conflict } from '../http/refusal';
import { bundles, items } from './tables';

/** What each of these ids is, for those that are in the company's pricebook. */
export async function kindsOf(
  ctx: CompanyContext,
  ids: readonly string[],
): Promise<Map<string, Entry['kind']>> {
  const rows = await ctx.tx
    .select({ id: items.id, kind: sql<Entry['kind']>`'item'` })
    .from(items)
    .where(isAnyOf(items.id, ids))
    .unionAll(
      ctx.tx.select({ id: bundles.id, kind: bundles.kind }).from(bundles).where(isAnyOf(bundles.id, ids)),
    );
  return new Map(rows.map(({ id, kind }) => [id, kind]));
}

/** Items, level sets and kits share one space of ids, because a kit's parts may be either of the first two. */
export const otherKind = () => conflict('other_kind', 'That id belongs to another kind of pricebook entry');
