import type { TimeEntryInput } from '@crm/domain/time/records';
import { problemWithTimes } from '@crm/domain/time/rules';
import type { StaffContext } from '../context';
import { conflict, invalid } from '../http/refusal';
import { jobSource } from '../jobs/source';
import { findForPut, getRow } from '../sync/source';
import { addEntry, neighborsOf, saveEntry } from './rows';
import { timeEntrySource } from './source';

export async function correctEntry(ctx: StaffContext, id: string, input: TimeEntryInput) {
  const before = await findForPut(ctx, timeEntrySource, id);
  if (before?.removed) throw conflict('entry_removed', 'This entry has been removed. Add a new one.');
  const { memberId, jobId, clockIn, clockOut = null, editedNote } = { ...before, ...input };
  if (!memberId) throw invalid('Choose someone on your team', 'memberId');
  if (before && memberId !== before.memberId) {
    throw invalid('An entry cannot move to another person. Remove it and add a new one.', 'memberId');
  }
  if (!clockIn) throw invalid('Enter the clock-in time', 'clockIn');
  // Only a member's own clock-in opens an entry.
  if (!clockOut && before?.clockOut !== null) throw invalid('Enter the clock-out time', 'clockOut');
  if (input.jobId) await getRow(ctx, jobSource, input.jobId);

  const entry = { id, memberId, jobId, clockIn, clockOut, removed: false };
  const problem = problemWithTimes(entry, await neighborsOf(ctx, entry), ctx.now);
  if (problem) throw invalid(problem.message, problem.field);
  const corrected = { ...entry, editedNote, editedById: ctx.member.id, flagged: false };
  return before ? saveEntry(ctx, id, corrected) : addEntry(ctx, corrected);
}

export async function removeEntry(ctx: StaffContext, id: string, editedNote: string) {
  const entry = await getRow(ctx, timeEntrySource, id);
  return entry.removed ? entry : saveEntry(ctx, id, { removed: true, editedNote, editedById: ctx.member.id });
}
