import { ActivityIndicator } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import type { ColorName } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const inks = {
  primary: 'onBrand',
  secondary: 'text',
  soft: 'brandText',
  ghost: 'brandText',
  danger: 'onDanger',
  dangerGhost: 'dangerText',
} satisfies Record<string, ColorName>;

export type ButtonVariant = keyof typeof inks;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  /** Shares a row's width with its siblings. */
  grow?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  grow,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const ink = inks[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, styles[size], styles[variant], grow && styles.grow, style]}
      {...props}
    >
      {loading && <ActivityIndicator aria-hidden size={18} color={colors[ink]} />}
      {!loading && icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant="strong" color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  regular: { minHeight: size.field, paddingHorizontal: space.lg },
  small: { minHeight: size.touch, minWidth: size.touch, paddingHorizontal: space.md },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.brand },
  secondary: { backgroundColor: colors.card, borderColor: colors.border },
  soft: { backgroundColor: colors.brandSoft },
  ghost: {},
  danger: { backgroundColor: colors.danger },
  dangerGhost: {},
}));
