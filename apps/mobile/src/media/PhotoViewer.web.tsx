import { useEffect, useState } from 'react';
import { Modal, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { makeStyles } from '@/theme/makeStyles';
import { Photo } from './Photo';
import type { PhotoViewerProps } from './PhotoViewer';
import { ViewerBar } from './ViewerBar';

const ARROW_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

export function PhotoViewer({ index, ...props }: PhotoViewerProps) {
  return index === null ? null : <OpenViewer {...props} start={index} />;
}

function OpenViewer({
  keys,
  start,
  captionOf,
  onClose,
}: Omit<PhotoViewerProps, 'index'> & { start: number }) {
  const styles = useStyles();
  const [position, setPosition] = useState(start);
  const index = ((position % keys.length) + keys.length) % keys.length;
  const key = keys[index];

  useEffect(() => {
    const onKey = (event: KeyboardEvent) => setPosition((now) => now + (ARROW_STEPS[event.key] ?? 0));
    window.addEventListener('keydown', onKey);
    return () => window.removeEventListener('keydown', onKey);
  }, []);

  if (!key) return null;
  const caption = captionOf?.(key);
  return (
    <Modal transparent aria-label="Photos" onRequestClose={onClose}>
      <View style={styles.page}>
        <ViewerBar index={index} count={keys.length} caption={caption} onClose={onClose} />
        <Photo
          mediaKey={key}
          size="full"
          fit="contain"
          label={caption ?? `Photo ${index + 1}`}
          style={styles.page}
          fallback={<Text color="white">Connect to see this photo.</Text>}
        />
        {keys.length > 1 &&
          (['left', 'right'] as const).map((side) => (
            <IconButton
              key={side}
              icon={`chevron-${side}`}
              label={side === 'left' ? 'Previous photo' : 'Next photo'}
              color="white"
              style={[styles.arrow, styles[side]]}
              onPress={() => setPosition(position + (side === 'left' ? -1 : 1))}
            />
          ))}
      </View>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  page: { flex: 1, backgroundColor: colors.black },
  arrow: { position: 'absolute', top: '50%', borderRadius: radius.pill, backgroundColor: colors.tag },
  left: { left: space.md },
  right: { right: space.md },
}));
