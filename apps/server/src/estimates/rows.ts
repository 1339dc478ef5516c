// Reading and changing an estimate's row.
import { offeredOptions } from '@crm/domain/estimates/client-view';
import type { EstimateContent } from '@crm/domain/estimates/content';
import { mediaKeysOf } from '@crm/domain/estimates/photo-keys';
import { estimateValue, priceOption } from '@crm/domain/estimates/pricing';
import type { EstimateEvent } from '@crm/domain/estimates/records';
import { eq } from 'drizzle-orm';
import type { CompanyContext } from '../context';
import { updateRow } from '../db/rows';
import { conflict, notFound } from '../http/refusal';
import { estimates } from './tables';
import type { EstimateRow } from './tables';

/** With no check of who is asking: for an id that a link or a queued message has already authorised. */
export async function loadEstimate(ctx: CompanyContext, id: string): Promise<EstimateRow> {
  const [row] = await ctx.tx.select().from(estimates).where(eq(estimates.id, id));
  if (!row) throw notFound('estimate');
  return row;
}

/** The content, and every column that follows from it. */
export function contentColumns(content: EstimateContent) {
  return {
    content,
    title: content.title,
    expiresAt: content.expiresAt,
    total: estimateValue({ ...content, options: offeredOptions(content) }),
    optionTotals: content.options.map((option) => {
      const { subtotal, discount, tax, total } = priceOption(option, content.taxes);
      return { subtotal, discount, tax, total };
    }),
    mediaKeys: mediaKeysOf(content),
  };
}

export async function updateEstimate(
  ctx: CompanyContext,
  row: EstimateRow,
  changes: Partial<EstimateRow>,
  event?: { kind: EstimateEvent['kind']; detail?: string | null },
): Promise<EstimateRow> {
  const revision = changes.revision ?? row.revision;
  const timeline = event && [
    ...row.timeline,
    { kind: event.kind, detail: event.detail ?? null, revision, at: ctx.now.toISOString() },
  ];
  return updateRow(ctx.tx, estimates, row.id, { ...changes, timeline });
}

export const versionConflict = () =>
  conflict('version_conflict', 'This estimate has been changed elsewhere. Open the latest version first.');

export const alreadySigned = () =>
  conflict('already_signed', 'This estimate is already signed, so it cannot change.');
