import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { use, useEffect, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import { useTextScale } from '@/theme/text-scale';
import { lightTheme } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { ChromeContext } from './chrome';
import { ListCell } from './ListCell';
import { useRefreshControl } from './useRefreshControl';

const USUAL_GAP = lightTheme.space.md;
const TYPING_PAUSE_MS = 250;

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh' | 'refreshing'> {
  /** Makes a grid with as many columns of at least this width as fit. */
  minColumnWidth?: number;
  /** Between items; 12 unless given. */
  gap?: number;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  empty?: ReactElement | null;
  onRefresh?: () => Promise<unknown>;
  /** The list returns to its top when this changes. Pass the search and the filter. */
  resetKey?: string;
  /** About how high a row is. With it, a search draws only the rows in sight until the typing pauses. */
  rowHeight?: number;
}

/** FlashList with the page's gutters, pull to refresh, and room for the tab bar. */
export function List<Item>(props: ListProps<Item>) {
  const { space } = useTheme();
  const { minColumnWidth, gap = USUAL_GAP, header, footer, empty, onRefresh, resetKey, ...rest } = props;
  const { data, renderItem, numColumns, rowHeight, ...flashList } = rest;
  const styles = useStyles();
  const list = useRef<FlashListRef<Item>>(null);
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width);
  const [height, setHeight] = useState(window.height);
  const [pausedOn, setPausedOn] = useState(resetKey);
  const { clearance } = use(ChromeContext);
  const refreshControl = useRefreshControl(onRefresh);
  const cell = { padding: gap / 2 };
  const gutter = space.lg - gap / 2;
  const columnWidth = (minColumnWidth ?? Infinity) * useTextScale() + gap;
  const fitting = Math.max(1, Math.floor((width - 2 * gutter) / columnWidth));

  const columns = numColumns ?? fitting;
  // One more, which may be a heading.
  const inSight =
    rowHeight && pausedOn !== resetKey && columns * Math.ceil((height - clearance) / rowHeight) + 1;

  useEffect(() => {
    // Scrolling forces a layout on the web, even when there is nowhere to go.
    if (list.current?.getAbsoluteLastScrollOffset())
      list.current.scrollToOffset({ offset: 0, animated: false });
    if (!rowHeight) return undefined;
    const timer = setTimeout(setPausedOn, TYPING_PAUSE_MS, resetKey);
    return () => clearTimeout(timer);
  }, [resetKey, rowHeight]);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width === 0) return;
    setWidth(layout.width);
    if (rowHeight) setHeight(layout.height);
  }

  return (
    <View style={styles.fill} onLayout={measure}>
      <FlashList
        ref={list}
        CellRendererComponent={ListCell}
        data={inSight ? data?.slice(0, inSight) : data}
        numColumns={columns}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={{
          paddingHorizontal: gutter,
          paddingTop: space.xs,
          paddingBottom: clearance + space.lg,
        }}
        renderItem={(info) => <View style={[styles.cell, cell]}>{renderItem?.(info)}</View>}
        ListHeaderComponent={header && <View style={cell}>{header}</View>}
        ListFooterComponent={footer && <View style={cell}>{footer}</View>}
        ListEmptyComponent={empty && <View style={cell}>{empty}</View>}
        {...flashList}
      />
    </View>
  );
}

const useStyles = makeStyles(() => ({ fill: { flex: 1 }, cell: { flexGrow: 1 } }));
