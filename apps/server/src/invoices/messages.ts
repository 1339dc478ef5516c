// What clients are told about invoices, payments and refunds.
import { formatDay } from '@crm/domain/calendar';
import { paymentLabel } from '@crm/domain/invoices/labels';
import type { Payment } from '@crm/domain/invoices/records';
import { formatMoney, isPositive } from '@crm/domain/money';
import type { Decimal } from '@crm/domain/money';
import type { CompanyContext } from '../context';
import { jobContact } from '../jobs/rows';
import type { JobContact } from '../jobs/rows';
import type { MessageContent } from '../messages/content';
import { messageClient } from '../messages/queue';
import type { InvoiceRow } from './tables';

export const templates = {
  invoice: 'invoice',
  reminder: 'payment_reminder',
  receipt: 'receipt',
  refund: 'refund',
} as const;

type Wording = (ctx: CompanyContext, invoice: InvoiceRow, contact: JobContact) => MessageContent;

const money = (amount: Decimal, { currency }: InvoiceRow) => `${formatMoney(amount)} ${currency}`;

function whenDue({ today }: CompanyContext, { dueDate }: InvoiceRow): string {
  if (dueDate === today) return 'is due today';
  return `${dueDate < today ? 'was' : 'is'} due on ${formatDay(dueDate)}`;
}

const askForPayment =
  (subject: (number: number, company: string) => string): Wording =>
  (ctx, invoice, { job, client, action }) => {
    const { number, title, balance, dueDate } = invoice;
    const short = `${money(balance, invoice)} on invoice ${number} ${whenDue(ctx, invoice)}.`;
    return {
      subject: subject(number, ctx.company.name),
      paragraphs: [`Hello ${client.name},`, `${short} It is for “${job.title}”.`],
      facts: [
        ['Invoice', `${number}, ${title}`],
        ['Balance', money(balance, invoice)],
        ['Due', formatDay(dueDate)],
      ],
      short,
      action: action('View and pay', 'invoices'),
    };
  };

export const invoiceWording = askForPayment((number, company) => `Invoice ${number} from ${company}`);
export const reminderWording = askForPayment(
  (number, company) => `Reminder: invoice ${number} from ${company}`,
);

/** Null when the client has neither an email address nor a phone number. */
export async function tellClient(
  ctx: CompanyContext,
  invoice: InvoiceRow,
  { template, wording, step }: { template: string; wording: Wording; step?: string },
) {
  const contact = await jobContact(ctx, invoice.jobId);
  const content = wording(ctx, invoice, contact);
  return messageClient(ctx, contact.client, {
    template,
    step,
    content,
    about: { kind: 'invoice', id: invoice.id },
  });
}

export const sendInvoice = (ctx: CompanyContext, invoice: InvoiceRow) =>
  tellClient(ctx, invoice, { template: templates.invoice, wording: invoiceWording });

type Movement = Pick<Payment, 'amount' | 'method' | 'test'>;

const confirm =
  (heading: string, sentence: string, movement: Movement): Wording =>
  ({ company }, invoice, { client, action }) => {
    const short = movement.test ? `${sentence} This was a test: no money moved.` : sentence;
    return {
      subject: `${heading} for invoice ${invoice.number} from ${company.name}${movement.test ? ' (test)' : ''}`,
      paragraphs: [`Hello ${client.name},`, short],
      facts: [
        ['Amount', money(movement.amount, invoice)],
        ['Method', paymentLabel(movement)],
        ['Balance', isPositive(invoice.balance) ? money(invoice.balance, invoice) : 'Paid in full'],
      ],
      short,
      action: action('View the invoice', 'invoices'),
    };
  };

export function sendReceipt(ctx: CompanyContext, invoice: InvoiceRow, payment: Movement) {
  const sentence = `Thank you. We received ${money(payment.amount, invoice)} for invoice ${invoice.number}.`;
  return tellClient(ctx, invoice, {
    template: templates.receipt,
    wording: confirm('Receipt', sentence, payment),
  });
}

export function sendRefundNotice(ctx: CompanyContext, invoice: InvoiceRow, refund: Movement) {
  const sentence = `We refunded ${money(refund.amount, invoice)} of your payment for invoice ${invoice.number}.`;
  return tellClient(ctx, invoice, {
    template: templates.refund,
    wording: confirm('Refund', sentence, refund),
  });
}
