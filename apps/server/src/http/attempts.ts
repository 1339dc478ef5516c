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

/** Counts one attempt, and resolves with its refusal when there have been too many. */
async function refusalOnCounting(kind: Kind, request: FastifyRequest): Promise<Refusal | null> {
  const state = await request.server.limiters[kind](request);
  if (state.isAllowed || !state.isExceeded) return null;
  const minutes = Math.ceil(state.ttl / MINUTE);
  return new Refusal(429, 'too_many_attempts', `Too many attempts. Try again in ${minutes} min.`);
}

export async function countAttempt(kind: Kind, request: FastifyRequest): Promise<void> {
  const refusal = await refusalOnCounting(kind, request);
  if (refusal) throw refusal;
}

/** The attempts that are counted but may yet succeed, by kind and key. None of these promises rejects. */
const undecided = new Map<string, Set<Promise<unknown>>>();

function noteUndecided(key: string, outcome: Promise<unknown>): void {
  const others = undecided.get(key) ?? new Set();
  const forget = () => {
    others.delete(decided);
    if (others.size === 0) undecided.delete(key);
  };
  const decided = outcome.then(forget, forget);
  undecided.set(key, others.add(decided));
}

/**
 * The attempt is counted before it runs, so that a burst cannot slip past, and taken back if it succeeds. One
 * that finds no room waits for those still running, so that a burst of good attempts is not refused.
 */
export async function limitFailures<Result>(
  kind: Kind,
  request: FastifyRequest,
  attempt: () => Promise<Result>,
  hasFailed: (result: Result) => boolean = () => false,
): Promise<Result> {
  const key = `${kind} ${rules[kind].keyGenerator(request)}`;
  const takeBack = () => request.server.limiters[kind](request, { refund: true });

  for (let refusal; (refusal = await refusalOnCounting(kind, request));) {
    const running = [...(undecided.get(key) ?? [])];
    await takeBack();
    if (running.length === 0) throw refusal;
    await Promise.all(running);
  }
  const outcome = attempt().then(async (result) => {
    if (!hasFailed(result)) await takeBack();
    return result;
  });
  noteUndecided(key, outcome);
  return outcome;
}
