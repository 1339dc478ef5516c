import type { Estimate } from '@crm/domain/estimates/records';
import type { Notification } from '@crm/domain/messages/records';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from '@/api/client';
import { reportFailure } from '../../shared/report-failure';

const KEY = 'estimate-messages';
const JUST_QUEUED_MS = 30_000;
const QUICK_POLL_MS = 1000;
const SLOW_POLL_MS = 30_000;

/** A follow-up can wait all night for the morning, so only a fresh message is watched closely. */
function pollEvery(messages: Notification[] = []): number | false {
  const queued = messages.filter(({ status }) => status === 'queued');
  if (queued.length === 0) return false;
  const isFresh = queued.some(({ updatedAt }) => Date.now() - Date.parse(updatedAt) < JUST_QUEUED_MS);
  return isFresh ? QUICK_POLL_MS : SLOW_POLL_MS;
}

/** The emails and texts about an estimate, newest first, followed until each has a result. */
export function useEstimateMessages({ id, timeline }: Pick<Estimate, 'id' | 'timeline'>) {
  return useQuery({
    queryKey: [KEY, id, timeline.length],
    queryFn: async () => (await api.listNotifications({ query: { aboutId: id } })).items,
    staleTime: 0,
    refetchInterval: ({ state }) => pollEvery(state.data),
  });
}

export function useRetryMessage() {
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.retryNotification({ params: { id } }),
    onSuccess: () => queries.invalidateQueries({ queryKey: [KEY] }),
    onError: reportFailure,
  });
}
