// Runs a task on demand, again after a rest, and with growing pauses while it fails.

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 60_000;

/** Doubles with each failure. The random half keeps devices from returning all at once. */
export const backoffMs = (failures: number, random: number): number =>
  Math.min(LONGEST_PAUSE_MS, FIRST_PAUSE_MS * 2 ** (failures - 1)) * (0.5 + random / 2);

export class Repeater {
  private failures = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private stopped = false;

  /** `restMs` gives the pause after a success, or undefined to wait until asked. */
  constructor(
    private readonly task: () => Promise<void>,
    private readonly restMs: () => number | undefined,
  ) {}

  /** Never rejects: a failure schedules the next try. */
  async run(): Promise<void> {
    if (this.stopped) return;
    clearTimeout(this.timer);
    try {
      await this.task();
      this.failures = 0;
    } catch {
      this.failures += 1;
    }
    clearTimeout(this.timer);
    const pause = this.failures > 0 ? backoffMs(this.failures, Math.random()) : this.restMs();
    if (pause !== undefined && !this.stopped) this.timer = setTimeout(() => void this.run(), pause);
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }
}
