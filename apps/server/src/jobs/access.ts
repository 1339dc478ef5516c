// Which jobs a member may see, as filters for any table that hangs from a job.
import { can, reachOf } from '@crm/domain/permissions';
import type { Permission } from '@crm/domain/permissions';
import { arrayContains, eq, inArray, or } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { CompanyContext, StaffContext } from '../context';
import { within } from '../sync/source';
import { accessChanged, assertActiveMembers } from '../team/members';
import { members } from '../team/tables';
import { jobById, saveJob } from './rows';
import { jobs } from './tables';
import type { JobRow } from './tables';

/** On the jobs table: those that the member is assigned to, or sold. */
export const theirJobs = ({ member }: StaffContext): SQL | undefined =>
  or(
    arrayContains(jobs.assignedMemberIds, [member.id]),
    can(member.role, 'estimates') ? eq(jobs.authorId, member.id) : undefined,
  );

/** On a job id column of another table; undefined when the permission reaches every job. */
export const onVisibleJob = (ctx: StaffContext, jobId: AnyPgColumn, permission: Permission = 'jobs.read') =>
  within(ctx, permission, inArray(jobId, ctx.tx.select({ id: jobs.id }).from(jobs).where(theirJobs(ctx))));

/** On a client id column: the clients of the member's own jobs. */
export const isClientOfTheirJobs = (ctx: StaffContext, clientId: AnyPgColumn): SQL =>
  inArray(clientId, ctx.tx.select({ id: jobs.clientId }).from(jobs).where(theirJobs(ctx)));

export async function setAssignees(
  ctx: CompanyContext,
  job: JobRow,
  memberIds: readonly string[],
): Promise<JobRow> {
  const assignedMemberIds = [...new Set(memberIds)];
  const added = assignedMemberIds.filter((id) => !job.assignedMemberIds.includes(id));
  const moved = [...added, ...job.assignedMemberIds.filter((id) => !assignedMemberIds.includes(id))];
  if (moved.length === 0) return job;
  await assertActiveMembers(ctx, added, 'assignedMemberIds');

  const people = await ctx.tx.select().from(members).where(inArray(members.id, moved));
  const affected = people.filter(({ role }) => reachOf(role, 'jobs.read') !== 'all');
  await accessChanged(
    ctx,
    affected.map(({ id }) => id),
  );
  return saveJob(ctx, job.id, { assignedMemberIds });
}

/** Adds members to a job, and keeps those who are on it. */
export async function assignToJob(
  ctx: CompanyContext,
  jobId: string,
  memberIds: readonly string[],
): Promise<void> {
  const job = await jobById(ctx, jobId);
  await setAssignees(ctx, job, [...job.assignedMemberIds, ...memberIds]);
}
