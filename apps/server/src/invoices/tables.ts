import type { TaxShare } from '@crm/domain/estimates/schedule';
import type { BillLine } from '@crm/domain/invoices/amounts';
import type {
  InvoiceStatus,
  PaymentMethod,
  PaymentStatus,
  Refund,
  VoidOutcome,
} from '@crm/domain/invoices/records';
import { ZERO } from '@crm/domain/money';
import type { Currency } from '@crm/domain/money';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { belongsTo, companyColumns, companyKey, instant, syncedColumns, syncedKeys } from '../db/columns';
import { jobs } from '../jobs/tables';
import { clients } from '../people/tables';

const isPending = sql`status = 'pending'`;

export const invoices = pgTable(
  'invoices',
  {
    ...syncedColumns(),
    jobId: uuid().notNull(),
    clientId: uuid().notNull(),
    milestoneId: uuid().notNull(),
    number: integer().notNull(),
    title: text().notNull(),
    lines: jsonb().$type<BillLine[]>().notNull(),
    subtotal: numeric().notNull(),
    taxes: jsonb().$type<TaxShare[]>().notNull(),
    tax: numeric().notNull(),
    total: numeric().notNull(),
    credits: jsonb().$type<BillLine[]>().notNull().default([]),
    currency: text().$type<Currency>().notNull(),
    issueDate: date().notNull(),
    dueDate: date().notNull(),
    voidOutcome: text().$type<VoidOutcome>(),
    // These three follow from the rest and from the payments; `restate` keeps them so.
    paid: numeric().notNull().default(ZERO),
    balance: numeric().notNull(),
    status: text().$type<InvoiceStatus>().notNull().default('sent'),
    remindersSent: integer().notNull().default(0),
    /** The last automatic reminder, in days from the due date. */
    reminderStep: integer(),
    accountingId: text(),
  },
  (table) => [
    ...syncedKeys(table),
    unique().on(table.companyId, table.number),
    uniqueIndex('invoices_one_per_milestone')
      .on(table.companyId, table.jobId, table.milestoneId)
      .where(sql`status <> 'void'`),
    index().on(table.companyId, table.jobId),
    // With the amount, here and on payments, so that the dashboard's sums read only the index.
    index().on(table.companyId, table.status, table.dueDate, table.balance),
    belongsTo('invoices_job', table, table.jobId, jobs),
    belongsTo('invoices_client', table, table.clientId, clients),
  ],
);

export const payments = pgTable(
  'payments',
  {
    ...companyColumns(),
    invoiceId: uuid().notNull(),
    amount: numeric().notNull(),
    method: text().$type<PaymentMethod>().notNull(),
    status: text().$type<PaymentStatus>().notNull(),
    test: boolean().notNull().default(false),
    providerRef: text(),
    note: text(),
    at: instant().notNull(),
  },
  (table) => [
    companyKey(table),
    index().on(table.companyId, table.invoiceId),
    index().on(table.companyId, table.at, table.status, table.amount),
    uniqueIndex('payments_one_pending').on(table.companyId, table.invoiceId).where(isPending),
    belongsTo('payments_invoice', table, table.invoiceId, invoices),
  ],
);

export const refunds = pgTable(
  'refunds',
  {
    ...companyColumns(),
    paymentId: uuid().notNull(),
    amount: numeric().notNull(),
    /** How much of it paid back what the job owed to the client. */
    repaid: numeric().notNull().default(ZERO),
    status: text().$type<Refund['status']>().notNull(),
    providerRef: text(),
    note: text(),
    at: instant().notNull(),
  },
  (table) => [
    companyKey(table),
    index().on(table.companyId, table.paymentId),
    index().on(table.companyId, table.at),
    belongsTo('refunds_payment', table, table.paymentId, payments),
  ],
);

export type InvoiceRow = typeof invoices.$inferSelect;
export type PaymentRow = typeof payments.$inferSelect;
