import type { Mark } from '@crm/domain/estimates/content';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/media/Photo';
import { makeStyles } from '@/theme/makeStyles';
import { MarksOverlay } from './MarksOverlay';

export interface Frame {
  width: number;
  height: number;
}

interface PhotoStageProps {
  mediaKey: string;
  label: string;
  marks: readonly Mark[];
  aspect: number | null | undefined;
  unmarked?: boolean;
  /** Gets the photo's width ÷ height when it has loaded. */
  onAspect?: (aspect: number) => void;
  /** Laid exactly over the photo, once its shape is known. */
  renderSurface?: (frame: Frame) => ReactNode;
}

/** Within what a photo's note accepts, even for a sliver of a picture. */
const storable = (aspect: number) => Math.min(100, Math.max(0.01, aspect || 1));

/** A whole photo with its marks, as large as the room allows. */
export function PhotoStage(props: PhotoStageProps) {
  const { mediaKey, label, marks, aspect, unmarked, onAspect, renderSurface } = props;
  const styles = useStyles();
  const [room, setRoom] = useState<Frame>({ width: 0, height: 0 });
  const width = aspect ? Math.min(room.width, room.height * aspect) : room.width;
  const frame = { width, height: aspect ? width / aspect : room.height };

  return (
    <View
      testID="photo-stage"
      style={styles.room}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <View style={[styles.frame, frame]}>
        <Photo
          {...{ mediaKey, label, unmarked }}
          size="full"
          fit="contain"
          style={[StyleSheet.absoluteFill, styles.ground]}
          onLoad={(size) => onAspect?.(storable(size.width / size.height))}
        />
        <MarksOverlay marks={marks} aspect={aspect} fit="contain" />
        {aspect && width > 0 ? renderSurface?.(frame) : null}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.black },
  frame: { position: 'absolute' },
  ground: { backgroundColor: colors.black },
}));
