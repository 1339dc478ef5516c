import { describe, expect, it } from 'vitest';
import { draftOf, edit, lineNamed, nextId, optionId, tap } from '../fixtures/editing';
import { changesBetween } from './changes';

const sent = draftOf('Water heater', 'Labor');
const labor = lineNamed(sent, 'Labor').id;
const after = (...edits: Parameters<typeof edit>[1][]) => changesBetween(sent, edit(sent, ...edits));

describe('changesBetween', () => {
  it('leads with the totals, and tells a shared line’s change once', () => {
    expect(after({ type: 'setQuantity', lineId: labor, qty: '3' })).toEqual([
      'Good total: $1,274.00 → $1,524.00',
      'Better total: $1,814.00 → $2,064.00',
      'Best total: $3,320.00 → $3,570.00',
      'Labor, quantity: 1 → 3',
    ]);
  });

  it('names the options that a change is limited to', () => {
    expect(after(tap('Leak sensor', { list: 'addOns', optionId: optionId(sent, 2) }))).toEqual([
      'Added the add-on Leak sensor (Best)',
    ]);
  });

  it('tells removed lines and options, and a line that became an add-on', () => {
    expect(after({ type: 'removeLine', lineId: labor })).toContain('Removed Labor');
    expect(after({ type: 'removeOption', optionId: optionId(sent, 2) })).toContain('Removed the option Best');
    expect(after({ type: 'moveToList', lineId: labor, list: 'addOns' })).toContain('Labor is now an add-on');
  });

  it('says nothing of what the client cannot see', () => {
    expect(
      after({ type: 'updateLine', lineId: labor, patch: { unitCost: '1.00', description: '' } }),
    ).toEqual([]);
    expect(after({ type: 'splitOff', lineId: labor, optionId: optionId(sent, 1), id: nextId() })).toEqual([]);
  });

  it('tells the details', () => {
    const patch = {
      title: 'New heater',
      terms: 'Net 7',
      expiresAt: '2027-03-15',
      priceDisplay: 'total' as const,
      paymentSchedule: [],
    };
    expect(after({ type: 'setDetails', patch })).toEqual([
      'Title: Water heater → New heater',
      'Payment schedule changed',
      'Valid through: the usual period → Mar 15, 2027',
      'Prices shown: every line’s price → the total only',
      'Terms changed',
    ]);
  });

  it('shows no trace of tiers for a single option', () => {
    const single = draftOf('Leak sensor');
    const taxed = edit(single, { type: 'setTaxes', taxes: [{ name: 'GST', ratePercent: '5' }] });
    expect(changesBetween(single, taxed)).toEqual(['Total: $249.00 → $261.45', 'Tax: none → GST 5%']);
  });
});
