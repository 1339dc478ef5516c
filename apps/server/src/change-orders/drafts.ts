import { priceChange } from '@crm/domain/change-orders/pricing';
import type { changeOrderInput } from '@crm/domain/change-orders/records';
import type * as z from 'zod';
import type { StaffContext } from '../context';
import { insertRow } from '../db/rows';
import { conflict, invalid } from '../http/refusal';
import { saveJob } from '../jobs/rows';
import { jobSource } from '../jobs/source';
import { assertNotDeleted } from '../sync/deleted';
import { findForPut, getRow, removeRows } from '../sync/source';
import { saveChangeOrder } from './rows';
import { changeOrderSource } from './source';
import { changeOrders } from './tables';
import type { ChangeOrderRow } from './tables';

function assertDraft(row: ChangeOrderRow | undefined): void {
  if (!row || row.status === 'draft') return;
  throw conflict('not_a_draft', `This change order has been ${row.status}, so it cannot be changed.`);
}

export async function saveDraft(ctx: StaffContext, id: string, input: z.output<typeof changeOrderInput>) {
  const before = await findForPut(ctx, changeOrderSource, id);
  if (!before) await assertNotDeleted(ctx, changeOrderSource, id);
  assertDraft(before);
  const jobId = before?.jobId ?? input.jobId;
  if (!jobId) throw invalid('Choose a job', 'jobId');
  if (input.jobId && input.jobId !== jobId)
    throw invalid('A change order cannot move to another job', 'jobId');
  const job = await getRow(ctx, jobSource, jobId);

  const { description = '', lines = [], daysAdded = 0 } = { ...before, ...input };
  const { subtotal: amount, taxes, total } = priceChange(lines, job.taxes);
  const mediaKeys = lines.flatMap(({ photoKeys }) => photoKeys ?? []);
  const content = { description, lines, daysAdded, amount, taxes, total, mediaKeys };
  if (before) return saveChangeOrder(ctx, id, content);

  const number = job.lastChangeOrderNumber + 1;
  await saveJob(ctx, jobId, { lastChangeOrderNumber: number });
  const values = { ...content, id, jobId, number, authorId: ctx.member.id };
  return insertRow(ctx.tx, changeOrders, values);
}

export async function deleteDraft(ctx: StaffContext, id: string): Promise<void> {
  assertDraft(await getRow(ctx, changeOrderSource, id));
  await removeRows(ctx, changeOrderSource, [id]);
}
