import { slotLines } from '@crm/domain/estimates/editing/lines';
import { useSyncExternalStore } from 'react';
import type { ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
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

/** On a screen shorter than these, each part scrolls with the tiles, to leave them room. */
const STANDS_STILL_FROM = { destination: 700, suggestions: 620 };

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
  const standsStill = (part: keyof typeof STANDS_STILL_FROM) => height / fontScale >= STANDS_STILL_FROM[part];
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
          {standsStill('destination') && tiers ? destination : <View />}
        </>
      }
      footer={
        <>
          {standsStill('suggestions') && !isTyping && suggestions}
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
          !standsStill('destination') && (
            <>
              {destination}
              {!standsStill('suggestions') && suggestions}
            </>
          )
        }
      />
      {children}
    </Sheet>
  );
}
