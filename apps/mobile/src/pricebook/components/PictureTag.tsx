import { View } from 'react-native';
import { Text } from '@/components/Text';
import { makeStyles } from '@/theme/makeStyles';

/** A label in a left corner of the picture that holds it. */
export function PictureTag({ label, corner = 'top' }: { label: string; corner?: 'top' | 'bottom' }) {
  const styles = useStyles();
  return (
    <View style={[styles.tag, styles[corner]]}>
      <Text variant="label" color="white">
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  tag: {
    position: 'absolute',
    left: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.small,
    backgroundColor: colors.tag,
  },
  top: { top: space.sm },
  bottom: { bottom: space.sm },
}));
