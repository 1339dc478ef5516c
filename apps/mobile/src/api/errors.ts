import { ApiError } from '@crm/contract/client';
import { NOT_FOR_ROLE } from '@crm/domain/permissions';

export const noAnswer = (timedOut: boolean): ApiError =>
  new ApiError(
    0,
    timedOut
      ? { code: 'timeout', message: 'The server is taking too long. Try again.' }
      : { code: 'unreachable', message: 'Can’t reach the server. Check your connection and try again.' },
  );

export const statusOf = (error: unknown): number | undefined =>
  error instanceof ApiError ? error.status : undefined;

/** No answer came, so the request may or may not have been applied. */
export const isUnreachable = (error: unknown): boolean => statusOf(error) === 0;

export const isTimeout = (error: unknown): boolean => error instanceof ApiError && error.code === 'timeout';

const WORTH_REPEATING = [401, 408, 429];

/** The server understood and said no, so the same request would get the same answer. */
export const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError &&
  error.status >= 400 &&
  error.status < 500 &&
  !WORTH_REPEATING.includes(error.status);

/** Words fit to show a user, for anything that was thrown. */
export function errorMessage(error: unknown): string {
  if (error instanceof Error && error.message) return error.message;
  return statusOf(error) === 403 ? NOT_FOR_ROLE : 'Something went wrong. Try again.';
}
