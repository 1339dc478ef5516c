// What an area of the product gives the server.
import type { Endpoint, ParamNames, Unshaped } from '@crm/contract/endpoint';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type * as z from 'zod';
import type { CompanyContext, PortalContext, StaffContext, Work } from './context';
import type { MessageKind } from './messages/content';
import type { Services } from './services';
import type { AnySource } from './sync/source';

export interface Upload {
  name: string;
  bytes: Buffer;
}

export interface FileOutput {
  name: string;
  mime: string;
  bytes: Buffer;
  /** Saved by the browser rather than shown. */
  download?: boolean;
}

export interface Input<E extends Endpoint> {
  params: Record<ParamNames<E['path']>, string>;
  query: E extends { query: infer Query extends z.ZodType } ? z.output<Query> : undefined;
  body: E extends { body: infer Body extends z.ZodType } ? z.output<Body> : undefined;
  file: E extends { upload: true } ? Upload : undefined;
  request: FastifyRequest;
  reply: FastifyReply;
}

export type Output<E extends Endpoint> = E['output'] extends 'file' ? FileOutput : Unshaped<E['output']>;

/** Separate transactions around slow work: a gateway call, a resize, a PDF. */
export interface Stages<Context> {
  services: Services;
  read<Result>(work: Work<Context, Result>): Promise<Result>;
  write<Result>(work: Work<Context, Result>): Promise<Result>;
}

export interface UserContext {
  services: Services;
  sessionId: string;
}

type Run<Context, E extends Endpoint> = (ctx: Context, input: Input<E>) => Promise<Output<E>> | Output<E>;

/** A plain function runs in one transaction. A staged one opens its own, and must make itself safe to retry. */
type Transactional<Context, E extends Endpoint> = Run<Context, E> | { staged: Run<Stages<Context>, E> };

export type Handler<E extends Endpoint> = E['access'] extends 'public'
  ? Run<Services, E>
  : E['access'] extends 'user'
    ? Run<UserContext, E>
    : Transactional<E['access'] extends 'portal' ? PortalContext : StaffContext, E>;

export type Handlers<Table extends Record<string, Endpoint>> = {
  [Name in keyof Table]: Handler<Table[Name]>;
};

interface AreaParts {
  /** One for each collection that the area's contract declares. */
  sources?: readonly AnySource[];
  /** Routes outside /api: pages and signed files. */
  pages?(app: FastifyInstance, services: Services): Promise<void> | void;
  /** Runs once before the server listens; throw a SetupError to stop it. */
  setUp?(services: Services): Promise<void>;
  /** The scheduler runs each for every company, every few minutes, maybe in several processes at once. */
  tasks?: readonly ((stages: Stages<CompanyContext>) => Promise<void>)[];
  /** By template name, for messages that carry an attachment or are checked again before they leave. */
  messageKinds?: Record<string, MessageKind>;
}

export interface Area extends AreaParts {
  endpoints: Record<string, Endpoint>;
  handlers: Record<string, unknown>;
}

export const defineArea = <Table extends Record<string, Endpoint>>(
  endpoints: Table,
  parts: AreaParts & { handlers: NoInfer<Handlers<Table>> },
): Area => ({ endpoints, ...parts });
