// Reminds a client of an estimate that is still open.
import { dayIn, formatDay } from '@crm/domain/calendar';
import { followUpsDue } from '@crm/domain/messages/follow-ups';
import { and, eq, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Stages } from '../area';
import type { CompanyContext } from '../context';
import type { MessageContent, MessageKind } from '../messages/content';
import { messageClient } from '../messages/queue';
import { notifications } from '../messages/tables';
import { leads } from '../people/tables';
import { portalUrlOf } from '../portal/links';
import { recipientOf } from './recipient';
import { openToday } from './status';
import { estimates } from './tables';

export const FOLLOW_UP = 'estimate_follow_up';

async function dueSteps(ctx: CompanyContext, where?: SQL) {
  const { id, number, leadId, clientId, authorId, sentAt, validThrough } = estimates;
  const queuedSteps = sql<string[]>`array(${ctx.tx
    .select({ step: notifications.step })
    .from(notifications)
    .where(and(eq(notifications.aboutId, id), eq(notifications.template, FOLLOW_UP)))})`;
  const open = await ctx.tx
    .select({ id, number, leadId, clientId, authorId, sentAt, validThrough, queuedSteps })
    .from(estimates)
    .leftJoin(leads, eq(leads.id, leadId))
    .where(and(where, openToday(ctx), sql`${leads.stage} is distinct from 'lost'`));

  return open.flatMap((estimate) => {
    const sentOn = dayIn(estimate.sentAt ?? ctx.now, ctx.company.timezone);
    const count = followUpsDue(ctx.company.followUpDays, sentOn, ctx.today);
    return count === 0 ? [] : [{ ...estimate, step: `follow-up ${count}` }];
  });
}

type DueStep = Awaited<ReturnType<typeof dueSteps>>[number];

async function wording(ctx: CompanyContext, { id, number, validThrough }: DueStep): Promise<MessageContent> {
  const validity = validThrough ? ` It is valid through ${formatDay(validThrough)}.` : '';
  return {
    subject: `Following up on estimate ${number}`,
    paragraphs: [`Your estimate is ready whenever you are.${validity}`],
    action: { label: 'View the estimate', url: await portalUrlOf(ctx, id) },
  };
}

export async function followUpEstimates({ read, write }: Stages<CompanyContext>): Promise<void> {
  const due = await read((ctx) => dueSteps(ctx));
  for (const estimate of due.filter(({ step, queuedSteps }) => !queuedSteps.includes(step))) {
    const { id, leadId, step, authorId: memberId } = estimate;
    await write(async (ctx) => {
      const content = await wording(ctx, estimate);
      const message = {
        template: FOLLOW_UP,
        about: { kind: 'estimate', id } as const,
        step,
        memberId,
        content,
      };
      const queued = await messageClient(ctx, await recipientOf(ctx, estimate), message);
      if (!queued || !leadId) return;
      await ctx.tx
        .update(leads)
        .set({ followUpsSent: sql`${leads.followUpsSent} + 1` })
        .where(eq(leads.id, leadId));
    });
    await letOthersRun();
  }
}

export const followUpKind: MessageKind = {
  async recheck(ctx, { aboutId, step }) {
    const [due] = await dueSteps(ctx, eq(estimates.id, aboutId));
    return due?.step === step ? wording(ctx, due) : null;
  },
};
