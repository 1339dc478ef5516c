// Finds the item that a row means: by source id, else code, else category, name and description.
// Things with different ids or codes are never the same item.
import type { ImportRow } from './rows';

type Identity = Record<'name' | 'category' | 'description' | 'code' | 'sourceId', string | null>;

const plain = (text: string | null | undefined): string =>
  (text ?? '').normalize().toLowerCase().replace(/\s+/g, ' ').trim();

/** A column that the sheet lacks tells no items apart, so a list of names and prices still updates them. */
function wordsKey(thing: Partial<Identity>, has: ImportRow['has']): string {
  const part = (counts: boolean, text: string | null | undefined) => (counts ? plain(text) : '\t');
  return [
    plain(thing.name),
    part(has.category, thing.category),
    part(has.description, thing.description),
  ].join('\n');
}

export class ItemIndex<Entry extends { id: string; values: Identity & { archived: boolean } }> {
  private readonly entries = new Map<string, Set<Entry>>();
  private readonly shapes: ImportRow['has'][];

  constructor(rows: readonly ImportRow[]) {
    this.shapes = [...new Set(rows.map(({ has }) => has))];
  }

  /** A key also says whether its entry has an id and a code, so that a lookup meets no entry that it must skip. */
  private keysOf({ id, values }: Entry): string[] {
    const [hasId, hasCode] = [values.sourceId !== null, values.code !== null];
    return [
      `id ${id}`,
      ...(hasId ? [`id ${values.sourceId}`] : []),
      ...(hasCode ? [`code ${hasId} ${plain(values.code)}`] : []),
      ...this.shapes.map((has) => `words ${hasId} ${hasCode} ${wordsKey(values, has)}`),
    ];
  }

  add(entry: Entry): void {
    for (const key of this.keysOf(entry))
      this.entries.set(key, (this.entries.get(key) ?? new Set()).add(entry));
  }

  remove(entry: Entry): void {
    for (const key of this.keysOf(entry)) this.entries.get(key)?.delete(entry);
  }

  /** Archived items come last. */
  find({ values, has }: ImportRow): Entry[] {
    const idStates = values.sourceId ? [false] : [false, true];
    const codeStates = values.code ? [false] : [false, true];
    const words = wordsKey(values, has);
    const steps = [
      values.sourceId ? [`id ${values.sourceId}`] : [],
      values.code ? idStates.map((hasId) => `code ${hasId} ${plain(values.code)}`) : [],
      idStates.flatMap((hasId) => codeStates.map((hasCode) => `words ${hasId} ${hasCode} ${words}`)),
    ];
    for (const keys of steps) {
      const found = keys.flatMap((key) => [...(this.entries.get(key) ?? [])]);
      if (found.length > 0)
        return found.sort((a, b) => Number(a.values.archived) - Number(b.values.archived));
    }
    return [];
  }
}
