import type { refundInput } from '@crm/domain/invoices/records';
import { refundedOf, whyNotRefund } from '@crm/domain/invoices/standing';
import { compare, lesser, subtract } from '@crm/domain/money';
import { and, eq } from 'drizzle-orm';
import type * as z from 'zod';
import type { Stages } from '../area';
import type { CompanyContext, StaffContext } from '../context';
import { insertRow } from '../db/rows';
import { conflict, invalid } from '../http/refusal';
import { sendRefundNotice } from '../invoices/messages';
import { loadPayment } from '../invoices/rows';
import { invoices, payments, refunds } from '../invoices/tables';
import { jobById, saveJob } from '../jobs/rows';
import { touchRows } from '../sync/source';
import { idTaken } from './assert-payable';
import { ask, columnsFor, gatewayFor, gatewayKey } from './gateways';

type RefundInput = z.output<typeof refundInput>;
type Result = Parameters<typeof columnsFor>[0];

/** Records the result, unless another request or the scheduler already has. */
export async function settleRefund(ctx: CompanyContext, id: string, result: Result): Promise<void> {
  const [refund] = await ctx.tx
    .update(refunds)
    .set(columnsFor(result))
    .where(and(eq(refunds.id, id), eq(refunds.status, 'pending')))
    .returning();
  if (!refund) return;
  const { invoice, payment } = await loadPayment(ctx, refund.paymentId);
  await touchRows(ctx, invoices, eq(invoices.id, invoice.id));
  if (result.status === 'failed') return;

  if (compare(refundedOf(payment), payment.amount) === 0) {
    await ctx.tx.update(payments).set({ status: 'refunded' }).where(eq(payments.id, payment.id));
  }
  const job = await jobById(ctx, invoice.jobId);
  const repaid = lesser(job.owedToClient, refund.amount);
  await ctx.tx.update(refunds).set({ repaid }).where(eq(refunds.id, id));
  await saveJob(ctx, job.id, { owedToClient: subtract(job.owedToClient, repaid) });
  await sendRefundNotice(ctx, invoice, { ...payment, amount: refund.amount });
}

/** Returns the refund's id, with what to ask of the gateway when this call is the one to ask. */
async function begin(ctx: StaffContext, paymentId: string, input: RefundInput) {
  const { invoice, payment } = await loadPayment(ctx, paymentId);
  const [earlier] = input.id ? await ctx.tx.select().from(refunds).where(eq(refunds.id, input.id)) : [];
  if (earlier && (earlier.paymentId !== paymentId || compare(earlier.amount, input.amount) !== 0))
    throw idTaken();
  if (earlier) return { id: earlier.id };

  const refusal = whyNotRefund(payment, input.amount);
  if (refusal) throw invalid(refusal, 'amount');
  const gateway = gatewayFor(ctx.services, payment);
  if (payment.method === 'card' && !gateway) {
    throw conflict('no_processor', 'The processor that took this payment is no longer set up on the server.');
  }
  const values = { ...input, paymentId, status: 'pending' as const, at: ctx.now.toISOString() };
  const { id, companyId, amount } = await insertRow(ctx.tx, refunds, values);
  if (payment.providerRef === null) {
    await settleRefund(ctx, id, { status: 'succeeded', reference: null });
    return { id };
  }
  await touchRows(ctx, invoices, eq(invoices.id, invoice.id));
  const idempotencyKey = gatewayKey('refund', companyId, id);
  return {
    id,
    gateway,
    request: {
      companyId,
      amount,
      currency: invoice.currency,
      reference: payment.providerRef,
      idempotencyKey,
    },
  };
}

/** A card is refunded through its gateway. For any other method this records what the owner has paid back. */
export async function refundPayment(stages: Stages<StaffContext>, paymentId: string, input: RefundInput) {
  const { id, gateway, request } = await stages.write((ctx) => begin(ctx, paymentId, input));
  const result = request && (await ask(gateway, (answering) => answering.refund(request)));
  if (result) await stages.write((ctx) => settleRefund(ctx, id, result));

  const { invoice, payment } = await stages.read((ctx) => loadPayment(ctx, paymentId));
  const refund = payment.refunds.find((candidate) => candidate.id === id);
  if (refund?.status === 'failed') throw conflict('refund_failed', `The refund failed. ${refund.note ?? ''}`);
  return invoice;
}
