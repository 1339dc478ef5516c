// The server's records as this device last saw them, in shards, so that a change rewrites few of them.
import type { SyncPage } from '@crm/contract/areas/sync';

export interface Row {
  id: string;
}

export interface Mirror {
  /** Null until a full copy has arrived. */
  cursor: string | null;
  /** Where the first copy goes on, while only a part of it has arrived. */
  resumeAt?: string;
  /** By "collection/number". */
  shards: Record<string, Row[]>;
}

export const emptyMirror: Mirror = { cursor: null, shards: {} };

const SHARD_COUNTS: Record<string, number> = { items: 64, estimates: 128 };
const DEFAULT_SHARD_COUNT = 8;

function shardOf(collection: string, id: string): string {
  const spread = Number.parseInt(id.slice(-4), 16) || 0;
  return `${collection}/${spread % (SHARD_COUNTS[collection] ?? DEFAULT_SHARD_COUNT)}`;
}

export function shardsOf({ shards }: Mirror, collection: string): Row[][] {
  return Object.entries(shards)
    .filter(([name]) => name.startsWith(`${collection}/`))
    .map(([, rows]) => rows);
}

export function rowOf(mirror: Mirror, collection: string, id: string): Row | undefined {
  return mirror.shards[shardOf(collection, id)]?.find((row) => row.id === id);
}

/** Untouched shards and rows keep their identity. Only the first copy may be applied before its last page. */
export function applyPages(mirror: Mirror, pages: SyncPage[]): Mirror {
  let { cursor, shards } = mirror;
  const touched = new Map<string, Map<string, Row>>();
  const open = (collection: string, id: string) => {
    const name = shardOf(collection, id);
    const rows = touched.get(name) ?? new Map(shards[name]?.map((row) => [row.id, row]));
    touched.set(name, rows);
    return rows;
  };

  for (const page of pages) {
    if (page.reset) {
      shards = {};
      touched.clear();
    }
    for (const { collection, id } of page.removed) open(collection, id).delete(id);
    for (const [collection, rows] of Object.entries(page.changed)) {
      for (const row of rows) open(collection, row.id).set(row.id, row);
    }
    cursor = page.cursor;
  }

  if (touched.size > 0) {
    shards = { ...shards };
    for (const [name, rows] of touched) shards[name] = [...rows.values()];
  }
  const last = pages.at(-1);
  if (last?.hasMore) return { cursor: null, resumeAt: last.cursor, shards };
  return cursor === mirror.cursor && shards === mirror.shards ? mirror : { cursor, shards };
}
