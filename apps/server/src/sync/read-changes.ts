// The sync feed. A round covers the revisions after `since` up to `through`, collection by collection, over
// as many pages as it takes. A row that changes meanwhile moves past `through` and comes in the next round.
import type { SyncPage } from '@crm/contract/areas/sync';
import { shapeFor } from '@crm/contract/endpoint';
import { collections } from '@crm/contract/table';
import { audienceOf, can } from '@crm/domain/permissions';
import { and, gt, lte, sql } from 'drizzle-orm';
import type { StaffContext } from '../context';
import { selectRows } from '../db/select-rows';
import { compiled } from '../runtime/compiled';
import type { AnySource, SyncedTable } from './source';
import { tombstones } from './tables';

const PAGE_SIZE = 2000;

interface Round {
  through: number;
  collection?: string;
  after?: { rev: number; id: string };
}

interface Cursor {
  since: number;
  round?: Round;
}

function sourcesFor(ctx: StaffContext): AnySource[] {
  const sources = ctx.services.areas.flatMap((area) => area.sources ?? []);
  return Object.entries(collections)
    .filter(([, { permission }]) => can(ctx.member.role, permission))
    .flatMap(([name]) => sources.filter((source) => source.collection === name));
}

function readRows(
  ctx: StaffContext,
  source: AnySource,
  since: number,
  { through, after }: Round,
  limit: number,
) {
  const { table } = source;
  return selectRows<SyncedTable['$inferSelect']>(ctx.tx, table, {
    where: and(
      after ? sql`(${table.rev}, ${table.id}) > (${after.rev}, ${after.id})` : gt(table.rev, since),
      lte(table.rev, through),
      source.visible(ctx),
      since === 0 ? source.workingSet?.(ctx) : undefined,
    ),
    orderBy: sql`${table.rev}, ${table.id}`,
    limit,
  });
}

async function readRound(ctx: StaffContext, since: number, round: Round) {
  const { through } = round;
  const sources = sourcesFor(ctx);
  const start = sources.findIndex(({ collection }) => collection === round.collection);
  const changed: SyncPage['changed'] = {};
  let rowsSent = 0;

  for (const source of sources.slice(Math.max(start, 0))) {
    const { collection, syncPageSize = PAGE_SIZE } = source;
    if (rowsSent >= PAGE_SIZE) return { changed, next: { since, round: { through, collection } } };
    const rows = await readRows(
      ctx,
      source,
      since,
      collection === round.collection ? round : { through },
      syncPageSize,
    );
    const last = rows.at(-1) as Round['after'];
    if (!last) continue;
    const shape = compiled(shapeFor(collections[collection].record, audienceOf(ctx.member.role)));
    changed[collection] = (await source.present(ctx, rows)).map(
      (record) => shape.parse(record) as { id: string },
    );
    rowsSent += rows.length;
    if (rows.length === syncPageSize) {
      return {
        changed,
        next: { since, round: { through, collection, after: { rev: last.rev, id: last.id } } },
      };
    }
  }
  return { changed, next: { since: through } };
}

async function readRemovals(ctx: StaffContext, since: number, through: number): Promise<SyncPage['removed']> {
  const rows = await ctx.tx
    .select({ collection: tombstones.collection, id: tombstones.recordId })
    .from(tombstones)
    .where(and(gt(tombstones.rev, since), lte(tombstones.rev, through)));
  return rows.filter(({ collection }) => can(ctx.member.role, collections[collection].permission));
}

export async function readChanges(ctx: StaffContext, token: string | undefined): Promise<SyncPage> {
  const { sealer, historyId } = ctx.services;
  const { id, role, epoch } = ctx.member;
  // A cursor from before a change of access or a restore, or from a release with other collections, no longer opens.
  const purpose = `sync ${historyId} ${id} ${epoch} ${Object.keys(collections).join()}`;
  const opened = token ? sealer.open<Cursor>(purpose, token) : null;
  // A device is ahead of the server when the operator has gone back to a copy of the database.
  const cursor = opened && (opened.round?.through ?? opened.since) <= ctx.revision ? opened : null;
  const { since, round }: Cursor = cursor ?? { since: 0 };

  const isCurrent = !round && since === ctx.revision;
  const { changed, next }: { changed: SyncPage['changed']; next: Cursor } = isCurrent
    ? { changed: {}, next: { since } }
    : await readRound(ctx, since, round ?? { through: ctx.revision });
  const startsRound = !isCurrent && !round && since > 0;

  return {
    reset: cursor === null,
    changed,
    removed: startsRound ? await readRemovals(ctx, since, ctx.revision) : [],
    cursor: sealer.seal(purpose, next),
    hasMore: next.round !== undefined || next.since < ctx.revision,
    member: { id, role, companyId: ctx.company.id },
  };
}
