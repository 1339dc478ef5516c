import { createHash } from 'node:crypto';
import type { StarterSummary } from '@crm/domain/imports/records';
import { openBook } from '@crm/domain/pricebook/entries';
import { inArray } from 'drizzle-orm';
import type { StaffContext } from '../context';
import { saveTemplate } from '../estimates/save-template';
import { notFound } from '../http/refusal';
import { itemOf } from '../pricebook/sources';
import { bundles, items } from '../pricebook/tables';
import { starterForTrade, starters } from './starter-data';
import type { Starter } from './starter-data';
import { starterTemplate } from './starter-template';

/** The same part always gets the same id in a company, so the primary key allows one install. */
function starterPartId(companyId: string, starterId: string, key: string): string {
  const hex = createHash('sha256').update(`${companyId}/${starterId}/${key}`).digest('hex');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** Items are archived but never deleted, so a starter's first item shows that it was installed. */
async function installedStarters({ tx, company }: StaffContext): Promise<Starter[]> {
  const markerOf = (starter: Starter) => starterPartId(company.id, starter.id, starter.items[0]?.key ?? '');
  const found = await tx
    .select({ id: items.id })
    .from(items)
    .where(inArray(items.id, starters.map(markerOf)));
  return starters.filter((starter) => found.some(({ id }) => id === markerOf(starter)));
}

export async function listStarters(ctx: StaffContext): Promise<StarterSummary[]> {
  const installed = await installedStarters(ctx);
  const fitting = starterForTrade(ctx.company.trade);
  return starters.map((starter) => ({
    ...starter,
    itemCount: starter.items.length,
    fitsTrade: starter === fitting,
    installed: installed.includes(starter),
  }));
}

export async function installStarter(ctx: StaffContext, starterId: string): Promise<{ created: number }> {
  const starter = starters.find(({ id }) => id === starterId);
  if (!starter) throw notFound('starter pricebook');
  if ((await installedStarters(ctx)).includes(starter)) return { created: 0 };

  const idOf = (key: string) => starterPartId(ctx.company.id, starter.id, key);
  const defaultQtyOf = (key: string) => starter.items.find((item) => item.key === key)?.defaultQty ?? '1';

  const newItems = starter.items.map(({ key, addOns, ...item }) => ({
    ...item,
    id: idOf(key),
    addOnIds: addOns.map(idOf),
    samplePrice: true,
  }));
  const levelSets = starter.levelSets.map(({ key, levels, ...set }) => ({
    ...set,
    id: idOf(key),
    kind: 'levels' as const,
    parts: levels.map((level) => ({ id: idOf(level), qty: defaultQtyOf(level) })),
  }));
  const kits = starter.kits.map(({ key, parts, ...kit }) => ({
    ...kit,
    id: idOf(key),
    kind: 'kit' as const,
    parts: Object.entries(parts).map(([part, qty]) => ({ id: idOf(part), qty })),
  }));

  const book = openBook(
    (await ctx.tx.insert(items).values(newItems).returning()).map(itemOf),
    await ctx.tx
      .insert(bundles)
      .values([...levelSets, ...kits])
      .returning(),
  );
  const content = starterTemplate(starter, (key) => {
    const entry = book.byId.get(idOf(key));
    if (!entry) throw new Error(`The ${starter.id} starter has no part named ${key}`);
    return entry;
  });
  await saveTemplate(ctx, idOf('template'), { name: starter.template.name, content });
  return { created: newItems.length };
}
