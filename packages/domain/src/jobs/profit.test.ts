import { expect, it } from 'vitest';
import { profitOf } from './profit';

const worked = (minutes, hourlyCost, more = {}) => ({
  memberId: 'noor',
  clockIn: new Date(0).toISOString(),
  clockOut: new Date(minutes * 60_000).toISOString(),
  removed: false,
  hourlyCost,
  ...more,
});

it('costs each entry at its own rate, and rounds labor once', () => {
  const entries = [worked(20, '25.00'), worked(20, '25.00'), worked(20, '25.00'), worked(90, '31.255')];
  expect(profitOf('1000.00', '120.00', entries)).toMatchObject({
    labor: '71.88',
    profit: '808.12',
    marginPercent: '80.81',
    minutes: 150,
  });
});

it('leaves out open and removed entries, and tells an unknown cost from a cost of 0', () => {
  const entries = [
    worked(60, '40.00', { clockOut: null }),
    worked(60, null, { removed: true }),
    worked(60, '0.00'),
    worked(45, null, { memberId: 'lee' }),
  ];
  expect(profitOf('0.00', '50.00', entries)).toMatchObject({
    labor: '0.00',
    profit: '-50.00',
    marginPercent: null,
    uncostedMinutes: 45,
    uncostedMemberIds: ['lee'],
    openEntries: 1,
  });
});
