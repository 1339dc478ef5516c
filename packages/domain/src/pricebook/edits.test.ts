import { expect, test } from 'vitest';
import { copyName, itemChanges, partsProblem } from './edits';
import { anItem } from '../fixtures/pricebook';

const before = anItem('A', '45.00', { photoKeys: ['one', 'two'], samplePrice: true });

test('only a different price clears the sample mark', () => {
  expect(itemChanges('A', before, { price: '46.00' })).toEqual({ price: '46.00', samplePrice: false });
  expect(itemChanges('A', before, { price: '45.00', name: 'B' })).toEqual({ price: '45.00', name: 'B' });
});

test.each([
  [{ photoKey: 'new' }, ['new', 'two']],
  [{ photoKey: 'two' }, ['two', 'one']],
  [{ photoKey: null }, ['two']],
  [{ photoKeys: ['two', 'two'] }, ['two']],
  [{ photoKeys: [] }, []],
])('%j leaves the photos %j, with the first as the cover', (input, photoKeys) => {
  expect(itemChanges('A', before, input)).toEqual({ photoKeys, photoKey: photoKeys[0] ?? null });
});

test('an item never suggests itself', () => {
  expect(itemChanges('A', before, { addOnIds: ['A', 'B', 'B'] }).addOnIds).toEqual(['B']);
});

test.each([
  ['levels', ['a', 'b'], null],
  ['levels', ['a'], 'Choose two or three items'],
  ['levels', ['a', 'a'], 'Use each item once'],
  ['levels', ['a', 'set'], 'Each level must be a single item'],
  ['kit', ['a', 'set'], null],
  ['kit', [], 'Add at least one item'],
  ['kit', ['kit'], 'A kit cannot hold another kit'],
  ['kit', ['gone'], 'One of the parts is not in the pricebook'],
] as const)('%s of %j: %s', (kind, ids, problem) => {
  const kinds = new Map([
    ['a', 'item'],
    ['b', 'item'],
    ['set', 'levels'],
    ['kit', 'kit'],
  ] as const);
  const parts = ids.map((id) => ({ id, qty: '1' }));
  expect(partsProblem(kind, parts, (id) => kinds.get(id as 'a'))).toBe(problem);
});

test('the name of a copy still fits', () => {
  expect(copyName('x'.repeat(200))).toHaveLength(200);
});
