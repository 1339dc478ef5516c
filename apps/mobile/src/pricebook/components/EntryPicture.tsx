import { itemsOf, type Entry } from '@crm/domain/pricebook/entries';
import { View } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import { ItemPicture } from './ItemPicture';

/** Fills its frame. A level set or kit whose items have photos shows up to three of them together. */
export function EntryPicture({
  entry,
  glyphSize,
  sharp,
}: {
  entry: Entry;
  glyphSize: number;
  sharp?: boolean;
}) {
  const styles = useStyles();
  const photographed = entry.kind === 'item' ? [] : itemsOf(entry).filter(({ photoKey }) => photoKey);
  const main = photographed.find(({ photoKey }) => photoKey === entry.photoKey) ?? photographed[0];
  const others = photographed.filter((item) => item.id !== main?.id).slice(0, 2);

  return (
    <View style={styles.mosaic}>
      <ItemPicture thing={main ?? entry} glyphSize={glyphSize} sharp={sharp} style={styles.main} />
      {others.length > 0 && (
        <View style={styles.side}>
          {others.map((item, place) => (
            <ItemPicture key={place} thing={item} style={styles.small} />
          ))}
        </View>
      )}
    </View>
  );
}

const SEAM = 2;

const useStyles = makeStyles(() => ({
  mosaic: { flex: 1, flexDirection: 'row', gap: SEAM },
  main: { flex: 2 },
  side: { flex: 1, gap: SEAM },
  small: { flex: 1 },
}));
