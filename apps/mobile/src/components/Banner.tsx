import type { ReactNode } from 'react';
import { useTheme } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

const icons = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
} as const;

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof icons;
  icon?: IconName;
  /** Buttons under the message. */
  children?: ReactNode;
}

/** A message that stays in the page, such as why a save failed. */
export function Banner({ message, title, tone = 'info', icon = icons[tone], children }: BannerProps) {
  const { tones, radius, space } = useTheme();
  const { text, fill } = tones[tone];
  return (
    <Row
      align="flex-start"
      role={tone === 'danger' ? 'alert' : undefined}
      style={{ padding: space.md, borderRadius: radius.control, backgroundColor: fill }}
    >
      <Icon name={icon} tint={text} />
      <Stack grow gap="xs">
        {title ? (
          <Text variant="strong" style={{ color: text }}>
            {title}
          </Text>
        ) : null}
        <Text style={{ color: text }}>{message}</Text>
        {children ? <Row wrap>{children}</Row> : null}
      </Stack>
    </Row>
  );
}
