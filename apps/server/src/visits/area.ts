import { endpoints } from '@crm/contract/areas/visits';
import { and, arrayContains, gt, lt } from 'drizzle-orm';
import { defineArea } from '../area';
import { eqIfGiven } from '../db/rows';
import { listPage } from '../sync/list-page';
import { getRecord, getRow, presentRow } from '../sync/source';
import { cancelVisit, saveVisit } from './save-visit';
import { visitSource as source } from './source';
import { visits } from './tables';
import { visitMessageKinds } from './tell-client';

export const area = defineArea(endpoints, {
  sources: [source],
  messageKinds: visitMessageKinds,
  handlers: {
    listVisits(ctx, { query }) {
      const { jobId, leadId, memberId, from, to } = query;
      const where = and(
        eqIfGiven(visits.jobId, jobId),
        eqIfGiven(visits.leadId, leadId),
        memberId ? arrayContains(visits.memberIds, [memberId]) : undefined,
        from ? gt(visits.end, from) : undefined,
        to ? lt(visits.start, to) : undefined,
      );
      return listPage(ctx, source, query, { where, order: { by: visits.start } });
    },
    getVisit: (ctx, { params }) => getRecord(ctx, source, params.id),
    putVisit: async (ctx, { params, body }) => presentRow(ctx, source, await saveVisit(ctx, params.id, body)),
    async deleteVisit(ctx, { params }) {
      await cancelVisit(ctx, await getRow(ctx, source, params.id));
      return { ok: true };
    },
  },
});
