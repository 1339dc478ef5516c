import { endpoints } from '@crm/contract/areas/invoices';
import { unpaidStatuses } from '@crm/domain/invoices/records';
import { and, inArray } from 'drizzle-orm';
import { defineArea } from '../area';
import { eqIfGiven } from '../db/rows';
import { staffLink } from '../http/staff-links';
import { processorOf, setUpGateways } from '../payments/gateways';
import { payByCard } from '../payments/pay-by-card';
import { recordPayment } from '../payments/record-payment';
import { refundPayment } from '../payments/refund-payment';
import { reversePayment } from '../payments/reverse-payment';
import { setPaymentAccount } from '../payments/set-payment-account';
import { settleStalePayments } from '../payments/settle-stale';
import { listPage } from '../sync/list-page';
import { invoicePdf, PDF_ROUTE, pdfOf, serveInvoicePdfs } from './invoice-pdf';
import { invoiceKind } from './issue-invoice';
import { templates } from './messages';
import { markOverdue, queueReminders, reminderKind, remindNow } from './reminders';
import { loadClientInvoice, loadInvoice } from './rows';
import { invoiceSource } from './source';
import { invoices } from './tables';
import { voidInvoice } from './void-invoice';

export const area = defineArea(endpoints, {
  sources: [invoiceSource],
  pages: serveInvoicePdfs,
  setUp: setUpGateways,
  tasks: [settleStalePayments, markOverdue, queueReminders],
  messageKinds: { [templates.invoice]: invoiceKind, [templates.reminder]: reminderKind },
  handlers: {
    listInvoices(ctx, { query }) {
      const { jobId, clientId, status } = query;
      const where = and(
        eqIfGiven(invoices.jobId, jobId),
        eqIfGiven(invoices.clientId, clientId),
        status && inArray(invoices.status, status === 'unpaid' ? unpaidStatuses : [status]),
      );
      return listPage(ctx, invoiceSource, query, { where, order: { by: invoices.number } });
    },
    getInvoice: (ctx, { params }) => loadInvoice(ctx, params.id),
    getInvoicePdf: { staged: (stages, { params }) => pdfOf(stages, params.id) },
    getInvoicePdfUrl: async (ctx, { params }) => ({
      url: staffLink(ctx, PDF_ROUTE, (await loadInvoice(ctx, params.id)).id),
    }),
    getPortalInvoicePdf: {
      staged: (stages, { params }) => invoicePdf(stages, (ctx) => loadClientInvoice(ctx, params.id)),
    },
    remindInvoice: (ctx, { params }) => remindNow(ctx, params.id),
    voidInvoice: (ctx, { params, body }) => voidInvoice(ctx, params.id, body.outcome),
    recordPayment: (ctx, { params, body }) => recordPayment(ctx, params.id, body),
    reversePayment: (ctx, { params, body }) => reversePayment(ctx, params.id, body.note),
    refundPayment: { staged: (stages, { params, body }) => refundPayment(stages, params.id, body) },
    payByCard: { staged: (stages, { request, params, body }) => payByCard(stages, request, params.id, body) },
    getPaymentAccount: (ctx) => ({ hasProcessor: processorOf(ctx.services) !== undefined }),
    setPaymentAccount: (ctx, { body }) => setPaymentAccount(ctx, body.paymentAccount),
  },
});
