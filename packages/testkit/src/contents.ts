import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Database } from '@crm/server/db/database';
import { sql } from 'drizzle-orm';

/** Every row of every table, in PostgreSQL's own text, which owes nothing to the backup's format. */
export function rowsOf({ unsafe }: Database): Promise<Record<string, string[]>> {
  return unsafe.transaction(async (tx) => {
    await tx.execute(sql`set local timezone = 'UTC'`);
    const tables: Record<string, string[]> = {};
    const { rows: names } = await tx.execute<{ name: string }>(
      sql`select tablename::text as name from pg_tables where schemaname = 'public'`,
    );
    for (const { name } of names) {
      const { rows } = await tx.execute<{ row: string }>(
        sql`select whole::text as row from ${sql.identifier(name)} whole`,
      );
      tables[name] = rows.map(({ row }) => row).sort();
    }
    return tables;
  });
}

export const digestOf = (bytes: Uint8Array | ArrayBuffer): string =>
  createHash('sha256').update(new Uint8Array(bytes)).digest('hex');

/** The SHA-256 of each file under a folder, by its path from there. */
export async function filesOf(folder: string): Promise<Record<string, string>> {
  const files: Record<string, string> = {};
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    const file = path.join(entry.parentPath, entry.name);
    if (entry.isFile()) files[path.relative(folder, file)] = digestOf(await readFile(file));
  }
  return files;
}

export const download = async (url: string): Promise<Buffer> => {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`${url} answered ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
};
