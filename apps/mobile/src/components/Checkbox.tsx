import { makeStyles } from '@/theme/makeStyles';
import { Icon } from './Icon';
import { Stack } from './Stack';
import type { ToggleProps } from './SwitchRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Checkbox(props: ToggleProps & { hideLabel?: boolean }) {
  const { label, hideLabel, hint, value, onChange, disabled } = props;
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      style={[styles.row, hideLabel && styles.alone]}
      onPress={() => onChange(!value)}
    >
      <Icon
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={value ? 'brand' : 'faint'}
      />
      {!hideLabel && (
        <Stack gap="none" style={styles.words}>
          <Text>{label}</Text>
          {hint ? (
            <Text variant="caption" color="muted">
              {hint}
            </Text>
          ) : null}
        </Stack>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    minWidth: size.touch,
  },
  alone: { justifyContent: 'center' },
  words: { flexShrink: 1 },
}));
