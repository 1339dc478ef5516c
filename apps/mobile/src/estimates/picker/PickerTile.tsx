import type { Line } from '@crm/domain/estimates/content';
import type { Destination } from '@crm/domain/estimates/editing/line-edits';
import { asCounted, levelCount, pickedCount } from '@crm/domain/estimates/editing/picks';
import type { Decimal } from '@crm/domain/money';
import type { Entry } from '@crm/domain/pricebook/entries';
import { createContext, memo, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { Stepper } from '@/components/Stepper';
import { EntryTile } from '@/pricebook/components/EntryTile';
import type { Dispatch } from '../editor/editing';
import { pickOneLevel } from './picking';

interface PickerTileProps {
  entry: Entry;
  to: Destination;
  dispatch: Dispatch;
  onPick: (entry: Entry, isAdded: boolean) => void;
  /** A level set would fill several options. */
  fillsOptions: boolean;
}

/** By entry, the first line at the destination that came from it. */
export const PickedLines = createContext<ReadonlyMap<string, Line>>(new Map());

export function PickerTile(props: PickerTileProps) {
  const line = use(PickedLines).get(props.entry.id);
  return <CountedTile {...props} count={line ? pickedCount(asCounted(props.entry), line) : null} />;
}

const CountedTile = memo(function CountedTile(props: PickerTileProps & { count: Decimal | null }) {
  const { entry, count, to, dispatch, onPick, fillsOptions } = props;
  // On the narrowest phones the stepper takes the tile's padding, to keep its three parts a thumb wide.
  const isNarrow = useWindowDimensions().width < 350;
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
            style={isNarrow && { marginHorizontal: -6 }}
            onChange={(next) =>
              dispatch(
                { type: 'setPickedCount', entry: asCounted(entry), to, count: next },
                `count ${entry.id}`,
              )
            }
          />
        )
      }
      onPress={() => onPick(entry, isAdded)}
      onLongPress={!isAdded && levelCount(entry) > 1 ? () => pickOneLevel(dispatch, entry, to) : undefined}
    />
  );
});
