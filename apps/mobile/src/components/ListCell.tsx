import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A layout event can arrive after its row has left a shortened list, and FlashList throws on the old
 * index. This passes the event to the row that the cell holds now, if it still holds one.
 */
export function ListCell({ onLayout, index: _index, ...props }: ViewProps & { index: number }) {
  const current = useRef(onLayout);
  useLayoutEffect(() => {
    current.current = onLayout;
    return () => {
      current.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => current.current?.(event)} />;
}
