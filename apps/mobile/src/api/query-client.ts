import { QueryClient, type Query } from '@tanstack/react-query';
import { useOnline } from './connection';
import { isTimeout, statusOf } from './errors';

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

/** Its screen offers "Try again", which another try of our own would replace with the spinner, again and again. */
const awaitsRetry = ({ state }: Query) => state.data === undefined && isTimeout(state.error);

useOnline.subscribe((online) => {
  if (online)
    void queryClient.refetchQueries(
      { type: 'active', stale: true, predicate: (query) => !awaitsRetry(query) },
      { cancelRefetch: false },
    );
});
