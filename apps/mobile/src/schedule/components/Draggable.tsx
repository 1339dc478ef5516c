import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { HOLD_MS, type DraggableProps } from './draggable-props';

export { GestureHandlerRootView as DragArea } from 'react-native-gesture-handler';

const AT_REST = { x: 0, y: 0, held: false };

export function Draggable({ box, enabled, onDrag, onDrop, testID, children }: DraggableProps) {
  const drag = useSharedValue(AT_REST);
  const carried = useAnimatedStyle(() => {
    const { x, y, held } = drag.get();
    return { zIndex: held ? 1 : 0, transform: [{ translateX: x }, { translateY: y }] };
  });

  function follow({ translationX: x, translationY: y }: { translationX: number; translationY: number }) {
    'worklet';
    drag.set({ x, y, held: true });
    scheduleOnRN(onDrag, { x, y });
  }

  const pan = Gesture.Pan()
    .withTestId(testID)
    .enabled(enabled)
    .activateAfterLongPress(HOLD_MS)
    .onStart(follow)
    .onUpdate(follow)
    .onEnd(({ translationX: x, translationY: y }, finished) => {
      if (finished) scheduleOnRN(onDrop, { x, y });
      scheduleOnRN(onDrag, null);
      drag.set(AT_REST);
    });

  return (
    <GestureDetector gesture={pan}>
      <Animated.View testID={testID} style={[{ position: 'absolute' }, box, carried]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
