// Files on the device: those waiting to upload, and thumbnails kept for use without a connection.
import { Directory, File, Paths } from 'expo-file-system';
import { fileForm } from '@/api/file-form';

export type Shelf = 'queued' | 'cached';

export interface FileStore {
  /** Copies a picked file, or downloads an address. */
  put: (shelf: Shelf, key: string, source: { uri: string; blob?: Blob }) => Promise<void>;
  /** An address that an image can show, if the file is here. */
  uriOf: (shelf: Shelf, key: string) => Promise<string | undefined>;
  keys: (shelf: Shelf) => Promise<string[]>;
  remove: (shelf: Shelf, key: string) => Promise<void>;
  /** The upload's body, if the file is here. */
  formOf: (file: { key: string; name: string; mime: string }) => Promise<FormData | undefined>;
}

export function openFileStore(scope: string): FileStore {
  // Both shelves are in the documents folder, because the system empties the cache folder when it likes.
  const folder = (shelf: Shelf) => new Directory(Paths.document, scope.replace(/\W/g, '_'), shelf);
  const fileAt = (shelf: Shelf, key: string) => new File(folder(shelf), key);

  const uriOf: FileStore['uriOf'] = async (shelf, key) => {
    const file = fileAt(shelf, key);
    return file.exists ? file.uri : undefined;
  };

  return {
    uriOf,
    async put(shelf, key, { uri }) {
      folder(shelf).create({ intermediates: true, idempotent: true });
      const target = fileAt(shelf, key);
      if (!/^https?:/.test(uri)) return new File(uri).copy(target);
      // Android leaves half a file behind when a download breaks.
      const download = await File.downloadFileAsync(uri, new File(Paths.cache, key), { idempotent: true });
      if (!target.exists) await download.move(target);
    },
    async keys(shelf) {
      const directory = folder(shelf);
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },
    async remove(shelf, key) {
      const file = fileAt(shelf, key);
      if (file.exists) file.delete();
    },
    async formOf({ key, name, mime }) {
      const uri = await uriOf('queued', key);
      return uri ? fileForm({ uri, name, mime }) : undefined;
    },
  };
}
