import { limits } from '@crm/domain/limits';
import type { Notice } from '@crm/domain/messages/records';
import { newestFirst } from '@/components/newest-first';
import { enqueue } from '@/offline/outbox';
import { useRecords } from '@/offline/records';

export const useInbox = () => newestFirst(useRecords('inbox'));

export async function markRead(notices: Notice[]): Promise<void> {
  const unread = notices.filter(({ readAt }) => !readAt).map(({ id }) => id);
  const patch = { readAt: new Date().toISOString() };
  for (let from = 0; from < unread.length; from += limits.pageSize) {
    const ids = unread.slice(from, from + limits.pageSize);
    await enqueue(
      'markInboxRead',
      { body: { ids } },
      { label: 'Notices marked as read', effects: ids.map((id) => ({ collection: 'inbox', id, patch })) },
    );
  }
}
