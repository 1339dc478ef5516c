import * as f from '@crm/domain/fields';
import {
  clockInInput,
  clockOutInput,
  ownTimeEntry,
  removalInput,
  timeEntry,
  timeEntryInput,
} from '@crm/domain/time/records';
import { defineCollections, defineEndpoints, pageQuery, pagesOf } from '../endpoint';

const shapes = { office: timeEntry, sales: ownTimeEntry, field: ownTimeEntry };

export const collections = defineCollections({ timeEntries: { permission: 'time', record: shapes } });

const punch = { method: 'POST', access: 'time', write: 'queued', output: shapes } as const;
const correct = { access: 'time.edit', write: 'queued', output: timeEntry } as const;

export const endpoints = defineEndpoints({
  listTimeEntries: {
    method: 'GET',
    path: '/time-entries',
    summary: 'List time entries, latest first; `from` and `to` are days in the company’s time zone',
    access: 'time',
    query: pageQuery.extend({ jobId: f.id, memberId: f.id, from: f.day, to: f.day }).partial(),
    output: pagesOf(shapes),
  },
  clockIn: {
    ...punch,
    path: '/time-entries/:id/clock-in',
    summary: 'Start an entry of your own; refused while another is open',
    body: clockInInput,
  },
  clockOut: {
    ...punch,
    path: '/time-entries/:id/clock-out',
    summary: 'End an entry of your own; one that has ended stays as it is',
    body: clockOutInput,
  },
  putTimeEntry: {
    ...correct,
    method: 'PUT',
    path: '/time-entries/:id',
    summary: 'Add or correct anyone’s entry, with a note; this clears its flag',
    body: timeEntryInput,
  },
  removeTimeEntry: {
    ...correct,
    method: 'POST',
    path: '/time-entries/:id/remove',
    summary: 'Take an entry out of every total, with a note',
    body: removalInput,
  },
});
