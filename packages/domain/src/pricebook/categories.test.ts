import { expect, test } from 'vitest';
import {
  categoryTree,
  flattenCategories,
  joinCategory,
  orderAfterMove,
  orderAfterRename,
  renamedCategory,
} from './categories';

const used = ['Panels > Upgrades', 'Panels > Breakers', 'Panels', 'Lighting', 'lighting kits', null];
const paths = (order: string[]) => flattenCategories(categoryTree(used, order)).map(({ path }) => path);

test('a parent counts its children, and unlisted categories follow by name', () => {
  expect(categoryTree(used, ['Panels'])[0]).toMatchObject({ name: 'Panels', count: 3 });
  expect(paths(['Panels'])).toEqual([
    'Panels',
    'Panels > Breakers',
    'Panels > Upgrades',
    'Lighting',
    'lighting kits',
  ]);
});

test('a category moves among its siblings only', () => {
  const tree = categoryTree(used, []);
  expect(paths(orderAfterMove(tree, 'Panels > Upgrades', -1)).slice(2)).toEqual([
    'Panels',
    'Panels > Upgrades',
    'Panels > Breakers',
  ]);
  expect(paths(orderAfterMove(tree, 'Panels', -1))[1]).toBe('Panels');
  expect(orderAfterMove(tree, 'Lighting', -1)).toEqual(paths([]));
});

test('categories are never more than two levels deep', () => {
  expect(joinCategory(' A ', 'B > C')).toBe('A > B / C');
  expect(joinCategory(' ', null)).toBeNull();
});

test('renaming carries subcategories along, and spares names that only start alike', () => {
  expect(renamedCategory('Panels > Upgrades', 'Panels', 'Service')).toBe('Service > Upgrades');
  expect(renamedCategory('Panels > Upgrades', 'Panels', 'Power > Panels')).toBe('Power > Panels / Upgrades');
  expect(renamedCategory('Panels and more', 'Panels', 'Service')).toBe('Panels and more');
});

test('a renamed category keeps its place, and a merged one gives it up', () => {
  expect(orderAfterRename(['A', 'A > x', 'B', 'C'], 'A', 'Z')).toEqual(['Z', 'Z > x', 'B', 'C']);
  expect(orderAfterRename(['A', 'B', 'C'], 'A', 'C')).toEqual(['B', 'C']);
});
