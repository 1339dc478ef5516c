import type { Known } from '@crm/domain/accounting/match';
import { NOTHING_EXCHANGED } from '@crm/domain/accounting/merge';
import type { Exchanged } from '@crm/domain/accounting/merge';
import type { Entity } from '@crm/domain/accounting/records';
import { and, eq, gt } from 'drizzle-orm';
import type { StaffContext } from '../context';
import { insertMany, isAnyOf, updateMany } from '../db/bulk';
import type { PushedRecord } from '../ports/accounting-sync';
import { tombstones } from '../sync/tables';
import { kinds } from './kinds';
import { accountingLinks as links } from './tables';

export async function loadLinks(ctx: StaffContext, entity: Entity): Promise<Map<string, Exchanged>> {
  const rows = await ctx.tx
    .select({ localId: links.localId, agreed: links.agreed, held: links.held })
    .from(links)
    .where(eq(links.entity, entity));
  return new Map(rows.map(({ localId, ...exchanged }) => [localId, exchanged]));
}

/** Every record of a kind with what has been exchanged about it, then those that were deleted since. */
export async function loadKnown(
  ctx: StaffContext,
  entity: Entity,
): Promise<(Known & { ours: PushedRecord | null })[]> {
  const records = await kinds[entity].load(ctx);
  const exchanged = await loadLinks(ctx, entity);
  const present = new Set(records.map(({ id }) => id));
  return [
    ...records.map((ours) => ({ ...(exchanged.get(ours.id) ?? NOTHING_EXCHANGED), id: ours.id, ours })),
    ...[...exchanged].filter(([id]) => !present.has(id)).map(([id, link]) => ({ ...link, id, ours: null })),
  ];
}

export interface Link extends Exchanged {
  localId: string;
}

export async function saveLinks(ctx: StaffContext, entity: Entity, changed: readonly Link[]): Promise<void> {
  if (changed.length === 0) return;
  const localIds = changed.map(({ localId }) => localId);
  await ctx.tx.delete(links).where(and(eq(links.entity, entity), isAnyOf(links.localId, localIds)));
  const rows = changed.map((link) => ({ ...link, entity, accountingId: link.agreed.accountingId ?? null }));
  await insertMany(ctx.tx, links, ['entity', 'localId', 'accountingId', 'agreed', 'held'], rows);
}

export const saveAccountingIds = (
  ctx: StaffContext,
  entity: Entity,
  rows: { id: string; accountingId: string }[],
) => updateMany(ctx.tx, kinds[entity].source.table, ['accountingId'], rows);

/** In a write: whether anyone has touched this kind, or synced it, after that revision. */
export async function changedSince(ctx: StaffContext, entity: Entity, revision: number): Promise<boolean> {
  if (ctx.revision === revision + 1) return false;
  const { table, collection } = kinds[entity].source;
  const counts = [
    await ctx.tx.$count(table, gt(table.rev, revision)),
    await ctx.tx.$count(links, and(eq(links.entity, entity), gt(links.rev, revision))),
    await ctx.tx.$count(tombstones, and(eq(tombstones.collection, collection), gt(tombstones.rev, revision))),
  ];
  return counts.some((count) => count > 0);
}
