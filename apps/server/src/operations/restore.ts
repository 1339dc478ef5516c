import { createReadStream, existsSync } from 'node:fs';
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { sql } from 'drizzle-orm';
import { extract } from 'tar';
import { SetupError } from '../config';
import type { Config } from '../config';
import { allMigrations } from '../db/database';
import type { Db } from '../db/database';
import { openDatabase } from '../db/open';
import {
  JOURNAL_FILE,
  listTables,
  manifest,
  MANIFEST_FILE,
  readJournal,
  rowsFile,
  scratchFolder,
} from './archive';
import type { Manifest } from './archive';

const BATCH_CHARACTERS = 2_000_000;

async function unpack(file: string, folder: string): Promise<Manifest> {
  try {
    await extract({
      file,
      cwd: folder,
      strict: true,
      filter: (_path, entry) => 'type' in entry && entry.type === 'File',
    });
    return manifest.parse(JSON.parse(await readFile(path.join(folder, MANIFEST_FILE), 'utf8')));
  } catch {
    throw new SetupError(`${file} is missing, damaged or not a Contractor CRM backup`);
  }
}

/** A copy of the migrations that stops where the backup was made. Its rows fit that schema, and migrate on from it. */
async function migrationsThrough(tag: string, folder: string): Promise<string> {
  const journal = await readJournal();
  const count = journal.entries.findIndex((entry) => entry.tag === tag) + 1;
  if (count === 0) throw new SetupError('This backup was made by a later release. Upgrade, then restore it.');
  const copy = path.join(folder, 'migrations');
  await cp(allMigrations, copy, { recursive: true });
  await writeFile(
    path.join(copy, JOURNAL_FILE),
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, count) }),
  );
  return copy;
}

async function* batchesOf(file: string): AsyncGenerator<string[]> {
  let batch: string[] = [];
  let size = 0;
  for await (const line of createInterface({ input: createReadStream(file) })) {
    batch.push(line);
    size += line.length;
    if (size < BATCH_CHARACTERS) continue;
    yield batch;
    [batch, size] = [[], 0];
  }
  yield batch;
}

/** Foreign keys are set aside meanwhile, so that tables can load in any order; putting them back checks them. */
async function loadRows(tx: Db, folder: string, { rowCounts }: Manifest): Promise<void> {
  const { rows: keys } = await tx.execute<{ drop: string; add: string }>(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`);
  for (const { drop } of keys) await tx.execute(sql.raw(drop));

  await tx.execute(sql`delete from server_secrets`);
  for (const { name, columns } of await listTables(tx)) {
    const table = sql.identifier(name);
    for await (const batch of batchesOf(path.join(folder, rowsFile(name)))) {
      await tx.execute(sql`insert into ${table} (${columns})
        select ${columns} from json_populate_recordset(null::${table}, ${`[${batch.join()}]`}::text::json)`);
    }
    if ((await tx.$count(sql`${table}`)) !== rowCounts[name])
      throw new SetupError(`The backup lacks rows of ${name}`);
  }
  for (const { add } of keys) await tx.execute(sql.raw(add));
  await tx.execute(sql`update server_secrets set history_id = gen_random_uuid()`);
}

/** Restores into an empty database of either engine. It never overwrites a company. */
export async function restoreBackup(config: Config, file: string): Promise<void> {
  const folder = await scratchFolder(config.dataDir);
  try {
    const backup = await unpack(file, folder);
    if (backup.kind !== 'backup')
      throw new SetupError('This is one company’s export, not a backup of a server');
    const database = await openDatabase(config, await migrationsThrough(backup.migration, folder));
    try {
      if ((await database.unsafe.$count(sql`users`)) > 0) {
        throw new SetupError('This database is in use. Restore into an empty DATA_DIR or DATABASE_URL.');
      }
      const files = path.join(folder, 'media');
      if (existsSync(files)) await cp(files, config.mediaDir, { recursive: true });
      await database.unsafe.transaction((tx) => loadRows(tx, folder, backup));
    } finally {
      await database.close();
    }
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
