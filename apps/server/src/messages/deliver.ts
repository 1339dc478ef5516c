// The courier: takes due messages from the queue one at a time and records what became of each.
import { nextDaytime } from '@crm/domain/messages/daytime';
import { and, eq, lte, sql } from 'drizzle-orm';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { companyStages } from '../stages';
import type { CompanyContext } from '../context';
import { HOUR, later, MINUTE } from '../runtime/durations';
import { logFault } from '../runtime/log';
import type { Services } from '../services';
import type { MessageKind } from './content';
import { currentContact } from './current-contact';
import { hasOptedOut, optOutUrl } from './opt-out';
import { renderMessage } from './render';
import { notifications } from './tables';

type Row = typeof notifications.$inferSelect;
type Outcome = Partial<Row>;

/** A claimed message comes due again after this, in case its process dies. */
const LEASE = 10 * MINUTE;
const RETRY_DELAYS = [MINUTE, 5 * MINUTE, 30 * MINUTE, 2 * HOUR, 6 * HOUR, 16 * HOUR];

async function claimNext({ database: { unsafe: db }, now }: Services): Promise<Row | undefined> {
  const next = db
    .select({ companyId: notifications.companyId, id: notifications.id })
    .from(notifications)
    .where(and(sql`status = 'queued'`, lte(notifications.dueAt, now().toISOString())))
    .orderBy(notifications.dueAt)
    .limit(1)
    .for('update', { skipLocked: true });
  const [row] = await db
    .update(notifications)
    .set({ dueAt: later(now(), LEASE).toISOString() })
    .where(sql`(${notifications.companyId}, ${notifications.id}) = ${next}`)
    .returning();
  return row;
}

/** Why the message must not leave now, or else the message. */
async function prepare(ctx: CompanyContext, row: Row, kind: MessageKind) {
  const cancelled = (reason: string): { held: Outcome } => ({ held: { status: 'cancelled', reason } });
  if (row.step) {
    const daytime = nextDaytime(ctx.now, ctx.company.timezone);
    if (daytime > ctx.now) return { held: { dueAt: daytime.toISOString() } };
  }
  const content = kind.recheck ? await kind.recheck(ctx, row) : row.content;
  if (!content) return cancelled('It no longer applied');
  // An address that staff have since corrected may be a stranger's, and the content holds the current link.
  const contact = kind.recheck && (await currentContact(ctx, row));
  const to = contact ? contact[row.channel === 'email' ? 'email' : 'phone'] : row.to;
  if (!to) return cancelled('The client no longer has this address');
  if (row.step && (await hasOptedOut(ctx, to))) return cancelled('The client asked for no more reminders');
  const optOut = row.step ? optOutUrl(ctx, row.id) : undefined;
  return { to, content, message: renderMessage(row.channel, ctx.company, content, optOut) };
}

function afterFailure(services: Services, row: Row, reason: string, retry: boolean): Outcome {
  const delay = retry ? RETRY_DELAYS[row.attempts] : undefined;
  const attempts = row.attempts + 1;
  if (delay === undefined) return { attempts, reason, status: 'failed' };
  return { attempts, reason, dueAt: later(services.now(), delay).toISOString() };
}

async function deliver(services: Services, row: Row): Promise<Outcome> {
  const kind = services.areas.map((area) => area.messageKinds?.[row.template]).find(Boolean) ?? {};
  const stages = companyStages(services, row.companyId);
  const prepared = await stages.read((ctx) => prepare(ctx, row, kind));
  if ('held' in prepared) return prepared.held;

  const { to, content, message } = prepared;
  const attachments = row.channel === 'email' ? await kind.attachments?.(stages, row.aboutId) : undefined;
  const delivery = await services.messenger.send(row.channel, to, { ...message, attachments });
  if (delivery.status === 'failed')
    return { to, ...afterFailure(services, row, delivery.reason, delivery.retry) };
  return { status: 'sent', reason: null, to, content, sentAt: services.now().toISOString() };
}

export async function deliverDue(services: Services, isStopping: () => boolean): Promise<void> {
  while (!isStopping()) {
    const row = await claimNext(services);
    if (!row) return;
    const outcome = await deliver(services, row).catch((error: unknown) => {
      logFault(`delivering a ${row.template} message`, error);
      return afterFailure(services, row, 'The message could not be prepared', true);
    });
    await services.database.unsafe
      .update(notifications)
      .set(outcome)
      .where(and(eq(notifications.companyId, row.companyId), eq(notifications.id, row.id)));
    await letOthersRun();
  }
}
