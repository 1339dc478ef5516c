import { and, eq } from 'drizzle-orm';
import type { CompanyContext } from '../context';
import { jobContact } from '../jobs/rows';
import type { JobContact } from '../jobs/rows';
import type { MessageContent, MessageKind } from '../messages/content';
import { messageClient } from '../messages/queue';
import { notifications } from '../messages/tables';
import { ratings } from './tables';

export const REVIEW_REQUEST = 'review_request';

const wording = ({ company }: CompanyContext, { job, client, action }: JobContact): MessageContent => ({
  subject: `How did ${company.name} do?`,
  paragraphs: [
    `Hello ${client.name},`,
    `“${job.title}” is complete. Thank you for choosing us. Would you take a moment to rate the work?`,
  ],
  short: `“${job.title}” is complete. Would you rate the work?`,
  action: action('Rate the work', 'progress'),
});

/** Asks once for each job, however often it is reopened and completed. */
export async function requestReview(ctx: CompanyContext, jobId: string): Promise<void> {
  if (!ctx.company.reviewRequests) return;
  // A request that never left, because the job was reopened first, gives up its step.
  await ctx.tx
    .update(notifications)
    .set({ step: null })
    .where(
      and(
        eq(notifications.aboutId, jobId),
        eq(notifications.step, REVIEW_REQUEST),
        eq(notifications.status, 'cancelled'),
      ),
    );
  const contact = await jobContact(ctx, jobId);
  await messageClient(ctx, contact.client, {
    template: REVIEW_REQUEST,
    about: { kind: 'job', id: jobId },
    step: REVIEW_REQUEST,
    content: wording(ctx, contact),
  });
}

export const reviewRequestKind: MessageKind = {
  async recheck(ctx, { aboutId }) {
    const contact = await jobContact(ctx, aboutId);
    const isRated = (await ctx.tx.$count(ratings, eq(ratings.jobId, aboutId))) > 0;
    const applies = ctx.company.reviewRequests && contact.job.status === 'completed' && !isRated;
    return applies ? wording(ctx, contact) : null;
  },
};
