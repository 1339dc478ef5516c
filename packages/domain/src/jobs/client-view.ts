// All that a client may see of a job. A field that is not copied here cannot reach the portal or an invoice's PDF.
import { dayIn, formatDay } from '../calendar';
import type { Day } from '../calendar';
import { changeOrderName } from '../change-orders/records';
import type { ChangeOrderStatus, PricedChangeOrder } from '../change-orders/records';
import type { JobDocument } from '../documents/records';
import type { PriceDisplay } from '../estimates/content';
import { lineAmount } from '../estimates/pricing';
import { invoiceStatusLabel, paymentLabel, statementOf } from '../invoices/labels';
import type { StatementRow } from '../invoices/labels';
import type { Invoice, Payment } from '../invoices/records';
import { hasPendingPayment, isReceived, statusOn } from '../invoices/standing';
import { isPositive, negate } from '../money';
import type { Decimal } from '../money';
import type { JobPhoto } from '../photos/records';
import { amountsOf, isUnbilled } from './milestones';
import type { JobStatus, OfficeJob } from './records';

export interface ClientInvoice extends Pick<
  Invoice,
  'id' | 'number' | 'title' | 'status' | 'issueDate' | 'dueDate' | 'currency' | 'total' | 'balance'
> {
  statusLabel: string;
  lines: StatementRow[];
  statement: StatementRow[];
  /** Money that arrived, and with a negative amount money that went back. */
  movements: (StatementRow & { at: string })[];
  cardInProgress: boolean;
}

function movementsOf(payment: Payment): ClientInvoice['movements'] {
  const refunds = payment.refunds.filter(({ status }) => status === 'succeeded');
  return [
    { label: paymentLabel(payment), amount: payment.amount, at: payment.at },
    ...refunds.map(({ amount, at }) => ({
      label: payment.test ? 'Refund (test)' : 'Refund',
      amount: negate(amount),
      at,
    })),
  ];
}

export function clientInvoice(invoice: Invoice, today: Day): ClientInvoice {
  const { id, number, title, issueDate, dueDate, currency, total, balance } = invoice;
  const status = statusOn(invoice, today);
  return {
    ...{ id, number, title, status, issueDate, dueDate, currency, total, balance },
    statusLabel: invoiceStatusLabel({ ...invoice, status }),
    lines: invoice.lines.map(({ name, subtotal }) => ({ label: name, amount: subtotal })),
    statement: statementOf(invoice),
    movements: invoice.payments.filter(isReceived).flatMap(movementsOf),
    cardInProgress: hasPendingPayment(invoice),
  };
}

export interface ClientChangeOrder extends Pick<
  PricedChangeOrder,
  'id' | 'description' | 'daysAdded' | 'amount' | 'taxes' | 'total' | 'sentAt' | 'decidedAt'
> {
  name: string;
  status: ChangeOrderStatus;
  /** `amount` is absent unless the contract shows every line's price. */
  lines: { name: string; description: string | null; qty: Decimal; unit: string | null; amount?: Decimal }[];
}

export function clientChangeOrder(order: PricedChangeOrder, priceDisplay: PriceDisplay): ClientChangeOrder {
  const { id, status, description, daysAdded, amount, taxes, total, sentAt, decidedAt } = order;
  const lines = order.lines.map((line) => ({
    name: line.name,
    description: line.description ?? null,
    qty: line.qty,
    unit: line.unit ?? null,
    ...(priceDisplay === 'lines' && { amount: lineAmount(line) }),
  }));
  return {
    id,
    name: changeOrderName(order),
    status,
    description,
    daysAdded,
    amount,
    taxes,
    total,
    sentAt,
    decidedAt,
    lines,
  };
}

export function stillToBill({
  status,
  milestones,
}: Pick<OfficeJob, 'status' | 'milestones'>): StatementRow[] {
  if (status === 'cancelled') return [];
  return milestones
    .filter(isUnbilled)
    .map((milestone) => ({ label: milestone.name, amount: amountsOf(milestone).total }))
    .filter(({ amount }) => isPositive(amount));
}

export interface TimelineEntry {
  at: string;
  text: string;
}

/** Its addresses are paths on the server, which answer only while the photo is visible. */
export interface ClientJobPhoto extends Pick<JobPhoto, 'id' | 'phase' | 'takenAt'> {
  url: string;
  thumbnailUrl: string;
}

export interface ClientJobDocument extends Pick<JobDocument, 'id' | 'name' | 'mime' | 'createdAt'> {
  url: string;
}

export interface WaysToPay {
  /** `formUrl` is the processor's page that takes the card. */
  card: { mode: 'test' } | { mode: 'live'; formUrl: string } | null;
  instructions: string | null;
  payLink: string | null;
}

export interface JobView {
  title: string;
  address: string | null;
  status: JobStatus;
  daysAdded: number;
  /** Before tax, with approved change orders. */
  contractValue: Decimal;
  owedToClient: Decimal;
  /** Newest first. */
  timeline: TimelineEntry[];
  /** Only those marked visible, in the order they were taken. */
  photos: ClientJobPhoto[];
  /** Only those marked visible, newest first. */
  documents: ClientJobDocument[];
  changeOrders: ClientChangeOrder[];
  invoices: ClientInvoice[];
  stillToBill: StatementRow[];
  waysToPay: WaysToPay;
  rating: { stars: number; reviewUrl: string | null } | null;
}

export const datedMovements = ({ movements }: ClientInvoice, zone: string): StatementRow[] =>
  movements.map(({ label, amount, at }) => ({ label: `${label}, ${formatDay(dayIn(at, zone))}`, amount }));
