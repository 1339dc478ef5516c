// What screens see: the mirror with unsent work laid over it.
import type { CollectionName, RecordOf } from '@crm/contract/table';
import { shardsOf } from './mirror';
import type { Row } from './mirror';
import type { Effect } from './operations';
import type { Contents } from './replica';

export interface Snapshot extends Contents {
  /** Records from online calls, shown until the next sync brings them. */
  received: Effect[];
}

export interface Table<Name extends CollectionName> {
  list: RecordOf<Name>[];
  byId: ReadonlyMap<string, RecordOf<Name>>;
}

interface Built {
  snapshot: Snapshot;
  sources: unknown[];
  table: { list: Row[]; byId: Map<string, Row> };
}

function effectsOn({ outbox: { operations }, received }: Snapshot, collection: string): Effect[] {
  return [
    ...operations.filter(({ state }) => state === 'applied').flatMap(({ effects }) => effects),
    ...received,
    ...operations
      .filter(({ state }) => state !== 'applied')
      // A record whose removal was refused is still there.
      .flatMap(({ effects, state }) =>
        effects.filter((effect) => state !== 'parked' || !('remove' in effect)),
      ),
  ].filter((effect) => effect.collection === collection);
}

/** Builds a collection when it is asked for, and again only after one of its own sources changed. */
export class View {
  private readonly built = new Map<string, Built>();
  private readonly patched = new WeakMap<Effect, { before: Row; after: Row }>();

  table<Name extends CollectionName>(snapshot: Snapshot, collection: Name): Table<Name> {
    let built = this.built.get(collection);
    if (built?.snapshot !== snapshot) {
      const shards = shardsOf(snapshot.mirror, collection);
      const effects = effectsOn(snapshot, collection);
      const sources = [...shards, ...effects];
      const isSame =
        built?.sources.length === sources.length && built.sources.every((s, i) => s === sources[i]);
      built = { snapshot, sources, table: built && isSame ? built.table : this.build(shards, effects) };
      this.built.set(collection, built);
    }
    return built.table as unknown as Table<Name>;
  }

  private build(shards: Row[][], effects: Effect[]): Built['table'] {
    const byId = new Map<string, Row>();
    for (const rows of shards) for (const row of rows) byId.set(row.id, row);
    for (const effect of effects) {
      const before = byId.get(effect.id);
      if ('remove' in effect) byId.delete(effect.id);
      else if ('create' in effect) byId.set(effect.id, effect.create);
      else if (before) byId.set(effect.id, this.patch(before, effect, effect.patch));
    }
    return { list: [...byId.values()], byId };
  }

  private patch(before: Row, effect: Effect, fields: object): Row {
    const known = this.patched.get(effect);
    if (known?.before === before) return known.after;
    const given = Object.entries(fields).filter(([, value]) => value !== undefined);
    const after = { ...before, ...Object.fromEntries(given) };
    this.patched.set(effect, { before, after });
    return after;
  }
}
