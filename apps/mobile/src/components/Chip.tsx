import { View } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import type { Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A status. It is not a control; `Pill` is. */
export function Chip({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const { text, fill } = useTheme().tones[tone];
  const styles = useStyles();
  return (
    <View style={styles.hug}>
      <View style={[styles.chip, { backgroundColor: fill }]}>
        {icon && <Icon name={icon} size={14} tint={text} />}
        <Text variant="label" style={{ color: text, flexShrink: 1 }}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  hug: { alignItems: 'flex-start', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
  },
}));
