import { drawOnSurplus } from '@crm/domain/change-orders/apply';
import { whyNotReverse } from '@crm/domain/invoices/standing';
import { sum } from '@crm/domain/money';
import { eq } from 'drizzle-orm';
import type { CompanyContext } from '../context';
import { conflict } from '../http/refusal';
import { loadPayment, restate } from '../invoices/rows';
import type { LoadedInvoice } from '../invoices/rows';
import { payments, refunds } from '../invoices/tables';
import type { PaymentRow } from '../invoices/tables';
import { jobById, saveJob } from '../jobs/rows';

/** Leaves the books as if the payment, and any refund of it, had never been made. */
export async function undoPayment(
  ctx: CompanyContext,
  { id, invoiceId }: Pick<PaymentRow, 'id' | 'invoiceId'>,
  note: string | null | undefined,
): Promise<LoadedInvoice> {
  await ctx.tx
    .update(payments)
    .set({ status: 'reversed', note: note ?? undefined })
    .where(eq(payments.id, id));
  const undone = await ctx.tx.delete(refunds).where(eq(refunds.paymentId, id)).returning();
  const invoice = await restate(ctx, invoiceId);

  const job = await jobById(ctx, invoice.jobId);
  const owedToClient = sum([job.owedToClient, ...undone.map(({ repaid }) => repaid)]);
  const drawn = drawOnSurplus({ surplus: job.surplus, owedToClient }, invoice.balance);
  if (!drawn) return invoice;
  const { credit, ...left } = drawn;
  await saveJob(ctx, job.id, left);
  return restate(ctx, invoiceId, { credits: [...invoice.credits, credit] });
}

export async function reversePayment(
  ctx: CompanyContext,
  paymentId: string,
  note: string | null | undefined,
) {
  const { payment } = await loadPayment(ctx, paymentId);
  const refusal = whyNotReverse(payment);
  if (refusal) throw conflict('not_reversible', refusal);
  return undoPayment(ctx, payment, note);
}
