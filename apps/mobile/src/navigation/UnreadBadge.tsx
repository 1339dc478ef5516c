import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '@/components/Text';
import { makeStyles } from '@/theme/makeStyles';

export function UnreadBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="label" color="onDanger" allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  badge: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.danger,
  },
}));
