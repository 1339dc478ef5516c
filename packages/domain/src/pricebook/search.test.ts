import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSearch } from './search';

const things = [
  { name: 'Expansion tank', description: 'Protects the water heater from pressure', category: 'Tanks' },
  { name: 'Gas water heater, 40 gal', code: 'WH-40', category: 'Water heaters' },
  { name: 'Gas water heater, 50 gal', code: 'WH-50', category: 'Water heaters' },
  { name: 'Évier de cuisine', category: 'Fixtures' },
  { name: 'Copper pipe, ¾″', category: 'Piping' },
  { name: 'Łazienka refit' },
  { name: 'Drywall patch' },
  { name: 'Paint' },
  { name: 'Краска' },
];
const search = createSearch(things, (thing) => [thing]);
const names = (query: string) => search(query).map(({ name }) => name);

test.each([
  ['the start of a word', 'dry', 'Drywall patch'],
  ['the inside of a word', 'wall', 'Drywall patch'],
  ['a code', 'wh-50', 'Gas water heater, 50 gal'],
  ['a code without its dash', 'WH50', 'Gas water heater, 50 gal'],
  ['a category', 'fixtures', 'Évier de cuisine'],
  ['a description', 'pressure', 'Expansion tank'],
  ['words from different fields', 'piping copper', 'Copper pipe, ¾″'],
  ['words in another order', '50 heater gas', 'Gas water heater, 50 gal'],
  ['a missing accent', 'evier', 'Évier de cuisine'],
  ['an extra accent', 'pâtch', 'Drywall patch'],
  ['a barred letter', 'lazienka', 'Łazienka refit'],
  ['another alphabet', 'крас', 'Краска'],
  ['a fraction typed out', '3/4', 'Copper pipe, ¾″'],
  ['a plural', 'pipes', 'Copper pipe, ¾″'],
  ['swapped letters', 'dyrwall', 'Drywall patch'],
  ['a missing letter', 'coper', 'Copper pipe, ¾″'],
  ['an extra letter', 'expannsion', 'Expansion tank'],
  ['a wrong first letter', 'vopper', 'Copper pipe, ¾″'],
])('finds by %s', (_, query, name) => {
  expect(names(query)).toEqual([name]);
});

test('a match in the name comes before one in the description', () => {
  expect(names('water heater')).toEqual([
    'Gas water heater, 40 gal',
    'Gas water heater, 50 gal',
    'Expansion tank',
  ]);
});

test('the nearest spelling comes first', () => {
  expect(names('pant')[0]).toBe('Paint');
});

test('a wrong number is not a typo', () => {
  expect(names('heater 60')).toEqual([]);
});

test('a blank query finds everything, and bare punctuation nothing', () => {
  expect(search('  ')).toHaveLength(things.length);
  expect(search('(%_*')).toEqual([]);
});

test('anything is found by its own name', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 30 }), (text) => {
      const thing = { name: `Item ${text}` };
      expect(createSearch([...things, thing], (each) => [each])(thing.name)).toContain(thing);
    }),
    { seed: 3 },
  );
});

test.each([
  ['ac', ['Central air conditioner', 'A/C tune-up', 'Access panel', 'Line set']],
  ['A/C', ['A/C tune-up', 'Central air conditioner', 'Line set']],
  ['air conditioner', ['Central air conditioner', 'A/C tune-up', 'Line set']],
  ['sheetrock', ['Drywall patch']],
  ['gfi receptacle', ['GFCI outlets']],
])('knows the trades’ other names for “%s”', (query, expected) => {
  const book = [
    ...['Access panel', 'Central air conditioner', 'A/C tune-up', 'GFCI outlets', 'Drywall patch'].map(
      (name) => ({ name }),
    ),
    { name: 'Line set', category: 'Air conditioning' },
  ];
  expect(createSearch(book, (thing) => [thing])(query).map(({ name }) => name)).toEqual(expected);
});
