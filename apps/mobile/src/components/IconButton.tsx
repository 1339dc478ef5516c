import { makeStyles } from '@/theme/makeStyles';
import type { ColorName } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  variant?: 'plain' | 'primary' | 'secondary';
  color?: ColorName;
}

export function IconButton({ icon, label, variant = 'plain', color, style, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
      <Icon name={icon} size={22} color={color ?? (variant === 'primary' ? 'onBrand' : 'text')} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.search,
  },
  plain: {},
  primary: { backgroundColor: colors.brand },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
}));
