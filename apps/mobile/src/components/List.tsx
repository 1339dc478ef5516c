import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { use, useEffect, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import { useTextScale } from '@/theme/text-scale';
import { lightTheme } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { ChromeContext } from './chrome';
import { ListCell } from './ListCell';
import { useRefreshControl } from './useRefreshControl';

const USUAL_GAP = lightTheme.space.md;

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
}

/** FlashList with the page's gutters, pull to refresh, and room for the tab bar. */
export function List<Item>(props: ListProps<Item>) {
  const { space } = useTheme();
  const { minColumnWidth, gap = USUAL_GAP, header, footer, empty, onRefresh, resetKey, ...rest } = props;
  const { renderItem, numColumns, ...flashList } = rest;
  const styles = useStyles();
  const list = useRef<FlashListRef<Item>>(null);
  const [width, setWidth] = useState(useWindowDimensions().width);
  const { clearance } = use(ChromeContext);
  const refreshControl = useRefreshControl(onRefresh);
  const cell = { padding: gap / 2 };
  const gutter = space.lg - gap / 2;
  const columnWidth = (minColumnWidth ?? Infinity) * useTextScale() + gap;
  const fitting = Math.max(1, Math.floor((width - 2 * gutter) / columnWidth));

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <FlashList
        ref={list}
        CellRendererComponent={ListCell}
        numColumns={numColumns ?? fitting}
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
