// The device store on AsyncStorage, where Android cannot read back a value of more than about 2 MB.
import { HEAD } from './ledger';
import type { DeviceStore } from './ledger';

export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (entries: [string, string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
}

/** A character takes at most three bytes. The `u` flag keeps surrogate pairs together. */
const CHUNK = /[^]{1,300000}/gu;
const CHUNK_LENGTH = 300_000;

export function createChunkedStore(storage: KeyValueStorage, scope: string): DeviceStore {
  const chunkKey = (key: string, index: number) => `${scope}|${key}|${index}`;
  const get = async (keys: string[]) => new Map(keys.length > 0 ? await storage.multiGet(keys) : []);

  // The first chunk starts with the number of chunks.
  function chunksOf([key, value]: [string, string]): [string, string][] {
    const chunks = value.length <= CHUNK_LENGTH ? [value] : (value.match(CHUNK) ?? []);
    return chunks.map((chunk, index) => [
      chunkKey(key, index),
      index === 0 ? `${chunks.length}:${chunk}` : chunk,
    ]);
  }

  async function read(keys: string[]): Promise<(string | null)[]> {
    const firsts = await get(keys.map((key) => chunkKey(key, 0)));
    const values: (string | null)[] = [];
    for (const key of keys) {
      const first = firsts.get(chunkKey(key, 0));
      const count = first ? Number.parseInt(first, 10) : 0;
      const restKeys = Array.from({ length: count - 1 }, (_, index) => chunkKey(key, index + 1));
      const rest = await get(restKeys);
      values.push(
        first ? first.slice(first.indexOf(':') + 1) + restKeys.map((k) => rest.get(k)).join('') : null,
      );
    }
    return values;
  }

  async function removeAll(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    const prefixes = new Set(keys.map((key) => `${scope}|${key}`));
    const stored = await storage.getAllKeys();
    const doomed = stored.filter((key) => prefixes.has(key.slice(0, key.lastIndexOf('|'))));
    if (doomed.length > 0) await storage.multiRemove(doomed);
  }

  // One process uses a phone's storage, so the head is always the expected one.
  const swap: DeviceStore['swap'] = async ({ head, put, remove }) => {
    // A leftover only wastes space, so a failure to tidy up fails nothing.
    const tidy = (keys: string[]) => removeAll(keys).catch(() => undefined);
    try {
      if (put.length > 0) await storage.multiSet(put.flatMap(chunksOf));
      await storage.multiSet(chunksOf([HEAD, head]));
    } catch (error) {
      await tidy(put.map(([key]) => key));
      throw error;
    }
    await tidy(remove);
    return true;
  };

  return { read, swap };
}
