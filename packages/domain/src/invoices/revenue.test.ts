import { expect, it } from 'vitest';
import { movementsSince, revenueStarts } from './revenue';

it('counts payments and refunds from the company’s own first of the month', () => {
  const { month, year } = revenueStarts('2031-06-10', 'America/Chicago');
  const [may, june] = ['2031-06-01T04:59:00.000Z', '2031-06-01T05:00:00.000Z'];
  const refunds = [
    { amount: '30.00', status: 'succeeded', at: june },
    { amount: '5.00', status: 'failed', at: june },
  ];
  const payments = [
    { amount: '100.00', status: 'succeeded', at: may, refunds },
    { amount: '200.00', status: 'succeeded', at: june, refunds: [] },
    { amount: '400.00', status: 'reversed', at: june, refunds: [] },
  ];
  expect(year).toBe('2030-07-01T05:00:00.000Z');
  expect(movementsSince({ payments }, month)).toEqual(['200.00', '-30.00']);
  expect(movementsSince({ payments }, year)).toEqual(['100.00', '200.00', '-30.00']);
});
