import { dayIn } from '@crm/domain/calendar';
import type { TimelineEntry } from '@crm/domain/jobs/client-view';
import { visitKindLabels } from '@crm/domain/visits/records';
import { describeSpan } from '@crm/domain/visits/times';
import { eq } from 'drizzle-orm';
import type { CompanyContext } from '../context';
import { visits } from './tables';

/** Always "scheduled": nobody records whether a visit took place. */
export async function visitEntries(ctx: CompanyContext, jobId: string): Promise<TimelineEntry[]> {
  const { timezone } = ctx.company;
  const rows = await ctx.tx.select().from(visits).where(eq(visits.jobId, jobId));
  return rows.map((visit) => {
    const hours = describeSpan(visit, timezone, dayIn(visit.start, timezone));
    return { at: visit.start, text: `${visitKindLabels[visit.kind]} scheduled for ${hours}` };
  });
}
