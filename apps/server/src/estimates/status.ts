// Statuses as SQL. An estimate is expired from midnight, whether or not the scheduler has stored that yet.
import { isOpen } from '@crm/domain/estimates/records';
import type { EstimateStatus } from '@crm/domain/estimates/records';
import { and, eq, gte, lt, or, sql } from 'drizzle-orm';
import type { CompanyContext } from '../context';
import { estimates } from './tables';

// Written out, so that the planner can match the partial index.
const storedOpen = sql`${estimates.status} in ('sent', 'viewed')`;

/** Estimates that the client can still sign. */
export const openToday = ({ today }: CompanyContext) => and(storedOpen, gte(estimates.validThrough, today));

/** Estimates past their date that are not yet stored as expired. */
export const lapsed = ({ today }: CompanyContext) => and(storedOpen, lt(estimates.validThrough, today));

export function hasStatus(ctx: CompanyContext, status: EstimateStatus) {
  const stored = eq(estimates.status, status);
  if (status === 'expired') return or(stored, lapsed(ctx));
  return isOpen(status) ? and(stored, openToday(ctx)) : stored;
}

export async function hasOpenEstimates(ctx: CompanyContext): Promise<boolean> {
  return (await ctx.tx.$count(estimates, openToday(ctx))) > 0;
}
