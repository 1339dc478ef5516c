// What the holder of a portal link can do with its estimate.
import type { SignatureInput } from '@crm/contract/areas/portal';
import { formatDay } from '@crm/domain/calendar';
import type { StoredDrawing } from '@crm/domain/estimates/client-document';
import type { FastifyRequest } from 'fastify';
import type { PortalContext } from '../context';
import { conflict } from '../http/refusal';
import { assertSameChoice, concludeContract } from './conclude-contract';
import { recipientOf } from './recipient';
import { alreadySigned, loadEstimate, updateEstimate } from './rows';
import { statusOf } from './sources';
import type { EstimateRow } from './tables';
import { tellSender } from './wording';

function assertOpen(ctx: PortalContext, row: EstimateRow, revisionSeen = row.revision): void {
  const status = statusOf(ctx, row);
  const ask = `Ask ${ctx.company.name} for a new one.`;
  if (status === 'signed') throw alreadySigned();
  if (status === 'expired') {
    throw conflict(status, `This estimate expired after ${formatDay(row.validThrough ?? ctx.today)}. ${ask}`);
  }
  if (status === 'withdrawn' || status === 'declined')
    throw conflict(status, `This estimate was ${status}. ${ask}`);
  if (revisionSeen !== row.revision) {
    throw conflict(
      'stale_page',
      'This estimate has been revised since you opened it. Look at the new version first.',
    );
  }
}

export async function markViewed(ctx: PortalContext) {
  const row = await loadEstimate(ctx, ctx.link.estimateId);
  const status = statusOf(ctx, row);
  if (status !== 'sent') return { status };
  const { name } = await recipientOf(ctx, row);
  await tellSender(ctx, row, { name, did: 'viewed', body: `${row.title} is open on their screen.` });
  return updateEstimate(ctx, row, { status: 'viewed', viewedAt: ctx.now.toISOString() }, { kind: 'viewed' });
}

export async function signEstimate(
  ctx: PortalContext,
  input: Omit<SignatureInput, 'drawing'> & { drawing: StoredDrawing | null },
  request: FastifyRequest,
) {
  const row = await loadEstimate(ctx, ctx.link.estimateId);
  if (row.status === 'signed') {
    assertSameChoice(row, input);
    return row;
  }
  assertOpen(ctx, row, input.revision);
  return concludeContract(ctx, row, { ...input, method: 'portal' }, request);
}

export async function declineEstimate(
  ctx: PortalContext,
  { reason, revision }: { reason?: string | null; revision?: number },
) {
  const row = await loadEstimate(ctx, ctx.link.estimateId);
  if (row.status === 'declined') return row;
  assertOpen(ctx, row, revision);
  const { name } = await recipientOf(ctx, row);
  const body = `${row.title}. ${reason ? `Their reason: ${reason}` : 'They gave no reason.'}`;
  await tellSender(ctx, row, { name, did: 'declined', body });
  return updateEstimate(ctx, row, { status: 'declined' }, { kind: 'declined', detail: reason });
}
