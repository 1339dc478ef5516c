// Builds a company and its team through the API of any server.
import { randomUUID } from 'node:crypto';
import type { Session } from '@crm/contract/areas/accounts';
import type { CallInput, Client } from '@crm/contract/client';
import type { Role } from '@crm/domain/permissions';
import { httpClient } from './http-client';

export const PASSWORD = 'correct horse battery';
const OWNER_NAME = 'Robin Hale';

export interface Person {
  api: Client;
  token: string;
  refreshToken: string;
  memberId: string;
  companyId: string;
  name: string;
  email: string;
  password: string;
}

export interface Owner extends Person {
  hire(role: Role, name?: string): Promise<Person>;
}

export type CompanyDetails = Partial<CallInput<'createCompany'>['body']>;

export type EmailOf = (role: Role, name: string) => string;

const freshEmail: EmailOf = (role) => `${role}-${randomUUID().slice(0, 8)}@example.com`;

export async function newCompany(
  origin: string,
  details: CompanyDetails = {},
  tokenFor: (token: string) => string = (token) => token,
  emailOf = freshEmail,
): Promise<Owner> {
  const visitor = httpClient(origin);

  async function personOf(session: Session): Promise<Person> {
    const token = tokenFor(session.token);
    const api = httpClient(origin, token);
    const { name, email, member } = await api.getIdentity();
    if (!member || !session.refreshToken) throw new Error(`${email} has not joined a company`);
    const { id: memberId, companyId } = member;
    return {
      api,
      token,
      refreshToken: session.refreshToken,
      memberId,
      companyId,
      name,
      email,
      password: PASSWORD,
    };
  }

  const session = await visitor.signUp({
    body: { name: OWNER_NAME, email: emailOf('owner', OWNER_NAME), password: PASSWORD },
  });
  await httpClient(origin, session.token).createCompany({
    body: {
      name: 'Hale Plumbing',
      trade: 'Plumbing',
      currency: 'USD',
      timezone: 'America/Chicago',
      ...details,
    },
  });
  const owner = await personOf(session);

  return {
    ...owner,
    async hire(role, name = `Sam ${role}`) {
      const { inviteToken } = await owner.api.createInvite({ body: { email: emailOf(role, name), role } });
      return personOf(await visitor.acceptInvite({ body: { inviteToken, name, password: PASSWORD } }));
    },
  };
}
