import type { Company, newCompany } from '@crm/domain/company/records';
import { eq, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { UserContext } from '../area';
import { companyOf, enterCompany } from '../context';
import { onlyRow } from '../db/database';
import type { Db } from '../db/database';
import { insertRow } from '../db/rows';
import { conflict } from '../http/refusal';
import { companies, counters, members } from '../team/tables';
import { userIdOf } from './sessions';
import { signUpClosed, signUpPolicy } from './sign-up';
import { sessions, users } from './tables';

const NEW_COMPANY_LOCK = 7_265_772;

export const isMember = async (tx: Db, userId: string) =>
  (await tx.$count(members, eq(members.userId, userId))) > 0;

/** Makes the user a member, whose open sessions then act in the company. The transaction is the company's after it. */
export async function joinCompany(
  tx: Db,
  now: Date,
  member: Pick<typeof members.$inferSelect, 'companyId' | 'userId' | 'name' | 'email' | 'role'>,
) {
  await tx.update(sessions).set({ companyId: member.companyId }).where(eq(sessions.userId, member.userId));
  await enterCompany(tx, member.companyId, now, 'write');
  return insertRow(tx, members, member);
}

export async function createCompany(
  { services, sessionId }: UserContext,
  input: z.output<typeof newCompany>,
): Promise<Company> {
  const userId = await userIdOf(services, sessionId);
  return services.database.unsafe.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(${NEW_COMPANY_LOCK})`);
    if (await isMember(tx, userId)) throw conflict('has_company', 'You already belong to a company');
    if (!(await signUpPolicy(services, tx)).open) throw signUpClosed();

    const { name, email } = onlyRow(await tx.select().from(users).where(eq(users.id, userId)));
    const company = await insertRow(tx, companies, {
      ...input,
      rev: 1,
      createdAt: services.now().toISOString(),
    });
    await tx.insert(counters).values({ companyId: company.id });
    await joinCompany(tx, services.now(), { companyId: company.id, userId, name, email, role: 'owner' });
    return companyOf(company);
  });
}
