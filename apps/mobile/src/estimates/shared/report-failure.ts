import { errorMessage } from '@/api/errors';
import { toast } from '@/components/toast';

/** For an action that has no form to show its failure in. */
export const reportFailure = (error: unknown): void => toast.error(errorMessage(error));
