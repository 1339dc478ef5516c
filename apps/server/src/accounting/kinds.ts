// What differs between the four kinds of record: how ours are read, and which use case a pull goes through.
import type { Values } from '@crm/domain/accounting/columns';
import type { Entity } from '@crm/domain/accounting/records';
import { formatDay } from '@crm/domain/calendar';
import { expenseInput } from '@crm/domain/expenses/records';
import { jobInput } from '@crm/domain/jobs/records';
import { formatMoney } from '@crm/domain/money';
import { clientInput } from '@crm/domain/people/clients';
import type { StaffContext } from '../context';
import { saveExpense } from '../expenses/save-expense';
import { expenseSource } from '../expenses/source';
import { invalid, parseInput } from '../http/refusal';
import { invoiceSource } from '../invoices/source';
import { jobById } from '../jobs/rows';
import { jobSource } from '../jobs/source';
import { updateJob } from '../jobs/update-job';
import { saveClient } from '../people/save-client';
import { clientSource } from '../people/sources';
import type { PushedRecord } from '../ports/accounting-sync';
import { getRow } from '../sync/source';
import { loadCustomers, loadExpenses, loadInvoiceRecords, loadJobs } from './load-records';

interface Kind {
  source: typeof clientSource | typeof jobSource | typeof invoiceSource | typeof expenseSource;
  load(ctx: StaffContext): Promise<PushedRecord[]>;
  nameOf(values: Values): string;
  /** Resolves to the values that it filled in itself. Both of these throw a Refusal. */
  create(ctx: StaffContext, id: string, values: Values): Promise<Values>;
  update?(ctx: StaffContext, id: string, changes: Values): Promise<unknown>;
}

const joined = (...parts: (string | null | undefined)[]) => parts.filter(Boolean).join(', ');

export const kinds: Record<Entity, Kind> = {
  customers: {
    source: clientSource,
    load: loadCustomers,
    nameOf: ({ name }) => name ?? '',
    async create(ctx, id, { address, ...values }) {
      if (!values.name) throw invalid('A new customer needs a Name');
      await saveClient(ctx, id, parseInput(clientInput, { ...values, addresses: address ? [address] : [] }));
      return {};
    },
    // Accounting knows a client's first address. The others stay.
    async update(ctx, id, { address, ...changes }) {
      const others = address ? (await getRow(ctx, clientSource, id)).addresses.slice(1) : [];
      const addresses = address ? [...new Set([address, ...others])] : undefined;
      return saveClient(ctx, id, parseInput(clientInput, { ...changes, addresses }));
    },
  },
  jobs: {
    source: jobSource,
    load: loadJobs,
    nameOf: ({ title, customer }) => joined(title, customer),
    create: () => Promise.reject(invalid('No job here fits this one. Only a signed estimate starts a job')),
    update: async (ctx, id, { title, address }) =>
      updateJob(ctx, await jobById(ctx, id), parseInput(jobInput, { title, address })),
  },
  invoices: {
    source: invoiceSource,
    load: loadInvoiceRecords,
    nameOf: ({ number, customer }) => joined(number && `Invoice ${number}`, customer),
    create: () =>
      Promise.reject(invalid('This invoice was not issued here, so it stays in accounting alone')),
  },
  expenses: {
    source: expenseSource,
    load: loadExpenses,
    nameOf: ({ vendor, amount, date }) =>
      joined(vendor, amount && formatMoney(amount), date && formatDay(date)),
    async create(ctx, id, values) {
      const { currency } = ctx.company;
      const lacking = Object.entries({
        'a Job': values.jobId,
        'a Date': values.date,
        'an Amount': values.amount,
      })
        .filter(([, value]) => !value)
        .map(([name]) => name);
      if (lacking.length > 0) throw invalid(`A new expense needs ${lacking.join(' and ')}`);
      if ((values.currency ?? currency) !== currency)
        throw invalid(`This expense is in ${values.currency}, and the company’s currency is ${currency}`);
      const { category } = await saveExpense(ctx, id, parseInput(expenseInput, values));
      return { category, currency };
    },
    update: (ctx, id, changes) => saveExpense(ctx, id, parseInput(expenseInput, changes)),
  },
};
