import type { acceptInviteInput } from '@crm/domain/people/members';
import { hash } from '@node-rs/argon2';
import { and, eq, gt } from 'drizzle-orm';
import type * as z from 'zod';
import { WRONG_LINK } from '../context';
import { onlyRow } from '../db/database';
import { conflict, Refusal } from '../http/refusal';
import { sha256 } from '../runtime/seal';
import type { Services } from '../services';
import { companies, invites } from '../team/tables';
import { isMember, joinCompany } from './create-company';
import { sessions, users } from './tables';

const wrongInvite = () =>
  new Refusal(404, WRONG_LINK, 'This invitation is wrong, used or expired. Ask the owner for a new one.');

const isLive = (services: Services, token: string) =>
  and(eq(invites.tokenHash, sha256(token)), gt(invites.expiresAt, services.now().toISOString()));

export async function findInvitation(services: Services, token: string) {
  const [invitation] = await services.database.unsafe
    .select({ companyName: companies.name, email: invites.email, role: invites.role })
    .from(invites)
    .innerJoin(companies, eq(companies.id, invites.companyId))
    .where(isLive(services, token));
  if (!invitation) throw wrongInvite();
  return invitation;
}

export async function acceptInvite(services: Services, input: z.output<typeof acceptInviteInput>) {
  const { inviteToken, name } = input;
  await findInvitation(services, inviteToken);
  const passwordHash = await hash(input.password);

  return services.database.unsafe.transaction(async (tx) => {
    const [invite] = await tx.delete(invites).where(isLive(services, inviteToken)).returning();
    if (!invite) throw wrongInvite();
    const { companyId, email, role } = invite;
    // An account with no company holds nothing and its address was never proved, so the invitation takes it over.
    const user = onlyRow(
      await tx
        .insert(users)
        .values({ name, email, passwordHash })
        .onConflictDoUpdate({ target: users.email, set: { name, passwordHash } })
        .returning(),
    );
    if (await isMember(tx, user.id))
      throw conflict('has_company', 'That email already belongs to a company on this server');
    await tx.delete(sessions).where(eq(sessions.userId, user.id));
    return joinCompany(tx, services.now(), { companyId, userId: user.id, name, email, role });
  });
}
