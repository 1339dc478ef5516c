import { wholeLead } from '@crm/domain/people/leads';
import type { Lead, LeadInput } from '@crm/domain/people/leads';
import { reachOf } from '@crm/domain/permissions';
import { eq } from 'drizzle-orm';
import type { StaffContext } from '../context';
import { onlyRow } from '../db/database';
import { forbidden, parseInput } from '../http/refusal';
import { findForPut, getRow } from '../sync/source';
import { accessChanged, assertMembers } from '../team/members';
import { cancelVisitsOfLead, resendVisitsOfLead } from '../visits/follow-changes';
import { clientSource, leadSource } from './sources';
import { leads } from './tables';

export async function saveLead(ctx: StaffContext, id: string, input: LeadInput): Promise<Lead> {
  const before = await findForPut(ctx, leadSource, id);
  const { name } = parseInput(wholeLead, { name: '', ...before, ...input });
  if (input.clientId) await getRow(ctx, clientSource, input.clientId);

  const formerOwnerId = before?.ownerMemberId ?? ctx.member.id;
  const { ownerMemberId = formerOwnerId } = input;
  if (ownerMemberId !== formerOwnerId) {
    if (reachOf(ctx.member.role, 'leads') !== 'all') throw forbidden();
    await assertMembers(ctx, [ownerMemberId], 'ownerMemberId');
    if (before) await accessChanged(ctx, [formerOwnerId, ownerMemberId]);
  }

  const isLost = (input.stage ?? before?.stage) === 'lost';
  const values = { ...input, name, ownerMemberId, ...(!isLost && { lostReason: null }) };
  const saved = before
    ? await ctx.tx.update(leads).set(values).where(eq(leads.id, id)).returning()
    : await ctx.tx
        .insert(leads)
        .values({ ...values, id })
        .returning();
  if (before) await resendVisitsOfLead(ctx, id);
  if (before && isLost) await cancelVisitsOfLead(ctx, id);
  return onlyRow(saved);
}
