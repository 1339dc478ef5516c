import { and, eq, gte, ne, or } from 'drizzle-orm';
import type { CompanyContext } from '../context';
import { insertRow, updateRow } from '../db/rows';
import { invalid } from '../http/refusal';
import { members } from '../team/tables';
import { isOpenRow, timeEntries } from './tables';
import type { TimeEntryRow } from './tables';

/** The member's other entries that an entry starting at `clockIn` could run into. */
export const neighborsOf = (
  ctx: CompanyContext,
  { id, memberId, clockIn }: Pick<TimeEntryRow, 'id' | 'memberId' | 'clockIn'>,
) =>
  ctx.tx
    .select()
    .from(timeEntries)
    .where(
      and(
        eq(timeEntries.memberId, memberId),
        ne(timeEntries.id, id),
        or(isOpenRow, gte(timeEntries.clockOut, clockIn)),
      ),
    );

/** The entry keeps the member's present hourly cost. */
export async function addEntry(ctx: CompanyContext, entry: typeof timeEntries.$inferInsert) {
  const [member] = await ctx.tx.select().from(members).where(eq(members.id, entry.memberId));
  if (!member) throw invalid('Choose someone on your team', 'memberId');
  const values = { ...entry, hourlyCost: member.hourlyCost };
  return insertRow(ctx.tx, timeEntries, values);
}

export const saveEntry = (ctx: CompanyContext, id: string, changes: Partial<TimeEntryRow>) =>
  updateRow(ctx.tx, timeEntries, id, changes);
