import { openDB } from 'idb';
import type { DBSchema, IDBPDatabase } from 'idb';

interface Schema extends DBSchema {
  parts: { key: [scope: string, key: string]; value: string };
  files: { key: [scope: string, shelf: string, key: string]; value: { bytes: ArrayBuffer; type: string } };
}

let opening: Promise<IDBPDatabase<Schema>> | undefined;

export function database(): Promise<IDBPDatabase<Schema>> {
  opening ??= openDB<Schema>('contractor-crm', 1, {
    upgrade(db) {
      db.createObjectStore('parts');
      db.createObjectStore('files');
    },
    terminated() {
      opening = undefined;
    },
  });
  return opening;
}
