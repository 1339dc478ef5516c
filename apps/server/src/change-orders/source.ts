import { inArray } from 'drizzle-orm';
import { onVisibleJob } from '../jobs/access';
import { workingJobs } from '../jobs/source';
import { jobs } from '../jobs/tables';
import { defineSource } from '../sync/source';
import { changeOrders } from './tables';

export const changeOrderSource = defineSource('changeOrders', {
  noun: 'change order',
  table: changeOrders,
  visible: (ctx) => onVisibleJob(ctx, changeOrders.jobId, 'changeOrders.read'),
  workingSet: (ctx) =>
    inArray(changeOrders.jobId, ctx.tx.select({ id: jobs.id }).from(jobs).where(workingJobs(ctx))),
  mediaKeys: changeOrders.mediaKeys,
  present: (_ctx, rows) => rows,
});
