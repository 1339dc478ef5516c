import { formatInstant } from '@crm/domain/calendar';
import type { TimeEntry } from '@crm/domain/time/records';
import { endOfShift, startOfShift } from '@crm/domain/time/rules';
import { changedFields } from '@/components/changed-fields';
import { enqueue } from '@/offline/outbox';
import type { Effect } from '@/offline/outbox';
import { newStamps } from '@/offline/record-writes';
import { getRecord, getRecords } from '@/offline/records';
import { getCompany, getMember } from '@/session/company';
import type { Correction } from '../entry-form';

/** A member's entries, but for the one in hand. */
export const otherEntries = (memberId: string, id?: string): TimeEntry[] =>
  getRecords('timeEntries').filter((entry) => entry.memberId === memberId && entry.id !== id);

function newEntry(memberId: string, clockIn: string): TimeEntry {
  const blanks = { jobId: null, clockOut: null, editedNote: null, editedById: null };
  return { ...newStamps(), memberId, clockIn, flagged: false, removed: false, ...blanks };
}

/** An entry that is new, or older than the mirror, has nothing there to patch. */
function showing(entry: TimeEntry, patch: Partial<TimeEntry>): Effect[] {
  const { id } = entry;
  const change = getRecord('timeEntries', id) ? { patch } : { create: { ...entry, ...patch } };
  return [{ collection: 'timeEntries', id, ...change }];
}

const when = (at: string) => formatInstant(at, getCompany().timezone);
const whose = ({ memberId, clockIn }: TimeEntry) =>
  `${getRecord('members', memberId)?.name ?? 'a member'}’s time of ${when(clockIn)}`;

export async function clockIn(jobId: string | null): Promise<void> {
  const { id: memberId } = getMember();
  const at = new Date().toISOString();
  const entry = newEntry(memberId, startOfShift(at, otherEntries(memberId), at));
  const about = { label: `Clock in, ${when(at)}`, effects: showing(entry, { jobId }) };
  await enqueue('clockIn', { params: { id: entry.id }, body: { jobId, at } }, about);
}

export async function clockOut(entry: TimeEntry): Promise<void> {
  const { id, memberId } = entry;
  const at = new Date().toISOString();
  const { clockOut: end, flagged } = endOfShift(entry, at, otherEntries(memberId, id), at);
  const about = { label: `Clock out, ${when(at)}`, effects: showing(entry, { clockOut: end, flagged }) };
  await enqueue('clockOut', { params: { id }, body: { at } }, about);
}

export async function correctEntry(before: TimeEntry | undefined, { editedNote, ...values }: Correction) {
  const entry = before ?? newEntry(values.memberId, values.clockIn);
  const body = { ...(before ? changedFields(before, values) : values), editedNote };
  const effects = showing(entry, { ...body, editedById: getMember().id, flagged: false });
  const label = `${before ? 'Correct' : 'Add'} ${whose(entry)}`;
  await enqueue('putTimeEntry', { params: { id: entry.id }, body }, { label, effects });
}

export async function removeEntry(entry: TimeEntry, editedNote: string): Promise<void> {
  const effects = showing(entry, { removed: true, editedNote, editedById: getMember().id });
  const about = { label: `Remove ${whose(entry)}`, effects };
  await enqueue('removeTimeEntry', { params: { id: entry.id }, body: { editedNote } }, about);
}
