import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon } from '@/components/Icon';
import { makeStyles } from '@/theme/makeStyles';
import { UploadMark } from './UploadMark';
import { usePhotoUri } from './usePhotoUri';
import type { PhotoSize } from './usePhotoUri';

interface PhotoProps {
  mediaKey: string;
  size?: PhotoSize;
  /** What it shows. Left out, it is decoration. */
  label?: string;
  fit?: 'cover' | 'contain';
  /** Gives it its width, height and corners. */
  style?: StyleProp<ViewStyle>;
  /** Shown when the photo is neither on the device nor within reach. */
  fallback?: ReactNode;
  /** Hides "Not uploaded", as in front of a client. */
  unmarked?: boolean;
  onLoad?: (size: { width: number; height: number }) => void;
}

export function Photo(props: PhotoProps) {
  const { mediaKey, size = 'thumbnail', label, fit = 'cover', style, fallback, unmarked, onLoad } = props;
  const styles = useStyles();
  const { uri, isMissing } = usePhotoUri(mediaKey, size);
  // Most browsers cannot draw a HEIC photo until the server has converted it.
  const [undrawable, setUndrawable] = useState<string>();
  return (
    <View style={[styles.frame, style]}>
      {isMissing && (fallback ?? <Icon name="image-off-outline" />)}
      {uri && uri === undrawable && (fallback ?? <Icon name="image-outline" />)}
      {uri ? (
        <Image
          // A signed link changes while its picture does not.
          source={{ uri, cacheKey: uri.startsWith('http') ? `${mediaKey}/${size}` : undefined }}
          recyclingKey={mediaKey}
          cachePolicy="memory"
          contentFit={fit}
          accessible={Boolean(label)}
          accessibilityLabel={label ?? ''}
          style={StyleSheet.absoluteFill}
          onError={() => setUndrawable(uri)}
          onLoad={onLoad && (({ source: { width, height } }) => onLoad({ width, height }))}
        />
      ) : null}
      {!unmarked && <UploadMark mediaKey={mediaKey} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center', backgroundColor: colors.fill },
}));
