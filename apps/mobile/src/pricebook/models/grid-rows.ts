import { categoryLabel, splitCategory } from '@crm/domain/pricebook/categories';
import type { Entry } from '@crm/domain/pricebook/entries';

export interface Heading {
  kind: 'heading';
  id: string;
  title: string;
  entries: Entry[];
}

export type GridRow = Heading | Entry;

export const NO_CATEGORY = 'No category';

export const underOneHeading = (title: string, entries: Entry[]): GridRow[] =>
  entries.length === 0 ? [] : [{ kind: 'heading' as const, id: 'heading', title, entries }, ...entries];

/** Puts a heading before each run of entries that share a main category, or at depth 2 a subcategory. */
export function underCategories(entries: Entry[], depth: 1 | 2): GridRow[] {
  if (entries.every(({ category }) => category === null)) return underOneHeading('All items', entries);
  const rows: GridRow[] = [];
  let heading: Heading | undefined;
  for (const entry of entries) {
    const path = entry.category && depth === 1 ? splitCategory(entry.category)[0] : entry.category;
    const id = `heading ${path ?? ''}`;
    if (heading?.id !== id) {
      heading = { kind: 'heading', id, title: categoryLabel(path ?? NO_CATEGORY), entries: [] };
      rows.push(heading);
    }
    heading.entries.push(entry);
    rows.push(entry);
  }
  return rows;
}
