// Tight limits on failed attempts. Attempts that succeed are never counted, so ordinary use never meets one.
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { MINUTE } from '../runtime/durations';
import { Refusal } from './refusal';

const fieldOf = (source: unknown, name: string) =>
  String((source as Record<string, unknown> | undefined)?.[name])
    .trim()
    .toLowerCase();

const timeWindow = 15 * MINUTE;

const rules = {
  password: {
    max: 10,
    keyGenerator: (request: FastifyRequest) => `${request.ip} ${fieldOf(request.body, 'email')}`,
  },
  /** Guesses from one address, across accounts, set-up codes and invitations. */
  guess: { max: 100, keyGenerator: (request: FastifyRequest) => request.ip },
  link: { max: 30, keyGenerator: (request: FastifyRequest) => request.ip },
  card: { max: 10, keyGenerator: (request: FastifyRequest) => fieldOf(request.params, 'token') },
  resetMail: { max: 3, keyGenerator: (request: FastifyRequest) => fieldOf(request.body, 'email') },
};

type Kind = keyof typeof rules;

declare module 'fastify' {
  interface FastifyInstance {
    limiters: Record<Kind, ReturnType<FastifyInstance['createRateLimit']>>;
  }
}

export async function registerAttemptLimits(app: FastifyInstance): Promise<void> {
  await app.register(rateLimit, { global: false });
  const limiters = Object.entries(rules).map(([kind, rule]) => [
    kind,
    app.createRateLimit({ ...rule, timeWindow }),
  ]);
  app.decorate('limiters', Object.fromEntries(limiters) as FastifyInstance['limiters']);
}

/** Counts one attempt, and refuses it when there have been too many. */
export async function countAttempt(kind: Kind, request: FastifyRequest): Promise<void> {
  const state = await request.server.limiters[kind](request);
  if (state.isAllowed || !state.isExceeded) return;
  const minutes = Math.ceil(state.ttl / MINUTE);
  throw new Refusal(429, 'too_many_attempts', `Too many attempts. Try again in ${minutes} min.`);
}

/** The attempt is counted before it runs, so that a burst cannot slip past, and taken back if it succeeds. */
export async function limitFailures<Result>(
  kind: Kind,
  request: FastifyRequest,
  attempt: () => Promise<Result>,
  hasFailed: (result: Result) => boolean = () => false,
): Promise<Result> {
  await countAttempt(kind, request);
  const result = await attempt();
  if (!hasFailed(result)) await request.server.limiters[kind](request, { refund: true });
  return result;
}
