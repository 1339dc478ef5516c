import { itemEntry, type Entry } from '@crm/domain/pricebook/entries';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { usePricebookEntries } from '../../hooks/usePricebookEntries';
import { CategoryPills } from '../CategoryPills';
import { EntryTile, TILE_WIDTH } from '../EntryTile';
import { QuickItem } from './QuickItem';

interface PartChooserProps {
  title: string;
  chosenIds: readonly string[];
  max: number;
  /** Offers whole level sets as well as single items. */
  withLevelSets?: boolean;
  /** The item that the choice is for. */
  exceptId?: string;
  onChange: (ids: string[]) => void;
  onClose: () => void;
}

/** Ticks items from the pricebook. Unlike the grid, it shows the levels inside each set. */
export function PartChooser({
  title,
  chosenIds,
  max,
  withLevelSets,
  exceptId,
  onChange,
  onClose,
}: PartChooserProps) {
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<string | null>(null);
  const found = usePricebookEntries({ query, category }).flatMap((entry): Entry[] => {
    if (entry.kind !== 'levels') return entry.kind === 'item' ? [entry] : [];
    return [...(withLevelSets ? [entry] : []), ...entry.levels.map(({ item }) => itemEntry(item))];
  });
  const choices = [...new Set(found)].filter(({ id }) => id !== exceptId);
  const isFull = chosenIds.length >= max;
  const name = query.trim();

  function toggle(id: string) {
    onChange(chosenIds.includes(id) ? chosenIds.filter((other) => other !== id) : [...chosenIds, id]);
  }

  return (
    <Sheet
      title={title}
      scroll={false}
      onClose={onClose}
      header={
        <>
          <SearchField placeholder="Search, or name a new item" value={query} onChangeText={setQuery} />
          <CategoryPills value={category} onChange={setCategory} />
        </>
      }
      footer={
        <>
          {isFull && (
            <Text variant="caption" color="muted" align="center">
              {max} is the most. Untick one to choose another.
            </Text>
          )}
          <Button
            label={chosenIds.length > 0 ? `Done · ${chosenIds.length} chosen` : 'Done'}
            onPress={onClose}
          />
        </>
      }
    >
      <List
        data={choices}
        minColumnWidth={TILE_WIDTH}
        resetKey={`${category}/${query}`}
        keyExtractor={({ id }) => id}
        renderItem={({ item: entry }) => {
          const selected = chosenIds.includes(entry.id);
          return (
            <EntryTile
              entry={entry}
              checkable
              selected={selected}
              disabled={isFull && !selected}
              onPress={() => toggle(entry.id)}
            />
          );
        }}
        empty={
          name ? null : (
            <EmptyState icon="tag-outline" title="No items here" message="Type a name above to add one." />
          )
        }
        footer={
          name && !isFull ? (
            <QuickItem
              name={name}
              onSaved={(id) => {
                toggle(id);
                setQuery('');
              }}
            />
          ) : null
        }
      />
    </Sheet>
  );
}
