import { holdersOf, itemEntry, itemsOf, suggestedAddOns, type Entry } from '@crm/domain/pricebook/entries';
import { router, useLocalSearchParams } from 'expo-router';
import { useCan } from '@/authorization/useCan';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { goBack } from '@/components/go-back';
import { IconButton } from '@/components/IconButton';
import { MissingRecord } from '@/components/MissingRecord';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { usePending } from '@/offline/outbox';
import { useIsWide } from '@/theme/useIsWide';
import { CostsSwitch } from '../components/CostsSwitch';
import { KitParts, Levels, RelatedEntries } from '../components/detail/Contents';
import { ItemFacts } from '../components/detail/ItemFacts';
import { Showcase } from '../components/detail/Showcase';
import { useBulkEdits } from '../hooks/useBulkEdits';
import { useCatalogue } from '../hooks/useCatalogue';
import { editEntry, startEntry } from '../models/routes';

const titles = { item: 'Item', levels: 'Level set', kit: 'Kit' };

export function EntryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useCatalogue().byId.get(id);
  return entry ? <EntryPage entry={entry} /> : <MissingRecord kind="Item" backTo="/pricebook" />;
}

function EntryPage({ entry }: { entry: Entry }) {
  const book = useCatalogue();
  const canEdit = useCan('pricebook.edit');
  const wide = useIsWide();
  const edits = useBulkEdits();
  const pending = usePending(entry.kind === 'item' ? 'items' : 'bundles', entry.id);
  const addOns = suggestedAddOns(
    book,
    itemsOf(entry).map(({ id }) => id),
  );
  const Columns = wide ? Row : Stack;

  const actions = (
    <>
      {canEdit && book.tiles.includes(entry) && (
        <IconButton
          role="checkbox"
          aria-checked={entry.favourite}
          label="Favourite"
          icon={entry.favourite ? 'star' : 'star-outline'}
          color={entry.favourite ? 'warningText' : 'muted'}
          onPress={() => edits.setFavourite([entry], !entry.favourite)}
        />
      )}
      <CostsSwitch />
    </>
  );

  return (
    <Screen
      title={titles[entry.kind]}
      backTo="/pricebook"
      width={wide ? 'page' : 'form'}
      actions={actions}
      footer={canEdit && <EntryActions entry={entry} />}
    >
      {pending?.state === 'attention' && (
        <Banner tone="danger" title="The server refused a change" message={pending.reason ?? ''}>
          <Button label="Review it" variant="secondary" size="small" onPress={() => router.push('/sync')} />
        </Banner>
      )}
      {entry.archived && (
        <Banner
          tone="neutral"
          icon="archive-outline"
          message="Archived. It stays on existing estimates, and is not offered for new ones."
        />
      )}
      <Columns gap="md" align={wide ? 'flex-start' : undefined}>
        <Stack grow={wide}>
          <Showcase entry={entry} />
        </Stack>
        <Stack grow={wide}>
          {entry.kind === 'item' && <ItemFacts item={entry.item} />}
          {entry.kind === 'levels' && <Levels set={entry} />}
          {entry.kind === 'kit' && <KitParts kit={entry} />}
          <RelatedEntries title="Goes well with" entries={addOns.map(itemEntry)} />
          <RelatedEntries title="Part of" entries={holdersOf(book, entry.id)} />
          {canEdit && entry.samplePrice && (
            <Button
              label="Keep the sample price as my own"
              icon="tag-check-outline"
              variant="soft"
              onPress={() => edits.confirmPrices([entry])}
            />
          )}
        </Stack>
      </Columns>
    </Screen>
  );
}

function EntryActions({ entry }: { entry: Entry }) {
  const { archive, restore } = useBulkEdits();
  const wide = useIsWide();
  return (
    <Row justify="flex-end" wrap>
      {entry.archived ? (
        <Button label="Restore" variant="secondary" onPress={() => restore([entry])} />
      ) : (
        <Button
          label="Archive"
          variant="secondary"
          onPress={async () => (await archive([entry])) && goBack('/pricebook')}
        />
      )}
      <Button label="Duplicate" variant="secondary" onPress={() => startEntry({ copyOf: entry.id })} />
      <Button label="Edit" icon="pencil-outline" grow={!wide} onPress={() => editEntry(entry.id)} />
    </Row>
  );
}
