// How a request travels. No React Native here, so tests drive it against the real server.
import { ApiError } from '@crm/contract/client';
import type { ApiRequest, Transport } from '@crm/contract/client';
import { errorBody } from '@crm/contract/endpoint';
import axios, { AxiosError } from 'axios';
import type { AxiosResponse } from 'axios';
import { noAnswer } from './errors';

export const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 5 * 60_000;
/** What a proxy answers when the server behind it is down. */
const GATEWAY_STATUSES = [502, 504];

/** One sign-in's tokens. A request keeps the credentials that it started with. */
export interface Credentials {
  token: () => Promise<string>;
  /** A token other than the refused one. Rejects when the session is over. */
  renew: (refused: string) => Promise<string>;
}

interface TransportOptions {
  address: () => string;
  credentials: () => Credentials | null;
  onContact: (reached: boolean) => void;
}

function refusalOf({ status, data }: AxiosResponse<unknown>): ApiError {
  const body = errorBody.safeParse(data);
  if (body.success) return new ApiError(status, body.data);
  if (status === 413)
    return new ApiError(status, { code: 'too_large', message: 'That is too large to send.' });
  // Not our server's words: a proxy or a Wi-Fi sign-in page answered, so this is no verdict on the request.
  return new ApiError(status === 401 || status >= 500 ? status : 502, {
    code: 'unexpected_answer',
    message: 'The server gave an unexpected answer. Try again in a moment.',
  });
}

export function createTransport({ address, credentials, onContact }: TransportOptions): Transport {
  async function exchange(baseURL: string, request: ApiRequest, token?: string): Promise<unknown> {
    const { endpoint, onUploadProgress } = request;
    const isFile = endpoint.output === 'file';
    const response = await axios
      .request<unknown>({
        baseURL,
        url: request.url,
        method: endpoint.method,
        data: request.body,
        headers: {
          Authorization: token && `Bearer ${token}`,
          'Idempotency-Key': request.idempotencyKey,
          ...(request.body === undefined && { 'Content-Type': false }),
          ...(endpoint.upload && { 'Content-Type': 'multipart/form-data' }),
        },
        responseType: isFile ? 'arraybuffer' : 'json',
        timeout: request.timeoutMs ?? (endpoint.upload ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS),
        signal: request.signal,
        withCredentials: true,
        validateStatus: null,
        onUploadProgress: onUploadProgress && (({ progress = 0 }) => onUploadProgress(progress)),
      })
      .catch((error: unknown) => {
        if (axios.isCancel(error)) throw error;
        onContact(false);
        const code = error instanceof AxiosError ? error.code : undefined;
        throw noAnswer(code === AxiosError.ECONNABORTED || code === AxiosError.ETIMEDOUT);
      });

    if (response.status < 300 && (isFile || typeof response.data === 'object')) {
      onContact(true);
      return response.data;
    }
    if (response.data instanceof ArrayBuffer) response.data = parseBytes(response.data);
    const refusal = refusalOf(response);
    onContact(refusal.code !== 'unexpected_answer' || !GATEWAY_STATUSES.includes(refusal.status));
    throw refusal;
  }

  return async (request) => {
    const baseURL = address();
    const signedIn = request.endpoint.access === 'public' ? null : credentials();
    if (!signedIn) return exchange(baseURL, request);
    const token = await signedIn.token();
    try {
      return await exchange(baseURL, request, token);
    } catch (error) {
      if (!(error instanceof ApiError) || error.status !== 401) throw error;
      return exchange(baseURL, request, await signedIn.renew(token));
    }
  };
}

function parseBytes(bytes: ArrayBuffer): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return null;
  }
}
