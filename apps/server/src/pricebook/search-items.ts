// Search runs on an index in memory, with the same code as the app's. The database cannot do it quickly:
// under row-level security it uses no trigram index, because text matching is not leakproof. The index is
// only a cache. Every search first takes in the rows written since, by this process or any other.
import type { PageQuery } from '@crm/contract/endpoint';
import { createSearch } from '@crm/domain/pricebook/search';
import type { Search } from '@crm/domain/pricebook/search';
import { byText, sortKey } from '@crm/domain/pricebook/words';
import { gt } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { CompanyContext } from '../context';
import { invalid } from '../http/refusal';
import type { Services } from '../services';
import { DEFAULT_LIMIT } from '../sync/list-page';
import { itemOf } from './sources';
import { items } from './tables';
import type { ItemRow } from './tables';

/** Over all companies. The one that searched longest ago is dropped first. */
const MOST_CACHED_ITEMS = 150_000;
const CURSOR_PURPOSE = 'search items';
const SEARCHED = ['name', 'code', 'category', 'description', 'archived'] as const;

/** The index holds these, so that a new price or photo needs no new index. */
interface Slot {
  row: ItemRow;
}

interface CachedBook {
  revision: number;
  slots: Map<string, Slot>;
  search?: Search<Slot>;
}

const caches = new WeakMap<Services, LRUCache<string, CachedBook>>();

function cacheOf(services: Services) {
  const cache = caches.get(services) ?? new LRUCache<string, CachedBook>({ maxSize: MOST_CACHED_ITEMS });
  caches.set(services, cache);
  return cache;
}

function takeIn(book: CachedBook, row: ItemRow): void {
  const slot = book.slots.get(row.id);
  if (slot && slot.row.rev >= row.rev) return;
  if (!slot || SEARCHED.some((field) => slot.row[field] !== row[field])) book.search = undefined;
  if (slot) slot.row = row;
  else book.slots.set(row.id, { row });
}

async function currentBook(ctx: CompanyContext): Promise<CachedBook> {
  const cache = cacheOf(ctx.services);
  const book = cache.get(ctx.company.id) ?? { revision: 0, slots: new Map<string, Slot>() };
  if (book.revision >= ctx.revision) return book;

  for (const row of await ctx.tx.select().from(items).where(gt(items.rev, book.revision))) takeIn(book, row);
  book.revision = Math.max(book.revision, ctx.revision);
  // Setting the same object again would keep its old size.
  cache.delete(ctx.company.id);
  cache.set(ctx.company.id, book, { size: Math.min(book.slots.size + 1, MOST_CACHED_ITEMS) });
  return book;
}

function indexOf({ slots }: CachedBook): Search<Slot> {
  const byName = [...slots.values()]
    .filter(({ row }) => !row.archived)
    .map((slot) => ({ slot, key: sortKey(slot.row.name) + slot.row.id }))
    .sort((a, b) => byText(a.key, b.key));
  return createSearch(
    byName.map(({ slot }) => slot),
    ({ row }) => [row],
  );
}

/** One page of the items that match, best first. */
export async function searchItems(
  ctx: CompanyContext,
  q: string,
  { limit = DEFAULT_LIMIT, cursor, since }: PageQuery,
) {
  const { sealer } = ctx.services;
  const start = cursor
    ? sealer.open<{ offset: number; revision: number }>(CURSOR_PURPOSE, cursor)
    : { offset: 0, revision: ctx.revision };
  if (start === null) throw invalid('That cursor is not from this list', 'cursor');

  const book = await currentBook(ctx);
  const matches = (book.search ??= indexOf(book))(q);
  const found = since === undefined ? matches : matches.filter(({ row }) => row.rev > since);
  const end = start.offset + limit;
  const hasMore = found.length > end;
  return {
    items: found.slice(start.offset, end).map(({ row }) => itemOf(row)),
    cursor: hasMore ? sealer.seal(CURSOR_PURPOSE, { ...start, offset: end }) : null,
    hasMore,
    revision: start.revision,
  };
}
