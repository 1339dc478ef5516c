// The archive's layout: manifest.json, rows/<table>.jsonl with one row a line, and media/. Rows stay JSON
// text from one database to the other, so that no decimal passes through a float.
import { mkdir, mkdtemp, readFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import * as z from 'zod';
import { allMigrations } from '../db/database';
import type { Db } from '../db/database';

export const manifest = z.object({
  format: z.literal(1),
  kind: z.enum(['backup', 'company_export']),
  createdAt: z.string(),
  /** The last migration that its rows had been through. */
  migration: z.string(),
  rowCounts: z.record(z.string(), z.int()),
});
export type Manifest = z.infer<typeof manifest>;

export const MANIFEST_FILE = 'manifest.json';
export const rowsFile = (table: string): string => `rows/${table}.jsonl`;

export const JOURNAL_FILE = 'meta/_journal.json';

export async function readJournal(): Promise<{ entries: { tag: string }[] }> {
  return JSON.parse(await readFile(path.join(allMigrations, JOURNAL_FILE), 'utf8'));
}

/** Every table that the transaction's role may read, with the columns that can be written. */
export async function listTables(tx: Db) {
  const { rows } = await tx.execute<{ name: string; columns: string[] }>(sql`
    select table_name::text as name, array_agg(column_name::text order by ordinal_position) as columns
    from information_schema.columns join pg_tables on tablename = table_name and schemaname = table_schema
    where table_schema = 'public' and is_generated = 'NEVER'
    group by table_name order by table_name`);
  return rows.map(({ name, columns }) => ({ name, columns: sql.join(columns.map(sql.identifier), sql`, `) }));
}

export async function scratchFolder(dataDir: string): Promise<string> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  return mkdtemp(path.join(dataDir, 'scratch-'));
}
