import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/theme/useTheme';
import { Stack } from './Stack';
import { Text } from './Text';

export function Loading({ label = 'Loading…' }: { label?: string }) {
  const { colors, space } = useTheme();
  return (
    <Stack align="center" justify="center" style={{ flexGrow: 1, padding: space.xxl }}>
      <ActivityIndicator aria-label={label} size="large" color={colors.brand} />
      <Text color="muted">{label}</Text>
    </Stack>
  );
}
