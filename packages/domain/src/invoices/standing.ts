// Where an invoice stands, and what may be done to it. Each check returns its refusal, or null.
import type { Day } from '../calendar';
import { compare, formatMoney, isPositive, subtract, sum, ZERO } from '../money';
import type { Decimal } from '../money';
import { isUnpaid, receivedStatuses } from './records';
import type { Invoice, InvoiceStatus, Payment } from './records';

const MINIMUM_CARD_PAYMENT: Decimal = '1.00';

export const CARD_IN_PROGRESS = 'A card payment is going through. Try again in a moment.';

type PaymentAmount = Pick<Payment, 'amount' | 'status'>;
type Payable = Pick<Invoice, 'status' | 'balance'> & { payments: readonly PaymentAmount[] };

export const isReceived = ({ status }: Pick<Payment, 'status'>): boolean =>
  receivedStatuses.some((received) => received === status);

export const hasPendingPayment = ({ payments }: Pick<Payable, 'payments'>): boolean =>
  payments.some(({ status }) => status === 'pending');

const totalOf = (entries: readonly { amount: Decimal }[]) => sum(entries.map(({ amount }) => amount));

export function standingOf(
  invoice: Pick<Invoice, 'total' | 'credits' | 'dueDate' | 'voidOutcome'>,
  payments: readonly PaymentAmount[],
  today: Day,
): { paid: Decimal; balance: Decimal; status: InvoiceStatus } {
  const paid = totalOf(payments.filter(isReceived));
  if (invoice.voidOutcome) return { paid, balance: ZERO, status: 'void' };
  const balance = subtract(sum([invoice.total, ...invoice.credits.map(({ total }) => total)]), paid);
  if (!isPositive(balance)) return { paid, balance, status: 'paid' };
  if (today > invoice.dueDate) return { paid, balance, status: 'overdue' };
  return { paid, balance, status: isPositive(paid) ? 'partially_paid' : 'sent' };
}

export function whyNotPayable(invoice: Pick<Invoice, 'status'>): string | null {
  if (invoice.status === 'void') return 'This invoice is void, so there is nothing to pay.';
  return invoice.status === 'paid' ? 'This invoice is already paid.' : null;
}

export function whyNotAmount(amount: Decimal, balance: Decimal, method: Payment['method']): string | null {
  if (method === 'card' && compare(amount, MINIMUM_CARD_PAYMENT) < 0) {
    return `A card payment must be at least ${formatMoney(MINIMUM_CARD_PAYMENT)}.`;
  }
  return compare(amount, balance) > 0 ? `Enter at most the balance of ${formatMoney(balance)}.` : null;
}

/** A card payment that is going through holds back its share of the balance, and any other card. */
export function whyNotYet(invoice: Payable, amount: Decimal, method: Payment['method']): string | null {
  if (!hasPendingPayment(invoice)) return null;
  const held = totalOf(invoice.payments.filter(({ status }) => status === 'pending'));
  return method === 'card' || compare(sum([held, amount]), invoice.balance) > 0 ? CARD_IN_PROGRESS : null;
}

export function whyNotVoid(invoice: Payable): string | null {
  if (invoice.status === 'void') return 'This invoice is already void.';
  if (invoice.payments.some(isReceived)) return 'An invoice with a payment on it cannot be voided.';
  return hasPendingPayment(invoice) ? CARD_IN_PROGRESS : null;
}

/** Refunds that are still going through count, so that two cannot together exceed the payment. */
export function refundable(payment: Pick<Payment, 'amount' | 'status' | 'refunds'>): Decimal {
  if (!isReceived(payment)) return ZERO;
  return subtract(payment.amount, totalOf(payment.refunds.filter(({ status }) => status !== 'failed')));
}

export const refundedOf = ({ refunds }: Pick<Payment, 'refunds'>): Decimal =>
  totalOf(refunds.filter(({ status }) => status === 'succeeded'));

export function whyNotRefund(payment: Payment, amount: Decimal): string | null {
  const left = refundable(payment);
  if (!isPositive(left)) return 'Nothing is left of this payment to refund.';
  return compare(amount, left) > 0 ? `Refund at most ${formatMoney(left)}.` : null;
}

export function whyNotReverse(payment: Payment): string | null {
  if (payment.method === 'card') return 'A card payment can be refunded, but not reversed.';
  if (!isReceived(payment)) return 'This payment is already reversed.';
  return isPositive(refundedOf(payment)) ? 'A payment with a refund on it cannot be reversed.' : null;
}

/** An unpaid invoice is overdue from the day after its due date, whether or not it has been marked so yet. */
export const statusOn = (
  { status, dueDate }: Pick<Invoice, 'status' | 'dueDate'>,
  today: Day,
): InvoiceStatus => (isUnpaid(status) && today > dueDate ? 'overdue' : status);
