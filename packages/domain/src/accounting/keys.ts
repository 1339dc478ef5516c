// How to recognise a record that comes with no id that we know.
import { fold } from '../pricebook/words';
import type { Field, Values } from './columns';
import type { Entity } from './records';

/** Without case, accents, spaces or punctuation. */
export const loosely = (text: string): string => fold(text).replace(/[^\p{L}\p{M}\p{N}]/gu, '') || text;

/** "Home Depot" and "HOME DEPOT #123" are alike, and a blank is like anything. */
function areAlike(one: string | null | undefined, other: string | null | undefined): boolean {
  if (!one || !other) return true;
  const [a, b] = [loosely(one), loosely(other)];
  return a.includes(b) || b.includes(a);
}

interface Recognition {
  /** Sets of fields that tell records apart, the surest first. */
  keys: Field[][];
  /** A further test of two records that share a key. */
  mayBeSame(a: Values, b: Values): boolean;
  /** Equal rows are separate records, as two purchases of 20.00 on one day are. */
  repeats?: true;
}

export const recognition: Record<Entity, Recognition> = {
  customers: {
    keys: [
      ['name', 'email', 'phone', 'address'],
      ['name', 'email'],
      ['name', 'phone'],
      ['name', 'address'],
      ['name'],
    ],
    mayBeSame: () => true,
  },
  jobs: {
    keys: [['title', 'customer', 'address'], ['title', 'customer'], ['title']],
    mayBeSame: (a, b) => areAlike(a.customer, b.customer),
  },
  invoices: {
    keys: [['number']],
    // Accounting may have given the same number to an invoice of its own.
    mayBeSame: (a, b) => areAlike(a.customer, b.customer) || a.total === b.total,
  },
  expenses: {
    keys: [
      ['jobId', 'date', 'amount', 'vendor', 'category'],
      ['jobId', 'date', 'amount', 'vendor'],
      ['jobId', 'date', 'amount'],
    ],
    mayBeSame: (a, b) => areAlike(a.vendor, b.vendor),
    repeats: true,
  },
};

/** Null when the record lacks one of the fields. */
export function keyOf(values: Values, fields: readonly Field[]): string | null {
  const parts = fields.map((field) => values[field] ?? '');
  return parts.includes('') ? null : parts.map(loosely).join('\n');
}

export function groupBy<Item, Key>(items: Iterable<Item>, keyFor: (item: Item) => Key | null | undefined) {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyFor(item);
    if (key === null || key === undefined) continue;
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
