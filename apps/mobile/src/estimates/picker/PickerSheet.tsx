import { slotLines } from '@crm/domain/estimates/editing/lines';
import { createContext, memo, use, useSyncExternalStore } from 'react';
import type { ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { countOf } from '@/components/count-of';
import { Sheet } from '@/components/Sheet';
import { useTextScale } from '@/theme/text-scale';
import { OptionTotals } from '../editor/components/OptionTotals';
import { DestinationBar } from './DestinationBar';
import { PickerGrid } from './PickerGrid';
import { PickerSearchBar } from './PickerSearchBar';
import type { PickerProps } from './picking';
import { SuggestedAddOns } from './SuggestedAddOns';
import { usePickerSearch } from './usePickerSearch';
import type { PickerSearch } from './usePickerSearch';

/** On a screen shorter than these, each part scrolls with the tiles, to leave them room. */
const STANDS_STILL_FROM = { destination: 700, suggestions: 620 };

interface Picking {
  picker: PickerProps;
  search: PickerSearch;
  /** Where each part goes. A plain list of lines has neither. */
  places: Record<keyof typeof STANDS_STILL_FROM, 'still' | 'scrolling' | null>;
}

// What changes with each tap reaches the parts this way, so that the sheet around them is not redrawn.
const PickingContext = createContext<Picking | null>(null);

function usePicking(): Picking {
  const picking = use(PickingContext);
  if (!picking) throw new Error('The picker’s parts belong inside its sheet');
  return picking;
}

interface FrameProps {
  onClose: () => void;
  /** A sheet to show over this one. A phone can only stack one inside the other. */
  children?: ReactNode;
}

/** The pills that say this may have scrolled out of sight. */
function titleFor({ list, section }: PickerProps['to']): string {
  if (list === 'addOns') return 'Offer add-ons from pricebook';
  return section === null ? 'Add from pricebook' : `Add to ${section} from pricebook`;
}

/** The pricebook over the editor. It stays open while tiles are tapped, with every option's total in view. */
export function PickerSheet({ onClose, children, ...picker }: PickerProps & FrameProps) {
  const search = usePickerSearch(picker);
  const room = useWindowDimensions().height / useTextScale();
  const placeFor = (from: number) => (!picker.tiers ? null : room >= from ? 'still' : 'scrolling');
  const places = {
    destination: placeFor(STANDS_STILL_FROM.destination),
    suggestions: placeFor(STANDS_STILL_FROM.suggestions),
  } as const;

  return (
    <PickingContext value={{ picker, search, places }}>
      <Frame title={titleFor(picker.to)} onClose={onClose}>
        {children}
      </Frame>
    </PickingContext>
  );
}

const Frame = memo(function Frame({ title, onClose, children }: FrameProps & { title: string }) {
  return (
    <Sheet
      scroll={false}
      title={title}
      onClose={onClose}
      header={<Top />}
      footer={<Bottom onClose={onClose} />}
    >
      <Tiles />
      {children}
    </Sheet>
  );
});

function Top() {
  const { picker, search, places } = usePicking();
  return (
    <>
      <PickerSearchBar query={search.query} setQuery={search.setQuery} typeLine={search.typeLine} />
      {places.destination === 'still' ? <DestinationBar {...picker} /> : <View />}
    </>
  );
}

function Tiles() {
  const { picker, search, places } = usePicking();
  const header = places.destination === 'scrolling' && <ScrollingParts />;
  return <PickerGrid search={search} dispatch={picker.dispatch} to={picker.to} header={header} />;
}

function ScrollingParts() {
  const { picker, places } = usePicking();
  return (
    <>
      <DestinationBar {...picker} />
      {places.suggestions === 'scrolling' && <SuggestedAddOns {...picker} />}
    </>
  );
}

function watchKeyboard(onChange: () => void): () => void {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

/** Over the keyboard there is room for the totals alone. */
function Bottom({ onClose }: Pick<FrameProps, 'onClose'>) {
  const { picker, places } = usePicking();
  const isTyping = useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
  const count = slotLines(picker.content).length;
  return (
    <>
      {places.suggestions === 'still' && !isTyping && <SuggestedAddOns {...picker} />}
      <OptionTotals content={picker.content} />
      {!isTyping && (
        <Button label={count > 0 ? `Done · ${countOf(count, 'item')}` : 'Done'} onPress={onClose} />
      )}
    </>
  );
}
