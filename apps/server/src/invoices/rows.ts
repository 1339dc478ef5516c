// Reading and restating invoices, for a caller that has already been let in.
import type { Payment } from '@crm/domain/invoices/records';
import { standingOf } from '@crm/domain/invoices/standing';
import { and, eq, inArray } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { CompanyContext, PortalContext } from '../context';
import { isAnyOf } from '../db/bulk';
import { updateRow } from '../db/rows';
import { notFound } from '../http/refusal';
import { jobs } from '../jobs/tables';
import { invoices, payments, refunds } from './tables';
import type { InvoiceRow } from './tables';

export type LoadedInvoice = InvoiceRow & { payments: Payment[] };

export async function withPayments(ctx: CompanyContext, rows: InvoiceRow[]): Promise<LoadedInvoice[]> {
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  const joined = await ctx.tx
    .select({ payment: payments, refund: refunds })
    .from(payments)
    .leftJoin(refunds, eq(refunds.paymentId, payments.id))
    .where(isAnyOf(payments.invoiceId, ids))
    .orderBy(payments.createdAt, payments.id, refunds.at);

  const byInvoice = new Map(rows.map(({ id }) => [id, new Map<string, Payment>()]));
  for (const { payment, refund } of joined) {
    const siblings = byInvoice.get(payment.invoiceId);
    const earlier = siblings?.get(payment.id)?.refunds ?? [];
    siblings?.set(payment.id, { ...payment, refunds: refund ? [...earlier, refund] : earlier });
  }
  return rows.map((row) => ({ ...row, payments: [...(byInvoice.get(row.id)?.values() ?? [])] }));
}

/** In order of number. */
export const loadInvoices = async (ctx: CompanyContext, where: SQL | undefined): Promise<LoadedInvoice[]> =>
  withPayments(ctx, await ctx.tx.select().from(invoices).where(where).orderBy(invoices.number));

export async function loadInvoice(ctx: CompanyContext, id: string): Promise<LoadedInvoice> {
  const [invoice] = await loadInvoices(ctx, eq(invoices.id, id));
  if (!invoice) throw notFound('invoice');
  return invoice;
}

export async function loadPayment(
  ctx: CompanyContext,
  id: string,
): Promise<{ invoice: LoadedInvoice; payment: Payment }> {
  const holder = ctx.tx.select({ id: payments.invoiceId }).from(payments).where(eq(payments.id, id));
  const [invoice] = await loadInvoices(ctx, inArray(invoices.id, holder));
  const payment = invoice?.payments.find((candidate) => candidate.id === id);
  if (!invoice || !payment) throw notFound('payment');
  return { invoice, payment };
}

/** Works out the invoice's balance and status afresh. Every change to it or to its payments ends here. */
export async function restate(
  ctx: CompanyContext,
  id: string,
  changes: Partial<Pick<InvoiceRow, 'credits' | 'voidOutcome'>> = {},
): Promise<LoadedInvoice> {
  const before = await loadInvoice(ctx, id);
  const standing = standingOf({ ...before, ...changes }, before.payments, ctx.today);
  const saved = await updateRow(ctx.tx, invoices, id, { ...changes, ...standing });
  return { ...saved, payments: before.payments };
}

/** One of the invoices of the link's own job. */
export async function loadClientInvoice(ctx: PortalContext, id: string): Promise<LoadedInvoice> {
  const job = ctx.tx.select({ id: jobs.id }).from(jobs).where(eq(jobs.estimateId, ctx.link.estimateId));
  const [invoice] = await loadInvoices(ctx, and(eq(invoices.id, id), inArray(invoices.jobId, job)));
  if (!invoice) throw notFound('invoice');
  return invoice;
}
