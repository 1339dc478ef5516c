// A manager's form for an entry. It holds days and wall-clock times of the company's zone.
import { dayIn, instantKeeping, wallClockIn } from '@crm/domain/calendar';
import type { Day } from '@crm/domain/calendar';
import { entryNote } from '@crm/domain/time/records';
import type { Shift, TimeEntry } from '@crm/domain/time/records';
import { problemWithTimes } from '@crm/domain/time/rules';
import * as z from 'zod';

const fields = z.object({
  memberId: z.string().min(1, 'Choose whose time this is'),
  jobId: z.string().nullable(),
  inDay: z.string(),
  inTime: z.string().min(1, 'Enter the time'),
  outDay: z.string(),
  outTime: z.string(),
  editedNote: entryNote,
});
export type EntryValues = z.input<typeof fields>;

export interface Correction extends Pick<TimeEntry, 'memberId' | 'jobId' | 'clockIn' | 'clockOut'> {
  editedNote: string;
}

/** What a new entry starts from. */
export interface EntrySeed {
  day: Day;
  memberId?: string;
  jobId?: string;
}

export function blankValues({ day, memberId = '', jobId }: EntrySeed): EntryValues {
  return { memberId, jobId: jobId ?? null, inDay: day, inTime: '', outDay: day, outTime: '', editedNote: '' };
}

export const valuesOf = ({ memberId, jobId, clockIn, clockOut }: TimeEntry, zone: string): EntryValues => ({
  memberId,
  jobId,
  inDay: dayIn(clockIn, zone),
  inTime: wallClockIn(clockIn, zone),
  outDay: dayIn(clockOut ?? clockIn, zone),
  outTime: clockOut ? wallClockIn(clockOut, zone) : '',
  editedNote: '',
});

export function entryForm(
  before: TimeEntry | undefined,
  zone: string,
  othersOf: (memberId: string) => Shift[],
) {
  return fields.transform(({ inDay, inTime, outDay, outTime, ...rest }, ctx): Correction => {
    const clockIn = instantKeeping(inDay, inTime, zone, before?.clockIn);
    const clockOut = outTime ? instantKeeping(outDay, outTime, zone, before?.clockOut) : null;
    const problem =
      !clockOut && before?.clockOut !== null
        ? { field: 'clockOut', message: 'Enter the time' }
        : problemWithTimes({ clockIn, clockOut, removed: false }, othersOf(rest.memberId), new Date());
    if (problem) {
      const path = [problem.field === 'clockIn' ? 'inTime' : 'outTime'];
      ctx.addIssue({ code: 'custom', path, message: problem.message });
    }
    return { ...rest, clockIn, clockOut };
  });
}
