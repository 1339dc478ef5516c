// Which headings mean what, across the layouts that contractors bring.
import { fold } from '../pricebook/words';
import type { ColumnMatch, ColumnRole } from './records';

/** Only our own export has this heading. */
export const OWN_ID_HEADING = 'Pricebook ID';

/** Best first. A column goes to the first role that names it, so "Notes" is private only beside a description. */
const headingsByRole: [ColumnRole, string][] = [
  [
    'name',
    'name, item name, product/service name, product name, service name, display name, task name, ' +
      'product/service full name, product/service, item, service, product, title, task, material, nom, article, produit',
  ],
  [
    'price',
    'price, unit price, sales price / rate, sales unit price, static price, sales price, selling price, sell price, ' +
      'sale price, retail price, customer price, list price, flat rate, rate, amount, prix, prix unitaire, prix de vente',
  ],
  [
    'cost',
    'cost, unit cost, purchase cost, purchases unit price, default unit cost, material cost, our cost, ' +
      'cost price, purchase price, buy price, coût, coût unitaire, prix coûtant',
  ],
  [
    'description',
    'description, sales description, item description, product description, service description, desc, details, notes, note',
  ],
  ['category', 'category, category.name, categories, category 1, item category, group, section, catégorie'],
  ['subcategory', 'subcategory, subcategory 1, category 2, sous-catégorie'],
  ['unit', 'unit, unit of measure, uom, u/m, units, unit type, per, unité'],
  [
    'code',
    'code, item code, sku, task code, product code, part number, part no, item number, item no, model number',
  ],
  ['sourceId', `${OWN_ID_HEADING}, source id, uuid, id, item id, external id, token`],
  ['variation', 'variation name, variation, variant'],
  ['defaultQty', 'default quantity, default qty'],
  ['taxable', 'taxable, is taxable, taxed'],
  ['active', 'active, is active, actif'],
  ['archived', 'archived, inactive'],
  ['note', 'private note, private notes, internal note, internal notes, notes, note'],
];

/** "*Item Code" and "item_code" are one heading, and so are "Price" and "Price (USD)". */
export const headingKey = (heading: string): string =>
  fold(heading.slice(0, 100))
    .replace(/\(.*?\)|\b(usd|cad)\b/g, '')
    .replace('#', 'no')
    .replace(/[^a-z0-9]/g, '');

const keysByRole = headingsByRole.map(([role, list]) => ({ role, keys: list.split(', ').map(headingKey) }));
const knownKeys = new Set(keysByRole.flatMap(({ keys }) => keys));

export const isKnownHeading = (heading: string): boolean => knownKeys.has(headingKey(heading));

/** For headings that are not listed, such as "2027 price". */
const looseKeys: [ColumnRole, RegExp][] = [
  ['cost', /cost(?!code)|purchaseprice|wholesale/],
  ['price', /price(?!book|list)/],
];

export function matchHeadings(headings: readonly string[]): ColumnMatch {
  const free = new Map(headings.map((heading, column) => [column, headingKey(heading)]));
  const match: ColumnMatch = {};
  const claim = (role: ColumnRole, fits: (key: string) => boolean) => {
    const [column] = [...free].find(([, key]) => fits(key)) ?? [];
    if (column === undefined || match[role] !== undefined) return;
    match[role] = column;
    free.delete(column);
  };

  for (const { role, keys } of keysByRole) for (const wanted of keys) claim(role, (key) => key === wanted);
  for (const [role, pattern] of looseKeys) claim(role, (key) => !knownKeys.has(key) && pattern.test(key));
  return match;
}
