// The archive's layout: manifest.json, rows/<table>.jsonl with one row a line, and media/. Rows stay JSON
// text from one database to the other, so that no decimal passes through a float.
import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Db } from '../db/database';
import type { MediaRow } from '../media/links';
import { mediaFileName, mediaSizes } from '../ports/media-store';
import type { MediaSize } from '../ports/media-store';
import { DAY } from '../runtime/durations';

export const manifest = z.object({
  format: z.literal(1),
  kind: z.enum(['backup', 'company_export']),
  createdAt: z.string(),
  /** The last migration that its rows had been through. */
  migration: z.string(),
  rowCounts: z.record(z.string(), z.int()),
  /** Files that rows name, and that the media folder had already lost. */
  lostFiles: z.array(z.string()),
});
export type Manifest = z.infer<typeof manifest>;

export const MANIFEST_FILE = 'manifest.json';
export const rowsFile = (table: string): string => `rows/${table}.jsonl`;
export const mediaFile = (fileId: string, size: MediaSize): string => `media/${mediaFileName(fileId, size)}`;

export const storedSizes = ({ mime }: Pick<MediaRow, 'mime'>): readonly MediaSize[] =>
  mime === 'image/jpeg' ? mediaSizes : ['full'];

export interface Column {
  name: string;
  type: string;
}

/**
 * The type that a column has in a backup. A json column travels as text: it may hold escapes, such as half of
 * an emoji, that PostgreSQL stores but refuses to read out of a JSON row.
 */
export const archivedType = ({ type }: Column) => sql.raw(type === 'json' ? 'text' : type);

/** Every table that the transaction's role may read, with the columns that can be written. */
export async function listTables(tx: Db) {
  const { rows } = await tx.execute<{ name: string; columns: Column[] }>(sql`
    select relname::text as name,
      json_agg(json_build_object('name', attname, 'type', format_type(atttypid, atttypmod)) order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = 'public'::regnamespace and relkind = 'r' and has_table_privilege(pg_class.oid, 'select')
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`);
  return rows;
}

const SCRATCH = 'scratch-';

/** Also clears away the folders that killed processes left. */
export async function scratchFolder(dataDir: string): Promise<string> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  for (const name of await readdir(dataDir)) {
    const folder = path.join(dataDir, name);
    const left = name.startsWith(SCRATCH) && (await stat(folder).catch(() => null));
    if (left && left.mtimeMs < Date.now() - DAY) await rm(folder, { recursive: true, force: true });
  }
  return mkdtemp(path.join(dataDir, SCRATCH));
}
