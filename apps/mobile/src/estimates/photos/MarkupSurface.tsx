import type { Mark } from '@crm/domain/estimates/content';
import { StyleSheet, View } from 'react-native';
import { dragSurface, useDrag, type DragPoint } from '../shared/useDrag';
import type { Frame } from './PhotoStage';

/** In points. Anything shorter was a tap, not a stroke. */
const SHORTEST_DRAG = 10;

interface MarkupSurfaceProps {
  frame: Frame;
  tool: Mark['kind'];
  /** The arrow or circle under the finger, or null when it lifts. */
  onSketch: (mark: Mark | null) => void;
  onDraw: (mark: Mark) => void;
  onPlaceText: (at: DragPoint) => void;
}

export function MarkupSurface({ frame, tool, onSketch, onDraw, onPlaceText }: MarkupSurfaceProps) {
  const fraction = (value: number, whole: number) =>
    Number(Math.min(1, Math.max(0, value / whole)).toFixed(4));
  const onPhoto = ({ x, y }: DragPoint) => ({ x: fraction(x, frame.width), y: fraction(y, frame.height) });

  function markOf(points: DragPoint[]): Mark | null {
    const [from, to] = [points[0], points.at(-1)];
    if (!from || !to || tool === 'text') return null;
    if (Math.hypot(to.x - from.x, to.y - from.y) < SHORTEST_DRAG) return null;
    return { kind: tool, from: onPhoto(from), to: onPhoto(to) };
  }

  const handlers = useDrag({
    onDrag(points) {
      const last = points.at(-1);
      if (tool === 'text' && last) onPlaceText(onPhoto(last));
      else onSketch(markOf(points));
    },
    onDrop(points) {
      const mark = markOf(points);
      onSketch(null);
      if (mark) onDraw(mark);
    },
  });

  return <View testID="markup-surface" style={[StyleSheet.absoluteFill, dragSurface]} {...handlers} />;
}
