import { taxLabel } from '../estimates/tax-label';
import { isPositive, negate } from '../money';
import type { Decimal } from '../money';
import type { Invoice, InvoiceStatus, Payment, PaymentMethod, PaymentStatus } from './records';
import { isReceived } from './standing';

export const TEST_MODE_NOTICE = 'Test mode is on: no money moves.';

const statusLabels: Record<InvoiceStatus, string> = {
  sent: 'Sent',
  partially_paid: 'Partly paid',
  paid: 'Paid',
  overdue: 'Overdue',
  void: 'Void',
};

type Labelled = Pick<Invoice, 'status' | 'paid'> & { payments: readonly Pick<Payment, 'status' | 'test'>[] };

export function invoiceStatusLabel({ status, paid, payments }: Labelled): string {
  if (status === 'paid' && !isPositive(paid)) return 'Credited';
  const paidInTest = status !== 'overdue' && payments.some((entry) => entry.test && isReceived(entry));
  return paidInTest ? `${statusLabels[status]} (test)` : statusLabels[status];
}

export const methodLabels: Record<PaymentMethod, string> = {
  card: 'Card',
  cash: 'Cash',
  check: 'Check',
  transfer: 'Transfer',
};

export const paymentLabel = ({ method, test }: Pick<Payment, 'method' | 'test'>): string =>
  test ? `${methodLabels[method]} (test)` : methodLabels[method];

export const paymentStatusLabels: Record<PaymentStatus, string> = {
  pending: 'Going through',
  succeeded: 'Received',
  failed: 'Failed',
  refunded: 'Refunded',
  reversed: 'Reversed',
};

export interface StatementRow {
  label: string;
  amount: Decimal;
}

/** The rows between an invoice's lines and its balance, as the app, the portal and the PDF show them. */
export function statementOf(
  invoice: Pick<Invoice, 'subtotal' | 'taxes' | 'total' | 'currency' | 'credits' | 'paid'>,
): StatementRow[] {
  const { subtotal, taxes, total, currency, credits, paid } = invoice;
  return [
    { label: 'Subtotal', amount: subtotal },
    ...taxes.map((tax) => ({ label: taxLabel(tax), amount: tax.amount })),
    { label: `Total (${currency})`, amount: total },
    ...credits.map((credit) => ({ label: `Credit: ${credit.name}`, amount: credit.total })),
    ...(isPositive(paid) ? [{ label: 'Paid', amount: negate(paid) }] : []),
  ];
}
