// What becomes of visits when their lead, their job or their people change.
import { and, arrayContains, eq, gt, isNull, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { CompanyContext, StaffContext } from '../context';
import { eqIfGiven } from '../db/rows';
import { assignToJob } from '../jobs/access';
import { touchRows } from '../sync/source';
import { tasks } from '../tasks/tables';
import { cancelVisit } from './save-visit';
import { visits } from './tables';

const stillWithLead = (leadId: string) => and(eq(visits.leadId, leadId), isNull(visits.jobId));

async function cancelUpcoming(ctx: StaffContext, where: SQL | undefined): Promise<void> {
  const upcoming = and(where, gt(visits.start, ctx.now.toISOString()));
  for (const visit of await ctx.tx.select().from(visits).where(upcoming)) await cancelVisit(ctx, visit);
}

export const cancelVisitsOfJob = (ctx: StaffContext, jobId: string) =>
  cancelUpcoming(ctx, eq(visits.jobId, jobId));

export const cancelVisitsOfLead = (ctx: StaffContext, leadId: string) =>
  cancelUpcoming(ctx, stillWithLead(leadId));

/** Visits carry their lead's name, address and phone. */
export const resendVisitsOfLead = (ctx: CompanyContext, leadId: string) =>
  touchRows(ctx, visits, eq(visits.leadId, leadId));

/** A won lead's visits join its job, and so do the people who are still to go there. */
export async function moveVisitsToJob(ctx: CompanyContext, leadId: string, jobId: string): Promise<void> {
  const moved = await ctx.tx.update(visits).set({ jobId }).where(stillWithLead(leadId)).returning();
  const crew = moved.filter(({ end }) => new Date(end) > ctx.now).flatMap(({ memberIds }) => memberIds);
  if (crew.length > 0) await assignToJob(ctx, jobId, crew);
}

/** Takes a member off unfinished visits and open tasks, on one job or on all, so that the gap shows. */
export async function releaseMember(ctx: CompanyContext, memberId: string, jobId?: string): Promise<void> {
  await ctx.tx
    .update(visits)
    .set({ memberIds: sql`array_remove(${visits.memberIds}, ${memberId}::uuid)` })
    .where(
      and(
        arrayContains(visits.memberIds, [memberId]),
        gt(visits.end, ctx.now.toISOString()),
        eqIfGiven(visits.jobId, jobId),
      ),
    );
  await ctx.tx
    .update(tasks)
    .set({ assigneeId: null })
    .where(and(eq(tasks.assigneeId, memberId), eq(tasks.done, false), eqIfGiven(tasks.jobId, jobId)));
}
