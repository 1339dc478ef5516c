import { blankBundle, blankItem } from './edits';
import type { Bundle, Item } from './records';

const stamps = { createdAt: '2027-01-01T00:00:00.000Z', updatedAt: '2027-01-01T00:00:00.000Z' };

/** Records for tests, each with its name as its id. */
export const anItem = (name: string, price: string, fields: Partial<Item> = {}): Item => ({
  ...blankItem,
  ...stamps,
  id: name,
  name,
  price,
  ...fields,
});

export const aBundle = (
  kind: Bundle['kind'],
  name: string,
  parts: Record<string, string>,
  fields: Partial<Bundle> = {},
): Bundle => ({
  ...blankBundle,
  ...stamps,
  id: name,
  name,
  kind,
  parts: Object.entries(parts).map(([id, qty]) => ({ id, qty })),
  ...fields,
});
