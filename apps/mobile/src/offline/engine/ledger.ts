// Named parts, saved together or not at all, on a plain key-value store that several tabs may share.
// A commit writes its parts under new keys and then replaces the head, which lists the current keys.

/** Raise this when the stored shape changes, and convert the older one on opening. */
export const FORMAT = 1;
export const HEAD = 'head';

export interface Swap {
  /** The head that this change builds on. If another is stored, nothing is written. */
  expectedHead: string | null;
  head: string;
  put: [key: string, value: string][];
  remove: string[];
}

export interface DeviceStore {
  read: (keys: string[]) => Promise<(string | null)[]>;
  swap: (change: Swap) => Promise<boolean>;
}

interface Head {
  format: number;
  revision: number;
  /** The revision at which each part was last written. */
  parts: Record<string, number>;
}

/** Parts by name; `undefined` is a removed part. */
export type PartChanges = Map<string, unknown>;

export class StorageError extends Error {
  constructor(cause: unknown) {
    super('Not saved: this device is out of storage. Free some space and try again.', { cause });
  }
}

const keyOf = (name: string, revision: number) => `${name}@${revision}`;
const blankHead: Head = { format: FORMAT, revision: 0, parts: {} };

export class Ledger {
  private head = blankHead;
  private headText: string | null = null;

  constructor(private readonly store: DeviceStore) {}

  /** The parts that changed since this ledger last read or wrote. `lost` names those the store no longer has. */
  async read(): Promise<{ changes: PartChanges; lost: string[] }> {
    for (;;) {
      const [text = null] = await this.store.read([HEAD]);
      if (text === this.headText) return { changes: new Map(), lost: [] };
      const head = text === null ? blankHead : (JSON.parse(text) as Head);
      if (head.format > FORMAT)
        throw new Error('A newer version of the app saved this data. Update the app.');

      const fresh = Object.entries(head.parts).filter(([name, at]) => this.head.parts[name] !== at);
      const [latest = null, ...values] = await this.store.read([
        HEAD,
        ...fresh.map((part) => keyOf(...part)),
      ]);
      if (latest !== text) continue;

      const changes: PartChanges = new Map();
      for (const name of Object.keys(this.head.parts))
        if (!(name in head.parts)) changes.set(name, undefined);
      fresh.forEach(([name], index) => changes.set(name, parse(values[index])));
      this.head = head;
      this.headText = text;
      return { changes, lost: fresh.map(([name]) => name).filter((name) => changes.get(name) === undefined) };
    }
  }

  /** False when another tab wrote first: read, then try again. */
  async write(changes: PartChanges): Promise<boolean> {
    const revision = this.head.revision + 1;
    const parts = new Map(Object.entries(this.head.parts));
    const put: Swap['put'] = [];
    const remove: string[] = [];
    for (const [name, value] of changes) {
      const previous = parts.get(name);
      if (previous !== undefined) remove.push(keyOf(name, previous));
      if (value === undefined) {
        parts.delete(name);
      } else {
        parts.set(name, revision);
        put.push([keyOf(name, revision), JSON.stringify(value)]);
      }
    }
    const head = { format: FORMAT, revision, parts: Object.fromEntries(parts) };
    const text = JSON.stringify(head);
    const swapped = await this.store
      .swap({ expectedHead: this.headText, head: text, put, remove })
      .catch((cause: unknown) => Promise.reject(new StorageError(cause)));
    if (swapped) {
      this.head = head;
      this.headText = text;
    }
    return swapped;
  }
}

function parse(text: string | null | undefined): unknown {
  try {
    return text ? JSON.parse(text) : undefined;
  } catch {
    return undefined;
  }
}
