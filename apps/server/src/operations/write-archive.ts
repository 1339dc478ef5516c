import { appendFile, mkdir, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { sql } from 'drizzle-orm';
import { create } from 'tar';
import { enterCompany } from '../context';
import type { Db } from '../db/database';
import { media } from '../media/tables';
import { mediaFileName, mediaSizes } from '../ports/media-store';
import type { Services } from '../services';
import { listTables, MANIFEST_FILE, readJournal, rowsFile, scratchFolder } from './archive';
import type { Manifest } from './archive';

/** The server's own bookkeeping and keys, which are no part of a company's data. */
const NOT_EXPORTED = ['sessions', 'receipts', 'tombstones', 'invites'];

async function dumpRows(tx: Db, folder: string, skipped: string[]): Promise<Manifest['rowCounts']> {
  const counts: Manifest['rowCounts'] = {};
  await tx.execute(sql`set local timezone = 'UTC'`);
  for (const { name, columns } of await listTables(tx)) {
    if (skipped.includes(name)) continue;
    let count = 0;
    await tx.execute(sql`declare dump no scroll cursor for
      select row_to_json(dumped)::text as line from (select ${columns} from ${sql.identifier(name)}) dumped`);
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

/**
 * A .tar.gz of everything, or of one company. Rows come from one snapshot, and the files that they name
 * never change, so the archive is consistent while the server goes on working.
 */
export async function writeArchive(
  { config, database, now }: Pick<Services, 'config' | 'database' | 'now'>,
  companyId?: string,
): Promise<Readable> {
  const folder = await scratchFolder(config.dataDir);
  const cleanUp = () => rm(folder, { recursive: true, force: true });
  try {
    await mkdir(path.join(folder, 'rows'));
    const { rowCounts, files } = await database.unsafe.transaction(
      async (tx) => {
        if (companyId) await enterCompany(tx, companyId, now(), 'read');
        const rowCounts = await dumpRows(tx, folder, companyId ? NOT_EXPORTED : []);
        return { rowCounts, files: await tx.select({ fileId: media.fileId, mime: media.mime }).from(media) };
      },
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
    const migration = (await readJournal()).entries.at(-1)?.tag ?? '';
    const kind = companyId ? 'company_export' : 'backup';
    const manifest: Manifest = { format: 1, kind, createdAt: now().toISOString(), migration, rowCounts };
    await writeFile(path.join(folder, MANIFEST_FILE), JSON.stringify(manifest, null, 2));
    await symlink(config.mediaDir, path.join(folder, 'media'), 'junction');

    const mediaFiles = files.flatMap(({ fileId, mime }) =>
      (mime === 'image/jpeg' && !companyId ? mediaSizes : ['full']).map(
        (size) => `media/${mediaFileName(fileId, size)}`,
      ),
    );
    const entries = [MANIFEST_FILE, ...Object.keys(rowCounts).map(rowsFile), ...mediaFiles];
    const packed = create({ cwd: folder, gzip: { level: 1 }, portable: true, strict: true }, entries);
    return Readable.from(packed, { objectMode: false }).once('close', () => void cleanUp());
  } catch (error) {
    await cleanUp();
    throw error;
  }
}
