import { describe, expect, test } from 'vitest';
import { defaultSettings } from '../../company/records';
import { draftOf, edit, found, items, lineNamed, nextId, optionId, rows, tap } from '../../fixtures/editing';
import { scheduleShapeProblem } from '../blockers';
import { priceOption } from '../pricing';
import { recordEdit, startHistory, undo } from './history';
import { distinctLines } from './lines';
import { contentFromTemplate, duplicateContent, templateContent } from './new-content';
import { priceChanges } from './refresh-prices';
import { matchingPreset, presetSchedule, schedulePresets, withMilestoneAdded } from './schedule-presets';
import { sectionsOf, sectionSubtotal } from './sections';

const draft = draftOf('Water heater', 'Pipe', 'Labor');
const [good, better, best] = [optionId(draft, 0), optionId(draft, 1), optionId(draft, 2)];
const pipe = lineNamed(draft, 'Pipe').id;
const labor = lineNamed(draft, 'Labor').id;
const tank = lineNamed(draft, 'Standard tank').id;

describe('shared lines', () => {
  test('are edited once, until one is split off', () => {
    const split = edit(
      draft,
      { type: 'setQuantity', lineId: labor, qty: '4' },
      { type: 'splitOff', lineId: labor, optionId: best, id: nextId() },
      { type: 'setQuantity', lineId: labor, qty: '3' },
    );
    expect(split.options.map(({ lines }) => lines[2]?.qty)).toEqual(['3', '3', '4']);
  });

  test('leave an option and come back to the same place, but never leave the last', () => {
    const hold = (id: string, held: boolean) =>
      ({ type: 'setHeld', lineId: pipe, optionId: id, held }) as const;
    const onlyBest = edit(draft, hold(good, false), hold(better, false), hold(best, false));
    expect(rows(onlyBest).map((row) => row.includes('Pipe'))).toEqual([false, false, true]);
    expect(rows(edit(onlyBest, hold(good, true)))[0]).toBe('1 Standard tank, 12 Pipe, 1 Labor');
  });

  test('a level given to another option takes the place of that option’s level', () => {
    const next = edit(draft, { type: 'setHeld', lineId: tank, optionId: better, held: true });
    expect(rows(next)[1]).toBe('1 Standard tank, 12 Pipe, 1 Labor');
  });

  test('turn into add-ons and back', () => {
    const optional = edit(draft, { type: 'moveToList', lineId: labor, list: 'addOns' });
    expect(rows(optional, 'addOns')).toEqual(['1 Labor', '1 Labor', '1 Labor']);
    expect(edit(optional, { type: 'moveToList', lineId: labor, list: 'lines' })).toEqual(draft);
  });

  test('a typed price is no longer a sample', () => {
    const next = edit(draft, { type: 'updateLine', lineId: pipe, patch: { unitPrice: '20.00' } });
    expect([lineNamed(draft, 'Pipe').samplePrice, lineNamed(next, 'Pipe').samplePrice]).toEqual([true, null]);
  });
});

describe('order and sections', () => {
  test('moving a level moves the other levels too', () => {
    const move = { optionId: good, list: 'lines', lineId: tank, toIndex: 1, section: null } as const;
    expect(rows(edit(draft, { type: 'moveLine', ...move }))[2]).toBe('12 Pipe, 1 Tankless, 1 Labor');
  });

  test('sections keep their lines together, add up, and can be renamed and moved', () => {
    const next = edit(
      draft,
      { type: 'setLineSection', lineId: tank, section: 'Basement' },
      { type: 'setLineSection', lineId: pipe, section: 'Kitchen' },
      { type: 'setLineSection', lineId: labor, section: 'Basement' },
      { type: 'renameSection', name: 'Kitchen', to: 'Galley' },
      { type: 'moveSection', name: 'Basement', before: 'Galley' },
    );
    const sections = sectionsOf(found(next.options[2]).lines);
    expect(sections.map((section) => [section.name, sectionSubtotal(section)])).toEqual([
      ['Basement', '3320.00'],
      ['Galley', '222.00'],
    ]);
  });
});

test('a removed option stops being recommended, its label is free again, and a fourth is refused', () => {
  const two = edit(draft, { type: 'removeOption', optionId: better });
  expect(two.recommendedOptionId).toBeNull();
  const three = edit(two, { type: 'addOption', id: nextId(), copyOf: good });
  expect(three.options.map(({ label }) => label)).toEqual(['Good', 'Best', 'Better']);
  expect(() => edit(three, { type: 'addOption', id: nextId(), copyOf: null })).toThrow('at most 3 options');
});

