import * as z from 'zod';
import * as f from '../fields';

/** Devices start with the entries that are open, flagged, or ended within this many days. */
export const MIRRORED_TIME_DAYS = 90;

const NOTE_LENGTH = 1000;
const NOTE_NEEDED = 'Say why, in a note';
export const entryNote = z.string(NOTE_NEEDED).pipe(f.text(NOTE_LENGTH).trim().min(1, NOTE_NEEDED));

/** `at` is the device's time, for a tap that reaches the server later. Left out, it is the server's. */
export const clockOutInput = z.object({ at: f.instant.optional() });
export const clockInInput = clockOutInput.extend({ jobId: f.id.nullish() });

export const timeEntryInput = z.object({
  memberId: f.id.optional(),
  jobId: f.id.nullish(),
  clockIn: f.instant.optional(),
  clockOut: f.instant.nullish(),
  editedNote: entryNote,
});
export type TimeEntryInput = z.infer<typeof timeEntryInput>;

export const removalInput = timeEntryInput.pick({ editedNote: true });

export const ownTimeEntry = z.object({
  ...f.recordFields,
  memberId: f.out.text,
  jobId: f.out.maybeText,
  clockIn: f.out.text,
  clockOut: f.out.maybeText,
  /** Why it was last changed, and by which manager. A note with no author is the server's. */
  editedNote: f.out.maybeText,
  editedById: f.out.maybeText,
  /** It ended in a way that a manager should check. */
  flagged: z.boolean(),
  /** A removed entry counts for nothing, and stays so that its member can read why. */
  removed: z.boolean(),
});

export const timeEntry = ownTimeEntry.extend({ hourlyCost: f.out.maybeText });
export type TimeEntry = z.infer<typeof ownTimeEntry> & Partial<z.infer<typeof timeEntry>>;

export type Shift = Pick<TimeEntry, 'clockIn' | 'clockOut' | 'removed'>;
