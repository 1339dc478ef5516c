import type { ReactNode } from 'react';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

/** A small heading on the page, over its cards. */
export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}) {
  return (
    <Stack gap="sm" style={{ marginTop: 4 }}>
      <Row justify="space-between">
        <Text variant="strong" role="heading" aria-level={2} style={{ flexShrink: 1 }}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Stack>
  );
}
