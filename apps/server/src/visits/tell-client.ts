// A message about a visit waits a little, gives way to a later one, and is worded as it leaves, against what
// the client was last sent. So a run of changes makes one message, and a change that is undone makes none.
import { formatIn } from '@crm/domain/calendar';
import { visitKindLabels } from '@crm/domain/visits/records';
import { describeSpan } from '@crm/domain/visits/times';
import { and, desc, eq } from 'drizzle-orm';
import type { CompanyContext, StaffContext } from '../context';
import { recipientOf } from '../estimates/recipient';
import { jobContact } from '../jobs/rows';
import type { MessageContent, MessageKind } from '../messages/content';
import { messageClient } from '../messages/queue';
import { notifications } from '../messages/tables';
import { later, MINUTE } from '../runtime/durations';
import { visits } from './tables';
import type { VisitRow } from './tables';

export const SETTLING_TIME = 2 * MINUTE;

const BOOKED = 'visit';
const CANCELLED = 'visit_cancelled';
const WHEN = 'When';

const isUpcoming = (ctx: CompanyContext, { start }: VisitRow) => new Date(start) > ctx.now;

const whenOf = ({ company: { timezone } }: CompanyContext, visit: VisitRow) =>
  `${describeSpan(visit, timezone)} ${formatIn(visit.end, timezone, 'z')}`;

/** The time that the client believes in, as they read it. */
async function lastTold(ctx: CompanyContext, visitId: string): Promise<string | undefined> {
  const [last] = await ctx.tx
    .select()
    .from(notifications)
    .where(and(eq(notifications.aboutId, visitId), eq(notifications.status, 'sent')))
    .orderBy(desc(notifications.sentAt))
    .limit(1);
  return last?.content.facts?.find(([label]) => label === WHEN)?.[1];
}

async function hostOf(ctx: CompanyContext, { jobId, leadId }: VisitRow) {
  if (!jobId) return { ...(await recipientOf(ctx, { leadId, clientId: null })), action: undefined };
  const { job, client, action } = await jobContact(ctx, jobId);
  return { ...client, address: job.address, action: action('Follow your job', 'progress') };
}

type Host = Awaited<ReturnType<typeof hostOf>>;

function booking(ctx: CompanyContext, visit: VisitRow, host: Host, told: string | undefined): MessageContent {
  const when = whenOf(ctx, visit);
  const what = visitKindLabels[visit.kind].toLowerCase();
  const short = told ? `Your ${what} has moved to ${when}.` : `Your ${what} is booked for ${when}.`;
  const facts: MessageContent['facts'] = [[WHEN, when]];
  if (told) facts.push(['Instead of', told]);
  if (host.address) facts.push(['Where', host.address]);
  return {
    subject: `Your visit from ${ctx.company.name} ${told ? 'has moved' : 'is booked'}`,
    paragraphs: [`Hello ${host.name},`, short],
    facts,
    short,
    action: host.action,
  };
}

function cancellation(ctx: CompanyContext, when: string): MessageContent {
  const short = `Your visit on ${when} is cancelled.`;
  return {
    subject: `Your visit from ${ctx.company.name} is cancelled`,
    paragraphs: [short, 'Get in touch if you would like another time.'],
    short,
  };
}

export async function tellClient(ctx: StaffContext, visit: VisitRow, news: 'booked' | 'cancelled') {
  await ctx.tx
    .update(notifications)
    .set({ status: 'cancelled', reason: 'The visit changed again' })
    .where(and(eq(notifications.aboutId, visit.id), eq(notifications.status, 'queued')));
  if (!isUpcoming(ctx, visit)) return;

  const host = await hostOf(ctx, visit);
  const told = await lastTold(ctx, visit.id);
  const message =
    news === 'booked'
      ? { template: BOOKED, content: booking(ctx, visit, host, told) }
      : { template: CANCELLED, content: cancellation(ctx, told ?? whenOf(ctx, visit)) };
  // A visit that is about to start cannot wait.
  const isImminent = new Date(visit.start) < later(ctx.now, 2 * SETTLING_TIME);
  await messageClient(ctx, host, {
    ...message,
    about: { kind: 'visit', id: visit.id },
    memberId: ctx.member.id,
    notBefore: isImminent ? ctx.now : later(ctx.now, SETTLING_TIME),
  });
}

export const visitMessageKinds: Record<string, MessageKind> = {
  [BOOKED]: {
    async recheck(ctx, { aboutId }) {
      const [visit] = await ctx.tx.select().from(visits).where(eq(visits.id, aboutId));
      if (!visit || !isUpcoming(ctx, visit)) return null;
      const told = await lastTold(ctx, aboutId);
      return told === whenOf(ctx, visit) ? null : booking(ctx, visit, await hostOf(ctx, visit), told);
    },
  },
  [CANCELLED]: {
    async recheck(ctx, { aboutId }) {
      const told = await lastTold(ctx, aboutId);
      return told ? cancellation(ctx, told) : null;
    },
  },
};
