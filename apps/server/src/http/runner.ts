// The path of every API request: authenticate, parse, open the transaction, check the permission and the
// idempotency key, run the use case, and shape its output for the caller.
import { paramNamesOf, shapeFor } from '@crm/contract/endpoint';
import type { Endpoint } from '@crm/contract/endpoint';
import * as f from '@crm/domain/fields';
import { audienceOf } from '@crm/domain/permissions';
import type { Audience, Permission } from '@crm/domain/permissions';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { sessionIdOf } from '../accounts/sessions';
import type { FileOutput } from '../area';
import { asClient, asMember, demand } from '../context';
import type { Mode, PortalContext, StaffContext } from '../context';
import { assertMediaVisible } from '../media/visibility';
import { mediaKeyFinder } from '../media/keys-in';
import { compiled } from '../runtime/compiled';
import type { Services } from '../services';
import { stagesOf } from '../stages';
import type { Open } from '../stages';
import { onceByKey } from '../sync/receipts';
import { readUpload, sendFile } from './files';
import { notJson, parseInput } from './refusal';

type Run = (context: unknown, input: object) => Promise<unknown>;
type AnyHandler = Run | { staged: Run };

interface Answer {
  output: unknown;
  audience?: Audience;
}

type Dispatch = (request: FastifyRequest, reply: FastifyReply) => Promise<Answer>;

function paramsSchema(endpoint: Endpoint) {
  const names = paramNamesOf(endpoint);
  return z.object(Object.fromEntries(names.map((name) => [name, name === 'token' ? f.out.text : f.id])));
}

/** Any other type of body would read as an empty one, and a save would succeed with nothing saved. */
function jsonBodyOf({ body, mediaType }: FastifyRequest): unknown {
  const isEmpty = mediaType !== 'multipart/form-data' && (body === undefined || body === '');
  if (isEmpty) return {};
  if (mediaType !== 'application/json') throw notJson();
  return body ?? {};
}

function inputParser(endpoint: Endpoint) {
  const params = paramsSchema(endpoint);
  return (request: FastifyRequest, reply: FastifyReply) => ({
    params: parseInput(compiled(params), request.params),
    query: endpoint.query && parseInput(compiled(endpoint.query), request.query),
    body: endpoint.body && parseInput(compiled(endpoint.body), jsonBodyOf(request)),
    request,
    reply,
  });
}

const modeOf = (endpoint: Endpoint): Mode => (endpoint.write ? 'write' : 'read');

function forStaff(
  services: Services,
  endpoint: Endpoint,
  permission: Permission,
  handler: AnyHandler,
): Dispatch {
  const parse = inputParser(endpoint);
  const mediaKeysIn = endpoint.body && mediaKeyFinder(endpoint.body);

  return async (request, reply) => {
    const sessionId = sessionIdOf(services, request);
    const open: Open<StaffContext> = (mode, work) =>
      asMember(services, sessionId, mode, (ctx) => {
        demand(ctx, permission);
        return work(ctx);
      });
    const admit = async (ctx: StaffContext) => {
      const input = parse(request, reply);
      await assertMediaVisible(ctx, mediaKeysIn?.(input.body) ?? []);
      return input;
    };

    if (typeof handler === 'function') {
      const file = endpoint.upload && (await readUpload(request));
      return open(modeOf(endpoint), async (ctx) => {
        const run = async () => handler(ctx, { ...(await admit(ctx)), file });
        const output = await (endpoint.write ? onceByKey(ctx, request, run) : run());
        return { output, audience: audienceOf(ctx.member.role) };
      });
    }
    const { input, role } = await open('read', async (ctx) => ({
      input: await admit(ctx),
      role: ctx.member.role,
    }));
    const file = endpoint.upload && (await readUpload(request));
    return {
      output: await handler.staged(stagesOf(services, open), { ...input, file }),
      audience: audienceOf(role),
    };
  };
}

function dispatcher(services: Services, endpoint: Endpoint, handler: AnyHandler): Dispatch {
  const { access } = endpoint;
  if (access !== 'public' && access !== 'user' && access !== 'portal') {
    return forStaff(services, endpoint, access, handler);
  }
  const parse = inputParser(endpoint);

  return async (request, reply) => {
    const user = access === 'user' && { services, sessionId: sessionIdOf(services, request) };
    const input = parse(request, reply);
    const open: Open<PortalContext> = (mode, work) =>
      asClient(services, input.params.token ?? '', mode, work);
    if (typeof handler !== 'function')
      return { output: await handler.staged(stagesOf(services, open), input) };
    if (access === 'portal')
      return { output: await open(modeOf(endpoint), async (ctx) => handler(ctx, input)) };
    return { output: await handler(user || services, input) };
  };
}

export function registerEndpoints(app: FastifyInstance, services: Services): void {
  for (const { endpoints, handlers } of services.areas) {
    for (const [name, endpoint] of Object.entries(endpoints)) {
      const dispatch = dispatcher(services, endpoint, handlers[name] as AnyHandler);
      app.route({
        method: endpoint.method,
        url: `/api${endpoint.path}`,
        async handler(request, reply) {
          const { output, audience = 'field' } = await dispatch(request, reply);
          reply.header('cache-control', 'no-store');
          if (endpoint.output === 'file') return sendFile(reply, output as FileOutput);
          return reply.send(compiled(shapeFor(endpoint.output, audience)).parse(output));
        },
      });
    }
  }
}
