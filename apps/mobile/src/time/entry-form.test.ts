import { expect, it } from 'vitest';
import { blankValues, entryForm, valuesOf } from './entry-form';

const ZONE = 'America/Chicago';
const read = (before, values) =>
  entryForm(before, ZONE, () => []).safeParse({ ...values, editedNote: 'Checked' });

it('keeps a time that was left alone in the hour that happens twice', () => {
  const entry = {
    memberId: 'noor',
    jobId: null,
    clockIn: '2020-11-01T03:00:00.000Z',
    clockOut: '2020-11-01T07:30:20.000Z',
  };
  const values = valuesOf(entry, ZONE);
  expect(values).toMatchObject({
    inDay: '2020-10-31',
    inTime: '22:00',
    outDay: '2020-11-01',
    outTime: '01:30',
  });
  expect(read(entry, { ...values, inTime: '21:00' }).data).toMatchObject({
    clockIn: '2020-11-01T02:00:00.000Z',
    clockOut: entry.clockOut,
  });
});

it('lets only a running entry go without a clock-out', () => {
  const running = { memberId: 'noor', jobId: null, clockIn: '2020-06-01T13:00:00.000Z', clockOut: null };
  expect(read(running, valuesOf(running, ZONE)).data).toMatchObject({ clockOut: null });
  const added = { ...blankValues({ day: '2020-06-01', memberId: 'noor' }), inTime: '08:00' };
  expect(read(undefined, added).error?.issues).toMatchObject([
    { path: ['outTime'], message: 'Enter the time' },
  ]);
});
