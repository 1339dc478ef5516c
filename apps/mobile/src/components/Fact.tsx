import { Stack } from './Stack';
import { Text } from './Text';

/** A label over its value. In a wrapping `Row` these fall into columns. Nothing is drawn without a value. */
export function Fact({ label, value }: { label: string; value: string | null | undefined }) {
  if (!value) return null;
  return (
    <Stack gap="none" style={{ flexGrow: 1, flexShrink: 1, minWidth: '45%' }}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </Stack>
  );
}
