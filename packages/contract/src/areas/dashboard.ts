import * as f from '@crm/domain/fields';
import * as z from 'zod';
import { defineEndpoints } from '../endpoint';

const tally = z.object({ count: z.int(), total: f.out.text });

export const dashboard = z.object({
  /** The total is their contract value, before tax. */
  activeJobs: tally,
  openEstimates: tally,
  /** Balances of issued invoices, the overdue ones among them. */
  unpaid: tally,
  overdue: tally,
  /** Payments received less refunds, for twelve months that end with this one. `month` is its first day. */
  revenue: z.array(z.object({ month: f.out.text, total: f.out.text })),
  revenueThisMonth: f.out.text,
  revenueTwelveMonths: f.out.text,
});
export type Dashboard = z.infer<typeof dashboard>;

export const endpoints = defineEndpoints({
  getDashboard: {
    method: 'GET',
    path: '/dashboard',
    summary: 'Active jobs, open estimates, unpaid invoices and revenue by month',
    access: 'dashboard',
    output: dashboard,
  },
});
