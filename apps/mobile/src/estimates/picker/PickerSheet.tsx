import { slotLines } from '@crm/domain/estimates/editing/lines';
import { useSyncExternalStore } from 'react';
import type { ReactNode } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { countOf } from '@/components/count-of';
import { OptionTotals } from '../editor/components/OptionTotals';
import { DestinationBar } from './DestinationBar';
import { PickerGrid } from './PickerGrid';
import { PickerSearchBar } from './PickerSearchBar';
import type { PickerProps } from './picking';
import { SuggestedAddOns } from './SuggestedAddOns';
import { usePickerSearch } from './usePickerSearch';

/** Under this height, what usually stands still scrolls with the tiles, to leave them room. */
const ROOMY_HEIGHT = 700;

function watchKeyboard(onChange: () => void): () => void {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

interface PickerSheetProps extends PickerProps {
  onClose: () => void;
  /** A sheet to show over this one. A phone can only stack one inside the other. */
  children?: ReactNode;
}

/** The pricebook over the editor. It stays open while tiles are tapped, with every option's total in view. */
export function PickerSheet({ onClose, children, ...picker }: PickerSheetProps) {
  const { content, dispatch, to, tiers } = picker;
  const search = usePickerSearch(picker);
  const { height, fontScale } = useWindowDimensions();
  const isRoomy = height / fontScale >= ROOMY_HEIGHT;
  const isTyping = useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
  const count = slotLines(content).length;
  const destination = tiers && <DestinationBar {...picker} />;
  const suggestions = tiers && <SuggestedAddOns {...picker} />;

  return (
    <Sheet
      scroll={false}
      title="Add from pricebook"
      onClose={onClose}
      header={
        <>
          <PickerSearchBar search={search} />
          {isRoomy && destination}
        </>
      }
      footer={
        <>
          {isRoomy && !isTyping && suggestions}
          <OptionTotals content={content} />
          {!isTyping && (
            <Button label={count > 0 ? `Done · ${countOf(count, 'item')}` : 'Done'} onPress={onClose} />
          )}
        </>
      }
    >
      <PickerGrid
        {...{ search, dispatch, to }}
        header={
          !isRoomy && (
            <>
              {destination}
              {suggestions}
            </>
          )
        }
      />
      {children}
    </Sheet>
  );
}
