import { can } from '@crm/domain/permissions';
import type { Permission } from '@crm/domain/permissions';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { CompanyContext } from '../context';
import { invalid } from '../http/refusal';
import { members } from './tables';

/** Call this when members gain or lose sight of records. Their devices then copy everything afresh. */
export async function accessChanged(ctx: CompanyContext, memberIds: readonly string[]): Promise<void> {
  if (memberIds.length === 0) return;
  await ctx.tx
    .update(members)
    .set({ epoch: sql`${members.epoch} + 1` })
    .where(inArray(members.id, memberIds));
}

/** For work that is being handed out, to people whose role lets them do it. */
export async function assertActiveMembers(
  ctx: CompanyContext,
  ids: readonly string[],
  field: string,
  permission: Permission = 'member',
): Promise<void> {
  if (ids.length === 0) return;
  const { name, active, role } = members;
  const found = await ctx.tx.select({ name, active, role }).from(members).where(inArray(members.id, ids));
  if (found.length !== new Set(ids).size) throw invalid('Choose someone on your team', field);
  for (const member of found) {
    if (!member.active) throw invalid(`${member.name} has been deactivated`, field);
    if (!can(member.role, permission)) throw invalid(`${member.name}’s role does not allow this`, field);
  }
}

export async function ownerIds(ctx: CompanyContext): Promise<string[]> {
  const owners = await ctx.tx
    .select({ id: members.id })
    .from(members)
    .where(and(eq(members.role, 'owner'), members.active));
  return owners.map(({ id }) => id);
}
