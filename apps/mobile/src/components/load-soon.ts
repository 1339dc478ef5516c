const FIRST_SCREEN_MS = 2000;

/** Fetches a later part of the web app once the first screen has had its turn. A failure is retried on use. */
export function loadSoon(load: () => Promise<unknown>): void {
  setTimeout(() => load().catch(() => undefined), FIRST_SCREEN_MS);
}
