import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';

/**
 * On the web a cell is measured a moment after it is drawn. If a search has shortened the list by then,
 * FlashList throws on the cell's old index, so only a cell that is still there reports, under its present one.
 */
export function GridCell({ onLayout, index, ...props }: ViewProps & { index: number }) {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => report.current?.(event)} />;
}
