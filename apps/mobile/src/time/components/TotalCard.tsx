import { formatMinutes, isOpen, minutesWorked } from '@crm/domain/time/hours';
import type { Period } from '@crm/domain/time/hours';
import type { TimeEntry } from '@crm/domain/time/records';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

interface TotalCardProps {
  title: string;
  entries: readonly TimeEntry[];
  period?: Period;
  children?: ReactNode;
}

export function TotalCard({ title, entries, period, children }: TotalCardProps) {
  const total = (
    <Text variant="total" color="brandText" testID="total-time">
      {formatMinutes(minutesWorked(entries, period))}
    </Text>
  );
  return (
    <Card title={title} action={total}>
      {children}
      {entries.some(isOpen) && (
        <Text variant="caption" color="muted">
          Running time counts once it is clocked out.
        </Text>
      )}
    </Card>
  );
}
