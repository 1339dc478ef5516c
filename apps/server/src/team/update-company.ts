import type { Company, CompanyInput, CompanySettings } from '@crm/domain/company/records';
import { changesBilling } from '@crm/domain/company/records';
import { scheduleShapeProblem } from '@crm/domain/estimates/blockers';
import { sql } from 'drizzle-orm';
import { companyOf, demand } from '../context';
import type { CompanyContext, StaffContext } from '../context';
import { onlyRow } from '../db/database';
import { hasOpenEstimates } from '../estimates/status';
import { hasInvoices } from '../invoices/figures';
import { invalid } from '../http/refusal';
import { jobs } from '../jobs/tables';
import { companies } from './tables';

type Columns = Pick<CompanyInput, 'name' | 'trade' | 'currency' | 'timezone'>;

export async function saveSettings(
  ctx: CompanyContext,
  settings: Partial<CompanySettings>,
  columns: Columns = {},
) {
  const merged = sql`${companies.settings} || ${JSON.stringify(settings)}::text::jsonb`;
  return companyOf(
    onlyRow(
      await ctx.tx
        .update(companies)
        .set({ ...columns, settings: merged })
        .returning(),
    ),
  );
}

async function assertCurrencyUnlocked(ctx: CompanyContext): Promise<void> {
  if (await hasInvoices(ctx)) throw invalid('The currency is locked after the first invoice', 'currency');
  // A contract that bills on completion has no invoice yet, but was signed in this currency.
  if ((await ctx.tx.$count(jobs)) > 0)
    throw invalid('The currency is locked once an estimate is signed', 'currency');
  if (await hasOpenEstimates(ctx))
    throw invalid('The currency cannot change while a sent estimate is open', 'currency');
}

export async function updateCompany(ctx: StaffContext, input: CompanyInput): Promise<Company> {
  const { name, trade, currency, timezone, ...settings } = input;
  if (changesBilling(ctx.company, input)) demand(ctx, 'billing');

  if (currency && currency !== ctx.company.currency) await assertCurrencyUnlocked(ctx);
  const problem = settings.paymentSchedule && scheduleShapeProblem(settings.paymentSchedule);
  if (problem) throw invalid(problem.message, 'paymentSchedule');
  return saveSettings(ctx, settings, { name, trade, currency, timezone });
}
