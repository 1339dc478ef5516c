import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import { serverPath } from '../runtime/paths';

interface Rows<Row> {
  rows: Row[];
}

/** Both engines answer a raw query with its rows. */
interface RowsResult extends PgQueryResultHKT {
  type: Rows<this['row']>;
}

/** Drizzle on either engine, or a transaction of it. */
export type Db = PgDatabase<RowsResult>;

export interface Database {
  /** Sees every company. Use cases get a company's transaction instead. */
  unsafe: Db;
  /** Vacuums and checkpoints, where the engine does not do so itself. */
  maintain(): Promise<void>;
  close(): Promise<void>;
}

export const allMigrations = serverPath('migrations');
export const drizzleOptions = { casing: 'snake_case' } as const;

/** The row of a statement that always returns one. */
export function onlyRow<Row>([row]: readonly Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}
