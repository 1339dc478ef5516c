import type { Identity, Session } from '@crm/contract/areas/accounts';
import { and, eq, gt } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { onlyRow } from '../db/database';
import { insertRow } from '../db/rows';
import { Refusal, signedOut } from '../http/refusal';
import { DAY, HOUR, later } from '../runtime/durations';
import { randomToken, sha256 } from '../runtime/seal';
import type { Services } from '../services';
import { members } from '../team/tables';
import { sessions, users } from './tables';

const TOKEN_LIFE = HOUR;
/** Counted from the last refresh. */
const SESSION_LIFE = 90 * DAY;
const COOKIE = 'crm_refresh';
const COOKIE_PATH = '/api/auth';

function bearerSessionId({ sealer }: Services, request: FastifyRequest): string | null {
  const [, token] = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
  return token ? sealer.open<string>('access', token) : null;
}

export function sessionIdOf(services: Services, request: FastifyRequest): string {
  const sessionId = bearerSessionId(services, request);
  if (!sessionId) throw signedOut();
  return sessionId;
}

export async function identityOf({ database }: Services, userId: string): Promise<Identity> {
  const { user, member } = onlyRow(
    await database.unsafe
      .select({ user: users, member: members })
      .from(users)
      .leftJoin(members, eq(members.userId, users.id))
      .where(eq(users.id, userId)),
  );
  if (member?.active === false) {
    throw new Refusal(401, 'deactivated', 'This account is deactivated. Ask the owner to reactivate it.');
  }
  return { userId, name: member?.name ?? user.name, email: user.email, member };
}

export async function userIdOf({ database }: Services, sessionId: string): Promise<string> {
  const [session] = await database.unsafe.select().from(sessions).where(eq(sessions.id, sessionId));
  if (!session) throw signedOut();
  return session.userId;
}

function answer(
  services: Services,
  reply: FastifyReply,
  session: typeof sessions.$inferSelect,
  identity: Identity,
  refreshToken: string | undefined,
): Session {
  if (refreshToken) {
    const secure =
      services.publicUrl().startsWith('https:') && reply.request.host === new URL(services.publicUrl()).host;
    const maxAge = SESSION_LIFE / 1000;
    reply.setCookie(COOKIE, refreshToken, {
      httpOnly: true,
      sameSite: 'strict',
      path: COOKIE_PATH,
      secure,
      maxAge,
    });
  }
  const token = services.sealer.seal('access', session.id, later(services.now(), TOKEN_LIFE));
  return { token, identity, refreshToken: session.cookieOnly ? undefined : refreshToken };
}

export async function openSession(
  services: Services,
  reply: FastifyReply,
  userId: string,
  cookieOnly = false,
) {
  const identity = await identityOf(services, userId);
  const refreshToken = randomToken();
  const opened = await insertRow(services.database.unsafe, sessions, {
    userId,
    cookieOnly,
    companyId: identity.member?.companyId,
    refreshTokenHash: sha256(refreshToken),
    expiresAt: later(services.now(), SESSION_LIFE).toISOString(),
  });
  return answer(services, reply, opened, identity, refreshToken);
}

interface Presented {
  body: { refreshToken?: string };
  request: FastifyRequest;
  reply: FastifyReply;
}

const refreshTokenOf = ({ body, request }: Presented) => body.refreshToken ?? request.cookies[COOKIE];
const byRefreshToken = (token: string): SQL => eq(sessions.refreshTokenHash, sha256(token));

export async function refreshSession(services: Services, presented: Presented): Promise<Session> {
  const now = services.now();
  const refreshToken = refreshTokenOf(presented);
  // A script may renew with its live token. A browser may not, or a stolen token would last for ever.
  const which = refreshToken
    ? byRefreshToken(refreshToken)
    : and(eq(sessions.id, sessionIdOf(services, presented.request)), eq(sessions.cookieOnly, false));
  const [session] = await services.database.unsafe
    .update(sessions)
    .set({ expiresAt: later(now, SESSION_LIFE).toISOString() })
    .where(and(which, gt(sessions.expiresAt, now.toISOString())))
    .returning();
  if (!session) throw signedOut();
  return answer(services, presented.reply, session, await identityOf(services, session.userId), refreshToken);
}

export async function endSession(services: Services, presented: Presented): Promise<void> {
  const db = services.database.unsafe;
  const refreshToken = refreshTokenOf(presented);
  const sessionId = bearerSessionId(services, presented.request);
  if (refreshToken) await db.delete(sessions).where(byRefreshToken(refreshToken));
  if (sessionId) await db.delete(sessions).where(eq(sessions.id, sessionId));
  presented.reply.clearCookie(COOKIE, { path: COOKIE_PATH });
}
