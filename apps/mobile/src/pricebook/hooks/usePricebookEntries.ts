import type { EntryFilter } from '@crm/domain/pricebook/browse';
import type { Entry } from '@crm/domain/pricebook/entries';
import { useEffect, useMemo } from 'react';
import { useCatalogue } from './useCatalogue';

/** Long enough for the tiles to draw first, and shorter than it takes to reach the search field. */
const INDEX_AFTER_MS = 300;

/** The tiles on a shelf or in a category: in the book's order, or best match first while searching. */
export function usePricebookEntries({ query, category }: EntryFilter): Entry[] {
  const { find, prepareSearch } = useCatalogue();

  useEffect(() => {
    const timer = setTimeout(prepareSearch, INDEX_AFTER_MS);
    return () => clearTimeout(timer);
  }, [prepareSearch]);

  return useMemo(() => find({ query, category }), [find, query, category]);
}
