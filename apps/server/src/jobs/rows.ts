// Finders for a caller that has already been let in. They do not filter by member.
import { portalTabUrl } from '@crm/domain/jobs/portal-tabs';
import type { PortalTab } from '@crm/domain/jobs/portal-tabs';
import { eq } from 'drizzle-orm';
import type { CompanyContext, PortalContext } from '../context';
import { onlyRow } from '../db/database';
import { updateRow } from '../db/rows';
import { notFound } from '../http/refusal';
import { clients } from '../people/tables';
import { portalUrlOf } from '../portal/links';
import { jobs } from './tables';
import type { JobRow } from './tables';

export const jobById = async (ctx: CompanyContext, id: string): Promise<JobRow> =>
  onlyRow(await ctx.tx.select().from(jobs).where(eq(jobs.id, id)));

export async function findJobOfEstimate(
  ctx: CompanyContext,
  estimateId: string,
): Promise<JobRow | undefined> {
  const [job] = await ctx.tx.select().from(jobs).where(eq(jobs.estimateId, estimateId));
  return job;
}

export async function jobOfLink(ctx: PortalContext): Promise<JobRow> {
  const job = await findJobOfEstimate(ctx, ctx.link.estimateId);
  if (!job) throw notFound('job');
  return job;
}

export const saveJob = (ctx: CompanyContext, id: string, changes: Partial<JobRow>): Promise<JobRow> =>
  updateRow(ctx.tx, jobs, id, changes);

/** A job with whom to write to about it, and where to send them. */
export async function jobContact(ctx: CompanyContext, jobId: string) {
  const { job, client } = onlyRow(
    await ctx.tx
      .select({ job: jobs, client: clients })
      .from(jobs)
      .innerJoin(clients, eq(clients.id, jobs.clientId))
      .where(eq(jobs.id, jobId)),
  );
  const portalUrl = await portalUrlOf(ctx, job.estimateId);
  const action = (label: string, tab: PortalTab) => ({
    label,
    url: portalTabUrl(portalUrl, tab),
  });
  return { job, client, portalUrl, action };
}

export type JobContact = Awaited<ReturnType<typeof jobContact>>;
