import { open, rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { SetupError } from '../config';
import type { Config } from '../config';
import { MANIFEST_FILE, scratchFolder } from './archive';
import type { Manifest } from './archive';
import { perform } from './control';
import { readArchive } from './read-archive';

async function readBack(config: Config, file: string): Promise<Manifest> {
  const folder = await scratchFolder(config.dataDir);
  return readArchive(file, folder, (name) => name === MANIFEST_FILE).finally(() =>
    rm(folder, { recursive: true, force: true }),
  );
}

/** An earlier backup at `file` is replaced only by one that is whole, on disk, and has been read back. */
export async function saveBackup(config: Config, file: string): Promise<Manifest> {
  const unfinished = `${file}.partial`;
  const output = (await open(unfinished, 'w', 0o600)).createWriteStream({ flush: true });
  try {
    await perform(config, 'backup', '', (archive) => pipeline(archive, output));
    const manifest = await readBack(config, unfinished);
    if (!manifest.rowCounts.users)
      throw new SetupError('The database holds no accounts, so nothing was saved');
    await rename(unfinished, file);
    return manifest;
  } finally {
    output.destroy();
    await rm(unfinished, { force: true });
  }
}
