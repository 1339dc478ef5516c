import { QueryClient } from '@tanstack/react-query';
import { useOnline } from './connection';
import { statusOf } from './errors';

const RETRIES = 2;

/** For data that is not mirrored. Without a connection a call fails with its reason instead of hanging. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      staleTime: 10_000,
      retry: (failures, error) => failures < RETRIES && (statusOf(error) ?? 0) >= 500,
    },
    mutations: { networkMode: 'always' },
  },
});

useOnline.subscribe((online) => {
  if (online) void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
});
