import { describe, expect, it } from 'vitest';
import { draftOf, edit, lineNamed, nextId, optionId, tap } from '../fixtures/editing';
import type { EstimateContent } from './content';
import { isUnderFloor, sendWarnings } from './warnings';
import type { Surroundings } from './warnings';

const settled: Surroundings = { taxes: [], marginFloorPercent: null, waitingKeys: [], linksAreLocal: false };
const messages = (content: EstimateContent, around: Partial<Surroundings> = {}) =>
  sendWarnings(content, { ...settled, ...around }).map(({ message }) => message);

describe('sendWarnings', () => {
  it('finds nothing in a sound estimate', () => {
    expect(messages(draftOf('Water heater', 'Labor'))).toEqual([]);
  });

  it('points at a line of 0.00, once however many options share it', () => {
    const draft = draftOf('Water heater', 'Labor');
    const lineId = lineNamed(draft, 'Labor').id;
    const free = edit(draft, { type: 'updateLine', lineId, patch: { unitPrice: '0.00' } });
    expect(sendWarnings(free, settled)).toEqual([
      { code: 'zero_line', message: 'Labor comes to $0.00', optionId: optionId(draft, 0), lineId },
    ]);
  });

  it('names sample prices until they are confirmed', () => {
    const draft = draftOf('Pipe');
    expect(messages(draft)).toEqual(['Pipe still has a sample price']);
    expect(messages(edit(draft, { type: 'confirmSamplePrices' }))).toEqual([]);
  });

  it('says what becomes of an empty option', () => {
    const id = nextId();
    const draft = draftOf('Labor');
    const empty = { ...draft, options: [...draft.options, { id, label: '', lines: [], addOns: [] }] };
    expect(messages(empty)).toEqual(['Better has no lines, and is left out for the client']);
    expect(messages(edit(empty, tap('Leak sensor', { list: 'addOns' })))).toEqual([
      'Better has no lines, and could be signed for $0.00',
    ]);
    expect(messages(draftOf())).toEqual([]);
  });

  it('notices two options that say the same, unless a discount tells them apart', () => {
    const draft = draftOf('Labor');
    const id = nextId();
    const twins = edit(draft, { type: 'addOption', id, copyOf: optionId(draft, 0) });
    expect(messages(twins)).toEqual(['Better is the same as Good']);
    const discount = { type: 'percent', value: '5' } as const;
    expect(messages(edit(twins, { type: 'updateOption', optionId: id, patch: { discount } }))).toEqual([]);
  });

  it('warns under the margin floor, but not at it or for an unknown cost', () => {
    expect(messages(draftOf('Labor'), { marginFloorPercent: '63.5' })).toEqual([
      'The margin is 63%, under your 63.5% floor',
    ]);
    expect(messages(draftOf('Labor'), { marginFloorPercent: '63' })).toEqual([]);
    expect(messages(draftOf('Leak sensor'), { marginFloorPercent: '99' })).toEqual([]);
    expect(isUnderFloor('-5.00', null)).toBe(false);
  });

  it('tells a tax that was never set from a company that charges none', () => {
    const taxable = draftOf('Leak sensor');
    expect(messages(taxable, { taxes: null })).toEqual(['No tax rate has been set']);
    expect(messages(taxable, { taxes: [] })).toEqual([]);
    expect(messages(taxable, { taxes: [{ name: 'GST', ratePercent: '5' }] })).toEqual([
      'This estimate charges no tax',
    ]);
    expect(messages(draftOf('Labor'), { taxes: null })).toEqual([]);
  });

  it('counts only this estimate’s photos as waiting', () => {
    const draft = { ...draftOf('Labor'), photoKeys: ['site', 'uploaded'] };
    expect(messages(draft, { waitingKeys: ['site', 'receipt'] })).toEqual([
      '1 photo is not uploaded yet, and sending waits for it',
    ]);
  });

  it('warns of a link that only the server can open', () => {
    expect(messages(draftOf('Labor'), { linksAreLocal: true })).toEqual([
      expect.stringContaining('PUBLIC_URL'),
    ]);
  });
});
