export interface Repeater {
  /** Runs the work now, or once more after the run in progress, and resolves when it has. */
  run(): Promise<void>;
  stop(): Promise<void>;
}

/** Runs `work` on a timer and on request, never two at once. Without an interval it runs on request alone. */
export function repeat(
  work: (isStopping: () => boolean) => Promise<void>,
  intervalMs: number | null,
  onError: (error: unknown) => void,
): Repeater {
  let last = Promise.resolve();
  let isWaiting = false;
  let isStopped = false;

  function run(): Promise<void> {
    if (isWaiting || isStopped) return last;
    isWaiting = true;
    last = last.then(() => {
      isWaiting = false;
      return work(() => isStopped).catch(onError);
    });
    return last;
  }

  const timer = intervalMs === null ? undefined : setInterval(run, intervalMs).unref();
  return {
    run,
    stop() {
      isStopped = true;
      clearInterval(timer);
      return last;
    },
  };
}
