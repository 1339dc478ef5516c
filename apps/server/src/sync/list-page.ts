import type { PageQuery } from '@crm/contract/endpoint';
import { and, getTableName, gt, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { StaffContext } from '../context';
import { selectRows } from '../db/select-rows';
import type { Columns } from '../db/select-rows';
import { invalid } from '../http/refusal';
import { visibleRows } from './source';
import type { Source, SyncedTable } from './source';

export const DEFAULT_LIMIT = 50;

type ListedTable = PgTable & { id: AnyPgColumn; createdAt: AnyPgColumn; rev?: AnyPgColumn };

interface Listing {
  where?: SQL;
  /** A column without nulls, indexed as (company_id, column, id). Newest first when left out. */
  order?: { by: AnyPgColumn; descending?: boolean };
}

interface Position {
  key: string | number;
  id: string;
  revision: number;
}

/** One page of a table's rows, by key rather than offset. `columns` must include the id and the order's. */
export async function pageOfRows<Row>(
  ctx: StaffContext,
  table: ListedTable,
  { limit = DEFAULT_LIMIT, cursor, since }: PageQuery,
  { where, order = { by: table.createdAt, descending: true } }: Listing,
  columns?: Columns,
) {
  const purpose = `list ${getTableName(table)} ${order.by.name}`;
  const after = cursor ? ctx.services.sealer.open<Position>(purpose, cursor) : undefined;
  if (after === null) throw invalid('That cursor is not from this list', 'cursor');
  const direction = sql.raw(order.descending ? 'desc' : 'asc');
  const beyond = sql.raw(order.descending ? '<' : '>');

  const rows = await selectRows<Record<string, unknown>>(ctx.tx, table, {
    columns,
    where: and(
      where,
      since !== undefined && table.rev ? gt(table.rev, since) : undefined,
      after && sql`(${order.by}, ${table.id}) ${beyond} (${after.key}, ${after.id})`,
    ),
    orderBy: sql`${order.by} ${direction}, ${table.id} ${direction}`,
    limit: limit + 1,
  });

  // Every page repeats the first one's revision, so that a change made meanwhile is after it.
  const revision = after?.revision ?? ctx.revision;
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const next = last
    ? ctx.services.sealer.seal(purpose, { key: last[order.by.name], id: last.id, revision })
    : null;
  return { items: rows.slice(0, limit) as Row[], cursor: next, hasMore: next !== null, revision };
}

/** One page of the records that the member may see. */
export async function listPage<Table extends SyncedTable, Item>(
  ctx: StaffContext,
  source: Source<Table, Item>,
  query: PageQuery,
  listing: Listing = {},
) {
  const where = and(visibleRows(ctx, source), listing.where);
  const page = await pageOfRows<Table['$inferSelect']>(ctx, source.table, query, { ...listing, where });
  return { ...page, items: await source.present(ctx, page.items) };
}
