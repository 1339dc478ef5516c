import type { LineList } from '@crm/domain/estimates/editing/lines';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Segmented } from '@/components/Segmented';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { ItemPicture } from '@/pricebook/components/ItemPicture';
import { makeStyles } from '@/theme/makeStyles';
import { useTextScale } from '@/theme/text-scale';
import { NameSheet } from '../components/NameSheet';
import { lineName } from '../editing';
import type { SheetProps } from '../editing';
import { DragHandle } from './DragHandle';
import { arrangeRows, landing } from './rows';

const ROW_HEIGHT = 52;

const lists = [
  { value: 'lines', label: 'Lines' },
  { value: 'addOns', label: 'Add-ons' },
] as const;

/** Rows of one height, so that the distance dragged says where a line lands. */
export function ArrangeSheet({ option, dispatch, onClose }: SheetProps) {
  const styles = useStyles();
  const height = ROW_HEIGHT * useTextScale();
  const [list, setList] = useState<LineList>('lines');
  const [drag, setDrag] = useState<{ from: number; distance: number } | null>(null);
  const [renaming, setRenaming] = useState<string | null>(null);
  const rows = arrangeRows(option[list]);
  const headings = rows.flatMap(({ heading }) => heading ?? []);
  const positionAfter = (from: number, distance: number) =>
    Math.min(rows.length - 1, Math.max(0, from + Math.round(distance / height)));

  function move(from: number, to: number) {
    const lineId = rows[from]?.line?.id;
    if (lineId && to !== from)
      dispatch({ type: 'moveLine', optionId: option.id, list, lineId, ...landing(rows, from, to) });
  }

  /** The dragged row follows the finger, and those that it has passed make room. */
  function offsetOf(index: number): number {
    if (!drag) return 0;
    if (index === drag.from) return drag.distance;
    const to = positionAfter(drag.from, drag.distance);
    if (index > drag.from && index <= to) return -height;
    return index < drag.from && index >= to ? height : 0;
  }

  function sectionArrows(name: string) {
    const earlier = headings[headings.indexOf(name) - 1];
    const later = headings[headings.indexOf(name) + 1];
    return {
      onUp: earlier ? () => dispatch({ type: 'moveSection', name, before: earlier }) : undefined,
      onDown: later ? () => dispatch({ type: 'moveSection', name: later, before: name }) : undefined,
    };
  }

  return (
    <Sheet
      scroll={false}
      title="Arrange"
      onClose={onClose}
      header={
        option.addOns.length > 1 && (
          <Segmented tabs label="What to arrange" options={lists} value={list} onChange={setList} />
        )
      }
      footer={<Button label="Done" onPress={onClose} />}
    >
      <ScrollView scrollEnabled={drag === null} contentContainerStyle={styles.rows}>
        {rows.map(({ line, heading }, index) => {
          const name = line ? lineName(line) : heading;
          const frame = { height, transform: [{ translateY: offsetOf(index) }] };
          return line ? (
            <View key={line.id} style={[styles.row, frame, drag?.from === index && styles.lifted]}>
              <DragHandle
                testID={`drag ${name}`}
                onDrag={(distance) => setDrag({ from: index, distance })}
                onDrop={(distance) => {
                  setDrag(null);
                  move(index, positionAfter(index, distance));
                }}
              />
              <ItemPicture thing={line} size={32} style={styles.picture} />
              <Text numberOfLines={2} style={styles.name}>
                {name}
              </Text>
              <Arrows
                name={name}
                onUp={index > 0 ? () => move(index, index - 1) : undefined}
                onDown={index < rows.length - 1 ? () => move(index, index + 1) : undefined}
              />
            </View>
          ) : (
            <View key={`section ${name}`} style={[styles.row, styles.heading, frame]}>
              <IconButton
                icon="pencil-outline"
                color="muted"
                label={`Rename ${name}`}
                onPress={() => setRenaming(name)}
              />
              <Text variant="strong" numberOfLines={2} style={styles.name}>
                {name}
              </Text>
              <Arrows name={name} {...sectionArrows(name)} />
            </View>
          );
        })}
      </ScrollView>
      {renaming !== null && (
        <NameSheet
          title="Rename section"
          label="Section name"
          confirmLabel="Rename"
          initial={renaming}
          onName={(to) => dispatch({ type: 'renameSection', name: renaming, to })}
          onClose={() => setRenaming(null)}
        />
      )}
    </Sheet>
  );
}

function Arrows({ name, onUp, onDown }: { name: string; onUp?: () => void; onDown?: () => void }) {
  return (
    <>
      <IconButton
        icon="arrow-up"
        color="muted"
        label={`Move ${name} up`}
        disabled={!onUp}
        onPress={() => onUp?.()}
      />
      <IconButton
        icon="arrow-down"
        color="muted"
        label={`Move ${name} down`}
        disabled={!onDown}
        onPress={() => onDown?.()}
      />
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  rows: { padding: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  heading: { backgroundColor: colors.fill },
  lifted: { zIndex: 1, backgroundColor: colors.brandSoft, boxShadow: shadow.floating },
  picture: { marginRight: space.sm },
  name: { flex: 1 },
}));
