// The typed client. It knows the endpoint table and nothing about how bytes travel.
import type * as z from 'zod';
import type { Endpoint, ErrorBody, ParamNames, Shaped } from './endpoint';
import { endpoints } from './table';
import type { EndpointName, Endpoints } from './table';

type Params<E extends Endpoint> = [ParamNames<E['path']>] extends [never]
  ? { params?: undefined }
  : { params: Record<ParamNames<E['path']>, string> };
type Query<E> = E extends { query: infer Q extends z.ZodType }
  ? { query?: z.input<Q> }
  : { query?: undefined };
type Body<E> = E extends { body: infer B extends z.ZodType }
  ? { body: z.input<B> }
  : E extends { upload: true }
    ? { body: FormData }
    : { body?: undefined };

export type CallInput<Name extends EndpointName> = Params<Endpoints[Name]> &
  Query<Endpoints[Name]> &
  Body<Endpoints[Name]>;

export type CallOutput<Name extends EndpointName> = Endpoints[Name]['output'] extends 'file'
  ? ArrayBuffer
  : Shaped<Endpoints[Name]['output']>;

export interface AnyInput {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

export interface CallOptions {
  /** The server applies a write once however often it arrives with this key. */
  idempotencyKey?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
  onUploadProgress?: (fraction: number) => void;
}

export interface ApiRequest extends CallOptions {
  endpoint: Endpoint;
  /** The path and query, from /api on. */
  url: string;
  body: unknown;
}

/** Resolves with the response's data, and rejects with an ApiError. */
export type Transport = (request: ApiRequest) => Promise<unknown>;

export class ApiError extends Error {
  readonly code: string;
  readonly field: string | undefined;

  /** `status` is 0 when no answer came. */
  constructor(
    readonly status: number,
    { code, message, field }: ErrorBody,
  ) {
    super(message);
    this.code = code;
    this.field = field;
  }
}

export function urlOf(endpoint: Endpoint, { params = {}, query = {} }: AnyInput): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return `/api${path}${pairs.length > 0 ? `?${pairs.join('&')}` : ''}`;
}

export type Client = {
  [Name in EndpointName]: (
    ...call: object extends CallInput<Name>
      ? [input?: CallInput<Name>, options?: CallOptions]
      : [input: CallInput<Name>, options?: CallOptions]
  ) => Promise<CallOutput<Name>>;
};

export function createClient(transport: Transport): Client {
  const calls = Object.entries<Endpoint>(endpoints).map(([name, endpoint]) => [
    name,
    (input: AnyInput = {}, options?: CallOptions) =>
      transport({ ...options, endpoint, url: urlOf(endpoint, input), body: input.body }),
  ]);
  return Object.fromEntries(calls) as Client;
}