test('416 sq ft + 10% at 350 a gallon is 2, and changing the measure updates every option', () => {
  const measure = { id: nextId(), name: 'Walls', formula: '2 × (12 + 14) × 8', value: '416' };
  const measured = { measureId: measure.id, wastePercent: '10', coverage: '350', roundUp: true };
  const linked = edit(
    draft,
    { type: 'putMeasure', measure },
    { type: 'followMeasure', lineId: tank, measured },
  );
  const quantities = (content = linked) => content.options.map(({ lines }) => lines[0]?.qty);
  expect(quantities()).toEqual(['2', '2', '2']);
  const larger = edit(linked, { type: 'putMeasure', measure: { ...measure, value: '700' } });
  expect(quantities(larger)).toEqual(['3', '3', '3']);
  const unlinked = edit(larger, { type: 'removeMeasure', measureId: measure.id });
  expect(lineNamed(unlinked, 'Tankless')).toMatchObject({ qty: '3', measured: null });
});

test('a line follows its tax through a rename, and is untaxed once that tax is removed', () => {
  const gst = { name: 'GST', ratePercent: '5' };
  const taxed = edit(
    draft,
    { type: 'setTaxes', taxes: [gst, { name: 'PST', ratePercent: '7' }] },
    { type: 'updateLine', lineId: pipe, patch: { taxNames: ['PST'] } },
  );
  const renamed = edit(taxed, { type: 'setTaxes', taxes: [gst, { name: 'RST', ratePercent: '7' }] });
  const total = (content = taxed) => priceOption(found(content.options[0]), content.taxes).total;
  expect(lineNamed(renamed, 'Pipe').taxNames).toEqual(['RST']);
  expect(total(renamed)).toBe(total());
  expect(lineNamed(edit(renamed, { type: 'setTaxes', taxes: [gst] }), 'Pipe').taxable).toBe(false);
});

test('refreshing tells stale prices from those set by hand', () => {
  const discounted = edit(draft, { type: 'updateLine', lineId: labor, patch: { unitPrice: '100.00' } });
  const book = new Map(
    items.map((item) => [item.id, item.name === 'Pipe' ? { ...item, price: '21.00' } : item]),
  );
  const changes = priceChanges(discounted, book);
  expect(changes.map(({ line, setByHand }) => [line.name, setByHand])).toEqual([
    ['Pipe', false],
    ['Labor', true],
  ]);
  expect(priceChanges(edit(discounted, { type: 'refreshPrices', changes }), book)).toEqual([]);
});

describe('starting from another estimate', () => {
  const photo = nextId();
  const patch = {
    expiresAt: '2027-03-15',
    photoKeys: [photo],
    photoNotes: [{ key: photo, caption: 'Rust' }],
  };
  const source = edit(draft, { type: 'setDetails', patch });

  test('a duplicate has ids of its own and the same sharing', () => {
    const copy = duplicateContent(source, nextId);
    expect(rows(copy)).toEqual(rows(source));
    expect(distinctLines(copy)).toHaveLength(5);
    expect(lineNamed(copy, 'Pipe').id).not.toBe(pipe);
    expect(copy).toMatchObject({ expiresAt: null, recommendedOptionId: optionId(copy, 1) });
  });

  test('a template drops the site photos, and the company fills what it leaves open', () => {
    const defaults = { ...defaultSettings, terms: 'Net 14', taxes: [{ name: 'HST', ratePercent: '13' }] };
    const made = contentFromTemplate(templateContent(source), defaults, nextId);
    expect(made).toMatchObject({ photoKeys: [], photoNotes: [], terms: 'Net 14', taxes: defaults.taxes });
  });
});

test('every schedule preset can be sent, and a new milestone goes before the last', () => {
  for (const preset of schedulePresets) {
    const schedule = presetSchedule(preset, nextId);
    expect([scheduleShapeProblem(schedule), matchingPreset(schedule)]).toEqual([null, preset]);
  }
  const names = withMilestoneAdded(draft.paymentSchedule, nextId()).map(({ name }) => name);
  expect(names).toEqual(['Deposit', 'Progress payment', 'Final balance']);
});

test('typing in one field is one step of undo', () => {
  const typed = ['N', 'Ne', 'New'].reduce(
    (history, title) => recordEdit(history, { type: 'setDetails', patch: { title } }, nextId, 'title'),
    startHistory(draft),
  );
  const tapped = [1, 2].reduce((history) => recordEdit(history, tap('Labor'), nextId), typed);
  expect(tapped.past).toHaveLength(3);
  expect(undo(undo(undo(tapped))).present).toBe(draft);
});
