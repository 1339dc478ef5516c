import type { Dashboard } from '@crm/contract/areas/dashboard';
import { revenueMonths } from '@crm/domain/invoices/revenue';
import { activeStatuses } from '@crm/domain/jobs/records';
import { sum, toCents, ZERO } from '@crm/domain/money';
import { count, inArray, sql } from 'drizzle-orm';
import type { Column } from 'drizzle-orm';
import type { CompanyContext } from '../context';
import { onlyRow } from '../db/database';
import { openToday } from '../estimates/status';
import { estimates } from '../estimates/tables';
import { openBalances, revenueFrom } from '../invoices/figures';
import { jobs } from '../jobs/tables';

const tally = (amount: Column) => ({
  count: count(),
  total: sql`coalesce(sum(${amount}), 0)`.mapWith(toCents),
});

export async function readDashboard(ctx: CompanyContext): Promise<Dashboard> {
  const months = revenueMonths(ctx.today);
  const totals = await revenueFrom(ctx, months);
  const activeJobs = await ctx.tx
    .select(tally(jobs.contractValue))
    .from(jobs)
    .where(inArray(jobs.status, activeStatuses));
  const openEstimates = await ctx.tx.select(tally(estimates.total)).from(estimates).where(openToday(ctx));

  return {
    activeJobs: onlyRow(activeJobs),
    openEstimates: onlyRow(openEstimates),
    ...(await openBalances(ctx)),
    revenue: months.map((month, index) => ({ month, total: totals[index] ?? ZERO })),
    revenueThisMonth: totals.at(-1) ?? ZERO,
    revenueTwelveMonths: sum(totals),
  };
}
