import * as z from 'zod';
import { taxShare } from '../estimates/content';
import * as f from '../fields';
import { currencies } from '../money';
import { billLine } from './amounts';

/** An invoice is issued in the transaction that makes it, so none is ever a draft. */
export const invoiceStatuses = ['sent', 'partially_paid', 'paid', 'overdue', 'void'] as const;
export type InvoiceStatus = (typeof invoiceStatuses)[number];

export const unpaidStatuses = ['sent', 'partially_paid', 'overdue'] as const satisfies InvoiceStatus[];
export const isUnpaid = (status: InvoiceStatus): boolean => unpaidStatuses.some((open) => open === status);

export const recordedMethods = ['cash', 'check', 'transfer'] as const;
export const paymentMethods = ['card', ...recordedMethods] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

/** "refunded" is refunded in full; "reversed" is a payment that turned out never to have been made. */
export const paymentStatuses = ['pending', 'succeeded', 'failed', 'refunded', 'reversed'] as const;
export type PaymentStatus = (typeof paymentStatuses)[number];

/** The money arrived. A refund does not undo that, so it does not reopen the invoice. */
export const receivedStatuses = ['succeeded', 'refunded'] as const satisfies PaymentStatus[];

const refundStatuses = ['pending', 'succeeded', 'failed'] as const;

export const voidOutcomes = ['bill_again', 'write_off'] as const;
export type VoidOutcome = (typeof voidOutcomes)[number];

export const refund = z.object({
  id: f.out.text,
  amount: f.out.text,
  status: z.enum(refundStatuses),
  /** The owner's note, or why it failed. */
  note: f.out.maybeText,
  at: f.out.text,
});
export type Refund = z.infer<typeof refund>;

export const payment = z.object({
  id: f.out.text,
  invoiceId: f.out.text,
  amount: f.out.text,
  method: z.enum(paymentMethods),
  status: z.enum(paymentStatuses),
  /** Made in Test mode: no money moved. */
  test: z.boolean(),
  providerRef: f.out.maybeText,
  /** A check number, or why the payment failed or was reversed. */
  note: f.out.maybeText,
  at: f.out.text,
  refunds: z.array(refund),
});
export type Payment = z.infer<typeof payment>;

export const invoice = z.object({
  ...f.recordFields,
  jobId: f.out.text,
  clientId: f.out.text,
  milestoneId: f.out.text,
  number: z.int(),
  /** The name of its milestone or change order. */
  title: f.out.text,
  lines: f.stored(z.array(billLine)),
  subtotal: f.out.text,
  taxes: f.stored(z.array(taxShare)),
  tax: f.out.text,
  total: f.out.text,
  /** Negative change orders approved after it was issued. Their amounts are negative. */
  credits: f.stored(z.array(billLine)),
  paid: f.out.text,
  balance: f.out.text,
  currency: z.enum(currencies),
  issueDate: f.out.text,
  dueDate: f.out.text,
  status: z.enum(invoiceStatuses),
  voidOutcome: z.enum(voidOutcomes).nullable(),
  remindersSent: z.int(),
  accountingId: f.out.maybeText,
  payments: z.array(payment),
});
export type Invoice = z.infer<typeof invoice>;

export const paymentInput = z.object({
  /** The same id records once. */
  id: f.id.optional(),
  amount: f.positiveAmount,
  method: z.enum(recordedMethods, 'Choose cash, check or transfer'),
  /** The day on which it was received; today when left out. */
  receivedOn: f.day.nullish(),
  note: f.clearable(f.shortText),
});

export const refundInput = z.object({
  /** The same id refunds once. */
  id: f.id.optional(),
  amount: f.positiveAmount,
  note: f.clearable(f.shortText),
});

export const cardPaymentInput = z.object({
  /** Made by the page for each attempt; the same id charges once. */
  id: f.id,
  amount: f.positiveAmount,
  /** The balance that the page showed. When given, a page that is out of date is refused. */
  balance: f.amount.optional(),
  cardToken: f.text(2000).min(1, 'Enter your card’s details'),
});
export type CardPaymentInput = z.infer<typeof cardPaymentInput>;

/** "pending" means that the gateway has not answered; asking again with the same id charges nothing. */
export const cardOutcome = z.object({
  status: z.enum(['succeeded', 'failed', 'pending']),
  reason: f.out.maybeText,
});
export type CardOutcome = z.infer<typeof cardOutcome>;
