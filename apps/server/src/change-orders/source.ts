import { onVisibleJob } from '../jobs/access';
import { onWorkingJob } from '../jobs/working-set';
import { defineSource } from '../sync/source';
import { changeOrders } from './tables';

export const changeOrderSource = defineSource('changeOrders', {
  noun: 'change order',
  table: changeOrders,
  visible: (ctx) => onVisibleJob(ctx, changeOrders.jobId, 'changeOrders.read'),
  workingSet: (ctx) => onWorkingJob(ctx, changeOrders.jobId),
  mediaKeys: changeOrders.mediaKeys,
  mediaPermission: 'prices',
  present: (_ctx, rows) => rows,
});
