import { formatInstant } from '@crm/domain/calendar';
import type { Notification } from '@crm/domain/messages/records';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { useCompany } from '@/session/company';
import { useRetryMessage } from '../hooks/useEstimateMessages';

const results = {
  queued: { label: 'Queued', tone: 'info' },
  sent: { label: 'Sent', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
} as const;

export function MessageResults({ messages }: { messages: readonly Notification[] }) {
  const { timezone } = useCompany();
  const retry = useRetryMessage();
  return (
    <Card flush testID="message-results">
      {messages.map(({ id, channel, to, status, reason, sentAt, createdAt }, index) => (
        <ListRow
          key={id}
          divider={index > 0}
          icon={channel === 'email' ? 'email-outline' : 'message-text-outline'}
          tone={results[status].tone}
          title={to}
          subtitle={reason ?? formatInstant(sentAt ?? createdAt, timezone)}
          trailing={<Chip {...results[status]} />}
          action={
            status === 'failed' && (
              <IconButton
                icon="refresh"
                label={`Try ${to} again`}
                disabled={retry.isPending}
                onPress={() => retry.mutate(id)}
              />
            )
          }
        />
      ))}
    </Card>
  );
}
