import { limits } from '@crm/domain/limits';

/** All the items of a list endpoint. */
export async function everyPage<Item>(
  list: (input: {
    query: { limit: number; cursor?: string };
  }) => Promise<{ items: Item[]; cursor: string | null }>,
  cursor?: string,
): Promise<Item[]> {
  const page = await list({ query: { limit: limits.pageSize, cursor } });
  return page.cursor ? [...page.items, ...(await everyPage(list, page.cursor))] : page.items;
}
