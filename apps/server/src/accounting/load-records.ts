// Our records as accounting sees them.
import { invoiceFigures } from '@crm/domain/accounting/invoice-figures';
import { jobStatusLabels } from '@crm/domain/jobs/records';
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
  const { payments, ...figures } = invoiceFigures(invoice, ctx.today, ctx.company.timezone);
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
    ...figures,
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
