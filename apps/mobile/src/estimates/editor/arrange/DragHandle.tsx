import { useRef } from 'react';
import { Platform, View } from 'react-native';
import type { GestureResponderEvent, ViewStyle } from 'react-native';
import { Icon } from '@/components/Icon';
import { makeStyles } from '@/theme/makeStyles';

// Without this a browser scrolls the list under a dragging finger.
const webGrip =
  Platform.OS === 'web' &&
  ({ touchAction: 'none', cursor: 'grab', userSelect: 'none' } as object as ViewStyle);

interface DragHandleProps {
  testID: string;
  /** Gets the distance moved down since the drag began. */
  onDrag: (distance: number) => void;
  onDrop: (distance: number) => void;
}

/** For a finger or a mouse. The row's arrow buttons do the same for a keyboard or a screen reader. */
export function DragHandle({ testID, onDrag, onDrop }: DragHandleProps) {
  const styles = useStyles();
  const startY = useRef(0);
  const distance = (event: GestureResponderEvent) => event.nativeEvent.pageY - startY.current;
  return (
    <View
      testID={testID}
      style={[styles.handle, webGrip]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        startY.current = event.nativeEvent.pageY;
        onDrag(0);
        // On Android this keeps the scroll view from taking the touch.
        return true;
      }}
      onResponderMove={(event) => onDrag(distance(event))}
      onResponderRelease={(event) => onDrop(distance(event))}
      onResponderTerminate={() => onDrop(0)}
    >
      <Icon name="drag" size={24} color="faint" />
    </View>
  );
}

const useStyles = makeStyles(({ size }) => ({
  handle: { width: size.touch, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
}));
