import { describe, expect, test } from 'vitest';
import { blankItem } from '../pricebook/edits';
import { layOut } from './layout';
import { ImportPlanner } from './plan';
import type { KnownItem } from './plan';
import type { ImportChoices } from './records';
import { readRows } from './rows';

function plan(text: string, known: Partial<KnownItem>[] = [], choices: ImportChoices = {}) {
  const separator = text.includes(';') ? ';' : ',';
  const [headings = [], ...lines] = text.split('\n').map((line) => line.split(separator));
  const table = {
    sheet: null,
    separator,
    headings,
    rows: lines.map((cells, at) => ({ number: at + 2, cells })),
  };
  const layout = layOut([table], choices);
  const { rows, problems } = readRows(layout);
  const planner = new ImportPlanner(rows, () => crypto.randomUUID());
  planner.know(known.map((item, at) => ({ ...blankItem, id: `item-${at}`, ...item })));
  planner.take(rows);
  const { created, updated, ...rest } = planner.finish();
  return {
    notices: layout.notices,
    created: created.map(({ values }) => values),
    updated: updated.map(({ id, values }) => ({ id, ...values })),
    problems: [...problems, ...rest.problems],
  };
}

describe('headings', () => {
  const fan = { name: 'Fan', description: 'Hung', price: '210.00' };
  test.each([
    ['Name,Price,Notes', 'Fan,210,Hung', fan],
    [
      '*ItemCode,ItemName,PurchasesDescription,PurchasesUnitPrice,SalesDescription,SalesUnitPrice',
      'F1,Fan,Box,80,Hung,210',
      { ...fan, code: 'F1', cost: '80.00' },
    ],
    [
      'Item Name,Variation Name,Description,Categories,Price,Default Unit Cost',
      'Fan,Regular,Hung,Air,210,80',
      { ...fan, category: 'Air', cost: '80.00' },
    ],
    ['Item Name,Variation Name,Price', 'Fan,52 inch,210', { name: 'Fan (52 inch)' }],
    [
      'Code,Name,Description,Category.Name,StaticPrice,MaterialCost,Taxable,Active',
      'F1,Fan,Hung,Air,210,80,0,0',
      { ...fan, taxable: false, archived: true },
    ],
    ['Name,Description,Notes,2027 price (USD)', 'Fan,Hung,Slow payer,210', { ...fan, note: 'Slow payer' }],
  ])('%s is recognised in any letter case', (headings, row, item) => {
    for (const spelled of [headings, headings.toUpperCase(), headings.toLowerCase()]) {
      expect(plan(`${spelled}\n${row}`).created).toMatchObject([item]);
    }
  });
});

describe('which item a row means', () => {
  test('the source id outranks the code, and the code outranks the name', () => {
    const known = [{ name: 'A', sourceId: 'a1' }, { name: 'B', code: 'B-1' }, { name: 'C' }];
    expect(plan('uuid,Code,Name,Price\na1,B-1,C,1', known).updated).toMatchObject([{ id: 'item-0' }]);
    expect(plan('uuid,Code,Name,Price\nz9,b-1,C,1', known).updated).toMatchObject([
      { id: 'item-1', sourceId: 'z9' },
    ]);
    expect(plan('uuid,Code,Name,Price\nz9,Z-9,c,1', known).updated).toMatchObject([
      { id: 'item-2', code: 'Z-9' },
    ]);
  });

  test('different ids, codes, categories or descriptions are different items', () => {
    for (const column of ['uuid', 'Code', 'Category', 'Description']) {
      expect(plan(`${column},Name,Price\nx,Fan,1\ny,Fan,2`).created).toHaveLength(2);
    }
    expect(plan('Code,Name,Price\ny,Fan,2', [{ name: 'Fan', code: 'x' }]).created).toHaveLength(1);
  });

  test('a bare name updates the one item that has it, and is refused when several do', () => {
    const fan = { name: 'Fan', category: 'Air', description: 'Hung' };
    expect(plan('Name,Price\nFan,5', [{ ...fan, archived: true }, fan]).updated).toMatchObject([
      { ...fan, id: 'item-1' },
    ]);
    expect(plan('Name,Price\nFan,5', [fan, { name: 'Fan' }]).problems).toMatchObject([
      { row: 2, refused: true },
    ]);
  });

  test('a repeated row makes one item and is reported', () => {
    expect(plan('Name,Price\nFan,1\nFan,2')).toMatchObject({
      created: [{ price: '2.00' }],
      problems: [{ row: 3, refused: false }],
    });
  });
});

