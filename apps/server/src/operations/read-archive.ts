import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { extract } from 'tar';
import { SetupError } from '../config';
import { manifest, MANIFEST_FILE } from './archive';
import type { Manifest } from './archive';

/** Unpacks the wanted files into `folder`. It reads to the end, where gzip's checksum shows any damage. */
export async function readArchive(
  file: string,
  folder: string,
  isWanted: (name: string) => boolean = () => true,
): Promise<Manifest> {
  try {
    await pipeline(
      createReadStream(file),
      createGunzip(),
      extract({
        cwd: folder,
        sync: true,
        strict: true,
        preserveOwner: false,
        filter: (name, entry) => 'type' in entry && entry.type === 'File' && isWanted(name),
      }),
    );
    return manifest.parse(JSON.parse(await readFile(path.join(folder, MANIFEST_FILE), 'utf8')));
  } catch (error) {
    const { code, path: about } = error as NodeJS.ErrnoException;
    // A full disk or a mistyped name is no fault of the archive.
    if (code === 'ENOSPC' || about === file) throw error;
    throw new SetupError(`${file} is damaged, or is not a Contractor CRM backup`);
  }
}
