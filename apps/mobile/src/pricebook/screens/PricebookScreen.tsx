import { shelves } from '@crm/domain/pricebook/browse';
import { flattenCategories } from '@crm/domain/pricebook/categories';
import type { Entry } from '@crm/domain/pricebook/entries';
import { useState } from 'react';
import { useCan } from '@/authorization/useCan';
import { Button } from '@/components/Button';
import { countOf, figure } from '@/components/count-of';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { syncNow } from '@/offline/sync';
import { CategoryPills } from '../components/CategoryPills';
import { CostsSwitch } from '../components/CostsSwitch';
import { EntryGrid } from '../components/EntryGrid';
import { EmptyPricebook, NoMatches } from '../components/NoEntries';
import { SamplePricesNotice, UndoPricesNotice } from '../components/Notices';
import { AddMenu, ToolsMenu } from '../components/PricebookMenus';
import { RepriceSheet } from '../components/RepriceSheet';
import { SelectionBar } from '../components/SelectionBar';
import { useCatalogue } from '../hooks/useCatalogue';
import { useCostsHidden } from '../hooks/useCostsHidden';
import { usePricebookEntries } from '../hooks/usePricebookEntries';
import { useSelection } from '../hooks/useSelection';
import { underCategories, underOneHeading } from '../models/grid-rows';
import { openEntry } from '../models/routes';

const shelfTitles = new Map<string | null, string>([
  [shelves.favourites, 'Favourites'],
  [shelves.mostUsed, 'Most used'],
  [shelves.archived, 'Archived'],
]);

function rowsOf(entries: Entry[], query: string, filter: string | null) {
  const title = query.trim() ? 'Best matches first' : shelfTitles.get(filter);
  return title ? underOneHeading(title, entries) : underCategories(entries, filter === null ? 1 : 2);
}

export function PricebookScreen() {
  const { tiles, archived, categories } = useCatalogue();
  const canEdit = useCan('pricebook.edit');
  const [costsHidden] = useCostsHidden();
  const selection = useSelection();
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<string | null>(null);
  const [sheet, setSheet] = useState<'add' | 'tools' | 'prices' | null>(null);

  // A category is gone once it is renamed or its last item leaves.
  const category = flattenCategories(categories).find(({ path }) => path === chosen)?.path;
  const filter = category ?? (shelfTitles.has(chosen) ? chosen : null);
  const entries = usePricebookEntries({ query, category: filter });

  const isSelecting = selection.ids !== null;
  const isBrowsing = query === '' && filter === null;
  const hasSamples = tiles.some(({ samplePrice }) => samplePrice);
  const close = () => setSheet(null);
  const reprice = () => setSheet('prices');

  const actions = isSelecting ? (
    <Button label="Done" variant="ghost" size="small" onPress={selection.end} />
  ) : (
    <>
      <CostsSwitch />
      {canEdit && (
        <IconButton
          icon="dots-vertical"
          label="Pricebook tools"
          color="muted"
          onPress={() => setSheet('tools')}
        />
      )}
    </>
  );

  const toolbar = (tiles.length > 0 || archived.length > 0) && (
    <>
      <Row>
        <SearchField
          grow
          label="Search the pricebook"
          placeholder={`Search ${countOf(tiles.length, 'item')}`}
          value={query}
          onChangeText={setQuery}
        />
        {canEdit && !isSelecting && (
          <IconButton
            icon="plus"
            label="Add to the pricebook"
            variant="primary"
            onPress={() => setSheet('add')}
          />
        )}
      </Row>
      <CategoryPills value={filter} onChange={setChosen} withArchive={canEdit} />
      <UndoPricesNotice />
    </>
  );

  return (
    <Screen
      title={isSelecting ? `${figure(selection.entries.length)} selected` : 'Pricebook'}
      scroll={false}
      width={tiles.length > 0 ? 'full' : 'form'}
      actions={actions}
      toolbar={toolbar}
      footer={isSelecting && <SelectionBar selection={selection} onReprice={reprice} />}
    >
      <EntryGrid
        rows={rowsOf(entries, query, filter)}
        ticked={selection.ids}
        resetKey={`${filter}/${query}`}
        header={
          canEdit && hasSamples && isBrowsing && !isSelecting && !costsHidden ? (
            <SamplePricesNotice onReprice={reprice} />
          ) : null
        }
        empty={
          isBrowsing ? (
            <EmptyPricebook />
          ) : (
            <NoMatches query={query} onWiden={filter === null ? undefined : () => setChosen(null)} />
          )
        }
        onOpen={openEntry}
        onToggle={canEdit ? selection.toggle : undefined}
        onRefresh={syncNow}
      />
      {sheet === 'add' && <AddMenu category={category} onClose={close} />}
      {sheet === 'tools' && <ToolsMenu onSelect={selection.begin} onReprice={reprice} onClose={close} />}
      {sheet === 'prices' && (
        <RepriceSheet
          selected={isSelecting ? selection.entries : undefined}
          category={category ?? null}
          onClose={close}
          onApplied={() => {
            close();
            selection.end();
          }}
        />
      )}
    </Screen>
  );
}
