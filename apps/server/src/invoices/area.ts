import { endpoints } from '@crm/contract/areas/invoices';
import { unpaidStatuses } from '@crm/domain/invoices/records';
import { and, eq, inArray } from 'drizzle-orm';
import { defineArea } from '../area';
import { listPage } from '../sync/list-page';
import { loadInvoice } from './rows';
import { invoiceSource } from './source';
import { invoices } from './tables';

export const area = defineArea(endpoints, {
  sources: [invoiceSource],
  handlers: {
    listInvoices(ctx, { query }) {
      const { jobId, clientId, status } = query;
      const where = and(
        jobId ? eq(invoices.jobId, jobId) : undefined,
        clientId ? eq(invoices.clientId, clientId) : undefined,
        status && inArray(invoices.status, status === 'unpaid' ? unpaidStatuses : [status]),
      );
      return listPage(ctx, invoiceSource, query, { where, order: { by: invoices.number } });
    },
    getInvoice: (ctx, { params }) => loadInvoice(ctx, params.id),
  },
});
