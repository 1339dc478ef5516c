import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { usePageTitle } from '@/components/usePageTitle';
import { BrandMark } from '@/navigation/BrandMark';
import { Centred } from '@/navigation/Centred';
import { makeStyles } from '@/theme/makeStyles';

interface AuthFrameProps {
  title: string;
  subtitle?: string;
  /** Links under the card. */
  below?: ReactNode;
  children: ReactNode;
}

export function AuthFrame({ title, subtitle, below, children }: AuthFrameProps) {
  const styles = useStyles();
  usePageTitle(title);
  return (
    <View style={styles.page}>
      <View style={[styles.bubble, styles.upper]} />
      <View style={[styles.bubble, styles.lower]} />
      <Centred>
        <Stack gap="sm" align="center">
          <BrandMark size={56} />
          <Text variant="hero" role="heading" aria-level={1} align="center">
            {title}
          </Text>
          {subtitle ? (
            <Text color="muted" align="center">
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        <Card style={styles.card}>{children}</Card>
        {below ? <Stack gap="sm">{below}</Stack> : null}
      </Centred>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space, tones }) => ({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  bubble: {
    position: 'absolute',
    borderRadius: radius.pill,
    backgroundColor: tones.success.fill,
    opacity: 0.45,
  },
  upper: { width: 380, height: 380, top: -170, right: -140 },
  lower: { width: 300, height: 300, bottom: -150, left: -130 },
  card: { padding: 20, gap: space.lg, borderRadius: radius.dialog, boxShadow: shadow.card },
}));
