// Rows come from one snapshot, and the files that they name never change, so an archive is consistent while
// the server goes on working.
import { existsSync } from 'node:fs';
import { appendFile, mkdir, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { constants, createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { create } from 'tar';
import type { Db } from '../db/database';
import type { MediaRow } from '../media/links';
import { media } from '../media/tables';
import { logFault } from '../runtime/log';
import type { Services } from '../services';
import {
  archivedType,
  listTables,
  MANIFEST_FILE,
  mediaFile,
  rowsFile,
  scratchFolder,
  storedSizes,
} from './archive';
import type { Column, Manifest } from './archive';
import { migrationNames } from './migrations';

type StoredMedia = Pick<MediaRow, 'id' | 'fileId' | 'mime'>;

/** What goes into one kind of archive. */
export interface Contents {
  kind: Manifest['kind'];
  /** Narrows what the snapshot's transaction sees. */
  enter?(tx: Db): Promise<unknown>;
  /** What to select of a table. With nothing, it is left out. */
  select(table: string, columns: Column[]): SQL[];
  /** Where each file of a row is stored, and its name in the archive. */
  files(row: StoredMedia): [stored: string, archived: string][];
}

export const everything: Contents = {
  kind: 'backup',
  select: (_table, columns) =>
    columns.map((column) => sql`${sql.identifier(column.name)}::${archivedType(column)}`),
  files: (row) =>
    storedSizes(row)
      .map((size) => mediaFile(row.fileId, size))
      .map((file) => [file, file]),
};

async function dumpRows(tx: Db, folder: string, contents: Contents): Promise<Manifest['rowCounts']> {
  const counts: Manifest['rowCounts'] = {};
  await mkdir(path.join(folder, 'rows'));
  await tx.execute(sql`set local timezone = 'UTC'`);
  for (const { name, columns } of await listTables(tx)) {
    const selected = contents.select(name, columns);
    if (selected.length === 0) continue;
    let count = 0;
    await tx.execute(sql`declare dump no scroll cursor for select row_to_json(dumped)::text as line
      from (select ${sql.join(selected, sql`, `)} from ${sql.identifier(name)}) dumped`);
    for (let more = true; more;) {
      const { rows } = await tx.execute<{ line: string }>(sql`fetch 500 from dump`);
      await appendFile(path.join(folder, rowsFile(name)), rows.map(({ line }) => `${line}\n`).join(''));
      count += rows.length;
      more = rows.length > 0;
    }
    await tx.execute(sql`close dump`);
    counts[name] = count;
  }
  return counts;
}

/** Streams the folder's `entries` as a .tar.gz, then removes the folder. */
function pack(folder: string, entries: string[], names: Map<string, string>): Readable {
  const output = createGzip({ level: constants.Z_BEST_SPEED });
  const packed = create(
    {
      cwd: folder,
      portable: true,
      strict: true,
      filter: () => !output.destroyed,
      onWriteEntry: (entry) => void (entry.path = names.get(entry.path) ?? entry.path),
    },
    entries,
  );
  packed.pipe(output);
  // When a download is abandoned, tar still has to run to its end to close the files that it has open.
  output.once('close', () => {
    packed.unpipe(output);
    packed.resume();
  });
  packed
    .promise()
    .catch((error: Error) => void output.destroy(error))
    .then(() => rm(folder, { recursive: true, force: true }))
    .catch((error: unknown) => logFault('clearing an archive’s scratch folder', error));
  return output;
}

export async function writeArchive(
  { config, database, now }: Pick<Services, 'config' | 'database' | 'now'>,
  contents: Contents,
): Promise<Readable> {
  const folder = await scratchFolder(config.dataDir);
  try {
    const { rowCounts, mediaRows } = await database.unsafe.transaction(
      async (tx) => {
        await contents.enter?.(tx);
        return {
          rowCounts: await dumpRows(tx, folder, contents),
          mediaRows: await tx.select({ id: media.id, fileId: media.fileId, mime: media.mime }).from(media),
        };
      },
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );

    await symlink(config.mediaDir, path.join(folder, 'media'), 'junction');
    const names = new Map<string, string>();
    const lostFiles: string[] = [];
    for (const [stored, archived] of mediaRows.flatMap(contents.files)) {
      if (existsSync(path.join(folder, stored))) names.set(stored, archived);
      else lostFiles.push(archived);
    }

    const manifest: Manifest = {
      format: 1,
      kind: contents.kind,
      createdAt: now().toISOString(),
      migration: (await migrationNames()).at(-1) ?? '',
      rowCounts,
      lostFiles,
    };
    await writeFile(path.join(folder, MANIFEST_FILE), JSON.stringify(manifest, null, 2));
    return pack(folder, [MANIFEST_FILE, ...Object.keys(rowCounts).map(rowsFile), ...names.keys()], names);
  } catch (error) {
    await rm(folder, { recursive: true, force: true });
    throw error;
  }
}
