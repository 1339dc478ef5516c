import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Tone } from '@/theme/tokens';

interface TaskCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  text: string;
  children: ReactNode;
}

export function TaskCard({ icon, tone, title, text, children }: TaskCardProps) {
  return (
    <Card>
      <Row align="flex-start">
        <IconBadge name={icon} tone={tone} size={48} />
        <Stack grow gap="xs">
          <Text variant="heading">{title}</Text>
          <Text color="muted">{text}</Text>
        </Stack>
      </Row>
      {children}
    </Card>
  );
}
