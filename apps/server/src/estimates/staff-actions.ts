// The short steps that staff take with an estimate.
import { formatDay } from '@crm/domain/calendar';
import type { Day } from '@crm/domain/calendar';
import { canExtend, canWithdraw } from '@crm/domain/estimates/lifecycle';
import type { StaffContext } from '../context';
import { conflict, invalid } from '../http/refusal';
import { replacePortalLink } from '../portal/links';
import { getRow, removeRows } from '../sync/source';
import { differsFromSent } from './revisions';
import { loadEstimate, updateEstimate } from './rows';
import { estimateSource } from './sources';

export async function deleteDraft(ctx: StaffContext, id: string): Promise<void> {
  const { status } = await getRow(ctx, estimateSource, id);
  if (status !== 'draft')
    throw conflict('not_a_draft', 'Only a draft can be deleted. This one has been sent.');
  await removeRows(ctx, estimateSource, [id]);
}

export async function extendEstimate(ctx: StaffContext, id: string, expiresAt: Day) {
  const row = await getRow(ctx, estimateSource, id);
  if (!canExtend(row.status)) throw conflict('not_open', 'Only a sent or expired estimate can be extended');
  if (expiresAt < ctx.today) throw invalid('Choose today or a later date', 'expiresAt');
  const dates = { content: { ...row.content, expiresAt }, expiresAt, validThrough: expiresAt };
  const hasUnsentChanges = await differsFromSent(ctx, { ...row, ...dates }, dates.content);
  return updateEstimate(
    ctx,
    row,
    { ...dates, hasUnsentChanges, status: row.viewedAt ? 'viewed' : 'sent' },
    { kind: 'extended', detail: `Valid through ${formatDay(expiresAt)}` },
  );
}

export async function withdrawEstimate(ctx: StaffContext, id: string) {
  const row = await getRow(ctx, estimateSource, id);
  if (row.status === 'withdrawn') return row;
  if (!canWithdraw(row.status))
    throw conflict('not_open', 'Only a sent or expired estimate can be withdrawn');
  return updateEstimate(ctx, row, { status: 'withdrawn' }, { kind: 'withdrawn' });
}

export async function revokeLink(ctx: StaffContext, id: string) {
  const { revision } = await getRow(ctx, estimateSource, id);
  if (revision === 0) throw conflict('not_sent', 'A draft has no link yet');
  await replacePortalLink(ctx, id);
  return loadEstimate(ctx, id);
}
