import { aBundle, anItem } from '@crm/domain/fixtures/pricebook';
import { itemEntry, openBook } from '@crm/domain/pricebook/entries';
import { expect, test } from 'vitest';
import { captionOf } from './captions';
import { underCategories } from './grid-rows';
import { itemForm, itemFormValues } from './item-form';
import { newRecord } from './new-entry';

const pipe = anItem('Pipe', '18.50', {
  cost: '7.40',
  code: 'P-1',
  defaultQty: '10',
  category: 'Parts > Copper',
});
const tank = anItem('Tank', '165.00', { cost: '62.00', category: 'Parts > Tanks' });
const book = openBook([pipe, tank], [aBundle('kit', 'Kit', { Pipe: '2' })]);

test('no caption speaks of cost or margin while costs are hidden', () => {
  expect(book.tiles.map((tile) => captionOf(tile, false))).toEqual([
    'Cost $7.40 · 60%',
    'Cost $62.00 · 62%',
    '1 item · 60% margin',
  ]);
  expect(book.tiles.map((tile) => captionOf(tile, true))).toEqual(['', '', '1 item']);
});

test('headings name main categories, or subcategories inside one', () => {
  const entries = [pipe, tank, anItem('Loose', '1.00')].map(itemEntry);
  const titles = (depth: 1 | 2) =>
    underCategories(entries, depth).flatMap((row) => (row.kind === 'heading' ? row.title : []));
  expect(titles(1)).toEqual(['Parts', 'No category']);
  expect(titles(2)).toEqual(['Parts › Copper', 'Parts › Tanks', 'No category']);
});

test('a copy has its own name and no code', () => {
  expect(newRecord('new', { copyOf: 'Pipe' }, book)).toMatchObject({
    id: 'new',
    name: 'Pipe (copy)',
    code: null,
    price: '18.50',
  });
});

test('levels start cheapest first, and a kit’s items in their default quantities', () => {
  expect(newRecord('new', { kind: 'levels', parts: 'Tank,gone,Pipe' }, book)).toMatchObject({
    parts: [
      { id: 'Pipe', qty: '1' },
      { id: 'Tank', qty: '1' },
    ],
  });
  expect(newRecord('new', { kind: 'kit', parts: 'Pipe' }, book)).toMatchObject({
    parts: [{ id: 'Pipe', qty: '10' }],
  });
});

test.each([
  [{ margin: '120' }, 'Enter a margin below 100%'],
  [{ margin: '4o' }, 'Enter a number, like 2.5'],
  [{ price: '18.5o' }, 'Enter a number, like 45.00'],
  [{ cost: 'seven' }, 'Enter a number, like 45.00'],
  [{ cost: '0', margin: '100' }, undefined],
  [{ defaultQty: '' }, undefined],
])('the item form answers %j with %s', (typed, message) => {
  expect(itemForm.safeParse({ ...itemFormValues(pipe), ...typed }).error?.issues[0]?.message).toBe(message);
});
