import type { Entry } from '@crm/domain/pricebook/entries';
import { memo, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { countOf } from '@/components/count-of';
import { List } from '@/components/List';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { makeStyles } from '@/theme/makeStyles';
import { useIsWide } from '@/theme/useIsWide';
import type { GridRow, Heading } from '../models/grid-rows';
import { EntryTile, TILE_WIDTH, tileRows, WIDE_TILE_WIDTH } from './EntryTile';

interface EntryGridProps {
  rows: GridRow[];
  /** While this is given, tiles are checkboxes and a press toggles one. */
  ticked: ReadonlySet<string> | null;
  onToggle?: (entries: Entry[]) => void;
  onOpen: (id: string) => void;
  header?: ReactElement | null;
  empty: ReactElement;
  resetKey: string;
  onRefresh?: () => Promise<unknown>;
}

const idOf = (row: GridRow) => row.id;
const typeOf = (row: GridRow) => (row.kind === 'heading' ? 'heading' : 'tile');

function spanHeadings(layout: { span?: number }, row: GridRow, _index: number, columns: number) {
  layout.span = row.kind === 'heading' ? columns : 1;
}

export function EntryGrid({ rows, ticked, onToggle, onOpen, ...list }: EntryGridProps) {
  return (
    <List
      data={rows}
      minColumnWidth={useIsWide() ? WIDE_TILE_WIDTH : TILE_WIDTH}
      {...tileRows}
      keyExtractor={idOf}
      getItemType={typeOf}
      overrideItemLayout={spanHeadings}
      renderItem={({ item: row }) =>
        row.kind === 'heading' ? (
          <GridHeading heading={row} ticked={ticked} onToggle={onToggle} />
        ) : (
          <GridTile entry={row} isTicked={ticked?.has(row.id)} onToggle={onToggle} onOpen={onOpen} />
        )
      }
      {...list}
    />
  );
}

interface GridTileProps extends Pick<EntryGridProps, 'onToggle' | 'onOpen'> {
  entry: Entry;
  /** Undefined outside selection mode. */
  isTicked: boolean | undefined;
}

// The list redraws every cell when its rows change, though a keystroke leaves most tiles as they were.
const GridTile = memo(function GridTile({ entry, isTicked, onToggle, onOpen }: GridTileProps) {
  const checkable = isTicked !== undefined;
  return (
    <EntryTile
      entry={entry}
      checkable={checkable}
      selected={isTicked}
      onPress={() => (checkable ? onToggle?.([entry]) : onOpen(entry.id))}
      onLongPress={onToggle && (() => onToggle([entry]))}
    />
  );
});

function GridHeading({
  heading,
  ticked,
  onToggle,
}: { heading: Heading } & Pick<EntryGridProps, 'ticked' | 'onToggle'>) {
  const styles = useStyles();
  const { title, entries } = heading;
  const verb = ticked && entries.every(({ id }) => ticked.has(id)) ? 'Clear' : 'Select';
  return (
    <Row justify="space-between" style={!ticked && styles.heading}>
      <Text variant="strong" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {ticked ? (
        <Button
          label={`${verb} all`}
          aria-label={`${verb} all: ${title}`}
          variant="ghost"
          size="small"
          onPress={() => onToggle?.(entries)}
        />
      ) : (
        <Text variant="caption" color="faint">
          {countOf(entries.length, 'item')}
        </Text>
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ space }) => ({
  heading: { paddingTop: space.xs },
  title: { flexShrink: 1 },
}));
