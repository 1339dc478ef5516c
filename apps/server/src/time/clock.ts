import { formatInstant } from '@crm/domain/calendar';
import { isOpen } from '@crm/domain/time/hours';
import type { clockInInput } from '@crm/domain/time/records';
import { ALREADY_CLOCKED_IN, endOfShift, startOfShift, TimeProblem } from '@crm/domain/time/rules';
import type * as z from 'zod';
import type { CompanyContext, StaffContext } from '../context';
import { conflict, invalid, notFound } from '../http/refusal';
import { jobSource } from '../jobs/source';
import { findForPut, getRow } from '../sync/source';
import { addEntry, neighborsOf, saveEntry } from './rows';
import { timeEntrySource } from './source';
import type { TimeEntryRow } from './tables';

function refusing<Result>(rule: () => Result): Result {
  try {
    return rule();
  } catch (error) {
    if (!(error instanceof TimeProblem)) throw error;
    const { message, field } = error;
    throw message === ALREADY_CLOCKED_IN ? conflict('already_clocked_in', message) : invalid(message, field);
  }
}

/** A manager sees everyone's entries, but changes them only with a note. */
function ownOnly(ctx: StaffContext, entry: TimeEntryRow): TimeEntryRow {
  if (entry.memberId !== ctx.member.id) throw notFound(timeEntrySource.noun);
  return entry;
}

export async function clockIn(ctx: StaffContext, id: string, input: z.output<typeof clockInInput>) {
  const repeated = await findForPut(ctx, timeEntrySource, id);
  if (repeated) return ownOnly(ctx, repeated);
  const { jobId, at = ctx.now.toISOString() } = input;
  if (jobId) await getRow(ctx, jobSource, jobId);

  const entry = { id, memberId: ctx.member.id, jobId, clockIn: at };
  const others = await neighborsOf(ctx, entry);
  return addEntry(ctx, { ...entry, clockIn: refusing(() => startOfShift(at, others, ctx.now)) });
}

export async function endEntry(ctx: CompanyContext, entry: TimeEntryRow, at: string) {
  const others = await neighborsOf(ctx, entry);
  const { cutShort, ...end } = refusing(() => endOfShift(entry, at, others, ctx.now));
  const editedNote = `Clocked out ${formatInstant(at, ctx.company.timezone)}. Cut short where another entry begins.`;
  return saveEntry(ctx, entry.id, cutShort ? { ...end, editedNote, editedById: null } : end);
}

export async function clockOut(ctx: StaffContext, id: string, at = ctx.now.toISOString()) {
  const entry = ownOnly(ctx, await getRow(ctx, timeEntrySource, id));
  return isOpen(entry) ? endEntry(ctx, entry, at) : entry;
}
