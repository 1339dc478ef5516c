import { createReadStream, existsSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import type { Name, SQL } from 'drizzle-orm';
import { SetupError } from '../config';
import type { Config } from '../config';
import type { Database, Db } from '../db/database';
import { diskMediaStore } from '../ports/media-store';
import type { MediaSize, MediaStore } from '../ports/media-store';
import type { MediaRow } from '../media/links';
import { archivedType, listTables, mediaFile, rowsFile, scratchFolder, storedSizes } from './archive';
import type { Column, Manifest } from './archive';
import { copyFirstMigrations, countApplied, migrationNames } from './migrations';
import { openData, reasonOf } from './open-data';
import { readArchive } from './read-archive';

const BATCH_BYTES = 2_000_000;

/** The file's rows, as the text of JSON arrays. */
async function* batchesOf(file: string): AsyncGenerator<string> {
  let unfinished = '';
  for await (const chunk of createReadStream(file, { encoding: 'utf8', highWaterMark: BATCH_BYTES })) {
    const lines = (unfinished + chunk).split('\n');
    unfinished = lines.pop() ?? '';
    yield `[${lines.join()}]`;
  }
}

function insertBatch(tx: Db, table: string, columns: Column[], batch: string) {
  const each = (write: (name: Name, column: Column) => SQL) =>
    sql.join(
      columns.map((column) => write(sql.identifier(column.name), column)),
      sql`, `,
    );
  return tx.execute(sql`insert into ${sql.identifier(table)} (${each((name) => sql`${name}`)})
    select ${each((name, { type }) => sql`${name}::${sql.raw(type)}`)}
    from json_to_recordset(${batch}::text::json)
      as archived(${each((name, column) => sql`${name} ${archivedType(column)}`)})`);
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
    const file = path.join(folder, rowsFile(name));
    if (!existsSync(file)) throw new Error(`it lacks the table ${name}`);
    for await (const batch of batchesOf(file)) await insertBatch(tx, name, columns, batch);
    if ((await tx.$count(sql`${sql.identifier(name)}`)) !== rowCounts[name])
      throw new Error(`it lacks rows of ${name}`);
  }
  for (const { add } of keys) await tx.execute(sql.raw(add));
  await tx.execute(sql`update server_secrets set history_id = gen_random_uuid()`);
}

async function loadMedia(tx: Db, store: MediaStore, folder: string, { lostFiles }: Manifest): Promise<void> {
  const lost = new Set(lostFiles);
  const { rows } = await tx.execute<Pick<MediaRow, 'fileId' | 'mime'>>(
    sql`select file_id as "fileId", mime from media`,
  );
  for (const row of rows) {
    const files: Partial<Record<MediaSize, Buffer>> = {};
    for (const size of storedSizes(row)) {
      const name = mediaFile(row.fileId, size);
      if (lost.has(name)) continue;
      if (!existsSync(path.join(folder, name))) throw new Error(`it lacks the file ${name}`);
      files[size] = await readFile(path.join(folder, name));
    }
    await store.write(row.fileId, files);
  }
}

async function assertRestorable(database: Database, migrationCount: number): Promise<void> {
  if ((await database.unsafe.$count(sql`users`)) > 0)
    throw new SetupError('This database is in use. Restore into an empty DATA_DIR or DATABASE_URL.');
  if ((await countApplied(database)) > migrationCount) {
    throw new SetupError(
      'This database was set up by a later release than the backup. Restore into one that was never started.',
    );
  }
}

/**
 * Restores into an empty database of either engine, whole or not at all. The database is migrated only as far as
 * the backup was, so that its rows fit; the next start takes them on from there.
 */
export async function restoreBackup(config: Config, file: string): Promise<void> {
  const folder = await scratchFolder(config.dataDir);
  try {
    const backup = await readArchive(file, folder);
    if (backup.kind !== 'backup')
      throw new SetupError('This is one company’s export, not a backup of a server');
    const migrationCount = (await migrationNames()).indexOf(backup.migration) + 1;
    if (migrationCount === 0)
      throw new SetupError('This backup was made by a later release. Upgrade, then restore it.');

    const migrations = path.join(folder, 'migrations');
    await copyFirstMigrations(migrationCount, migrations);
    const database = await openData(config, migrations);
    try {
      await assertRestorable(database, migrationCount);
      await database.unsafe
        .transaction(async (tx) => {
          await loadRows(tx, folder, backup);
          await loadMedia(tx, diskMediaStore(config.mediaDir), folder, backup);
        })
        .catch((error: unknown) => {
          throw new SetupError(`${file} was not restored: ${reasonOf(error)}`);
        });
    } finally {
      await database.close();
    }
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
