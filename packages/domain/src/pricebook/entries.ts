// The pricebook as people see it: one tile for each item, level set and kit.
import Big from 'big.js';
import { compare, formatMoney, greater, lesser, marginPercent, multiply, sum, toQuantity } from '../money';
import type { Decimal } from '../money';
import { KIT_GLYPH } from './look';
import type { Bundle, Item } from './records';

interface Tile {
  id: string;
  name: string;
  category: string | null;
  description: string | null;
  icon: string | null;
  photoKey: string | null;
  favourite: boolean;
  archived: boolean;
  /** The range of its price. They are equal unless levels are involved. */
  low: Decimal;
  high: Decimal;
  useCount: number;
  samplePrice: boolean;
}

/** An item with how many of it to add. */
export interface Portion {
  item: Item;
  qty: Decimal;
}

export interface ItemEntry extends Tile {
  kind: 'item';
  item: Item;
}

export interface LevelsEntry extends Tile {
  kind: 'levels';
  bundle: Bundle;
  /** Lowest first, without archived items. */
  levels: Portion[];
}

export interface KitEntry extends Tile {
  kind: 'kit';
  bundle: Bundle;
  parts: KitPart[];
}

export interface KitPart {
  entry: ItemEntry | LevelsEntry;
  qty: Decimal;
}

export type Entry = ItemEntry | LevelsEntry | KitEntry;

export interface Book {
  /** What the grid shows. An item that belongs to a level set is there only as the set. */
  tiles: Entry[];
  archived: Entry[];
  /** Every entry, levels and archived ones too. */
  byId: ReadonlyMap<string, Entry>;
}

const times = (a: Decimal, b: Decimal): Decimal => toQuantity(new Big(a).times(b));

// The same item keeps the same entry, so that a change to one tile redraws no other.
const itemEntries = new WeakMap<Item, ItemEntry>();

export function itemEntry(item: Item): ItemEntry {
  const known = itemEntries.get(item);
  if (known) return known;
  const { id, name, category, description, icon, photoKey, favourite, archived, useCount, samplePrice } =
    item;
  const entry: ItemEntry = {
    kind: 'item',
    item,
    id,
    name,
    category,
    description,
    icon,
    photoKey,
    favourite,
    archived,
    useCount,
    samplePrice,
    low: item.price,
    high: item.price,
  };
  itemEntries.set(item, entry);
  return entry;
}

function levelsEntry(bundle: Bundle, entries: ReadonlyMap<string, Entry>): LevelsEntry {
  const levels = bundle.parts.flatMap(({ id, qty }) => {
    const entry = entries.get(id);
    return entry?.kind === 'item' && !entry.archived ? [{ item: entry.item, qty }] : [];
  });
  const items = levels.map(({ item }) => item);
  const prices = items.map(({ price }) => price);
  return {
    ...bundle,
    kind: 'levels',
    bundle,
    levels,
    // The middle level's photo stands for the set, as the one most often sold.
    photoKey: items[1]?.photoKey ?? items.find((item) => item.photoKey)?.photoKey ?? null,
    low: prices.reduce(lesser, prices[0] ?? '0.00'),
    high: prices.reduce(greater, prices[0] ?? '0.00'),
    useCount: Math.max(0, ...items.map((item) => item.useCount)),
    samplePrice: items.some((item) => item.samplePrice),
  };
}

function kitEntry(bundle: Bundle, entries: ReadonlyMap<string, Entry>): KitEntry {
  const parts = bundle.parts.flatMap(({ id, qty }): KitPart[] => {
    const entry = entries.get(id);
    return entry && entry.kind !== 'kit' && !entry.archived && itemsOf(entry).length > 0
      ? [{ entry, qty }]
      : [];
  });
  const amounts = parts.map((part) => portionsOf(part).map(({ item, qty }) => multiply(qty, item.price)));
  return {
    ...bundle,
    kind: 'kit',
    bundle,
    parts,
    icon: bundle.icon ?? KIT_GLYPH,
    photoKey: null,
    low: sum(amounts.map((choices) => choices.reduce(lesser))),
    high: sum(amounts.map((choices) => choices.reduce(greater))),
    // A kit has been used at most as often as its least used part.
    useCount: parts.length > 0 ? Math.min(...parts.map(({ entry }) => entry.useCount)) : 0,
    samplePrice: parts.some(({ entry }) => entry.samplePrice),
  };
}

/** The entry of a level set or kit, saved or not, given the entries that it may name. */
export const bundleEntry = (bundle: Bundle, entries: ReadonlyMap<string, Entry>): LevelsEntry | KitEntry =>
  bundle.kind === 'levels' ? levelsEntry(bundle, entries) : kitEntry(bundle, entries);

