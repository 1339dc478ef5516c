import { and, arrayContains, gt, inArray, isNotNull, or } from 'drizzle-orm';
import type { StaffContext } from '../context';
import { onVisibleJob } from '../jobs/access';
import { mirroredSince } from '../jobs/source';
import { onWorkingJob } from '../jobs/working-set';
import { leadSource } from '../people/sources';
import { leads } from '../people/tables';
import { defineSource, visibleRows, within } from '../sync/source';
import { visits } from './tables';

const theirVisits = (ctx: StaffContext) =>
  or(
    onVisibleJob(ctx, visits.jobId),
    inArray(visits.leadId, ctx.tx.select({ id: leads.id }).from(leads).where(visibleRows(ctx, leadSource))),
    and(isNotNull(visits.leadId), arrayContains(visits.memberIds, [ctx.member.id])),
  );

export const visitSource = defineSource('visits', {
  noun: 'visit',
  table: visits,
  visible: (ctx) => within(ctx, 'jobs.read', theirVisits(ctx)),
  workingSet: (ctx) => or(gt(visits.end, mirroredSince(ctx)), onWorkingJob(ctx, visits.jobId)),
  async present(ctx, rows) {
    const leadIds = rows.flatMap(({ leadId }) => leadId ?? []);
    const found =
      leadIds.length > 0 ? await ctx.tx.select().from(leads).where(inArray(leads.id, leadIds)) : [];
    const contacts = new Map(found.map(({ id, name, address, phone }) => [id, { name, address, phone }]));
    return rows.map((row) => ({ ...row, lead: contacts.get(row.leadId ?? '') ?? null }));
  },
});
