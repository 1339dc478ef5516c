import { endpoints } from '@crm/contract/areas/jobs';
import { activeStatuses } from '@crm/domain/jobs/records';
import { and, eq, inArray } from 'drizzle-orm';
import { defineArea } from '../area';
import { eqIfGiven } from '../db/rows';
import { replacePortalLink } from '../portal/links';
import { listPage } from '../sync/list-page';
import { getRecord, getRow, presentRow, touchRows } from '../sync/source';
import { billMilestone } from './bill-milestones';
import { readProfit } from './read-profit';
import { jobSource } from './source';
import { jobs } from './tables';
import { updateJob } from './update-job';

export const area = defineArea(endpoints, {
  sources: [jobSource],
  handlers: {
    listJobs(ctx, { query }) {
      const { status, clientId } = query;
      const where = and(
        status && inArray(jobs.status, status === 'active' ? activeStatuses : [status]),
        eqIfGiven(jobs.clientId, clientId),
      );
      return listPage(ctx, jobSource, query, { where });
    },
    getJob: (ctx, { params }) => getRecord(ctx, jobSource, params.id),
    getJobProfit: async (ctx, { params }) => readProfit(ctx, (await getRow(ctx, jobSource, params.id)).id),
    async updateJob(ctx, { params, body }) {
      const job = await getRow(ctx, jobSource, params.id);
      return presentRow(ctx, jobSource, await updateJob(ctx, job, body));
    },
    async billMilestone(ctx, { params }) {
      const job = await getRow(ctx, jobSource, params.id);
      return presentRow(ctx, jobSource, await billMilestone(ctx, job, params.milestoneId));
    },
    async revokePortalLink(ctx, { params }) {
      const job = await getRow(ctx, jobSource, params.id);
      await replacePortalLink(ctx, job.estimateId);
      await touchRows(ctx, jobs, eq(jobs.id, job.id));
      return getRecord(ctx, jobSource, params.id);
    },
  },
});
