import { profitOf } from '@crm/domain/jobs/profit';
import type { JobProfit } from '@crm/domain/jobs/profit';
import { sum } from '@crm/domain/money';
import { eq } from 'drizzle-orm';
import type { CompanyContext } from '../context';
import { expenses } from '../expenses/tables';
import { invoicedBeforeTax } from '../invoices/figures';
import { timeEntries } from '../time/tables';

export async function readProfit(ctx: CompanyContext, jobId: string): Promise<JobProfit> {
  const spent = await ctx.tx
    .select({ amount: expenses.amount })
    .from(expenses)
    .where(eq(expenses.jobId, jobId));
  const time = await ctx.tx.select().from(timeEntries).where(eq(timeEntries.jobId, jobId));
  return profitOf(await invoicedBeforeTax(ctx, jobId), sum(spent.map(({ amount }) => amount)), time);
}
