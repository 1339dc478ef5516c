import type { Notification } from '@crm/domain/messages/records';
import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { api } from '@/api/client';

const KEY = 'notifications';
const DELIVERY_POLL_MS = 1000;
const JUST_QUEUED_MS = 60_000;

// Automatic messages can wait all night, so only those queued a moment ago are watched.
const isLeaving = ({ status, updatedAt }: Notification) =>
  status === 'queued' && Date.now() - Date.parse(updatedAt) < JUST_QUEUED_MS;

/** Emails and texts, newest first: all of them, or those about one record. */
export function useMessageLog(filter: { status?: Notification['status']; aboutId?: string }) {
  const focused = useIsFocused();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [KEY, 'log', filter],
    queryFn: ({ pageParam }) =>
      api.listNotifications({ query: { ...filter, cursor: pageParam || undefined } }),
    initialPageParam: '',
    getNextPageParam: (page) => (page.hasMore ? page.cursor : null),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      focused && state.data?.pages.some(({ items }) => items.some(isLeaving)) ? DELIVERY_POLL_MS : false,
  });

  return {
    messages: data?.pages.flatMap(({ items }) => items),
    error,
    refetch,
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
  };
}

export function useRetryMessage() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.retryNotification({ params: { id } }),
    onSettled: () => client.invalidateQueries({ queryKey: [KEY] }),
  });
}
