import { Stack } from './Stack';
import { Text } from './Text';

const FITS_HALF_A_PHONE = 18;

/** A label over its value. In a wrapping `Row` these fall into columns. Nothing is drawn without a value. */
export function Fact({ label, value }: { label: string; value: string | null | undefined }) {
  if (!value) return null;
  return (
    <Stack
      gap="none"
      style={{ flexGrow: 1, minWidth: 136, flexBasis: value.length > FITS_HALF_A_PHONE ? '100%' : '45%' }}
    >
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </Stack>
  );
}
