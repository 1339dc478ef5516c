import { useRef } from 'react';
import { Platform, type GestureResponderEvent, type ViewProps, type ViewStyle } from 'react-native';

export interface DragPoint {
  x: number;
  y: number;
}

interface DragHandlers {
  /** Gets every point so far, from the first touch on. */
  onDrag: (points: DragPoint[]) => void;
  onDrop: (points: DragPoint[]) => void;
}

/** Stops a browser from scrolling or selecting text under the finger. */
export const dragSurface = Platform.select({
  web: { touchAction: 'none', userSelect: 'none', cursor: 'crosshair' } as unknown as ViewStyle,
});

/** Props for a childless view that is drawn on. Points are relative to it, and may lie outside it. */
export function useDrag({ onDrag, onDrop }: DragHandlers): ViewProps {
  const drag = useRef({ origin: { x: 0, y: 0 }, points: [] as DragPoint[] });

  // Once a finger leaves the view, Android's `locationX` belongs to whatever is under it.
  function follow({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    const { origin, points } = drag.current;
    drag.current.points = [...points, { x: pageX - origin.x, y: pageY - origin.y }];
    onDrag(drag.current.points);
  }
  const drop = () => onDrop(drag.current.points);

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      const { pageX, pageY, locationX, locationY } = event.nativeEvent;
      drag.current = { origin: { x: pageX - locationX, y: pageY - locationY }, points: [] };
      follow(event);
      // Keeps Android's scroll views from taking the gesture over.
      return true;
    },
    onResponderMove: follow,
    onResponderRelease: drop,
    onResponderTerminate: drop,
  };
}
