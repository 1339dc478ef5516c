import { Refusal } from '../http/refusal';
import { logFault } from '../runtime/log';

/** A plugged-in adapter's answer, or undefined when it threw or stayed silent. A Refusal passes through. */
export async function askAdapter<Answer>(
  what: string,
  timeoutMs: number,
  call: () => Promise<Answer>,
): Promise<Answer | undefined> {
  let timer: NodeJS.Timeout | undefined;
  const silence = new Promise<undefined>((resolve) => (timer = setTimeout(resolve, timeoutMs, undefined)));
  try {
    return await Promise.race([call(), silence]);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    // An adapter's message may quote a card or its credentials, so only the kind of error is logged.
    logFault(`calling ${what}`, error instanceof Error ? error.name : 'unknown error');
    return undefined;
  } finally {
    clearTimeout(timer);
  }
}
