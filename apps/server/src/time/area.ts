import { endpoints } from '@crm/contract/areas/time';
import { periodOf } from '@crm/domain/time/hours';
import { and, gt, gte, lt, or } from 'drizzle-orm';
import { defineArea } from '../area';
import { eqIfGiven } from '../db/rows';
import { listPage } from '../sync/list-page';
import { askForReviews } from './ask-for-reviews';
import { clockIn, clockOut } from './clock';
import { correctEntry, removeEntry } from './corrections';
import { timeEntrySource } from './source';
import { timeEntries } from './tables';

export const area = defineArea(endpoints, {
  sources: [timeEntrySource],
  tasks: [askForReviews],
  handlers: {
    listTimeEntries(ctx, { query }) {
      const { jobId, memberId, from, to } = query;
      const start = from && periodOf(from, 1, ctx.company.timezone).start.toISOString();
      const end = to && periodOf(to, 1, ctx.company.timezone).end.toISOString();
      const where = and(
        eqIfGiven(timeEntries.jobId, jobId),
        eqIfGiven(timeEntries.memberId, memberId),
        start ? or(gte(timeEntries.clockIn, start), gt(timeEntries.clockOut, start)) : undefined,
        end ? lt(timeEntries.clockIn, end) : undefined,
      );
      const order = { by: timeEntries.clockIn, descending: true };
      return listPage(ctx, timeEntrySource, query, { where, order });
    },
    clockIn: (ctx, { params, body }) => clockIn(ctx, params.id, body),
    clockOut: (ctx, { params, body }) => clockOut(ctx, params.id, body.at),
    putTimeEntry: (ctx, { params, body }) => correctEntry(ctx, params.id, body),
    removeTimeEntry: (ctx, { params, body }) => removeEntry(ctx, params.id, body.editedNote),
  },
});
