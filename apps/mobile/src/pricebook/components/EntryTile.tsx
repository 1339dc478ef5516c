import { priceLabel, type Entry } from '@crm/domain/pricebook/entries';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { makeStyles } from '@/theme/makeStyles';
import { useTextScale } from '@/theme/text-scale';
import { useCostsHidden } from '../hooks/useCostsHidden';
import { captionOf, tagOf } from '../models/captions';
import { EntryPicture } from './EntryPicture';
import { PictureTag } from './PictureTag';

/** Pass it to `List` as `minColumnWidth`. Two columns fit the narrowest phone. */
export const TILE_WIDTH = 136;
export const WIDE_TILE_WIDTH = 184;
/** More props for that `List`. It draws about one row past the screen, since each further row is more to redraw. */
export const tileRows = { rowHeight: 210, drawDistance: 120 };

const LONG_PRICE = 16;
/** Large text widens a tile, and its picture keeps its height. */
const PICTURE_ASPECT = 1.6;

interface EntryTileProps extends Pick<TouchableProps, 'onPress' | 'onLongPress' | 'aria-label' | 'disabled'> {
  entry: Entry;
  selected?: boolean;
  /** Makes the tile a checkbox, which is ticked while `selected`. */
  checkable?: boolean;
  /** A badge in the picture's corner. */
  count?: string | number | null;
  /** Replaces the line under the price. */
  caption?: string | null;
  /** Controls of its own, such as a stepper, in the place of that line. */
  footer?: ReactNode;
}

export function EntryTile({
  entry,
  selected,
  checkable,
  count,
  caption,
  footer,
  ...control
}: EntryTileProps) {
  const styles = useStyles();
  const [costsHidden] = useCostsHidden();
  const textScale = useTextScale();
  const tag = tagOf(entry);
  const price = priceLabel(entry);
  const line = caption ?? captionOf(entry, costsHidden);

  return (
    <Card flush selected={selected} style={styles.grow}>
      <Touchable
        role={checkable ? 'checkbox' : 'button'}
        aria-checked={checkable ? Boolean(selected) : undefined}
        aria-label={[entry.name, tag, price, entry.samplePrice && 'sample price'].filter(Boolean).join(', ')}
        accessibilityHint={line}
        style={styles.grow}
        {...control}
      >
        <View style={{ aspectRatio: PICTURE_ASPECT * textScale }}>
          <EntryPicture entry={entry} glyphSize={56} />
          {tag && <PictureTag label={tag} />}
          {checkable ? (
            <View style={[styles.badge, !selected && styles.unticked]}>
              {selected && <Icon name="check-bold" size={16} color="onBrand" />}
            </View>
          ) : count ? (
            <View style={styles.badge}>
              <Text variant="label" color="onBrand" numberOfLines={1}>
                {count}
              </Text>
            </View>
          ) : entry.favourite ? (
            <View style={[styles.badge, styles.star]}>
              <Icon name="star" size={16} color="warningText" />
            </View>
          ) : null}
        </View>
        <View style={[styles.words, !footer && styles.lastWords]}>
          <Text variant="strong" numberOfLines={2}>
            {entry.name}
          </Text>
          <Text variant={price.length > LONG_PRICE ? 'strong' : 'heading'} color="brandText">
            {price}
          </Text>
          {entry.samplePrice && (
            <Text variant="label" color="warningText">
              Sample price
            </Text>
          )}
          {!footer && line !== '' && (
            <Text variant="caption" color="faint" numberOfLines={1}>
              {line}
            </Text>
          )}
        </View>
      </Touchable>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Card>
  );
}

const BADGE = 28;

const useStyles = makeStyles(({ colors, radius, space }) => ({
  grow: { flexGrow: 1 },
  badge: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    minWidth: BADGE,
    minHeight: BADGE,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
  unticked: { borderWidth: 2, borderColor: colors.strongBorder, backgroundColor: colors.card },
  star: { backgroundColor: colors.card },
  words: { gap: 2, paddingHorizontal: space.md, paddingTop: 10 },
  lastWords: { paddingBottom: space.md },
  footer: { padding: space.sm, paddingTop: space.xs },
}));
