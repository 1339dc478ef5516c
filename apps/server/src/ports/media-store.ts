import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** "medium" suits a PDF or a phone's width. A PDF document has only "full". */
export const mediaSizes = ['full', 'medium', 'thumbnail'] as const;
export type MediaSize = (typeof mediaSizes)[number];

export interface MediaStore {
  /** Resolves once the files are on disk, so a row that names them never outlives them in a crash. */
  write(fileId: string, files: Partial<Record<MediaSize, Buffer>>): Promise<void>;
  read(fileId: string, size: MediaSize): Promise<Buffer>;
  remove(fileId: string): Promise<void>;
}

export const mediaFileName = (fileId: string, size: string): string =>
  `${fileId.slice(0, 2)}/${fileId}.${size}`;

async function syncFolder(folder: string): Promise<void> {
  // Windows cannot sync a folder, and does not need to.
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

export function diskMediaStore(root: string): MediaStore {
  const pathOf = (fileId: string, size: string) => path.join(root, mediaFileName(fileId, size));
  return {
    async write(fileId, files) {
      const folder = path.dirname(pathOf(fileId, 'full'));
      if (await mkdir(folder, { recursive: true, mode: 0o700 })) await syncFolder(root);
      await Promise.all(
        Object.entries(files).map(([size, bytes]) => writeFile(pathOf(fileId, size), bytes, { flush: true })),
      );
      await syncFolder(folder);
    },
    read: (fileId, size) => readFile(pathOf(fileId, size)),
    async remove(fileId) {
      await Promise.all(mediaSizes.map((size) => rm(pathOf(fileId, size), { force: true })));
    },
  };
}
