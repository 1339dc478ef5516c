import { MIRRORED_TIME_DAYS } from '@crm/domain/time/records';
import { eq, gt, or } from 'drizzle-orm';
import { DAY, later } from '../runtime/durations';
import { defineSource, within } from '../sync/source';
import { isUnsettledRow, timeEntries } from './tables';

export const timeEntrySource = defineSource('timeEntries', {
  noun: 'time entry',
  table: timeEntries,
  visible: (ctx) => within(ctx, 'time', eq(timeEntries.memberId, ctx.member.id)),
  workingSet: (ctx) => {
    const since = later(ctx.now, -MIRRORED_TIME_DAYS * DAY).toISOString();
    return or(isUnsettledRow, gt(timeEntries.clockIn, since), gt(timeEntries.clockOut, since));
  },
  present: (_ctx, rows) => rows,
});
