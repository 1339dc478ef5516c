import { eq } from 'drizzle-orm';
import type { CompanyContext } from '../context';
import { portalLinks } from '../portal/tables';
import { randomToken } from '../runtime/seal';
import { touchRows } from '../sync/source';
import { jobs } from './tables';
import type { JobRow } from './tables';

export async function revokePortalLink(ctx: CompanyContext, job: JobRow): Promise<void> {
  await ctx.tx
    .update(portalLinks)
    .set({ token: randomToken() })
    .where(eq(portalLinks.estimateId, job.estimateId));
  await touchRows(ctx, jobs, eq(jobs.id, job.id));
}
