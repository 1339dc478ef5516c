import type { CollectionName } from '@crm/contract/table';
import { audienceOf, can } from '@crm/domain/permissions';
import { and, sql } from 'drizzle-orm';
import type { StaffContext } from '../context';
import { Refusal } from '../http/refusal';
import { visibleRows } from '../sync/source';
import type { AnySource } from '../sync/source';
import { loadMedia } from './links';
import type { MediaRow } from './links';

const HOLD_FILED: CollectionName[] = ['photos', 'documents', 'expenses'];

/** The order changes no result. It spares a job's files a scan of the pricebook and of every estimate. */
function likeliestFirst({ services }: StaffContext, isFiled: boolean): AnySource[] {
  const isLikely = ({ collection }: AnySource) => Number(HOLD_FILED.includes(collection) === isFiled);
  return services.areas.flatMap((area) => area.sources ?? []).sort((a, b) => isLikely(b) - isLikely(a));
}

/** The office sees every file. Others see what a record of theirs shows, and their uploads until those are filed. */
export async function visibleMedia(ctx: StaffContext, keys: readonly string[]): Promise<MediaRow[]> {
  const rows = [...(await loadMedia(ctx, keys)).values()];
  if (audienceOf(ctx.member.role) === 'office') return rows;

  const isOwnUpload = ({ uploadedBy, filedAs }: MediaRow) => uploadedBy === ctx.member.id && !filedAs;
  const unproven = new Set(rows.filter((row) => !isOwnUpload(row)).map(({ id }) => id));
  const isFiled = rows.some(({ filedAs }) => filedAs);
  for (const source of likeliestFirst(ctx, isFiled)) {
    if (!source.mediaKeys || unproven.size === 0) continue;
    if (!can(ctx.member.role, source.mediaPermission ?? 'member')) continue;
    const shown = await ctx.tx
      .selectDistinct({ key: sql<string>`unnest(${source.mediaKeys})` })
      .from(source.table)
      .where(and(visibleRows(ctx, source), sql`${source.mediaKeys} && ${sql.param([...unproven])}::text[]`));
    for (const { key } of shown) unproven.delete(key);
  }
  return rows.filter(({ id }) => !unproven.has(id));
}

export async function assertMediaVisible(ctx: StaffContext, keys: readonly string[]): Promise<void> {
  if ((await visibleMedia(ctx, keys)).length < new Set(keys).size) {
    throw new Refusal(400, 'unknown_media', 'A photo or file has not been uploaded');
  }
}
