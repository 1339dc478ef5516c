// What a change to a team member does to their time.
import type { Decimal } from '@crm/domain/money';
import { and, eq, isNull } from 'drizzle-orm';
import type { CompanyContext } from '../context';
import { endEntry } from './clock';
import { saveEntry } from './rows';
import { isOpenRow, timeEntries } from './tables';

/** Entries that already have a cost keep it. */
export async function fillUnknownCosts(ctx: CompanyContext, memberId: string, hourlyCost: Decimal) {
  await ctx.tx
    .update(timeEntries)
    .set({ hourlyCost })
    .where(and(eq(timeEntries.memberId, memberId), isNull(timeEntries.hourlyCost)));
}

/** A deactivated member cannot clock out, so their entry ends now, for a manager to check. */
export async function endOpenEntry(ctx: CompanyContext, memberId: string): Promise<void> {
  const [open] = await ctx.tx
    .select()
    .from(timeEntries)
    .where(and(eq(timeEntries.memberId, memberId), isOpenRow));
  if (!open) return;
  await endEntry(ctx, open, ctx.now.toISOString());
  await saveEntry(ctx, open.id, {
    flagged: true,
    editedNote: 'Clocked out on deactivation.',
    editedById: null,
  });
}
