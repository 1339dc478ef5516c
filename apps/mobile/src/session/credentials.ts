import type { Session } from '@crm/contract/areas/accounts';
import { ApiError } from '@crm/contract/client';
import { statusOf } from '../api/errors';
import type { Credentials } from '../api/transport';

export const SESSION_ENDED = 'Your session has ended. Sign in again.';

interface CredentialsOptions {
  userId: string;
  /** Absent after a restart: the first request fetches one. */
  token?: string;
  refresh: () => Promise<Session>;
  onEnded: () => void;
}

/** Requests that meet an expired token together share one renewal. */
export function createCredentials({ userId, token, refresh, onEnded }: CredentialsOptions): Credentials {
  let current = token;
  let renewal: Promise<string> | undefined;

  async function fetchToken(): Promise<string> {
    const session = await refresh().catch((error: unknown) => {
      if (statusOf(error) !== 401) throw error;
    });
    // Tabs share one cookie. If someone else has signed in, their token must not carry this member's work.
    if (session?.identity.userId !== userId) {
      onEnded();
      throw new ApiError(401, { code: 'session_ended', message: SESSION_ENDED });
    }
    current = session.token;
    return current;
  }

  const renew = () => (renewal ??= fetchToken().finally(() => (renewal = undefined)));

  return {
    token: async () => current ?? renew(),
    renew: async (refused) => (current && current !== refused ? current : renew()),
  };
}
