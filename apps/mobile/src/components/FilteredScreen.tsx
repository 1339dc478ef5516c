import type { ReactElement, ReactNode } from 'react';
import { syncNow } from '@/offline/sync';
import { EmptyState } from './EmptyState';
import { IconButton } from './IconButton';
import { List } from './List';
import { Pills } from './Pills';
import { Row } from './Row';
import { Screen } from './Screen';
import { SearchField } from './SearchField';
import type { FilteredList } from './useFilteredList';

interface FilteredScreenProps<Item, Filter extends string> {
  /** A plural, capitalised. */
  title: string;
  backTo?: '/';
  list: FilteredList<Item, Filter>;
  /** What one pill is, capitalised. */
  filterName?: string;
  add?: { label: string; onPress: () => void };
  renderItem: (item: Item) => ReactElement;
  minColumnWidth?: number;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  /** Shown while there are no items at all. */
  empty: ReactElement;
  /** Sheets. */
  children?: ReactNode;
}

/** A list of records: a search, filter pills, then cards. */
export function FilteredScreen<Item extends { id: string }, Filter extends string>(
  props: FilteredScreenProps<Item, Filter>,
) {
  const { title, backTo, list, filterName = 'Status', add, renderItem, minColumnWidth = 320 } = props;
  const { header, footer, empty, children } = props;
  const noun = title.toLowerCase();
  const noMatch = (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={`No ${noun} match`}
      message={`Try another ${filterName.toLowerCase()}, or fewer words.`}
    />
  );

  return (
    <Screen
      title={title}
      backTo={backTo}
      scroll={false}
      toolbar={
        <>
          <Row>
            <SearchField
              grow
              value={list.typed}
              onChangeText={list.setTyped}
              placeholder={`Search ${noun}`}
            />
            {add && <IconButton icon="plus" variant="primary" {...add} />}
          </Row>
          <Pills label={filterName} options={list.options} value={list.filter} onChange={list.setFilter} />
        </>
      }
    >
      <List
        data={list.shown}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderItem(item)}
        minColumnWidth={minColumnWidth}
        resetKey={`${list.filter}/${list.query}`}
        onRefresh={syncNow}
        header={header}
        footer={footer}
        empty={list.hasItems ? noMatch : empty}
      />
      {children}
    </Screen>
  );
}
