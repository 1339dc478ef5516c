import { joinCategory } from '@crm/domain/pricebook/categories';
import type { BulkEdit } from '@crm/domain/pricebook/records';
import type { CompanyContext } from '../context';
import { isAnyOf } from '../db/bulk';
import { invalid } from '../http/refusal';
import { bundles, items } from './tables';

/** Returns how many of the ids were in the company's pricebook. */
export async function editInBulk(ctx: CompanyContext, { ids, set }: BulkEdit): Promise<number> {
  if (Object.keys(set).length === 0) throw invalid('Name a field to change', 'set');
  const { samplePrice, ...given } = set;
  const shared = { ...given, category: given.category && joinCategory(given.category), rev: ctx.revision };

  const changedItems = await ctx.tx
    .update(items)
    .set({ ...shared, samplePrice })
    .where(isAnyOf(items.id, ids))
    .returning({ id: items.id });
  const changedBundles = await ctx.tx
    .update(bundles)
    .set(shared)
    .where(isAnyOf(bundles.id, ids))
    .returning({ id: bundles.id });
  return changedItems.length + changedBundles.length;
}
