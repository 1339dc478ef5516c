import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import type { Tone } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-label' | 'aria-checked' | 'disabled'> {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Instead of an icon: an avatar or a picture. */
  leading?: ReactNode;
  /** A chip or an amount, pressed with the row. */
  trailing?: ReactNode;
  /** A control of its own, beside the pressable part. */
  action?: ReactNode;
  chevron?: boolean;
  /** Draws a rule above the row. */
  divider?: boolean;
  /** No side padding, for a row inside something padded. */
  flush?: boolean;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, tone, leading, trailing, action, divider, flush, onPress, ...rest } = props;
  const { chevron = Boolean(onPress) && !action, ...control } = rest;
  const styles = useStyles();
  const content = (
    <>
      {leading ?? (icon && <IconBadge name={icon} tone={tone} />)}
      <View style={styles.body}>
        <Stack gap="none" style={styles.words}>
          <Text variant="strong">{title}</Text>
          {subtitle ? (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {trailing}
      </View>
      {chevron && <Icon name="chevron-right" color="faint" />}
    </>
  );

  return (
    <View style={[styles.row, !flush && styles.padded, divider && styles.divider]}>
      {onPress ? (
        <Touchable style={styles.main} onPress={onPress} {...control}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {action}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  padded: { paddingHorizontal: space.lg },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  // What trails drops under the words when it would leave them too little room.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.button,
    paddingVertical: 10,
  },
}));