export function openBook(items: readonly Item[], bundles: readonly Bundle[]): Book {
  const byId = new Map<string, Entry>();
  for (const item of items) byId.set(item.id, itemEntry(item));
  // Level sets come first, because kits hold them.
  for (const kind of ['levels', 'kit']) {
    for (const bundle of bundles) if (bundle.kind === kind) byId.set(bundle.id, bundleEntry(bundle, byId));
  }

  const liveSets = bundles.filter(({ kind, archived }) => kind === 'levels' && !archived);
  const insideSets = new Set(liveSets.flatMap(({ parts }) => parts.map(({ id }) => id)));
  const all = [...byId.values()];
  return {
    tiles: all.filter(({ id, archived }) => !archived && !insideSets.has(id)),
    archived: all.filter(({ archived }) => archived),
    byId,
  };
}

/** Every item that an entry stands for. */
export function itemsOf(entry: Entry): Item[] {
  if (entry.kind === 'item') return [entry.item];
  if (entry.kind === 'levels') return entry.levels.map(({ item }) => item);
  return entry.parts.flatMap((part) => itemsOf(part.entry));
}

/** The items that some entries stand for, each once. */
export const distinctItems = (entries: readonly Entry[]): Item[] => [...new Set(entries.flatMap(itemsOf))];

/** A part's item, or each of its levels, with the part's quantity worked in. */
export function portionsOf({ entry, qty }: KitPart): Portion[] {
  if (entry.kind === 'item') return [{ item: entry.item, qty }];
  return entry.levels.map((level) => ({ item: level.item, qty: times(level.qty, qty) }));
}

/** One line to put on an estimate: the same in every option, or a different level in each. */
export type Addition = ({ kind: 'item' } & Portion) | { kind: 'levels'; setId: string; levels: Portion[] };

/**
 * What adding `count` of an entry puts on an estimate. One of an item is its default quantity, and
 * a kit's parts scale together. A set with one level left is added as that item.
 */
export function expandEntry(entry: Entry, count: Decimal = '1'): Addition[] {
  const parts: KitPart[] =
    entry.kind === 'kit'
      ? entry.parts
      : [{ entry, qty: entry.kind === 'item' ? entry.item.defaultQty : '1' }];
  return parts.flatMap((part): Addition[] => {
    const portions = portionsOf({ entry: part.entry, qty: times(part.qty, count) });
    if (portions.length > 1) return [{ kind: 'levels', setId: part.entry.id, levels: portions }];
    return portions.map((portion) => ({ kind: 'item', ...portion }));
  });
}

/** The add-ons that the given items suggest, each once, without those items themselves or archived ones. */
export function suggestedAddOns(book: Book, itemIds: readonly string[]): Item[] {
  const itemAt = (id: string) => {
    const entry = book.byId.get(id);
    return entry?.kind === 'item' ? [entry.item] : [];
  };
  const suggested = new Set(itemIds.flatMap(itemAt).flatMap(({ addOnIds }) => addOnIds));
  return [...suggested].flatMap(itemAt).filter(({ id, archived }) => !archived && !itemIds.includes(id));
}

/** The level sets and kits that an item or level set is part of. */
export const holdersOf = ({ tiles }: Book, id: string): Entry[] =>
  tiles.filter((tile) => tile.kind !== 'item' && tile.bundle.parts.some((part) => part.id === id));

/** A kit's margin with each level set at its lowest level. Null while any cost is unknown. */
export function kitMargin({ parts }: KitEntry): Decimal | null {
  const portions = parts.flatMap((part) => portionsOf(part).slice(0, 1));
  const costs = portions.flatMap(({ item, qty }) => (item.cost === null ? [] : [multiply(qty, item.cost)]));
  if (costs.length < portions.length) return null;
  return marginPercent(sum(portions.map(({ item, qty }) => multiply(qty, item.price))), sum(costs));
}

/** "$165.00 / each", or a range such as "$1,149 – $3,195", which drops its cents when both ends can. */
export function priceLabel(entry: Entry): string {
  const units = new Set(entry.kind === 'kit' ? [] : itemsOf(entry).map(({ unit }) => unit));
  const [unit] = units.size === 1 ? units : [];
  if (compare(entry.low, entry.high) === 0) return formatMoney(entry.low) + (unit ? ` / ${unit}` : '');
  const ends = [entry.low, entry.high].map(formatMoney);
  return (ends.every((end) => end.endsWith('.00')) ? ends.map((end) => end.slice(0, -3)) : ends).join(' – ');
}
