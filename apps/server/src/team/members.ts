import { and, eq, inArray, not, sql } from 'drizzle-orm';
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

export async function assertMembers(
  ctx: CompanyContext,
  ids: readonly string[],
  field: string,
): Promise<void> {
  if (ids.length === 0) return;
  const found = await ctx.tx.$count(members, inArray(members.id, ids));
  if (found !== new Set(ids).size) throw invalid('Choose someone on your team', field);
}

/** For work that is being handed out. */
export async function assertActiveMembers(
  ctx: CompanyContext,
  ids: readonly string[],
  field: string,
): Promise<void> {
  if (ids.length === 0) return;
  await assertMembers(ctx, ids, field);
  const [former] = await ctx.tx
    .select({ name: members.name })
    .from(members)
    .where(and(inArray(members.id, ids), not(members.active)));
  if (former) throw invalid(`${former.name} has been deactivated`, field);
}

export async function ownerIds(ctx: CompanyContext): Promise<string[]> {
  const owners = await ctx.tx
    .select({ id: members.id })
    .from(members)
    .where(and(eq(members.role, 'owner'), members.active));
  return owners.map(({ id }) => id);
}
