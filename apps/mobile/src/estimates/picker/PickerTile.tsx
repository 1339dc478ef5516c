import type { Destination } from '@crm/domain/estimates/editing/line-edits';
import { levelCount } from '@crm/domain/estimates/editing/picks';
import type { Decimal } from '@crm/domain/money';
import type { Entry } from '@crm/domain/pricebook/entries';
import { memo } from 'react';
import { Stepper } from '@/components/Stepper';
import { EntryTile } from '@/pricebook/components/EntryTile';
import type { Dispatch } from '../editor/editing';
import { pickOneLevel } from './picking';

interface PickerTileProps {
  entry: Entry;
  /** Null until it has been added. */
  count: Decimal | null;
  to: Destination;
  dispatch: Dispatch;
  onPick: (entry: Entry, isAdded: boolean) => void;
  /** A level set would fill several options. */
  fillsOptions: boolean;
}

export const PickerTile = memo(function PickerTile(props: PickerTileProps) {
  const { entry, count, to, dispatch, onPick, fillsOptions } = props;
  const isAdded = count !== null;
  return (
    <EntryTile
      entry={entry}
      selected={isAdded}
      count={count}
      caption={entry.kind === 'levels' && fillsOptions ? 'One level in each option' : undefined}
      footer={
        isAdded && (
          <Stepper
            // The grid reuses tiles, and half-typed text must not follow one to another entry.
            key={entry.id}
            label={`${entry.name} quantity`}
            value={count}
            onChange={(next) =>
              dispatch({ type: 'setPickedCount', entry, to, count: next }, `count ${entry.id}`)
            }
          />
        )
      }
      onPress={() => onPick(entry, isAdded)}
      onLongPress={!isAdded && levelCount(entry) > 1 ? () => pickOneLevel(dispatch, entry, to) : undefined}
    />
  );
});
