import { MOST_LEVELS } from '@crm/domain/pricebook/edits';
import { MOST_PARTS } from '@crm/domain/pricebook/records';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { countOf, figure } from '@/components/count-of';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { useBulkEdits } from '../hooks/useBulkEdits';
import type { Selection } from '../hooks/useSelection';
import { startEntry } from '../models/routes';
import { ActionSheet } from './ActionSheet';
import { CategorySheet } from './CategorySheet';

/** What can be done with the ticked tiles. */
export function SelectionBar({ selection, onReprice }: { selection: Selection; onReprice: () => void }) {
  const { entries, end } = selection;
  const edits = useBulkEdits();
  const [sheet, setSheet] = useState<'move' | 'more' | null>(null);
  const close = () => setSheet(null);
  const finish = async (work: Promise<boolean>) => (await work) && end();

  const none = entries.length === 0;
  const live = entries.filter(({ archived }) => !archived);
  const archived = entries.filter((entry) => entry.archived);
  const allStarred = entries.every(({ favourite }) => favourite);
  const canGroup = entries.length >= 2 && archived.length === 0;

  function group(kind: 'levels' | 'kit') {
    end();
    startEntry({
      kind,
      parts: entries.map(({ id }) => id).join(','),
      category: entries[0]?.category ?? undefined,
    });
  }

  return (
    <Row>
      <Button
        label="Change prices"
        icon="percent-outline"
        size="small"
        grow
        disabled={none}
        onPress={onReprice}
      />
      <Button
        label="Move"
        icon="folder-move-outline"
        variant="secondary"
        size="small"
        grow
        disabled={none}
        onPress={() => setSheet('move')}
      />
      <IconButton
        icon="dots-horizontal"
        label="More for the selection"
        variant="secondary"
        disabled={none}
        onPress={() => setSheet('more')}
      />
      {sheet === 'move' && (
        <CategorySheet
          title={`Move ${countOf(entries.length, 'item')}`}
          onChoose={(category) => finish(edits.move(entries, category))}
          onClose={close}
        />
      )}
      {sheet === 'more' && (
        <ActionSheet
          title={`${figure(entries.length)} selected`}
          onClose={close}
          actions={[
            canGroup &&
              entries.length <= MOST_LEVELS &&
              entries.every(({ kind }) => kind === 'item') && {
                title: 'Make a level set',
                icon: 'stairs-up',
                tone: 'info',
                onPress: () => group('levels'),
              },
            canGroup &&
              entries.length <= MOST_PARTS &&
              entries.every(({ kind }) => kind !== 'kit') && {
                title: 'Make a kit',
                icon: 'package-variant-closed',
                tone: 'purple',
                onPress: () => group('kit'),
              },
            {
              title: allStarred ? 'Remove from favourites' : 'Add to favourites',
              icon: 'star-outline',
              tone: 'warning',
              onPress: () => finish(edits.setFavourite(entries, !allStarred)),
            },
            entries.some(({ samplePrice }) => samplePrice) && {
              title: 'Confirm sample prices',
              icon: 'tag-check-outline',
              onPress: () => finish(edits.confirmPrices(entries)),
            },
            archived.length > 0 && {
              title: 'Restore',
              icon: 'archive-arrow-up-outline',
              onPress: () => finish(edits.restore(archived)),
            },
            live.length > 0 && {
              title: 'Archive',
              icon: 'archive-outline',
              tone: 'neutral',
              onPress: () => finish(edits.archive(live)),
            },
          ]}
        />
      )}
    </Row>
  );
}
