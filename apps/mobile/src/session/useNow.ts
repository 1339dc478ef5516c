import { MINUTE_MS, minuteOf } from '@crm/domain/time/hours';
import { useSyncExternalStore } from 'react';
import { watchClock } from './watch-clock';

/** The start of the present minute. */
export function useNow(): Date {
  return new Date(useSyncExternalStore(watchClock, () => minuteOf(new Date())) * MINUTE_MS);
}
