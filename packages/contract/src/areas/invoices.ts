import * as f from '@crm/domain/fields';
import { invoice, invoiceStatuses } from '@crm/domain/invoices/records';
import * as z from 'zod';
import { defineCollections, defineEndpoints, pageOf, pageQuery } from '../endpoint';

export const collections = defineCollections({ invoices: { permission: 'invoices', record: invoice } });

const read = { method: 'GET', access: 'invoices' } as const;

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
});
