import type { signUpInput } from '@crm/domain/people/members';
import { hash } from '@node-rs/argon2';
import type * as z from 'zod';
import { isLoopback } from '../config';
import type { Db } from '../db/database';
import { Refusal } from '../http/refusal';
import { isSameSecret } from '../runtime/seal';
import type { Services } from '../services';
import { companies } from '../team/tables';
import { users } from './tables';

export const signUpClosed = () =>
  new Refusal(403, 'sign_up_closed', 'This server already has a company. Ask its owner for an invitation.');

export const linksAreLocal = (services: Services): boolean =>
  isLoopback(new URL(services.publicUrl()).hostname);

export async function signUpPolicy(services: Services, db: Db = services.database.unsafe) {
  const { openSignUp, host } = services.config;
  const hasCompany = (await db.select({ id: companies.id }).from(companies).limit(1)).length > 0;
  // Whoever first reaches a server on a network could otherwise take it over.
  const isExposed = !isLoopback(host) || !linksAreLocal(services);
  return {
    hasCompany,
    open: openSignUp || !hasCompany,
    needsSetupCode: !openSignUp && !hasCompany && isExposed,
  };
}

export async function signUp(services: Services, input: z.output<typeof signUpInput>): Promise<string> {
  const policy = await signUpPolicy(services);
  if (!policy.open) throw signUpClosed();
  if (policy.needsSetupCode && !isSameSecret(input.setupCode?.toLowerCase() ?? '', services.setupCode)) {
    throw new Refusal(
      403,
      'setup_code',
      'Enter the set-up code that the server printed when it started',
      'setupCode',
    );
  }
  const [user] = await services.database.unsafe
    .insert(users)
    .values({ name: input.name, email: input.email, passwordHash: await hash(input.password) })
    .onConflictDoNothing()
    .returning();
  if (!user)
    throw new Refusal(409, 'email_taken', 'That email already has an account. Sign in instead.', 'email');
  return user.id;
}
