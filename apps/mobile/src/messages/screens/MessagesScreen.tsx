import { messageStatuses, type Notification } from '@crm/domain/messages/records';
import { router } from 'expo-router';
import { errorMessage } from '@/api/errors';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { Loading } from '@/components/Loading';
import { Pills } from '@/components/Pills';
import { Screen } from '@/components/Screen';
import { subjectHref } from '@/navigation/subject-href';
import { useStatusParam } from '@/navigation/useStatusParam';
import { messageLooks, MessageStatusRow } from '../components/MessageStatusRow';
import { TransportNote } from '../components/TransportNote';
import { useMessageLog } from '../hooks/useMessageLog';

const filters = ['all', ...messageStatuses] as const;
const options = filters.map((value) => ({
  value,
  label: value === 'all' ? 'All' : messageLooks[value].label,
}));

export function MessagesScreen() {
  const [filter, setFilter] = useStatusParam(filters);
  const { messages, error, refetch, loadMore } = useMessageLog({
    status: filter === 'all' ? undefined : filter,
  });
  const failure = error && <ErrorState message={errorMessage(error)} onRetry={refetch} />;
  const none = (
    <EmptyState
      icon="email-outline"
      title={filter === 'all' ? 'No messages yet' : `No ${filter} messages`}
      message="Each email and text is listed here with its result. Sending an estimate makes the first."
    />
  );

  return (
    <Screen
      title="Messages"
      width="form"
      scroll={false}
      toolbar={<Pills label="Status" options={options} value={filter} onChange={setFilter} />}
    >
      <List
        data={messages}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <MessageCard message={item} />}
        resetKey={filter}
        onRefresh={refetch}
        onEndReached={loadMore}
        header={<TransportNote />}
        footer={failure}
        empty={failure ? null : messages ? none : <Loading />}
      />
    </Screen>
  );
}

function MessageCard({ message }: { message: Notification }) {
  const href = subjectHref(message);
  return (
    <Card style={{ paddingTop: 0, gap: 0 }}>
      <ListRow flush title={message.subject} onPress={href ? () => router.push(href) : undefined} />
      <MessageStatusRow message={message} />
    </Card>
  );
}
