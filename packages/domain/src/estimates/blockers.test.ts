import { expect, it } from 'vitest';
import { sendBlockers } from './blockers';
import { blankContent } from './content';

const line = (unitPrice, more = {}) => ({
  id: unitPrice,
  name: 'Work',
  qty: '1',
  unitPrice,
  taxable: true,
  ...more,
});
const part = (type, value) => ({ type, value, trigger: 'manual' });

function blockersOf({ option = {}, ...content }) {
  const options = [{ id: 'a', label: 'Good', lines: [line('1000')], addOns: [], ...option }];
  return sendBlockers({ ...blankContent, title: 'Job', options, ...content }, '2027-03-15');
}

it('says that milestones must total 100% when percentages miss it', () => {
  const [blocker] = blockersOf({ paymentSchedule: Array(3).fill(part('percent', '30')) });
  expect(blocker.message).toBe('Milestones must total 100%');
});

it.each([
  [[], { paymentSchedule: [part('fixed', '400'), part('fixed', '600')], expiresAt: '2027-03-15' }],
  [[], { paymentSchedule: [part('fixed', '400'), part('percent', '10'), part('remainder')] }],
  [['negative_remainder'], { paymentSchedule: [part('fixed', '1001'), part('remainder')] }],
  [['needs_remainder'], { paymentSchedule: [part('fixed', '1001')] }],
  [['needs_remainder'], { paymentSchedule: [part('fixed', '1000')], option: { addOns: [line('50')] } }],
  [['needs_remainder'], { paymentSchedule: [part('fixed', '500'), part('percent', '50')] }],
  [['remainder_not_last'], { paymentSchedule: [part('remainder'), part('percent', '50')] }],
  [['negative_milestone'], { paymentSchedule: [part('percent', '110'), part('percent', '-10')] }],
  [
    ['negative_remainder'],
    { paymentSchedule: [part('fixed', '990'), part('remainder')], option: { addOns: [line('-20')] } },
  ],
  [['discount_too_large'], { option: { discount: { type: 'fixed', value: '1000.01' } } }],
  [['total_too_large'], { option: { lines: [line('999999999', { qty: '1001' })] } }],
  [['negative_total'], { option: { addOns: [line('-600'), line('-601')] } }],
  [
    ['negative_tax_base'],
    {
      taxes: [{ name: 'T', ratePercent: '5' }],
      option: { lines: [line('90', { taxable: false }), line('-5')] },
    },
  ],
  [['expiry_passed'], { expiresAt: '2027-03-14' }],
  [['no_lines', 'no_title'], { title: '', option: { lines: [] } }],
])('finds %j in case %#', (codes, content) => {
  expect(blockersOf(content).map(({ code }) => code)).toEqual(codes);
});
