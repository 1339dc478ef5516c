// Sums that other areas report.
import { instantAt } from '@crm/domain/calendar';
import type { Day } from '@crm/domain/calendar';
import { receivedStatuses, unpaidStatuses } from '@crm/domain/invoices/records';
import { amountsOf } from '@crm/domain/jobs/milestones';
import { isZero, subtract, sum, toCents, ZERO } from '@crm/domain/money';
import type { Decimal } from '@crm/domain/money';
import { and, count, eq, gte, inArray, lt, ne, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { CompanyContext } from '../context';
import { onlyRow } from '../db/database';
import { jobById } from '../jobs/rows';
import { invoices, payments, refunds } from './tables';

export async function hasInvoices(ctx: CompanyContext): Promise<boolean> {
  return (await ctx.tx.select({ id: invoices.id }).from(invoices).limit(1)).length > 0;
}

async function balancesWhere(ctx: CompanyContext, where?: SQL) {
  const figures = await ctx.tx
    .select({ count: count(), total: sql`coalesce(sum(${invoices.balance}), 0)`.mapWith(toCents) })
    .from(invoices)
    .where(and(inArray(invoices.status, unpaidStatuses), where));
  return onlyRow(figures);
}

/** `unpaid` includes `overdue`. */
export const openBalances = async (ctx: CompanyContext) => ({
  unpaid: await balancesWhere(ctx),
  overdue: await balancesWhere(ctx, lt(invoices.dueDate, ctx.today)),
});

/** Payments received less refunds, from each of these days until the next; the last runs on to the present. */
export async function revenueFrom(ctx: CompanyContext, starts: readonly Day[]): Promise<Decimal[]> {
  const bounds = starts.map((day) => instantAt(day, '00:00', ctx.company.timezone).toISOString());
  const [first] = bounds;
  if (!first) return [];
  const byPeriod = ({ at, amount }: typeof payments | typeof refunds) => ({
    period: sql<number>`width_bucket(${at}, ${`{${bounds.join()}}`}::timestamptz[])`.as('period'),
    total: sql<Decimal>`sum(${amount})`,
  });
  const wasReceived = inArray(payments.status, receivedStatuses);

  const received = await ctx.tx
    .select(byPeriod(payments))
    .from(payments)
    .where(and(wasReceived, gte(payments.at, first)))
    .groupBy(sql`period`);
  const returned = await ctx.tx
    .select(byPeriod(refunds))
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .where(and(wasReceived, eq(refunds.status, 'succeeded'), gte(refunds.at, first)))
    .groupBy(sql`period`);

  const inPeriod = (rows: typeof received, index: number) =>
    rows.find(({ period }) => period === index + 1)?.total ?? ZERO;
  return starts.map((_, index) => subtract(inPeriod(received, index), inPeriod(returned, index)));
}

/** A job's invoiced total for profit: before tax, without voids, and less credits. */
export async function invoicedBeforeTax(ctx: CompanyContext, jobId: string): Promise<Decimal> {
  const { surplus, milestones } = await jobById(ctx, jobId);
  const live = await ctx.tx
    .select({ subtotal: invoices.subtotal, credits: invoices.credits })
    .from(invoices)
    .where(and(eq(invoices.jobId, jobId), ne(invoices.status, 'void')));
  // One that a change order brought to 0.00 gets no invoice, yet may have moved money between price and tax.
  const emptied = milestones.map(amountsOf).filter(({ total }) => isZero(total));
  const parts = [...live, ...live.flatMap(({ credits }) => credits), ...emptied, surplus];
  return sum(parts.map(({ subtotal }) => subtotal));
}
