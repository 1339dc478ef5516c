import { useEffect } from 'react';
import { errorMessage } from '@/api/errors';
import { Card } from '@/components/Card';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { MessageStatusRow } from '@/messages/components/MessageStatusRow';
import { useMessageLog } from '@/messages/hooks/useMessageLog';

/** What became of each email and text about a record. A new `version` looks again. */
export function MessagesCard({ aboutId, version }: { aboutId: string; version: string }) {
  const { messages, error, refetch } = useMessageLog({ aboutId });
  useEffect(() => void refetch(), [refetch, version]);
  return (
    <Card title="Messages">
      {!messages && <Text color="muted">{error ? errorMessage(error) : 'Loading…'}</Text>}
      {messages?.length === 0 && (
        <Text color="muted">
          No email or text has gone. Add the client’s email address or phone number, or pass the link on
          yourself.
        </Text>
      )}
      {messages?.map((message) => (
        <Stack key={message.id} gap="xs">
          <Text variant="label" color="muted">
            {message.subject}
          </Text>
          <MessageStatusRow message={message} />
        </Stack>
      ))}
    </Card>
  );
}
