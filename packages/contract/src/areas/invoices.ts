import * as f from '@crm/domain/fields';
import {
  cardOutcome,
  cardPaymentInput,
  invoice,
  invoiceStatuses,
  paymentInput,
  refundInput,
  voidOutcomes,
} from '@crm/domain/invoices/records';
import { company } from '@crm/domain/company/records';
import { notification } from '@crm/domain/messages/records';
import * as z from 'zod';
import { defineCollections, defineEndpoints, link, pageOf, pageQuery } from '../endpoint';

export const collections = defineCollections({ invoices: { permission: 'invoices', record: invoice } });

const read = { method: 'GET', access: 'invoices' } as const;
const action = { method: 'POST', access: 'invoices', write: 'online', output: invoice } as const;

export const endpoints = defineEndpoints({
  listInvoices: {
    ...read,
    path: '/invoices',
    summary: 'List invoices in order of number',
    query: pageQuery.extend({
      jobId: f.id.optional(),
      clientId: f.id.optional(),
      status: z.enum([...invoiceStatuses, 'unpaid']).optional(),
    }),
    output: pageOf(invoice),
  },
  getInvoice: { ...read, path: '/invoices/:id', summary: 'Read an invoice', output: invoice },
  getInvoicePdf: { ...read, path: '/invoices/:id/pdf', summary: 'The PDF', output: 'file' },
  getInvoicePdfUrl: {
    ...read,
    path: '/invoices/:id/pdf-url',
    summary: 'A signed, short-lived link to the PDF',
    output: link,
  },
  getPortalInvoicePdf: {
    method: 'GET',
    path: '/portal/:token/invoices/:id/pdf',
    summary: 'The PDF of one of the job’s invoices',
    access: 'portal',
    output: 'file',
  },
  remindInvoice: {
    ...action,
    path: '/invoices/:id/remind',
    summary: 'Send a payment reminder now',
    output: notification,
  },
  voidInvoice: {
    ...action,
    path: '/invoices/:id/void',
    summary: 'Void an invoice on which nothing is paid',
    body: z.object({ outcome: z.enum(voidOutcomes, 'Choose bill_again or write_off') }),
  },
  recordPayment: {
    ...action,
    path: '/invoices/:id/payments',
    summary: 'Record cash, a check or a transfer',
    body: paymentInput,
  },
  reversePayment: {
    ...action,
    path: '/payments/:id/reverse',
    summary: 'Reverse a recorded payment, which reopens its invoice',
    body: z.object({ note: f.clearable(f.shortText) }),
  },
  refundPayment: {
    ...action,
    access: 'refunds',
    path: '/payments/:id/refunds',
    summary: 'Refund a payment in whole or in part; its invoice stays paid',
    body: refundInput,
  },
  payByCard: {
    method: 'POST',
    path: '/portal/:token/invoices/:id/pay',
    summary: 'Pay an invoice by card; a decline is an answer, not an error',
    access: 'portal',
    write: 'online',
    body: cardPaymentInput,
    output: cardOutcome,
  },
  getPaymentAccount: {
    method: 'GET',
    path: '/payment-account',
    summary: 'Whether this server has a card processor to connect',
    access: 'billing',
    output: z.object({ hasProcessor: z.boolean() }),
  },
  setPaymentAccount: {
    method: 'PUT',
    path: '/payment-account',
    summary: 'Connect Test mode or the processor, or disconnect; leaving Test mode reverses its payments',
    access: 'billing',
    write: 'online',
    body: company.pick({ paymentAccount: true }),
    output: company,
  },
});
