import { formatInstant } from '@crm/domain/calendar';
import type { Notification } from '@crm/domain/messages/records';
import { useOnline } from '@/api/connection';
import { attempt } from '@/components/attempt';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useCompany } from '@/session/company';
import type { Tone } from '@/theme/tokens';
import { useRetryMessage } from '../hooks/useMessageLog';

export const messageLooks: Record<Notification['status'], { label: string; tone: Tone }> = {
  queued: { label: 'Queued', tone: 'info' },
  sent: { label: 'Sent', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

/** What really became of one email or text, with Retry when it failed. */
export function MessageStatusRow({ message }: { message: Notification }) {
  const { timezone } = useCompany();
  const online = useOnline();
  const retry = useRetryMessage();
  const { id, channel, to, status, reason } = message;
  const what = `${channel === 'email' ? 'Email' : 'Text'}${to ? ` to ${to}` : ''}`;

  return (
    <Stack gap="xs">
      <Row>
        <Icon name={channel === 'email' ? 'email-outline' : 'message-outline'} />
        <Stack grow gap="none">
          <Text>{what}</Text>
          <Text variant="caption" color="muted">
            {formatInstant(message.sentAt ?? message.createdAt, timezone)}
          </Text>
        </Stack>
        <Chip {...messageLooks[status]} />
      </Row>
      {reason || status === 'failed' ? (
        <Row>
          <Text variant="caption" color={status === 'failed' ? 'dangerText' : 'muted'} style={{ flex: 1 }}>
            {reason}
          </Text>
          {status === 'failed' && (
            <Button
              label="Retry"
              aria-label={`Retry: ${what}`}
              icon="refresh"
              variant="secondary"
              size="small"
              disabled={!online}
              loading={retry.isPending && retry.variables === id}
              onPress={() => attempt(() => retry.mutateAsync(id))}
            />
          )}
        </Row>
      ) : null}
    </Stack>
  );
}
