import type { Notification } from '@crm/domain/messages/records';
import { Card } from '@/components/Card';
import { MessageStatusRow } from '@/messages/components/MessageStatusRow';

export function MessageResults({ messages }: { messages: readonly Notification[] }) {
  return (
    <Card testID="message-results">
      {messages.map((message) => (
        <MessageStatusRow key={message.id} message={message} />
      ))}
    </Card>
  );
}
