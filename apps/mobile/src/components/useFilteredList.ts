import { useDeferredValue, useState } from 'react';
import { useStatusParam } from '@/navigation/useStatusParam';
import { matchesQuery } from './matches-query';

interface Filtering<Item, Filter extends string> {
  items: readonly Item[];
  /** The first is the one shown when the address names none. */
  filters: readonly [Filter, ...Filter[]];
  labelOf: (filter: Filter) => string;
  isWithin: (item: Item, filter: Filter) => boolean;
  wordsOf: (item: Item) => (string | null | undefined)[];
}

/** A search and one filter, which is kept in the address. `FilteredScreen` draws the result. */
export function useFilteredList<Item, const Filter extends string>(filtering: Filtering<Item, Filter>) {
  const { items, filters, labelOf, isWithin, wordsOf } = filtering;
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const [filter, setFilter] = useStatusParam(filters);
  const found = query.trim() ? items.filter((item) => matchesQuery(query, wordsOf(item))) : items;
  const within = (wanted: Filter) => found.filter((item) => isWithin(item, wanted));
  const options = filters.map((value) => ({
    value,
    label: labelOf(value),
    detail: String(within(value).length),
  }));
  return {
    typed,
    setTyped,
    query,
    filter,
    setFilter,
    options,
    shown: within(filter),
    hasItems: items.length > 0,
  };
}

export type FilteredList<Item, Filter extends string> = ReturnType<typeof useFilteredList<Item, Filter>>;
