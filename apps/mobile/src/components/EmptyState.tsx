import type { ReactNode } from 'react';
import { makeStyles } from '@/theme/makeStyles';
import type { Tone } from '@/theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** What to do next. */
  message?: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
  /** Further buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, action, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <IconBadge name={icon} tone={tone} size={56} />
      <Stack gap="xs" style={styles.words}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} />}
      {children}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { alignItems: 'center', paddingVertical: space.xxl },
  words: { width: '100%', maxWidth: 380 },
}));
