// The mirror and the outbox in memory, kept equal to what is stored.
import { Ledger } from './ledger';
import type { DeviceStore, PartChanges } from './ledger';
import { emptyMirror } from './mirror';
import type { Mirror, Row } from './mirror';
import { emptyOutbox } from './operations';
import type { Operation, Outbox } from './operations';

export interface Contents {
  mirror: Mirror;
  outbox: Outbox;
  /** What the app remembers for this member and never sends, by name. */
  notes: Record<string, unknown>;
}

type Queue = Omit<Outbox, 'operations'> & { order: string[] };

const ROWS = 'rows/';
const OPERATION = 'operation/';
const NOTE = 'note/';

const withPrefix = <Value>(prefix: string, entries: [string, Value][]) =>
  entries.map(([name, value]): [string, unknown] => [prefix + name, value]);

function partsOf(
  { mirror, outbox: { operations, ...rest }, notes }: Contents,
  queue: unknown,
): Map<string, unknown> {
  return new Map([
    ['cursor', mirror.cursor],
    ['resumeAt', mirror.resumeAt],
    ['queue', queue ?? { ...rest, order: operations.map(({ id }) => id) }],
    ...withPrefix(ROWS, Object.entries(mirror.shards)),
    ...withPrefix(NOTE, Object.entries(notes)),
    ...withPrefix(
      OPERATION,
      operations.map((operation) => [operation.id, operation]),
    ),
  ]);
}

function contentsOf(parts: Map<string, unknown>): Contents {
  const named = <Value>(prefix: string) =>
    [...parts].flatMap(([name, value]) =>
      name.startsWith(prefix) && value ? [[name.slice(prefix.length), value as Value] as const] : [],
    );
  const { order = [], ...rest } = (parts.get('queue') ?? {}) as Partial<Queue>;
  const places = new Map(order.map((id, place) => [id, place]));
  const operations = named<Operation>(OPERATION)
    .map(([, operation]) => operation)
    .sort(
      (a, b) => (places.get(a.id) ?? 0) - (places.get(b.id) ?? 0) || a.queuedAt.localeCompare(b.queuedAt),
    );
  return {
    mirror: {
      cursor: (parts.get('cursor') as string | undefined) ?? null,
      resumeAt: parts.get('resumeAt') as string | undefined,
      shards: Object.fromEntries(named<Row[]>(ROWS)),
    },
    outbox: { ...emptyOutbox, ...rest, operations },
    notes: Object.fromEntries(named(NOTE)),
  };
}

export class Replica {
  contents: Contents = { mirror: emptyMirror, outbox: emptyOutbox, notes: {} };
  private parts = new Map<string, unknown>();
  private readonly ledger: Ledger;
  private turn: Promise<unknown> = Promise.resolve();

  constructor(store: DeviceStore) {
    this.ledger = new Ledger(store);
  }

  /** Takes in what is stored, which another tab may have changed. */
  refresh(): Promise<void> {
    return this.inTurn(() => this.catchUp());
  }

  /** Stores a change to the latest contents. `onSettled` runs in the same tick as the contents change. */
  update(change: (contents: Contents) => Contents, onSettled?: () => void): Promise<void> {
    return this.inTurn(async () => {
      try {
        do await this.catchUp();
        while (!(await this.commit(change(this.contents))));
      } finally {
        onSettled?.();
      }
    });
  }

  private inTurn(work: () => Promise<void>): Promise<void> {
    const result = this.turn.then(work);
    this.turn = result.catch(() => undefined);
    return result;
  }

  private async catchUp(): Promise<void> {
    const { changes, lost } = await this.ledger.read();
    if (changes.size === 0) return;
    for (const [name, value] of changes) this.parts.set(name, value);
    // Without a cursor the next sync is a full copy, which restores the lost rows.
    if (lost.some((name) => name.startsWith(ROWS))) this.parts.set('cursor', null).set('resumeAt', undefined);
    this.contents = contentsOf(this.parts);
  }

  private async commit(next: Contents): Promise<boolean> {
    const { mirror, outbox, notes } = this.contents;
    const isSameOutbox = next.outbox === outbox;
    if (isSameOutbox && next.mirror === mirror && next.notes === notes) return true;
    const parts = partsOf(next, isSameOutbox ? this.parts.get('queue') : undefined);
    const changes: PartChanges = new Map();
    for (const name of this.parts.keys()) if (!parts.has(name)) changes.set(name, undefined);
    for (const [name, value] of parts) if (this.parts.get(name) !== value) changes.set(name, value);
    if (!(await this.ledger.write(changes))) return false;
    this.parts = parts;
    this.contents = next;
    return true;
  }
}
