import { wholeLead } from '@crm/domain/people/leads';
import type { Lead, LeadInput } from '@crm/domain/people/leads';
import { reachOf } from '@crm/domain/permissions';
import type { StaffContext } from '../context';
import { insertRow, updateRow } from '../db/rows';
import { forbidden, parseInput } from '../http/refusal';
import { findForPut, getRow } from '../sync/source';
import { accessChanged, assertActiveMembers } from '../team/members';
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
    await assertActiveMembers(ctx, [ownerMemberId], 'ownerMemberId', 'leads');
    if (before) await accessChanged(ctx, [formerOwnerId, ownerMemberId]);
  }

  const isLost = (input.stage ?? before?.stage) === 'lost';
  const values = { ...input, name, ownerMemberId, ...(!isLost && { lostReason: null }) };
  const saved = before
    ? await updateRow(ctx.tx, leads, id, values)
    : await insertRow(ctx.tx, leads, { ...values, id });
  if (before) await resendVisitsOfLead(ctx, id);
  if (before && isLost) await cancelVisitsOfLead(ctx, id);
  return saved;
}
