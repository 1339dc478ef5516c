// What a signature does, however it was given. All of it commits together or not at all.
import { signingMethodLabels } from '@crm/domain/estimates/client-document';
import type { StoredDrawing } from '@crm/domain/estimates/client-document';
import { offeredOptions } from '@crm/domain/estimates/client-view';
import type { EstimateContent } from '@crm/domain/estimates/content';
import { priceOption } from '@crm/domain/estimates/pricing';
import { CONSENT_WORDING } from '@crm/domain/estimates/records';
import type { Choice, SigningMethod } from '@crm/domain/estimates/records';
import { compare, formatMoney } from '@crm/domain/money';
import { eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { CompanyContext } from '../context';
import { onlyRow } from '../db/database';
import { conflict, invalid } from '../http/refusal';
import { openJob } from '../jobs/open-job';
import { messageClient } from '../messages/queue';
import { clients, leads } from '../people/tables';
import { portalUrlOf } from '../portal/links';
import { moveVisitsToJob } from '../visits/follow-changes';
import { partiesOf } from './document';
import { recipientOf } from './recipient';
import type { Recipient } from './recipient';
import { lastSent } from './revisions';
import { contentColumns, updateEstimate } from './rows';
import { signatures } from './tables';
import type { EstimateRow } from './tables';
import { SIGNED_COPY, signedCopyMessage, tellSender } from './wording';

const BROWSER_LENGTH = 400;

interface Signature extends Choice {
  method: SigningMethod;
  drawing: StoredDrawing | null;
  /** The member who took or recorded it, and their private note. */
  recorded?: { by: string; note: string | null | undefined };
}

/** Signing again with the same choice succeeds, so that a retry is safe. */
export function assertSameChoice(row: EstimateRow, { optionId, addOnIds, total }: Choice): void {
  const ticked = new Set(addOnIds);
  const isSame =
    optionId === row.chosenOptionId &&
    compare(total, row.total) === 0 &&
    ticked.size === row.chosenAddOnIds.length &&
    row.chosenAddOnIds.every((id) => ticked.has(id));
  if (!isSame) throw conflict('already_signed', 'This estimate is already signed, with a different choice.');
}

function priceChosen(content: EstimateContent, { optionId, addOnIds, total }: Choice) {
  const offered = offeredOptions(content);
  const option = offered.find(({ id }) => id === optionId);
  if (!option) throw invalid('Choose one of this estimate’s options', 'optionId');
  const addOns = option.addOns.filter(({ id }) => addOnIds.includes(id));
  if (addOns.length < new Set(addOnIds).size)
    throw invalid('An add-on is not part of that option', 'addOnIds');
  const pricing = priceOption(option, content.taxes, addOnIds);
  if (compare(total, pricing.total) !== 0) {
    const message = `That choice comes to ${formatMoney(pricing.total)}, not ${formatMoney(total)}. Look at it again before signing.`;
    throw conflict('wrong_total', message);
  }
  const names = [offered.length > 1 && option.label, ...addOns.map(({ name }) => name)].filter(Boolean);
  const summary = [names.join(' + '), formatMoney(pricing.total)].filter(Boolean).join(', ');
  return { pricing, addOnIds: addOns.map(({ id }) => id), summary };
}

async function winClient(ctx: CompanyContext, row: EstimateRow, recipient: Recipient): Promise<string> {
  const { name, email, phone, address } = recipient;
  const create = () =>
    ctx.tx
      .insert(clients)
      .values({ name, email, phone, addresses: address ? [address] : [] })
      .returning({ id: clients.id });
  const clientId = recipient.clientId ?? onlyRow(await create()).id;
  if (recipient.clientId) {
    // The job's messages go to the client's record, which may lack what the lead gave.
    await ctx.tx
      .update(clients)
      .set({
        archived: false,
        email: sql`coalesce(${clients.email}, ${email})`,
        phone: sql`coalesce(${clients.phone}, ${phone})`,
      })
      .where(eq(clients.id, clientId));
  }
  if (row.leadId) {
    await ctx.tx
      .update(leads)
      .set({ clientId, stage: 'won', lostReason: null, nextFollowUpAt: null })
      .where(eq(leads.id, row.leadId));
  }
  return clientId;
}

/** The caller has checked that the last revision is the one that the client saw, and still open. */
export async function concludeContract(
  ctx: CompanyContext,
  before: EstimateRow,
  signature: Signature,
  request: FastifyRequest,
): Promise<EstimateRow> {
  const { name, method, recorded } = signature;
  const { content } = await lastSent(ctx, before);
  const { pricing, addOnIds, summary } = priceChosen(content, signature);
  const recipient = await recipientOf(ctx, before);
  const clientId = await winClient(ctx, before, recipient);
  const url = await portalUrlOf(ctx, before.id);

  await ctx.tx.insert(signatures).values({
    estimateId: before.id,
    parties: partiesOf(ctx, recipient),
    drawing: signature.drawing,
    consent: method === 'portal' || method === 'in_person' ? CONSENT_WORDING : null,
    ipAddress: request.ip,
    browser: request.headers['user-agent']?.slice(0, BROWSER_LENGTH),
    recordedBy: recorded?.by,
  });
  const { jobId } = await openJob(ctx, {
    estimateId: before.id,
    clientId,
    title: content.title,
    address: recipient.address,
    authorId: before.authorId,
    pricing,
    paymentSchedule: content.paymentSchedule,
  });
  if (before.leadId) await moveVisitsToJob(ctx, before.leadId, jobId);

  const detail = [
    `${signingMethodLabels[method]}, ${name}: ${summary}.`,
    recorded && `Recorded by ${recorded.by}.`,
    recorded?.note,
    before.hasUnsentChanges && 'Edits that had not been sent are not part of the contract.',
  ]
    .filter(Boolean)
    .join(' ');
  const changes = {
    // The record becomes the contract, so edits that the client never saw give way to it.
    ...(before.hasUnsentChanges && { ...contentColumns(content), version: before.version + 1 }),
    hasUnsentChanges: false,
    status: 'signed' as const,
    total: pricing.total,
    signedAt: ctx.now.toISOString(),
    signature: { name, method },
    chosenOptionId: signature.optionId,
    chosenAddOnIds: addOnIds,
    clientId,
    jobId,
  };
  const row = await updateEstimate(ctx, before, changes, { kind: 'signed', detail });

  await tellSender(ctx, row, { name: recipient.name, did: 'signed', body: `${row.title}. ${detail}` });
  await messageClient(ctx, recipient, {
    template: SIGNED_COPY,
    about: { kind: 'estimate', id: row.id },
    memberId: row.senderId ?? row.authorId,
    content: signedCopyMessage(ctx, row, url),
  });
  return row;
}