describe('what a row changes', () => {
  const fan = { name: 'Fan', code: 'F1', price: '210.00', cost: '80.00', unit: 'each', taxable: false };

  test('blank cells and absent columns change nothing', () => {
    expect(plan('Code,Name,Price,Cost,Taxable\nF1,,,,', [fan])).toMatchObject({ updated: [], problems: [] });
  });

  test('a cost column overwrites a price only when the user matches it so', () => {
    const file = 'Code,Cost\nF1,95';
    expect(plan(file, [fan])).toMatchObject({
      updated: [{ price: '210.00', cost: '95.00' }],
      notices: [expect.stringContaining('only money column')],
    });
    const sheets = [{ included: true, columns: { code: 0, price: 1 } }];
    expect(plan(file, [fan], { sheets }).updated).toMatchObject([{ price: '95.00', cost: '80.00' }]);
  });

  test('a prefix is a category only without real categories, and can be turned off', () => {
    expect(plan('Name,Price\nRoof:Vents:Ridge,1\nMortar 3:1,1').created).toMatchObject([
      { name: 'Ridge', category: 'Roof > Vents' },
      { name: 'Mortar 3:1' },
    ]);
    expect(plan('Name,Price,Category\nRoof: Ridge,1,Air').created).toMatchObject([{ name: 'Roof: Ridge' }]);
    expect(plan('Name,Price\nRoof: Ridge,1', [], { splitNames: false }).created).toMatchObject([
      { name: 'Roof: Ridge' },
    ]);
  });
});

test('a new item with a code and no name takes its description, and a known one keeps its name', () => {
  const list = '*ItemCode,ItemName,SalesDescription,SalesUnitPrice\nSN,,Snake a drain,175\nX9,,,5';
  expect(plan(list)).toMatchObject({
    created: [{ code: 'SN', name: 'Snake a drain', price: '175.00' }],
    problems: [{ row: 3, refused: true }],
  });
  expect(plan(list, [{ code: 'SN', name: 'Snaking' }]).updated).toMatchObject([{ name: 'Snaking' }]);
});

describe('bad rows', () => {
  test.each([
    ['Fan', /ends before its price/],
    ['Fan,1,2,3', /past the last heading/],
    [',1', /no name/],
    ['Total,429', /a total/],
    ['Fan,9999999999', /too large/],
    [`${'x'.repeat(201)},1`, /at most 200/],
  ])('%s is refused', (row, message) => {
    expect(plan(`Name,Price,Cost\n${row}`)).toMatchObject({
      created: [],
      problems: [{ row: 2, refused: true, message: expect.stringMatching(message) }],
    });
  });

  test('a short row is ordinary, and a bad cost is reported and left out', () => {
    expect(plan('Name,Price,Cost\nFan,1\nTap,2,n/a')).toMatchObject({
      created: [{ cost: null }, { cost: null }],
      problems: [{ row: 3, refused: false }],
    });
  });

  test('the file’s other numbers or the user settle a decimal mark; nothing is guessed in silence', () => {
    expect(plan('Name;Price\nFan;1,250\nTap;6,20').created[0]?.price).toBe('1.25');
    expect(plan('Name;Price\nFan;1,250\nTap;6.20').created[0]?.price).toBe('1250.00');
    expect(plan('Name;Price\nFan;1,250').problems).toMatchObject([{ refused: true }]);
    expect(plan('Name;Price\nFan;1,250', [], { decimalMark: 'comma' }).created[0]?.price).toBe('1.25');
    expect(plan('Name,Price\nFan,4.875')).toMatchObject({
      created: [{ price: '4.875' }],
      notices: [expect.stringContaining('4.875')],
    });
  });
});
