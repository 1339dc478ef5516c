import { isInCategory, orderAfterRename, renamedCategory } from '@crm/domain/pricebook/categories';
import { categoryRename } from '@crm/domain/pricebook/records';
import { and, eq, lt } from 'drizzle-orm';
import type { CompanyContext } from '../context';
import { parseInput } from '../http/refusal';
import { saveSettings } from '../team/update-company';
import { bundles, items } from './tables';

/** Renames a category with its subcategories, on archived rows too. Returns how many rows moved. */
export async function renameCategory(ctx: CompanyContext, from: string, to: string): Promise<number> {
  let moved = 0;
  for (const table of [items, bundles]) {
    // Rows are picked by revision too, so that none is renamed twice when a new name is also an old one.
    const isUnmoved = lt(table.rev, ctx.revision);
    for (const { path } of await ctx.tx.selectDistinct({ path: table.category }).from(table)) {
      if (path === null || !isInCategory(path, from)) continue;
      const { to: category } = parseInput(categoryRename, { from, to: renamedCategory(path, from, to) });
      const rows = await ctx.tx
        .update(table)
        .set({ category })
        .where(and(eq(table.category, path), isUnmoved))
        .returning({ id: table.id });
      moved += rows.length;
    }
  }
  await saveSettings(ctx, { categoryOrder: orderAfterRename(ctx.company.categoryOrder, from, to) });
  return moved;
}
