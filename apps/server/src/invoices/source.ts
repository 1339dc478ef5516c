import { gt, inArray, or } from 'drizzle-orm';
import { mirroredSince, workingJobs } from '../jobs/source';
import { jobs } from '../jobs/tables';
import { defineSource } from '../sync/source';
import { withPayments } from './rows';
import { invoices } from './tables';

export const invoiceSource = defineSource('invoices', {
  noun: 'invoice',
  table: invoices,
  visible: () => undefined,
  workingSet: (ctx) =>
    or(
      gt(invoices.updatedAt, mirroredSince(ctx)),
      inArray(invoices.jobId, ctx.tx.select({ id: jobs.id }).from(jobs).where(workingJobs(ctx))),
    ),
  present: withPayments,
});
