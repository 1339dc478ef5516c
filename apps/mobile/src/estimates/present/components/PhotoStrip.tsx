import type { ClientPhoto } from '@crm/domain/estimates/client-view';
import { useState } from 'react';
import { View } from 'react-native';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Photo } from '@/media/Photo';
import { makeStyles } from '@/theme/makeStyles';
import { MarkedPhotoViewer } from '../../photos/MarkedPhotoViewer';
import { MarksOverlay } from '../../photos/MarksOverlay';

/** Photos as a client sees them: with marks and captions, and no word about uploads. */
export function PhotoStrip({ photos, small }: { photos: ClientPhoto[]; small?: boolean }) {
  const styles = useStyles();
  const [viewing, setViewing] = useState<number | null>(null);
  if (photos.length === 0) return null;
  return (
    <Row wrap align="flex-start">
      {photos.map(({ key, caption, marks, aspect }, index) => (
        <Touchable
          key={key}
          aria-label={caption ?? `Photo ${index + 1}`}
          style={small ? styles.small : styles.large}
          onPress={() => setViewing(index)}
        >
          <View style={styles.tile}>
            {/* A crop could cut off what a mark points at. */}
            <Photo unmarked mediaKey={key} fit={marks?.length ? 'contain' : 'cover'} style={styles.photo} />
            <MarksOverlay marks={marks} aspect={aspect} fit="contain" />
          </View>
          {caption && !small ? (
            <Text variant="caption" color="muted">
              {caption}
            </Text>
          ) : null}
        </Touchable>
      ))}
      {viewing !== null && (
        <MarkedPhotoViewer photos={photos} startAt={viewing} onClose={() => setViewing(null)} />
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  small: { width: 64 },
  large: { width: '48%', maxWidth: 240, gap: space.xs },
  tile: { aspectRatio: 4 / 3, overflow: 'hidden', borderRadius: radius.control },
  photo: { flex: 1 },
}));
