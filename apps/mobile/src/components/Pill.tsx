import { View } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface PillProps extends Omit<TouchableProps, 'children'> {
  label: string;
  hideLabel?: boolean;
  detail?: string;
  icon?: IconName;
  filled?: boolean;
}

/** Drawn 36 high inside a 44-point target. */
export function Pill({ label, hideLabel, detail, icon, filled, style, ...props }: PillProps) {
  const styles = useStyles();
  const ink = filled ? 'onBrand' : 'muted';
  return (
    <Touchable aria-label={detail ? `${label}, ${detail}` : label} style={[styles.target, style]} {...props}>
      <View style={[styles.pill, filled && styles.filled]}>
        {icon && <Icon name={icon} size={16} color={ink} />}
        {!hideLabel && (
          <Text variant="label" color={ink} numberOfLines={1} style={styles.label}>
            {label}
          </Text>
        )}
        {detail ? (
          <Text variant="caption" color={ink}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  target: { minHeight: size.touch, maxWidth: 280, justifyContent: 'center', borderRadius: radius.pill },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    minWidth: size.touch,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  filled: { backgroundColor: colors.brand, borderColor: colors.brand },
  label: { flexShrink: 1 },
}));
