import { dayIn } from '../calendar';
import type { Day } from '../calendar';
import { invoiceStatusLabel } from '../invoices/labels';
import type { Invoice } from '../invoices/records';
import { isReceived, refundedOf, standingOf } from '../invoices/standing';
import { sum } from '../money';

/** An invoice's figures for the books. Unlike its own, they leave out Test mode's payments, in which no money moved. */
export function invoiceFigures(invoice: Invoice, today: Day, zone: string) {
  const real = invoice.payments.filter((payment) => isReceived(payment) && !payment.test);
  const { paid, balance, status } = standingOf(invoice, real, today);
  const payments = real.map((payment) => ({
    id: payment.id,
    date: dayIn(payment.at, zone),
    method: payment.method,
    amount: payment.amount,
    refunded: refundedOf(payment),
  }));
  const paidOn = payments.map(({ date }) => date).sort();
  return {
    credits: sum(invoice.credits.map(({ total }) => total)),
    paid,
    lastPaidOn: paidOn.at(-1) ?? null,
    refunded: sum(payments.map(({ refunded }) => refunded)),
    balance,
    status: invoiceStatusLabel({ status, paid, payments: real }),
    payments,
  };
}
