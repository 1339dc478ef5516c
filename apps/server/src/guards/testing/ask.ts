import { urlOf } from '@crm/contract/client';
import { pdfPages } from '@crm/testkit/estimates';
import type { SampleCall } from '@crm/testkit/world/samples';

export interface Answer {
  status: number;
  headers: Headers;
  /** Of a PDF, the text on its pages. */
  text: string;
}

export async function answerOf(response: Response): Promise<Answer> {
  const { status, headers } = response;
  const isPdf = headers.get('content-type') === 'application/pdf';
  const text = isPdf ? (await pdfPages(await response.arrayBuffer())).join(' ') : await response.text();
  return { status, headers, text };
}

export const open = async (url: string, init?: RequestInit) => answerOf(await fetch(url, init));

export interface RawCall extends SampleCall {
  /** Sent as it is, in place of the address that `params` and `query` make. */
  url?: string;
  /** Sent as it is, in place of `body`. */
  rawBody?: string | Blob;
  headers?: Record<string, string>;
}

/** Makes a call, and resolves with whatever the server answers. */
export function ask(origin: string, call: RawCall): Promise<Answer> {
  const { endpoint, token, body, rawBody } = call;
  const isForm = body instanceof FormData && rawBody === undefined;
  return open(origin + (call.url ?? urlOf(endpoint, call)), {
    method: endpoint.method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(!isForm && { 'content-type': 'application/json' }),
      ...call.headers,
    },
    body: rawBody ?? (isForm ? body : JSON.stringify(body)),
  });
}
