import { pickedCount } from '@crm/domain/estimates/editing/picks';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { Stack } from '@/components/Stack';
import { StarterOffer } from '@/imports/components/StarterOffer';
import { CategoryPills } from '@/pricebook/components/CategoryPills';
import { TILE_WIDTH } from '@/pricebook/components/EntryTile';
import { useCatalogue } from '@/pricebook/hooks/useCatalogue';
import { PickerTile } from './PickerTile';
import type { PickerProps } from './picking';
import type { PickerSearch } from './usePickerSearch';

interface PickerGridProps extends Pick<PickerProps, 'dispatch' | 'to'> {
  search: PickerSearch;
  /** Scrolls away above the tiles. */
  header?: ReactNode;
  tileWidth?: number;
}

export function PickerGrid({ search, dispatch, to, header, tileWidth = TILE_WIDTH }: PickerGridProps) {
  const { query, isSearching, category, entries, picked, fillsOptions, pick } = search;
  const isBookEmpty = useCatalogue().tiles.length === 0;
  const typeLine = {
    label: isSearching ? `Add “${query.trim()}” as a new line` : 'Type a line',
    icon: 'pencil-plus-outline',
    onPress: search.typeLine,
  } as const;

  const empty =
    isBookEmpty && !isSearching ? (
      <Stack>
        <StarterOffer />
        <EmptyState
          icon="book-open-blank-variant-outline"
          title="Your pricebook is empty"
          message="Type each line with its price, and the estimate adds them up."
        >
          <Button variant="secondary" {...typeLine} />
        </EmptyState>
      </Stack>
    ) : (
      <EmptyState icon="magnify" title="Nothing in the pricebook matches" action={typeLine} />
    );

  return (
    <List
      data={entries}
      extraData={picked}
      keyExtractor={({ id }) => id}
      minColumnWidth={tileWidth}
      resetKey={`${category}/${query}`}
      header={
        <Stack gap="xs">
          {header}
          {!isSearching && <CategoryPills value={category} onChange={search.setCategory} />}
        </Stack>
      }
      empty={empty}
      footer={isSearching && entries.length > 0 ? <Button variant="soft" {...typeLine} /> : null}
      renderItem={({ item: entry }) => {
        const line = picked.get(entry.id);
        const count = line ? pickedCount(entry, line) : null;
        return <PickerTile {...{ entry, count, to, dispatch, fillsOptions }} onPick={pick} />;
      }}
    />
  );
}
