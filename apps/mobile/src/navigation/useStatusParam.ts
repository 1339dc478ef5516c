import { router, useLocalSearchParams } from 'expo-router';

/** A list's filter, kept in `?status=` so that it can be linked to. An unknown value means the first. */
export function useStatusParam<Status extends string>(statuses: readonly [Status, ...Status[]]) {
  const params = useLocalSearchParams<{ status?: string }>();
  const status = statuses.find((known) => known === params.status) ?? statuses[0];
  return [status, (next: Status) => router.setParams({ status: next })] as const;
}
