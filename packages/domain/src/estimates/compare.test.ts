import { describe, expect, it } from 'vitest';
import { draftOf, edit, lineNamed, nextId, optionId, tap } from '../fixtures/editing';
import { compareOptions } from './compare';
import type { ComparableLine, ComparisonRow } from './compare';

const names = (rows: ComparisonRow<ComparableLine>[]) =>
  rows.map(({ cells }) => cells.map((cell) => cell?.name ?? '-').join(' | '));

describe('compareOptions', () => {
  it('puts the levels of a set in one row, before other differences', () => {
    const draft = draftOf('Labor', 'Water heater');
    const withSensor = edit(draft, tap('Leak sensor', { optionId: optionId(draft, 2) }), tap('Valve'));
    const { different, shared } = compareOptions(withSensor.options);
    expect(names(different)).toEqual([
      'Standard tank | High-recovery tank | Tankless',
      'Gate valve | Ball valve | Ball valve',
      '- | - | Leak sensor',
    ]);
    expect(different.map(({ name }) => name)).toEqual([null, null, 'Leak sensor']);
    expect(names(shared)).toEqual(['Labor | Labor | Labor']);
  });

  it('keeps a split-off line in its row, and calls it different once it changes', () => {
    const draft = draftOf('Water heater', 'Pipe');
    const id = nextId();
    const lineId = lineNamed(draft, 'Pipe').id;
    const split = edit(draft, { type: 'splitOff', lineId, optionId: optionId(draft, 2), id });
    expect(names(compareOptions(split.options).shared)).toEqual(['Pipe | Pipe | Pipe']);

    const longer = compareOptions(edit(split, { type: 'setQuantity', lineId: id, qty: '30' }).options);
    expect(longer.shared).toEqual([]);
    expect(longer.different[1]?.cells.map((cell) => cell?.qty)).toEqual(['12', '12', '30']);
  });

  it('never lets a namesake take the row of a shared line', () => {
    const shared = { id: 'a', name: 'Paint' };
    const extra = { id: 'b', name: 'Paint' };
    const result = compareOptions([
      { lines: [shared], addOns: [] },
      { lines: [extra, shared], addOns: [] },
    ]);
    expect(result.shared.map(({ cells }) => cells)).toEqual([[shared, shared]]);
    expect(result.different.map(({ cells }) => cells)).toEqual([[null, extra]]);
  });

  it('lists add-ons apart', () => {
    const draft = draftOf('Water heater');
    const offered = edit(draft, tap('Leak sensor', { list: 'addOns', optionId: optionId(draft, 0) }));
    expect(names(compareOptions(offered.options).addOns)).toEqual(['Leak sensor | - | -']);
  });
});
