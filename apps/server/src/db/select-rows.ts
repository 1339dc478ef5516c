// Drizzle writes out a select's columns at every call, and looks up each one's kind again for every row, which
// takes longer than the database does. The reads that every area shares do both once instead.
import { getTableColumns, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './database';

export type Columns = Record<string, AnyPgColumn>;

interface Selection {
  /** Some of the table's columns, by their own names. Keep the object: it is the key to its SQL. */
  columns?: Columns;
  where?: SQL;
  orderBy?: SQL;
  limit?: number;
}

const selects = new WeakMap<Columns, SQL>();

function selectOf(tx: Db, table: PgTable, columns: Columns): SQL {
  const known = selects.get(columns);
  if (known) return known;
  const named = Object.entries(columns).map(([name, column]) => [name, sql`${column}`.as(name)] as const);
  const select = sql.raw(tx.select(Object.fromEntries(named)).from(table).toSQL().sql);
  selects.set(columns, select);
  return select;
}

export async function selectRows<Row>(
  tx: Db,
  table: PgTable,
  { columns = getTableColumns(table), where, orderBy, limit }: Selection,
): Promise<Row[]> {
  const query = sql`${selectOf(tx, table, columns)}`;
  if (where) query.append(sql` where ${where}`);
  if (orderBy) query.append(sql` order by ${orderBy}`);
  if (limit !== undefined) query.append(sql` limit ${limit}`);

  const { rows } = await tx.execute(query);
  for (const [name, column] of Object.entries(columns)) {
    for (const row of rows) if (row[name] !== null) row[name] = column.mapFromDriverValue(row[name]);
  }
  return rows as Row[];
}
