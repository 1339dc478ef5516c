import { isLowRating, reviewLinkFor } from '@crm/domain/ratings/records';
import type { ratingInput } from '@crm/domain/ratings/records';
import { eq } from 'drizzle-orm';
import type * as z from 'zod';
import type { PortalContext } from '../context';
import { conflict } from '../http/refusal';
import { jobContact, jobOfLink } from '../jobs/rows';
import { jobs } from '../jobs/tables';
import { notifyStaff } from '../messages/notify-staff';
import { touchRows } from '../sync/source';
import { ownerIds } from '../team/members';
import { ratings } from './tables';

export async function rateJob(ctx: PortalContext, { stars, comment }: z.output<typeof ratingInput>) {
  const job = await jobOfLink(ctx);
  if (job.status !== 'completed')
    throw conflict('not_completed', 'You can rate the work once it is complete.');
  const reviewUrl = reviewLinkFor(stars, ctx.company);
  const [earlier] = await ctx.tx.select().from(ratings).where(eq(ratings.jobId, job.id));
  if (earlier?.stars === stars) return { reviewUrl };
  if (earlier) throw conflict('already_rated', 'You have already rated this job. Thank you.');

  await ctx.tx
    .insert(ratings)
    .values({ jobId: job.id, stars, comment, sentToPublic: reviewUrl !== null, at: ctx.now.toISOString() });
  await touchRows(ctx, jobs, eq(jobs.id, job.id));
  if (isLowRating(stars)) {
    const { client } = await jobContact(ctx, job.id);
    await notifyStaff(ctx, await ownerIds(ctx), {
      template: 'low_rating',
      about: { kind: 'job', id: job.id },
      title: `${client.name} gave ${stars} of 5 stars`,
      body: `For “${job.title}”. ${comment ? `They wrote: ${comment}` : 'They left no comment.'}`,
    });
  }
  return { reviewUrl };
}
