// Our records as accounting sees them.
import { dayIn } from '@crm/domain/calendar';
import { invoiceStatusLabel } from '@crm/domain/invoices/labels';
import { isReceived, refundedOf, standingOf } from '@crm/domain/invoices/standing';
import { jobStatusLabels } from '@crm/domain/jobs/records';
import { sum } from '@crm/domain/money';
import { eq, sql } from 'drizzle-orm';
import type { CompanyContext } from '../context';
import { expenses } from '../expenses/tables';
import { loadInvoices } from '../invoices/rows';
import type { LoadedInvoice } from '../invoices/rows';
import { jobs } from '../jobs/tables';
import { clients } from '../people/tables';
import type { PushedRecord } from '../ports/accounting-sync';

export function loadCustomers({ tx }: CompanyContext): Promise<PushedRecord[]> {
  const { id, accountingId, name, email, phone, addresses } = clients;
  return tx
    .select({ id, accountingId, name, email, phone, address: sql<string | null>`${addresses}[1]` })
    .from(clients)
    .orderBy(name, id);
}

export async function loadJobs({ tx, company: { currency } }: CompanyContext): Promise<PushedRecord[]> {
  const { id, accountingId, title, address, status, contractValue } = jobs;
  const rows = await tx
    .select({
      job: { id, accountingId, title, address, status, contractValue },
      customer: clients.name,
      customerAccountingId: clients.accountingId,
    })
    .from(jobs)
    .innerJoin(clients, eq(clients.id, jobs.clientId))
    .orderBy(jobs.createdAt, id);
  return rows.map(({ job, customer, ...details }) => ({
    ...job,
    customer,
    status: jobStatusLabels[job.status],
    currency,
    details,
  }));
}

/** By job id: how an invoice or an expense names its job and customer. */
async function loadParents(ctx: CompanyContext) {
  const parents = (await loadJobs(ctx)).map(({ id, accountingId, title, customer, details }) => {
    const ids = {
      customerAccountingId: details?.customerAccountingId ?? null,
      jobAccountingId: accountingId,
    };
    return [id, { job: title, customer, details: ids }] as const;
  });
  return new Map(parents);
}

function invoiceRecord(ctx: CompanyContext, invoice: LoadedInvoice, parent: Omit<PushedRecord, 'id'> = {}) {
  const { id, accountingId, dueDate, currency, subtotal, tax, total, lines, taxes } = invoice;
  // The stored balance and status count Test mode's payments, in which no money moved.
  const real = invoice.payments.filter((payment) => isReceived(payment) && !payment.test);
  const { paid, balance, status } = standingOf(invoice, real, ctx.today);
  const payments = real.map((payment) => ({
    id: payment.id,
    date: dayIn(payment.at, ctx.company.timezone),
    method: payment.method,
    amount: payment.amount,
    refunded: refundedOf(payment),
  }));
  return {
    ...parent,
    id,
    accountingId,
    number: String(invoice.number),
    description: invoice.title,
    date: invoice.issueDate,
    dueDate,
    currency,
    subtotal,
    tax,
    total,
    credits: sum(invoice.credits.map((credit) => credit.total)),
    paid,
    lastPaidOn:
      payments
        .map(({ date }) => date)
        .sort()
        .at(-1) ?? null,
    refunded: sum(payments.map(({ refunded }) => refunded)),
    balance,
    status: invoiceStatusLabel({ status, paid, payments: real }),
    details: { customerAccountingId: null, ...parent.details, lines, taxes, payments },
  };
}

export async function loadInvoiceRecords(ctx: CompanyContext): Promise<PushedRecord[]> {
  const invoices = await loadInvoices(ctx, undefined);
  const parents = await loadParents(ctx);
  return invoices.map((invoice) => invoiceRecord(ctx, invoice, parents.get(invoice.jobId)));
}

export async function loadExpenses(ctx: CompanyContext): Promise<PushedRecord[]> {
  const { id, accountingId, jobId, date, vendor, category, amount } = expenses;
  const rows = await ctx.tx
    .select({ id, accountingId, jobId, date, vendor, category, amount })
    .from(expenses)
    .orderBy(date, id);
  const parents = await loadParents(ctx);
  return rows.map((row) => ({ ...row, ...parents.get(row.jobId), currency: ctx.company.currency }));
}
