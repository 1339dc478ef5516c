import { database } from './database.web';
import type { FileStore, Shelf } from './files';

export function openFileStore(scope: string): FileStore {
  const objectUrls = new Map<string, string>();

  // Bytes are stored, because Safari's private windows refuse a Blob.
  async function blobOf(shelf: Shelf, key: string): Promise<Blob | undefined> {
    const file = await (await database()).get('files', [scope, shelf, key]);
    return file && new Blob([file.bytes], { type: file.type });
  }

  return {
    async put(shelf, key, uri) {
      const response = await fetch(uri);
      if (!response.ok) throw new Error(`The file could not be read (${response.status}).`);
      const file = { bytes: await response.arrayBuffer(), type: response.headers.get('content-type') ?? '' };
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
    async formOf({ key, name }) {
      const blob = await blobOf('queued', key);
      if (!blob) return undefined;
      const form = new FormData();
      form.append('file', blob, name);
      return form;
    },
  };
}
