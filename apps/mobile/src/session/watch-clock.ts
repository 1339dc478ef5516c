const LOOK_EVERY_MS = 5000;

/** For `useSyncExternalStore`, with a snapshot that reads the time. */
export function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, LOOK_EVERY_MS);
  return () => clearInterval(timer);
}
