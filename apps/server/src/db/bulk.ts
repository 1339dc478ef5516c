// Handles many rows at once. The embedded database runs on the server's own thread, so other requests get
// their turn only between statements.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { getTableColumns, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './database';

export const BATCH_SIZE = 1000;
/** Past this many written rows, the database's statistics no longer describe the table. */
export const UPKEEP_ROWS = 1000;

export async function* inBatches<Row>(rows: readonly Row[], size = BATCH_SIZE): AsyncGenerator<Row[]> {
  for (let start = 0; start < rows.length; start += size) {
    yield rows.slice(start, start + size);
    await letOthersRun();
  }
}

/** One parameter however many ids there are; `inArray` takes one each, and a statement holds only 65,535. */
export const isAnyOf = (column: AnyPgColumn, ids: readonly string[]) =>
  sql`${column} = any(${sql.param(ids)}::uuid[])`;

type FieldOf<Table extends PgTable> = keyof Table['$inferSelect'] & string;
type RowOf<Table extends PgTable, Field extends FieldOf<Table>> = Pick<Table['$inferSelect'], Field>;

const nameOf = (field: string) =>
  sql.identifier(field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`));

/** One JSON parameter for a whole batch is many times quicker than a parameter for each cell. */
function given(table: PgTable, fields: readonly string[], rows: readonly object[]): SQL {
  const columns = getTableColumns(table);
  const shape = fields.map(
    (field) => sql`${sql.identifier(field)} ${sql.raw(columns[field]?.getSQLType() ?? '')}`,
  );
  return sql`json_to_recordset(${JSON.stringify(rows)}::text::json) as given(${sql.join(shape, sql`, `)})`;
}

export async function insertMany<Table extends PgTable, Field extends FieldOf<Table>>(
  tx: Db,
  table: Table,
  fields: readonly Field[],
  rows: readonly RowOf<Table, Field>[],
): Promise<void> {
  const names = sql.join(fields.map(nameOf), sql`, `);
  for await (const batch of inBatches(rows)) {
    await tx.execute(sql`insert into ${table} (${names}) select * from ${given(table, fields, batch)}`);
  }
}

/** Finds each row by its id. `derived` sets further columns, and may refer to a row's values as `given`. */
export async function updateMany<Table extends PgTable & { id: AnyPgColumn }, Field extends FieldOf<Table>>(
  tx: Db,
  table: Table,
  fields: readonly Field[],
  rows: readonly (RowOf<Table, Field> & { id: string })[],
  derived: Record<string, SQL> = {},
): Promise<void> {
  const values = Object.fromEntries(fields.map((field) => [field, sql`given.${sql.identifier(field)}`]));
  for await (const batch of inBatches(rows)) {
    await tx
      .update<PgTable>(table)
      .set({ ...values, ...derived })
      .from(given(table, ['id', ...fields], batch))
      .where(sql`${table.id} = given.id`);
  }
}
