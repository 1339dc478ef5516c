import { unpaidStatuses } from '@crm/domain/invoices/records';
import { activeStatuses, MIRRORED_DAYS } from '@crm/domain/jobs/records';
import { gt, inArray, or } from 'drizzle-orm';
import type { CompanyContext } from '../context';
import { invoices } from '../invoices/tables';
import { portalUrls } from '../portal/links';
import { ratings } from '../ratings/tables';
import { DAY, later } from '../runtime/durations';
import { defineSource, within } from '../sync/source';
import { theirJobs } from './access';
import { jobs } from './tables';

export const mirroredSince = (ctx: CompanyContext): string =>
  later(ctx.now, -MIRRORED_DAYS * DAY).toISOString();

/** On the jobs table: those in a device's first copy. */
export const workingJobs = (ctx: CompanyContext) =>
  or(
    inArray(jobs.status, activeStatuses),
    gt(jobs.updatedAt, mirroredSince(ctx)),
    inArray(
      jobs.id,
      ctx.tx.select({ id: invoices.jobId }).from(invoices).where(inArray(invoices.status, unpaidStatuses)),
    ),
  );

export const jobSource = defineSource('jobs', {
  noun: 'job',
  table: jobs,
  visible: (ctx) => within(ctx, 'jobs.read', theirJobs(ctx)),
  workingSet: workingJobs,
  async present(ctx, rows) {
    if (rows.length === 0) return [];
    const urls = await portalUrls(
      ctx,
      rows.map(({ estimateId }) => estimateId),
    );
    const given = await ctx.tx
      .select()
      .from(ratings)
      .where(
        inArray(
          ratings.jobId,
          rows.map(({ id }) => id),
        ),
      );
    const ratingsByJob = new Map(given.map((rating) => [rating.jobId, rating]));
    return rows.map((row) => ({
      ...row,
      portalUrl: urls.get(row.estimateId) ?? null,
      rating: ratingsByJob.get(row.id) ?? null,
    }));
  },
});
