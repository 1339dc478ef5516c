import { useState } from 'react';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { matchesQuery } from '@/components/matches-query';
import { Pills } from '@/components/Pills';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useStatusParam } from '@/navigation/useStatusParam';
import { syncNow } from '@/offline/sync';
import { ShowOlder } from './ShowOlder';

interface FilteredScreenProps<Item, Status extends string> {
  /** A plural, capitalised. */
  title: string;
  backTo?: '/';
  items: readonly Item[];
  /** The first is the one shown when the address names none. */
  filters: readonly [Status, ...Status[]];
  labelOf: (filter: Status) => string;
  isWithin: (item: Item, filter: Status) => boolean;
  wordsOf: (item: Item) => (string | null | undefined)[];
  renderItem: (item: Item) => ReactElement;
  renderHeader?: (shown: Item[]) => ReactElement | null;
  /** Shown while there are no items at all. */
  empty: ReactElement;
}

/** The list of jobs or of invoices: a search, status pills kept in the address, then cards. */
export function FilteredScreen<Item extends { id: string }, Status extends string>(
  props: FilteredScreenProps<Item, Status>,
) {
  const { title, backTo, items, filters, labelOf, isWithin, wordsOf, renderItem, renderHeader, empty } =
    props;
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useStatusParam(filters);
  const found = items.filter((item) => matchesQuery(query, wordsOf(item)));
  const under = (status: Status) => found.filter((item) => isWithin(item, status));
  const options = filters.map((value) => ({
    value,
    label: labelOf(value),
    detail: String(under(value).length),
  }));
  const shown = under(filter);
  const noun = title.toLowerCase();

  return (
    <Screen
      title={title}
      backTo={backTo}
      scroll={false}
      toolbar={
        <>
          <SearchField value={query} onChangeText={setQuery} placeholder={`Search ${noun}`} />
          <Pills label="Status" options={options} value={filter} onChange={setFilter} />
        </>
      }
    >
      <List
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderItem(item)}
        minColumnWidth={320}
        resetKey={`${filter}/${query}`}
        onRefresh={syncNow}
        header={renderHeader?.(shown)}
        footer={<ShowOlder />}
        empty={
          items.length === 0 ? (
            empty
          ) : (
            <EmptyState
              icon="magnify"
              tone="neutral"
              title={`No ${noun} match`}
              message="Try another status, or fewer words."
            />
          )
        }
      />
    </Screen>
  );
}
