import { errorMessage } from '@/api/errors';
import { toast } from './toast';

/** For an action that has no form to show its failure in. */
export const reportFailure = (error: unknown): void => toast.error(errorMessage(error));

/** Runs a one-tap action and reports how it went in a toast. Resolves to whether it worked. */
export async function attempt(action: () => Promise<unknown>, done?: string): Promise<boolean> {
  try {
    await action();
    if (done) toast.success(done);
    return true;
  } catch (error) {
    reportFailure(error);
    return false;
  }
}
