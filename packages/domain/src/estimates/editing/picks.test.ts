import { expect, test } from 'vitest';
import {
  draftOf,
  edit,
  entryNamed,
  everywhere,
  found,
  lineNamed,
  nextId,
  optionId,
  rows,
  tap,
} from '../../fixtures/editing';
import type { Edit } from './edits';
import type { Destination } from './line-edits';
import { distinctLines } from './lines';
import { asCounted, pickedCount } from './picks';

const step = (name: string, count: string, to: Partial<Destination> = {}): Edit => ({
  type: 'setPickedCount',
  entry: entryNamed(name),
  to: { ...everywhere, ...to },
  count,
});

test('an item comes at its default quantity, names the estimate and leaves its private note behind', () => {
  const draft = draftOf('Pipe', 'Labor');
  expect(rows(draft)).toEqual(['12 Pipe, 1 Labor']);
  expect(draft.title).toBe('Pipe');
  expect(JSON.stringify(draft)).not.toContain('Buy from Ed');
});

test('a second tap adds one more, and stepping to 0 takes the line and its suggested title out', () => {
  const draft = draftOf('Labor', 'Labor');
  expect(rows(draft)).toEqual(['2 Labor']);
  expect(edit(draft, step('Labor', '0'))).toMatchObject({ title: '', options: [{ lines: [] }] });
});

test('a level set grows one option to three, which share the lines it had', () => {
  const draft = draftOf('Labor', 'Water heater');
  expect(rows(draft)).toEqual([
    '1 Labor, 1 Standard tank',
    '1 Labor, 1 High-recovery tank',
    '1 Labor, 1 Tankless',
  ]);
  expect(draft.options.map(({ label }) => label)).toEqual(['Good', 'Better', 'Best']);
  expect(draft.recommendedOptionId).toBe(optionId(draft, 1));
  expect(distinctLines(draft)).toHaveLength(4);
});

test('the higher of two levels fills the second and third options, and each level scales by its own quantity', () => {
  const draft = edit(draftOf('Valve', 'Water heater'), step('Valve', '3'));
  expect(rows(draft).map((row) => row.split(',')[0])).toEqual([
    '6 Gate valve',
    '3 Ball valve',
    '3 Ball valve',
  ]);
});

test('levels of one quantity are counted in their unit', () => {
  const heaters = entryNamed('Water heater');
  if (heaters.kind !== 'levels') throw new Error('Expected a level set');
  const entry = { ...heaters, levels: heaters.levels.map(({ item }) => ({ item, qty: '400' })) };
  const draft = edit(draftOf(), { type: 'pick', entry, to: everywhere });
  expect(pickedCount(asCounted(entry), lineNamed(draft, 'Tankless'))).toBe('400');
  const typed: Edit = { type: 'setPickedCount', entry: asCounted(entry), to: everywhere, count: '424' };
  expect(rows(edit(draft, typed, { type: 'pick', entry, to: everywhere }))[2]).toBe('425 Tankless');
});

test('one level can be taken alone, and swapped for another', () => {
  const entry = entryNamed('Water heater');
  const draft = edit(draftOf(), { type: 'pick', entry, to: everywhere, level: 2 }, tap('Water heater'));
  expect(rows(draft)).toEqual(['2 Tankless']);
  if (entry.kind !== 'levels') throw new Error('Expected a level set');
  const lineId = lineNamed(draft, 'Tankless').id;
  const swap = { lineId, optionId: optionId(draft, 0), entry, index: 0, id: nextId() };
  expect(rows(edit(draft, { type: 'swapLevel', ...swap }))).toEqual(['2 Standard tank']);
});

test('an item goes to one option, and a tap for all shares it with the rest', () => {
  const tiered = draftOf('Water heater');
  const inBest = edit(tiered, tap('Leak sensor', { optionId: optionId(tiered, 2) }));
  expect(rows(inBest)).toEqual(['1 Standard tank', '1 High-recovery tank', '1 Tankless, 1 Leak sensor']);
  const inAll = edit(inBest, tap('Leak sensor'));
  expect(inAll.options.map(({ lines }) => lines[1]?.id)).toEqual(
    Array(3).fill(lineNamed(inBest, 'Leak sensor').id),
  );
});

test('stepping in one option splits a shared line off, and later steps keep the difference', () => {
  const draft = draftOf('Labor', 'Water heater');
  const stepped = edit(draft, step('Labor', '4', { optionId: optionId(draft, 2) }), step('Labor', '2'));
  expect(stepped.options.map(({ lines }) => found(lines[0]).qty)).toEqual(['2', '2', '5']);
});

test('a kit scales together, but for a line whose quantity was typed', () => {
  const draft = edit(draftOf('Install'), step('Install', '2'));
  expect(rows(draft)[2]).toBe('2 Tankless, 20 Pipe, 7 Labor');
  const typed = edit(draft, { type: 'setQuantity', lineId: lineNamed(draft, 'Pipe').id, qty: '15' });
  expect(rows(edit(typed, tap('Install')))[0]).toBe('3 Standard tank, 15 Pipe, 10.5 Labor');
});

test('the same item in another section, or as an add-on, is another line', () => {
  const draft = edit(
    draftOf(),
    tap('Labor', { section: 'Kitchen' }),
    tap('Labor', { section: 'Bath' }),
    tap('Pipe', { section: 'Kitchen' }),
    tap('Labor', { list: 'addOns' }),
  );
  expect(rows(draft)).toEqual(['1 Labor, 12 Pipe, 1 Labor']);
  expect(rows(draft, 'addOns')).toEqual(['1 Labor']);
});

test('a count that the server would refuse is refused at once', () => {
  expect(() => edit(draftOf('Install'), step('Install', '999999999'))).toThrow('That quantity is too large');
});
