// A card payment takes three steps, so that no transaction waits on the gateway: commit a pending payment,
// charge with its id as the key, then settle. Only the request that made the pending payment ever charges.
import type { CardOutcome, CardPaymentInput } from '@crm/domain/invoices/records';
import { isReceived } from '@crm/domain/invoices/standing';
import { compare, formatMoney } from '@crm/domain/money';
import { and, eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Stages } from '../area';
import type { CompanyContext, PortalContext } from '../context';
import { onlyRow } from '../db/database';
import { limitFailures } from '../http/attempts';
import { conflict, Refusal } from '../http/refusal';
import { sendReceipt } from '../invoices/messages';
import { loadClientInvoice, restate } from '../invoices/rows';
import { invoices, payments } from '../invoices/tables';
import type { PaymentRow } from '../invoices/tables';
import { notifyStaff } from '../messages/notify-staff';
import type { GatewayResult } from '../ports/payment-gateway';
import { companyStages } from '../stages';
import { touchRows } from '../sync/source';
import { ownerIds } from '../team/members';
import { assertPayable, earlierTry } from './assert-payable';
import { ask, cardMode, columnsFor, gatewayFor, gatewayKey } from './gateways';

async function begin(ctx: PortalContext, invoiceId: string, { id, amount, balance }: CardPaymentInput) {
  const invoice = await loadClientInvoice(ctx, invoiceId);
  const attempt = { id, amount, method: 'card' as const };
  const earlier = await earlierTry(ctx, invoiceId, attempt);
  if (earlier) return { payment: earlier, currency: invoice.currency, isNew: false };

  const mode = cardMode(ctx);
  if (!mode) throw conflict('cards_off', `${ctx.company.name} does not take cards on this page.`);
  assertPayable(invoice, attempt);
  if (balance !== undefined && compare(balance, invoice.balance) !== 0) {
    const now = formatMoney(invoice.balance);
    throw conflict('balance_changed', `The balance is now ${now}. Reload the page before you pay.`);
  }
  const pending = await ctx.tx
    .insert(payments)
    .values({ ...attempt, invoiceId, status: 'pending', test: mode === 'test', at: ctx.now.toISOString() })
    .returning();
  await touchRows(ctx, invoices, eq(invoices.id, invoiceId));
  return { payment: onlyRow(pending), currency: invoice.currency, isNew: true };
}

/** Records the gateway's result, unless another request or the scheduler already has. */
export async function settleCharge(
  ctx: CompanyContext,
  id: string,
  result: GatewayResult,
): Promise<PaymentRow> {
  const [payment] = await ctx.tx
    .update(payments)
    .set(columnsFor(result))
    .where(and(eq(payments.id, id), eq(payments.status, 'pending')))
    .returning();
  if (!payment) return onlyRow(await ctx.tx.select().from(payments).where(eq(payments.id, id)));

  const invoice = await restate(ctx, payment.invoiceId);
  if (result.status === 'failed') return payment;
  await sendReceipt(ctx, invoice, payment);
  await notifyStaff(ctx, await ownerIds(ctx), {
    template: 'card_payment',
    about: { kind: 'invoice', id: invoice.id },
    title: `${formatMoney(payment.amount)} paid on invoice ${invoice.number}${payment.test ? ' (test)' : ''}`,
    body: `The client paid by card. The balance is ${formatMoney(invoice.balance)}.`,
  });
  return payment;
}

function outcomeOf(payment: PaymentRow): CardOutcome {
  if (isReceived(payment)) return { status: 'succeeded', reason: null };
  return { status: payment.status === 'pending' ? 'pending' : 'failed', reason: payment.note };
}

async function charge(stages: Stages<PortalContext>, invoiceId: string, input: CardPaymentInput) {
  const { payment, currency, isNew } = await stages.write((ctx) => begin(ctx, invoiceId, input));
  if (payment.status !== 'pending') return outcomeOf(payment);

  const { companyId, id, amount } = payment;
  const idempotencyKey = gatewayKey('charge', companyId, id);
  const request = { companyId, invoiceId, amount, currency, idempotencyKey, cardToken: input.cardToken };
  const result = await ask(gatewayFor(stages.services, payment), (gateway) =>
    isNew ? gateway.charge(request) : gateway.lookUp(idempotencyKey),
  );
  if (!result) return outcomeOf(payment);
  // As the company, since the link may have been revoked while the card was charged.
  return outcomeOf(
    await companyStages(stages.services, companyId).write((ctx) => settleCharge(ctx, id, result)),
  );
}

export async function payByCard(
  stages: Stages<PortalContext>,
  request: FastifyRequest,
  invoiceId: string,
  input: CardPaymentInput,
): Promise<CardOutcome> {
  // Only declines count against the limit: a mistyped amount never reached a card.
  const attempt = () =>
    charge(stages, invoiceId, input).catch((error: unknown) => {
      if (error instanceof Refusal) return error;
      throw error;
    });
  const outcome = await limitFailures('card', request, attempt, ({ status }) => status === 'failed');
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
