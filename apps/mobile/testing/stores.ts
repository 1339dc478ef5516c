// Device storage in memory, with each platform's limits.
import type { KeyValueStorage } from '@/offline/engine/chunked-store';
import { HEAD } from '@/offline/engine/ledger';
import type { DeviceStore } from '@/offline/engine/ledger';

export const MEGABYTE = 1024 * 1024;

/** Android's AsyncStorage: a cap on the whole, and a value over 2 MB is written but cannot be read back. */
export function androidStorage(capacity = Infinity, values = new Map<string, string>()) {
  const storage = {
    values,
    capacity,
    bytesWritten: 0,
    size: () => [...values.values()].reduce((sum, value) => sum + Buffer.byteLength(value), 0),
    getAllKeys: async () => [...values.keys()],
    async multiGet(keys) {
      return keys.map((key) => {
        const value = values.get(key) ?? null;
        if (value && Buffer.byteLength(value) > 2 * MEGABYTE)
          throw new Error('Row too big to fit into CursorWindow');
        return [key, value] as const;
      });
    },
    async multiSet(entries) {
      const bytes = entries.reduce((sum, [, value]) => sum + Buffer.byteLength(value), 0);
      if (storage.capacity < Infinity && storage.size() + bytes > storage.capacity)
        throw new Error('SQLITE_FULL');
      storage.bytesWritten += bytes;
      // Through UTF-8, as on a phone, which mangles half a surrogate pair.
      for (const [key, value] of entries) values.set(key, Buffer.from(value).toString());
    },
    async multiRemove(keys) {
      for (const key of keys) values.delete(key);
    },
  } satisfies KeyValueStorage & Record<string, unknown>;
  return storage;
}

/** Like IndexedDB, it may be shared by several tabs. */
export function browserStore(values = new Map<string, string>()): DeviceStore {
  return {
    read: async (keys) => keys.map((key) => values.get(key) ?? null),
    async swap({ expectedHead, head, put, remove }) {
      if ((values.get(HEAD) ?? null) !== expectedHead) return false;
      for (const [key, value] of [...put, [HEAD, head] as const]) values.set(key, value);
      for (const key of remove) values.delete(key);
      return true;
    },
  };
}
