import { drawing, type Drawing } from '@crm/domain/estimates/records';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { makeStyles } from '@/theme/makeStyles';
import { useTheme } from '@/theme/useTheme';
import { dragSurface, useDrag, type DragPoint } from '../../shared/useDrag';

export type Strokes = Drawing['strokes'];

/** Strokes are kept in this box whatever the pad's size, so that turning the phone moves none. */
export const PAD = { width: 600, height: 240 };
const INK_WIDTH = 4;

// The closing "l0 0" turns a single point into a dot.
const pathOf = (stroke: Strokes[number]) => `M${stroke.map((point) => point.join(' ')).join('L')}l0 0`;

interface SignaturePadProps {
  strokes: Strokes;
  onChange: (strokes: Strokes) => void;
  /** True while a finger is down, when whatever scrolls around the pad must hold still. */
  onDrawing: (isDrawing: boolean) => void;
}

export function SignaturePad({ strokes, onChange, onDrawing }: SignaturePadProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(PAD.width);
  const [wet, setWet] = useState<Strokes>([]);
  const inBox = (value: number, max: number) =>
    Math.round(Math.min(max, Math.max(0, (value * PAD.width) / width)));
  const strokeOf = (points: DragPoint[]) =>
    points.map(({ x, y }): [number, number] => [inBox(x, PAD.width), inBox(y, PAD.height)]);

  const handlers = useDrag({
    onDrag(points) {
      onDrawing(true);
      setWet([strokeOf(points)]);
    },
    onDrop(points) {
      onDrawing(false);
      setWet([]);
      const { data: drawn } = drawing.shape.strokes.safeParse([...strokes, strokeOf(points)]);
      if (drawn) onChange(drawn);
      else toast.error('That is more than a signature holds. Clear the pad and sign again.');
    },
  });

  return (
    <View style={styles.pad} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View style={styles.baseline}>
        {strokes.length + wet.length === 0 && <Text color="muted">Sign here with your finger</Text>}
      </View>
      <Svg width="100%" height="100%" viewBox={`0 0 ${PAD.width} ${PAD.height}`}>
        {[...strokes, ...wet].map((stroke, index) => (
          <Path
            key={index}
            d={pathOf(stroke)}
            fill="none"
            stroke={colors.text}
            strokeWidth={INK_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      <View
        accessible
        role="img"
        aria-label="Signature pad"
        style={[StyleSheet.absoluteFill, dragSurface]}
        {...handlers}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  pad: {
    width: '100%',
    maxWidth: 480,
    aspectRatio: PAD.width / PAD.height,
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  baseline: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: '22%',
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.strongBorder,
  },
}));
