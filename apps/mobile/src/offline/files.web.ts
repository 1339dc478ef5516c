import { fileForm } from '@/api/file-form';
import { TIMEOUT_MS } from '@/api/transport';
import { database } from './database.web';
import type { FileStore, Shelf } from './files';

async function download(uri: string): Promise<Blob> {
  const response = await fetch(uri, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (!response.ok) throw new Error(`The file could not be fetched (${response.status}).`);
  return response.blob();
}

export function openFileStore(scope: string): FileStore {
  const objectUrls = new Map<string, string>();

  // Bytes are stored, because Safari's private windows refuse a Blob.
  async function blobOf(shelf: Shelf, key: string): Promise<Blob | undefined> {
    const file = await (await database()).get('files', [scope, shelf, key]);
    return file && new Blob([file.bytes], { type: file.type });
  }

  return {
    async put(shelf, key, { uri, blob }) {
      const source = blob ?? (await download(uri));
      const file = { bytes: await source.arrayBuffer(), type: source.type };
      await (await database()).put('files', file, [scope, shelf, key]);
    },
    async uriOf(shelf, key) {
      const name = `${shelf}/${key}`;
      const blob = objectUrls.has(name) ? undefined : await blobOf(shelf, key);
      if (blob && !objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(blob));
      return objectUrls.get(name);
    },
    async keys(shelf) {
      const range = IDBKeyRange.bound([scope, shelf], [scope, shelf, []]);
      return (await (await database()).getAllKeys('files', range)).map(([, , key]) => key);
    },
    async remove(shelf, key) {
      const url = objectUrls.get(`${shelf}/${key}`);
      objectUrls.delete(`${shelf}/${key}`);
      await (await database()).delete('files', [scope, shelf, key]);
      if (url) URL.revokeObjectURL(url);
    },
    async formOf({ key, name, mime }) {
      const blob = await blobOf('queued', key);
      return blob && fileForm({ blob, name, mime });
    },
  };
}
