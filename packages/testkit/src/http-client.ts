import { ApiError, createClient } from '@crm/contract/client';
import type { Client, Transport } from '@crm/contract/client';
import type { ErrorBody } from '@crm/contract/endpoint';

export function httpTransport(origin: string, token?: string): Transport {
  return async ({ endpoint, url, body, idempotencyKey, signal }) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(origin + url, {
      method: endpoint.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
      signal,
    });
    if (!response.ok) throw new ApiError(response.status, (await response.json()) as ErrorBody);
    return endpoint.output === 'file' ? response.arrayBuffer() : response.json();
  };
}

export const httpClient = (origin: string, token?: string): Client =>
  createClient(httpTransport(origin, token));

/** The body of an upload. */
export function fileBody(content: Uint8Array | string, name: string): FormData {
  const body = new FormData();
  body.set('file', new Blob([typeof content === 'string' ? content : new Uint8Array(content)]), name);
  return body;
}
