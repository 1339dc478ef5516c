import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { makeStyles } from '@/theme/makeStyles';
import { useUpload } from './uploads';

const ROOM_FOR_WORDS = 98;

/** A band along the foot of a photo, until the server has it. */
export function UploadMark({ mediaKey }: { mediaKey: string }) {
  const styles = useStyles();
  const upload = useUpload(mediaKey);
  const [isNarrow, setNarrow] = useState(false);
  if (!upload) return null;
  const { fraction, problem } = upload;
  const percent = `${Math.round((fraction ?? 0) * 100)}%` as const;
  const words = fraction === undefined ? 'Not uploaded' : `Uploading ${percent}`;

  return (
    <View
      accessible
      role="img"
      aria-label={words}
      style={[styles.band, problem !== undefined && styles.refused]}
      onLayout={({ nativeEvent }) => setNarrow(nativeEvent.layout.width < ROOM_FOR_WORDS)}
    >
      <Icon name={problem ? 'alert-circle-outline' : 'cloud-upload-outline'} size={14} color="white" />
      {!isNarrow && (
        <Text variant="label" color="white" numberOfLines={1} style={styles.words}>
          {words}
        </Text>
      )}
      <View style={[styles.progress, { width: percent as `${number}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingVertical: 3,
    backgroundColor: colors.tag,
  },
  refused: { backgroundColor: colors.danger },
  words: { flexShrink: 1 },
  progress: { position: 'absolute', left: 0, top: 0, height: 2, backgroundColor: colors.accent },
}));
