import { hash } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import { WRONG_LINK } from '../context';
import { Refusal } from '../http/refusal';
import { renderMessage } from '../messages/render';
import { HOUR, later } from '../runtime/durations';
import { logFault } from '../runtime/log';
import { randomToken, sha256 } from '../runtime/seal';
import type { Services } from '../services';
import { findUser } from './sign-in';
import { sessions, users } from './tables';

/** A link that sets a new password, once, within the hour. Null when no account has the address. */
export async function passwordResetUrl(
  services: Pick<Services, 'database' | 'now' | 'publicUrl'>,
  email: string,
): Promise<string | null> {
  const user = await findUser(services, email);
  if (!user) return null;
  const token = randomToken();
  await services.database.unsafe
    .update(users)
    .set({ resetTokenHash: sha256(token), resetExpiresAt: later(services.now(), HOUR).toISOString() })
    .where(eq(users.id, user.id));
  return `${services.publicUrl()}/reset/${token}`;
}

/** Answers alike whether or not the account exists. The link is not queued, so the log never holds it. */
export async function emailPasswordReset(services: Services, email: string): Promise<boolean> {
  const { messenger } = services;
  if (!messenger.supports('email')) return false;
  const url = await passwordResetUrl(services, email);
  if (url) {
    const content = {
      subject: 'Set a new password',
      paragraphs: [
        'Someone asked to set a new password for your account. If it was not you, ignore this email.',
      ],
      action: { label: 'Set a new password', url },
    };
    const message = renderMessage('email', { name: 'Contractor CRM', email: null }, content);
    messenger
      .send('email', email, message)
      .catch((error: unknown) => logFault('password reset email', error));
  }
  return true;
}

const wrongResetLink = () =>
  new Refusal(404, WRONG_LINK, 'This link is wrong, used or expired. Ask for a new one.');

export async function resetPassword(services: Services, token: string, password: string): Promise<void> {
  const db = services.database.unsafe;
  const hasToken = eq(users.resetTokenHash, sha256(token));
  const [user] = await db.select().from(users).where(hasToken);
  if (!user?.resetExpiresAt || new Date(user.resetExpiresAt) <= services.now()) throw wrongResetLink();
  const passwordHash = await hash(password);
  await db.transaction(async (tx) => {
    const changes = { passwordHash, resetTokenHash: null, resetExpiresAt: null };
    const changed = await tx.update(users).set(changes).where(hasToken).returning({ id: users.id });
    // Another request used the link while this password was being hashed.
    if (changed.length === 0) throw wrongResetLink();
    await tx.delete(sessions).where(eq(sessions.userId, user.id));
  });
}
