// A source says, once, which rows of a table a member may see and what record each becomes. Lists, single
// reads, the sync feed and media access all go through it.
import type { Unshaped } from '@crm/contract/endpoint';
import { collections } from '@crm/contract/table';
import type { CollectionName, Collections } from '@crm/contract/table';
import { reachOf } from '@crm/domain/permissions';
import type { Permission } from '@crm/domain/permissions';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { CompanyContext, StaffContext } from '../context';
import { selectRows } from '../db/select-rows';
import { notFound } from '../http/refusal';
import { tombstones } from './tables';

export type SyncedTable = PgTable & { id: AnyPgColumn; rev: AnyPgColumn; createdAt: AnyPgColumn };

export interface Source<Table extends SyncedTable, Item> {
  collection: CollectionName;
  /** For messages: "That lead was not found". */
  noun: string;
  table: Table;
  /** The rows that this member may see; undefined means all of the company's. */
  visible(ctx: StaffContext): SQL | undefined;
  present(ctx: StaffContext, rows: Table['$inferSelect'][]): Item[] | Promise<Item[]>;
  /** Limits a device's first copy to the working set. Later changes to any row still reach it. */
  workingSet?(ctx: StaffContext): SQL | undefined;
  /** A text[] of the media keys that a row shows. Whoever sees the row may see them. */
  mediaKeys?: SQLWrapper;
  /** Needed as well, where some roles get the record without its media. */
  mediaPermission?: Permission;
  /** Rows in one page of the sync feed; fewer for large records. */
  syncPageSize?: number;
}

export type AnySource = Source<SyncedTable, unknown>;

export const defineSource = <Name extends CollectionName, Table extends SyncedTable>(
  collection: Name,
  source: Omit<Source<Table, Unshaped<Collections[Name]['record']>>, 'collection'>,
): Source<Table, Unshaped<Collections[Name]['record']>> => ({ collection, ...source });

/** The role table as a filter: no filter for "all", `narrowed` for "own" or "assigned", no rows for "none". */
export function within(
  ctx: StaffContext,
  permission: Permission,
  narrowed: SQL | undefined,
): SQL | undefined {
  const reach = reachOf(ctx.member.role, permission);
  if (reach === 'none') return sql`false`;
  return reach === 'all' ? undefined : narrowed;
}

export const visibleRows = (ctx: StaffContext, source: Pick<AnySource, 'collection' | 'visible'>) =>
  reachOf(ctx.member.role, collections[source.collection].permission) === 'none'
    ? sql`false`
    : source.visible(ctx);

export async function findRow<Table extends SyncedTable>(
  ctx: StaffContext,
  source: Source<Table, unknown>,
  id: string,
) {
  const where = and(eq(source.table.id, id), visibleRows(ctx, source));
  const [row] = await selectRows<Table['$inferSelect']>(ctx.tx, source.table, { where });
  return row;
}

/** The row, or 404 when it does not exist or is not the member's to see. */
export async function getRow<Table extends SyncedTable>(
  ctx: StaffContext,
  source: Source<Table, unknown>,
  id: string,
) {
  const row = await findRow(ctx, source, id);
  if (!row) throw notFound(source.noun);
  return row;
}

/** For a PUT: the row to change, undefined when the id is new, or 404 when it is someone else's. */
export async function findForPut<Table extends SyncedTable>(
  ctx: StaffContext,
  source: Source<Table, unknown>,
  id: string,
) {
  const row = await findRow(ctx, source, id);
  const isHidden =
    !row && visibleRows(ctx, source) && (await ctx.tx.$count(source.table, eq(source.table.id, id))) > 0;
  if (isHidden) throw notFound(source.noun);
  return row;
}

export async function presentRow<Table extends SyncedTable, Item>(
  ctx: StaffContext,
  source: Source<Table, Item>,
  row: Table['$inferSelect'] | undefined,
): Promise<Item> {
  const [item] = row ? await source.present(ctx, [row]) : [];
  if (item === undefined) throw notFound(source.noun);
  return item;
}

export const getRecord = async <Table extends SyncedTable, Item>(
  ctx: StaffContext,
  source: Source<Table, Item>,
  id: string,
) => presentRow(ctx, source, await findRow(ctx, source, id));

/** Deletes rows and tells the devices that mirror them. */
export async function removeRows(
  ctx: CompanyContext,
  source: Pick<AnySource, 'collection' | 'table'>,
  ids: string[],
) {
  if (ids.length === 0) return;
  await ctx.tx.delete(source.table).where(inArray(source.table.id, ids));
  await ctx.tx
    .insert(tombstones)
    .values(ids.map((recordId) => ({ collection: source.collection, recordId })));
}

/** Answers 404 when the row does not exist or is not the member's to see. */
export async function removeVisibleRow(ctx: StaffContext, source: AnySource, id: string): Promise<void> {
  await getRow(ctx, source, id);
  await removeRows(ctx, source, [id]);
}

/** Sends rows to devices again, when their record or who may see them changed through another table. */
export async function touchRows(
  ctx: CompanyContext,
  table: SyncedTable,
  where: SQL | undefined,
): Promise<void> {
  await ctx.tx.update(table).set({ rev: ctx.revision }).where(where);
}
