import type { ErrorBody } from '@crm/contract/endpoint';

const TIMEOUT_MS = 45_000;

export class Refused extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** Posts under this link's part of the API. Whatever it throws has a message fit for the client. */
export async function post<Answer>(path: string, body: object = {}): Promise<Answer> {
  const token = location.pathname.split('/').pop();
  const abandon = new AbortController();
  const timer = setTimeout(() => abandon.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(`/api/portal/${token}${path}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
      signal: abandon.signal,
    });
    const answer: unknown = await response.json();
    if (response.ok) return answer as Answer;
    const { code, message } = answer as ErrorBody;
    throw new Refused(code, message);
  } catch (error) {
    throw error instanceof Refused
      ? error
      : new Error('No answer came. Check your connection and try again.');
  } finally {
    clearTimeout(timer);
  }
}
