import type { SyncLog } from '@crm/domain/accounting/records';
import { useInfiniteQuery } from '@tanstack/react-query';
import { api } from '@/api/client';

export const SYNC_LOG_KEY = 'accounting-log';
const PAGE_SIZE = 20;

export const useSyncLog = (result: SyncLog['result'] | undefined) =>
  useInfiniteQuery({
    queryKey: [SYNC_LOG_KEY, result],
    queryFn: ({ pageParam }) =>
      api.listSyncLog({ query: { result, limit: PAGE_SIZE, cursor: pageParam || undefined } }),
    initialPageParam: '',
    getNextPageParam: ({ cursor }) => cursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
