// The statements that every area has.
import { eq } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import { onlyRow } from './database';
import type { Db } from './database';

export async function insertRow<Table extends PgTable>(
  tx: Db,
  table: Table,
  values: Table['$inferInsert'],
): Promise<Table['$inferSelect']> {
  return onlyRow(await tx.insert<PgTable>(table).values(values).returning());
}

/** The row must exist. A field that is undefined keeps its value. */
export async function updateRow<Table extends PgTable & { id: AnyPgColumn }>(
  tx: Db,
  table: Table,
  id: string,
  changes: Partial<Table['$inferSelect']>,
): Promise<Table['$inferSelect']> {
  return onlyRow(await tx.update<PgTable>(table).set(changes).where(eq(table.id, id)).returning());
}

/** A filter that the caller may leave out. */
export const eqIfGiven = (column: AnyPgColumn, value: string | undefined): SQL | undefined =>
  value === undefined ? undefined : eq(column, value);
