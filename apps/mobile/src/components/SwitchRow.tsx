import { View } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so it is easy to hit. */
export function SwitchRow({ label, hint, value, onChange, disabled }: ToggleProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      style={styles.row}
      onPress={() => onChange(!value)}
    >
      <Stack grow gap="none">
        <Text variant="strong">{label}</Text>
        {hint ? (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        ) : null}
      </Stack>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.touch },
  track: { width: 46, padding: 3, borderRadius: radius.pill, backgroundColor: colors.strongBorder },
  on: { alignItems: 'flex-end', backgroundColor: colors.brand },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.white },
}));
