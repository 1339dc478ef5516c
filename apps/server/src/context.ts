// What a use case is given, and the only ways to get it.
import { dayIn } from '@crm/domain/calendar';
import type { Day } from '@crm/domain/calendar';
import { defaultSettings } from '@crm/domain/company/records';
import type { Company } from '@crm/domain/company/records';
import { can } from '@crm/domain/permissions';
import type { Permission, Role } from '@crm/domain/permissions';
import { eq, sql } from 'drizzle-orm';
import { onlyRow } from './db/database';
import type { Db } from './db/database';
import { forbidden, Refusal, signedOut } from './http/refusal';
import { portalLinks } from './portal/tables';
import type { Services } from './services';
import type { companies } from './team/tables';

export interface CompanyContext {
  /** Sees one company's rows. The embedded database has one connection, so use nothing else meanwhile. */
  tx: Db;
  services: Services;
  company: Company;
  /** The company's revision: this write's, or the latest when reading. */
  revision: number;
  now: Date;
  /** The date in the company's time zone. */
  today: Day;
  afterCommit(action: () => void): void;
}

export interface Actor {
  id: string;
  name: string;
  email: string;
  role: Role;
  epoch: number;
}

export interface StaffContext extends CompanyContext {
  member: Actor;
}

export interface PortalContext extends CompanyContext {
  link: { token: string; estimateId: string };
}

export type Mode = 'read' | 'write';
export type Work<Context, Result> = (ctx: Context) => Promise<Result>;

type CompanyRow = Omit<typeof companies.$inferSelect, 'rev'>;

interface Entered {
  revision: number;
  company: CompanyRow;
}

export const companyOf = ({ settings, createdAt, updatedAt, ...row }: CompanyRow): Company => ({
  ...defaultSettings,
  ...settings,
  ...row,
  createdAt: new Date(createdAt).toISOString(),
  updatedAt: new Date(updatedAt).toISOString(),
});

async function transact<Extra extends object, Result>(
  services: Services,
  enter: (tx: Db, now: Date) => Promise<{ entered: Entered; extra: Extra }>,
  work: Work<CompanyContext & Extra, Result>,
): Promise<Result> {
  const actions: (() => void)[] = [];
  const result = await services.database.unsafe.transaction(async (tx) => {
    const now = services.now();
    const { entered, extra } = await enter(tx, now);
    const company = companyOf(entered.company);
    const today = dayIn(now, company.timezone);
    const afterCommit = (action: () => void) => void actions.push(action);
    return work({ tx, services, company, revision: entered.revision, now, today, afterCommit, ...extra });
  });
  for (const action of actions) action();
  return result;
}

async function callEntry<Result>(tx: Db, entry: string, id: string, now: Date, mode: Mode): Promise<Result> {
  const { rows } = await tx.execute<{ result: Result }>(
    sql`select ${sql.identifier(entry)}(${id}, ${now.toISOString()}, ${mode === 'write'}) as result`,
  );
  return onlyRow(rows as { result: Result }[]).result;
}

/** Narrows a transaction that sees everything to one company. */
export const enterCompany = (tx: Db, companyId: string, now: Date, mode: Mode) =>
  callEntry<Entered>(tx, 'enter_company', companyId, now, mode);

/** For work that no request drives, or that a signed link has already authorised. */
export function inCompany<Result>(
  services: Services,
  companyId: string,
  mode: Mode,
  work: Work<CompanyContext, Result>,
) {
  return transact(
    services,
    async (tx, now) => ({ entered: await enterCompany(tx, companyId, now, mode), extra: {} }),
    work,
  );
}

export function asMember<Result>(
  services: Services,
  sessionId: string,
  mode: Mode,
  work: Work<StaffContext, Result>,
) {
  return transact(
    services,
    async (tx, now) => {
      type Session = { entered?: Entered; member: Actor } | null;
      const session = await callEntry<Session>(tx, 'enter_session', sessionId, now, mode);
      if (!session) throw signedOut();
      if (!session.entered) throw new Refusal(403, 'no_company', 'Create a company first');
      return { entered: session.entered, extra: { member: session.member } };
    },
    work,
  );
}

export const WRONG_LINK = 'wrong_link';
export const wrongLink = () =>
  new Refusal(404, WRONG_LINK, 'This link is wrong or no longer works. Ask the sender for a new one.');

export function asClient<Result>(
  services: Services,
  token: string,
  mode: Mode,
  work: Work<PortalContext, Result>,
) {
  return transact(
    services,
    async (tx, now) => {
      const isToken = /^[\w-]{1,100}$/.test(token);
      const [link] = isToken ? await tx.select().from(portalLinks).where(eq(portalLinks.token, token)) : [];
      if (!link) throw wrongLink();
      const entered = await enterCompany(tx, link.companyId, now, mode);
      return { entered, extra: { link: { token, estimateId: link.estimateId } } };
    },
    work,
  );
}

export function demand(ctx: StaffContext, permission: Permission): void {
  if (!can(ctx.member.role, permission)) throw forbidden();
}
