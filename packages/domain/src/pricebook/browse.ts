// Ordering, filtering and searching the tiles of a book.
import { categoryTree, flattenCategories, isInCategory } from './categories';
import type { Category } from './categories';
import { itemsOf } from './entries';
import type { Book, Entry } from './entries';
import { createSearch } from './search';
import type { Search, Searchable } from './search';
import { byText, sortKey } from './words';

/** Shelves that are not categories. A category's name is trimmed, so it can never equal one of these. */
export const shelves = { favourites: ' favourites', mostUsed: ' most used', archived: ' archived' } as const;

const MOST_USED_COUNT = 24;
const KIND_ORDER = { levels: 0, kit: 1, item: 2 };

export interface EntryFilter {
  query?: string;
  /** A category's path or one of `shelves`; null is the whole book. */
  category?: string | null;
}

export interface Catalogue extends Book {
  categories: Category[];
  find: (filter: EntryFilter) => Entry[];
  /** Builds the search index ahead of the first keystroke. */
  prepareSearch: () => void;
}

function textsOf(entry: Entry): Searchable[] {
  if (entry.kind === 'item') return [entry.item];
  if (entry.kind === 'levels') return [entry, ...itemsOf(entry)];
  // A kit is found by what it holds, but after the things themselves.
  return [entry, { name: '', description: entry.parts.map((part) => part.entry.name).join(' ') }];
}

const nameKeys = new WeakMap<Entry, string>();

function nameKeyOf(entry: Entry): string {
  const key = nameKeys.get(entry) ?? KIND_ORDER[entry.kind] + sortKey(entry.name);
  nameKeys.set(entry, key);
  return key;
}

/** By category, with the uncategorised last; within one, level sets, then kits, then items by name. */
function inShelfOrder(entries: readonly Entry[], categories: readonly Category[]): Entry[] {
  const places = new Map(flattenCategories(categories).map(({ path }, place) => [path, place]));
  return entries
    .map((entry) => ({
      entry,
      place: places.get(entry.category ?? '') ?? places.size,
      key: nameKeyOf(entry),
    }))
    .sort((a, b) => a.place - b.place || byText(a.key, b.key))
    .map(({ entry }) => entry);
}

const byUse = (a: Entry, b: Entry) => b.useCount - a.useCount;

export function catalogueOf(book: Book, categoryOrder: readonly string[]): Catalogue {
  const categories = categoryTree(
    book.tiles.map(({ category }) => category),
    categoryOrder,
  );
  const tiles = inShelfOrder(book.tiles, categories);
  const archived = inShelfOrder(book.archived, []);

  let search: Search<Entry> | undefined;
  const prepareSearch = () => (search ??= createSearch([...tiles].sort(byUse), textsOf));

  function find({ query = '', category = null }: EntryFilter): Entry[] {
    const searching = query.trim() !== '';
    if (category === shelves.archived) return searching ? createSearch(archived, textsOf)(query) : archived;
    const found = searching ? prepareSearch()(query) : tiles;
    if (category === null) return found;
    if (category === shelves.favourites) return found.filter(({ favourite }) => favourite);
    if (category !== shelves.mostUsed) return found.filter((entry) => isInCategory(entry.category, category));
    return found
      .filter(({ useCount }) => useCount > 0)
      .sort(byUse)
      .slice(0, MOST_USED_COUNT);
  }

  return { byId: book.byId, tiles, archived, categories, find, prepareSearch };
}
