import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { makeStyles } from '@/theme/makeStyles';
import { dragSurface, useDrag } from '../../shared/useDrag';
import type { DragPoint } from '../../shared/useDrag';

const fallOf = (points: DragPoint[]) => (points.at(-1)?.y ?? 0) - (points[0]?.y ?? 0);

interface DragHandleProps {
  testID: string;
  /** Gets the distance moved down since the drag began. */
  onDrag: (distance: number) => void;
  onDrop: (distance: number) => void;
}

/** For a finger or a mouse. The row's arrow buttons do the same for a keyboard or a screen reader. */
export function DragHandle({ testID, onDrag, onDrop }: DragHandleProps) {
  const styles = useStyles();
  const drag = useDrag({
    onDrag: (points) => onDrag(fallOf(points)),
    onDrop: (points) => onDrop(fallOf(points)),
  });
  return (
    <View testID={testID} style={[dragSurface, styles.handle]} {...drag}>
      <Icon name="drag" size={24} color="faint" />
    </View>
  );
}

const useStyles = makeStyles(({ size }) => ({
  handle: {
    width: size.touch,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
}));
