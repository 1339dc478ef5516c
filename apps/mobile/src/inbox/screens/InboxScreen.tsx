import { attempt } from '@/components/attempt';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { syncNow } from '@/offline/sync';
import { NoticeCard } from '../components/NoticeCard';
import { markRead, useInbox } from '../hooks/useInbox';

export function InboxScreen() {
  const notices = useInbox();
  return (
    <Screen
      title="Inbox"
      width="form"
      scroll={false}
      actions={
        notices.some(({ readAt }) => !readAt) && (
          <Button
            label="Mark all read"
            variant="ghost"
            size="small"
            onPress={() => attempt(() => markRead(notices))}
          />
        )
      }
    >
      <List
        data={notices}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <NoticeCard notice={item} />}
        onRefresh={syncNow}
        empty={
          <EmptyState
            icon="bell-outline"
            title="No notices yet"
            message="News of your estimates and jobs arrives here, such as a client’s signature."
          />
        }
      />
    </Screen>
  );
}
