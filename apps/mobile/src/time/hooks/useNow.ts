import { MINUTE_MS, minuteOf } from '@crm/domain/time/hours';
import { useSyncExternalStore } from 'react';

const LOOK_EVERY_MS = 5000;

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, LOOK_EVERY_MS);
  return () => clearInterval(timer);
}

/** The start of the present minute. */
export function useNow(): Date {
  return new Date(useSyncExternalStore(watchClock, () => minuteOf(new Date())) * MINUTE_MS);
}
