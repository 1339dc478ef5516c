import { ActivityIndicator, View } from 'react-native';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { makeStyles } from '@/theme/makeStyles';
import { useTheme } from '@/theme/useTheme';

/** `fraction` runs from 0 to 1. */
export function Progress({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <Stack gap="sm">
      <Row>
        <ActivityIndicator aria-hidden color={colors.brandText} />
        <Text variant="strong" aria-live="polite">
          {label}
        </Text>
      </Row>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  track: { height: space.sm, borderRadius: radius.pill, backgroundColor: colors.border, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.accent },
}));
