import { View } from 'react-native';
import { Text } from '@/components/Text';
import { makeStyles } from '@/theme/makeStyles';

/** A label in the top left corner of the picture that holds it. */
export function PictureTag({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      <Text variant="label" color="white">
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  tag: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.small,
    backgroundColor: colors.tag,
  },
}));
