import { formatInstant } from '@crm/domain/calendar';
import { can } from '@crm/domain/permissions';
import { needsReview, REVIEW_AFTER_HOURS } from '@crm/domain/time/rules';
import { and, eq, isNull } from 'drizzle-orm';
import type { Stages } from '../area';
import type { CompanyContext } from '../context';
import { notifyStaff } from '../messages/notify-staff';
import { members } from '../team/tables';
import { saveEntry } from './rows';
import { isUnsettledRow, timeEntries } from './tables';
import type { TimeEntryRow } from './tables';

async function untoldEntries(ctx: CompanyContext) {
  const unsettled = await ctx.tx
    .select({ entry: timeEntries, name: members.name })
    .from(timeEntries)
    .innerJoin(members, eq(members.id, timeEntries.memberId))
    .where(and(isUnsettledRow, isNull(timeEntries.managersToldAt)));
  return unsettled.filter(({ entry }) => needsReview(entry, ctx.now));
}

function reasonOf({ clockOut, editedNote, editedById }: TimeEntryRow): string {
  if (editedNote && !editedById) return editedNote;
  return `The entry ${clockOut ? 'ran' : 'has been open'} for more than ${REVIEW_AFTER_HOURS} hours.`;
}

/** Tells those who can correct time about each entry that needs review, once. */
export async function askForReviews({ read, write }: Stages<CompanyContext>): Promise<void> {
  if ((await read(untoldEntries)).length === 0) return;
  // Read again inside the write, where another process cannot be telling them too.
  await write(async (ctx) => {
    const team = await ctx.tx.select().from(members);
    const managerIds = team.filter(({ role }) => can(role, 'time.edit')).map(({ id }) => id);
    for (const { entry, name } of await untoldEntries(ctx)) {
      await saveEntry(ctx, entry.id, { managersToldAt: ctx.now.toISOString() });
      await notifyStaff(ctx, managerIds, {
        template: 'time_review',
        about: { kind: 'time_entry', id: entry.id },
        title: `Review ${name}’s time`,
        body: `${name} clocked in ${formatInstant(entry.clockIn, ctx.company.timezone)}. ${reasonOf(entry)}`,
      });
    }
  });
}
