import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { allMigrations } from '../db/database';
import type { Database } from '../db/database';

const JOURNAL_FILE = 'meta/_journal.json';

async function readJournal(): Promise<{ entries: { tag: string }[] }> {
  return JSON.parse(await readFile(path.join(allMigrations, JOURNAL_FILE), 'utf8'));
}

/** The names of this release's migrations, oldest first. */
export const migrationNames = async (): Promise<string[]> =>
  (await readJournal()).entries.map(({ tag }) => tag);

export const countApplied = async ({ unsafe }: Database): Promise<number> =>
  unsafe.$count(sql`drizzle.__drizzle_migrations`);

/** Fills `folder` with the migrations as an earlier release had them. */
export async function copyFirstMigrations(count: number, folder: string): Promise<void> {
  const journal = await readJournal();
  await cp(allMigrations, folder, { recursive: true });
  await writeFile(
    path.join(folder, JOURNAL_FILE),
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, count) }),
  );
}
