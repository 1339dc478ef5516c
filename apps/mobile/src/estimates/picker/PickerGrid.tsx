import { memo } from 'react';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { StarterOffer } from '@/imports/components/StarterOffer';
import { CategoryPills } from '@/pricebook/components/CategoryPills';
import { TILE_WIDTH, tileRows } from '@/pricebook/components/EntryTile';
import { useCatalogue } from '@/pricebook/hooks/useCatalogue';
import { PickedLines, PickerTile } from './PickerTile';
import type { PickerProps } from './picking';
import type { PickerSearch } from './usePickerSearch';

interface PickerGridProps extends Pick<PickerProps, 'dispatch' | 'to'> {
  search: PickerSearch;
  /** Scrolls away above the tiles. */
  header?: ReactNode;
  tileWidth?: number;
}

/** The counts reach the tiles through a context, so that a tap redraws one tile and not the grid. */
export function PickerGrid({ search: { picked, submit, ...search }, ...grid }: PickerGridProps) {
  return (
    <PickedLines value={picked}>
      <Tiles {...search} {...grid} />
    </PickedLines>
  );
}

type TilesProps = Omit<PickerGridProps, 'search'> & Omit<PickerSearch, 'picked' | 'submit'>;

const Tiles = memo(function Tiles(props: TilesProps) {
  const { query, isSearching, category, entries, fillsOptions, pick, dispatch, to, header } = props;
  const isBookEmpty = useCatalogue().tiles.length === 0;
  const typeLine = {
    label: isSearching ? `Add “${query.trim()}” as a new line` : 'Type a line',
    icon: 'pencil-plus-outline',
    onPress: props.typeLine,
  } as const;

  const empty =
    isBookEmpty && !isSearching ? (
      <Stack>
        <StarterOffer />
        <Text color="muted" align="center">
          Your pricebook is empty. You can also type each line with its price.
        </Text>
        <Button variant="secondary" {...typeLine} />
      </Stack>
    ) : (
      <EmptyState icon="magnify" title="Nothing in the pricebook matches" action={typeLine} />
    );

  return (
    <List
      data={entries}
      {...tileRows}
      keyExtractor={({ id }) => id}
      minColumnWidth={props.tileWidth ?? TILE_WIDTH}
      resetKey={`${category}/${query}`}
      header={
        <Stack gap="xs">
          {header}
          {!isSearching && <CategoryPills value={category} onChange={props.setCategory} />}
        </Stack>
      }
      empty={empty}
      footer={isSearching && entries.length > 0 ? <Button variant="soft" {...typeLine} /> : null}
      renderItem={({ item: entry }) => (
        <PickerTile {...{ entry, to, dispatch, fillsOptions }} onPick={pick} />
      )}
    />
  );
});
