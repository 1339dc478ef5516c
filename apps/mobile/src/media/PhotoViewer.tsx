import { View } from 'react-native';
import ImageViewing from 'react-native-image-viewing';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePhotoUris } from './usePhotoUri';
import { ViewerBar } from './ViewerBar';

export interface PhotoViewerProps {
  keys: readonly string[];
  /** The photo to open at, or null when closed. */
  index: number | null;
  captionOf?: (key: string) => string | null | undefined;
  onClose: () => void;
}

/** Full screen, with swiping and zoom. */
export function PhotoViewer({ keys, index, captionOf, onClose }: PhotoViewerProps) {
  const { top } = useSafeAreaInsets();
  const uris = usePhotoUris(index === null ? [] : keys, 'full');
  if (index === null) return null;
  return (
    <ImageViewing
      visible
      images={uris.map((uri) => ({ uri }))}
      imageIndex={index}
      keyExtractor={(_, position) => `${position}/${uris[position]}`}
      onRequestClose={onClose}
      HeaderComponent={({ imageIndex }) => (
        <View style={{ paddingTop: top }}>
          <ViewerBar
            index={imageIndex}
            count={keys.length}
            caption={captionOf?.(keys[imageIndex] ?? '')}
            onClose={onClose}
          />
        </View>
      )}
    />
  );
}
