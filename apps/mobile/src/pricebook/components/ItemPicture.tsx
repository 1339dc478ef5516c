import { tileLook } from '@crm/domain/pricebook/look';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/Icon';
import { Photo } from '@/media/Photo';
import { useTheme } from '@/theme/useTheme';
import { Tint } from './Tint';

/** An item, a level set, a kit, or an estimate's line. */
export interface Pictured {
  name: string;
  category?: string | null;
  icon?: string | null;
  photoKey?: string | null;
  photoKeys?: readonly string[] | null;
}

interface ItemPictureProps {
  thing: Pictured;
  /** Makes it a rounded square. Without it, `style` gives the size. */
  size?: number;
  glyphSize?: number;
  /** Loads the full photo instead of its thumbnail. */
  sharp?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The cover photo, or else a fitting glyph on a tint. */
export function ItemPicture({
  thing,
  size,
  glyphSize = Math.round((size ?? 96) * 0.55),
  sharp,
  style,
}: ItemPictureProps) {
  const { dark } = useTheme();
  const { icon, tint } = tileLook(thing);
  const { from, to, ink } = dark ? tint.dark : tint;
  const photoKey = thing.photoKey ?? thing.photoKeys?.[0];
  const isSquare = size !== undefined;

  const glyph = (
    <Tint from={from} to={to} style={[StyleSheet.absoluteFill, styles.centre]}>
      <Icon name={icon} size={glyphSize} tint={ink} />
    </Tint>
  );

  return (
    <View
      style={[
        styles.frame,
        isSquare && { width: size, height: size, borderRadius: Math.min(size / 4, 16) },
        style,
      ]}
    >
      {photoKey ? (
        <Photo
          mediaKey={photoKey}
          size={sharp ? 'full' : 'thumbnail'}
          fallback={glyph}
          unmarked={isSquare}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        glyph
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  centre: { alignItems: 'center', justifyContent: 'center' },
});
