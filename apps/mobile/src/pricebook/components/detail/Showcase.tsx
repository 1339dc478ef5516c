import { categoryLabel } from '@crm/domain/pricebook/categories';
import { itemsOf, priceLabel, type Entry } from '@crm/domain/pricebook/entries';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Photo } from '@/media/Photo';
import { PhotoViewer } from '@/media/PhotoViewer';
import { makeStyles } from '@/theme/makeStyles';
import { tagOf } from '../../models/captions';
import { EntryPicture } from '../EntryPicture';
import { ItemPicture } from '../ItemPicture';
import { PictureTag } from '../PictureTag';

const GLYPH_SIZE = 96;

/** The part of an entry's page that is made to be shown: pictures, name, price and description. */
export function Showcase({ entry }: { entry: Entry }) {
  const styles = useStyles();
  const [viewing, setViewing] = useState<number | null>(null);
  const items = itemsOf(entry);
  const keys =
    entry.kind === 'item'
      ? entry.item.photoKeys
      : [...new Set(items.flatMap(({ photoKey }) => photoKey ?? []))];
  const tag = tagOf(entry);

  const picture = (
    <View style={keys.length > 0 ? styles.photo : styles.glyph}>
      {entry.kind === 'item' ? (
        <ItemPicture thing={entry} sharp glyphSize={GLYPH_SIZE} style={styles.fill} />
      ) : (
        <EntryPicture entry={entry} sharp glyphSize={GLYPH_SIZE} />
      )}
      {tag && <PictureTag label={tag} />}
    </View>
  );

  return (
    <Card flush>
      {keys.length > 0 ? (
        <Touchable aria-label="View the photos full screen" onPress={() => setViewing(0)}>
          {picture}
        </Touchable>
      ) : (
        picture
      )}
      {entry.kind === 'item' && keys.length > 1 && (
        <Row style={styles.strip}>
          {keys.map((key, index) => (
            <Touchable
              key={key}
              aria-label={`Photo ${index + 1}`}
              style={styles.thumbnail}
              onPress={() => setViewing(index)}
            >
              <Photo mediaKey={key} unmarked style={styles.fill} />
            </Touchable>
          ))}
        </Row>
      )}
      <Stack gap="xs" style={styles.words}>
        {entry.category && (
          <Text variant="label" color="muted">
            {categoryLabel(entry.category)}
          </Text>
        )}
        <Text variant="total" role="heading" aria-level={2}>
          {entry.name}
        </Text>
        <Row wrap>
          <Text variant="title" color="brandText">
            {priceLabel(entry)}
          </Text>
          {entry.samplePrice && <Chip tone="warning" label="Sample price" />}
        </Row>
        {entry.description && (
          <Text color="muted" style={styles.description}>
            {entry.description}
          </Text>
        )}
      </Stack>
      <PhotoViewer
        keys={keys}
        index={viewing}
        captionOf={(key) => items.find(({ photoKeys }) => photoKeys.includes(key))?.name}
        onClose={() => setViewing(null)}
      />
    </Card>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  fill: { flex: 1 },
  photo: { width: '100%', aspectRatio: 4 / 3 },
  glyph: { width: '100%', aspectRatio: 2 },
  strip: { paddingHorizontal: space.lg, paddingTop: space.md },
  thumbnail: { flex: 1, maxWidth: 64, aspectRatio: 1, overflow: 'hidden', borderRadius: radius.chip },
  words: { padding: space.lg },
  description: { marginTop: space.xs },
}));
