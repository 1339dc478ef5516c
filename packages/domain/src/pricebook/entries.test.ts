import { describe, expect, test } from 'vitest';
import { catalogueOf, shelves } from './browse';
import { expandEntry, kitMargin, openBook, priceLabel, suggestedAddOns } from './entries';
import { aBundle, anItem } from '../fixtures/pricebook';

const heaters = { category: 'Heaters', unit: 'each' };
const items = [
  anItem('Standard tank', '1149.00', { ...heaters, cost: '600.00', addOnIds: ['Sensor', 'Old plan'] }),
  anItem('High recovery', '1689.00', { ...heaters, useCount: 7, addOnIds: ['Sensor', 'Pipe'] }),
  anItem('Tankless', '3195.00', heaters),
  anItem('Pipe', '18.50', {
    cost: '7.40',
    unit: 'ft',
    defaultQty: '10',
    category: 'Parts > Copper',
    useCount: 9,
  }),
  anItem('Sensor', '249.00', { favourite: true }),
  anItem('Old plan', '99.00', { archived: true }),
];
const bundles = [
  aBundle('kit', 'Install', { Heater: '1', Pipe: '12', 'Old plan': '1' }, { category: 'Heaters' }),
  aBundle(
    'levels',
    'Heater',
    { 'Standard tank': '1', 'High recovery': '1', Tankless: '1' },
    { category: 'Heaters' },
  ),
];
const book = openBook(items, bundles);
const names = (list: { name: string }[]) => list.map(({ name }) => name);

function entry(id: string, from = book) {
  const found = from.byId.get(id);
  if (!found) throw new Error(`No entry ${id}`);
  return found;
}

const added = (id: string, count?: string, from = book) =>
  expandEntry(entry(id, from), count).map((addition) =>
    (addition.kind === 'item' ? [addition] : addition.levels).map(({ item, qty }) => `${qty} ${item.name}`),
  );

describe('tiles', () => {
  test('a level set stands in for its items, until it is archived', () => {
    expect(names(book.tiles)).toEqual(['Pipe', 'Sensor', 'Heater', 'Install']);
    const dissolved = openBook(
      items,
      bundles.map((bundle) => ({ ...bundle, archived: true })),
    );
    expect(names(dissolved.tiles)).toContain('Tankless');
  });

  test('prices read as a unit price or a range', () => {
    expect(priceLabel(entry('Pipe'))).toBe('$18.50 / ft');
    expect(priceLabel(entry('Heater'))).toBe('$1,149 – $3,195');
    expect(priceLabel(entry('Install'))).toBe('$1,371 – $3,417');
  });

  test('a kit has a margin only when every cost is known', () => {
    const costed = entry('Install');
    const uncosted = entry('Pair', openBook(items, [aBundle('kit', 'Pair', { Pipe: '1', Sensor: '1' })]));
    expect(costed.kind === 'kit' && kitMargin(costed)).toBe('49.76');
    expect(uncosted.kind === 'kit' && kitMargin(uncosted)).toBeNull();
  });
});

describe('adding to an estimate', () => {
  test('an item comes in its default quantity', () => {
    expect(added('Pipe')).toEqual([['10 Pipe']]);
  });

  test('a kit scales its parts together, and leaves out archived ones', () => {
    expect(added('Install', '2.5')).toEqual([
      ['2.5 Standard tank', '2.5 High recovery', '2.5 Tankless'],
      ['30 Pipe'],
    ]);
  });

  test('a set with one level left is added as that item', () => {
    const thinned = openBook(items, [aBundle('levels', 'Care', { 'Old plan': '1', Sensor: '1' })]);
    expect(expandEntry(entry('Care', thinned))).toMatchObject([{ kind: 'item', item: { name: 'Sensor' } }]);
  });

  test('add-ons are suggested once, and not when archived or already added', () => {
    expect(names(suggestedAddOns(book, ['Standard tank', 'High recovery', 'Pipe']))).toEqual(['Sensor']);
  });
});

describe('browsing', () => {
  const { find, tiles } = catalogueOf(book, ['Parts']);

  test('tiles follow the order of their categories, with sets and kits first', () => {
    expect(names(tiles)).toEqual(['Pipe', 'Heater', 'Install', 'Sensor']);
  });

  test('sizes sort as numbers', () => {
    const sizes = openBook(
      [anItem('40 gal', '1.00'), anItem('100 gal', '1.00'), anItem('5 gal', '1.00')],
      [],
    );
    expect(names(catalogueOf(sizes, []).tiles)).toEqual(['5 gal', '40 gal', '100 gal']);
  });

  test('a category includes its subcategories', () => {
    expect(names(find({ category: 'Parts' }))).toEqual(['Pipe']);
  });

  test('shelves hold the favourite, the most used and the archived', () => {
    expect(names(find({ category: shelves.favourites }))).toEqual(['Sensor']);
    expect(names(find({ category: shelves.mostUsed }))).toEqual(['Pipe', 'Heater', 'Install']);
    expect(names(find({ category: shelves.archived, query: 'plan' }))).toEqual(['Old plan']);
  });

  test('a set is found by any of its levels, and a kit after what it holds', () => {
    expect(names(find({ query: 'tankless' }))).toEqual(['Heater']);
    expect(names(find({ query: 'pipe' }))).toEqual(['Pipe', 'Install']);
    expect(find({ query: 'plan' })).toEqual([]);
  });
});
