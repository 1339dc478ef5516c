import fs from 'node:fs';
import type { Client } from '@crm/contract/client';
import type { ImportChoices } from '@crm/domain/imports/records';
import { importedFields } from '@crm/domain/imports/rows';
import { newId } from '@crm/testkit/builders';
import type { Person } from '@crm/testkit/company';
import { fileBody } from '@crm/testkit/http-client';
import { serverForSuite } from '@crm/testkit/vitest';
import { describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { inCompany } from '../context';
import { items } from '../pricebook/tables';
import right from './fixtures/right.json';

const server = serverForSuite();

const fixture = (name: string) => fs.readFileSync(new URL(`fixtures/${name}`, import.meta.url));
const upload = (file: Uint8Array | string, choices?: ImportChoices) => ({
  body: fileBody(file, 'prices'),
  query: { choices: choices && JSON.stringify(choices) },
});
const allItems = ({ companyId }: Person) =>
  inCompany(server.services, companyId, 'read', ({ tx }) => tx.select().from(items).orderBy(items.name));
const addItem = (api: Client, body: Parameters<Client['putItem']>[0]['body']) =>
  api.putItem({ params: { id: newId() }, body });

test.each(Object.entries(right))('%s comes in right, and once', async (name, expected) => {
  const owner = await server.newCompany();
  const result = await owner.api.importPricebook(upload(fixture(name)));
  const imported = await allItems(owner);

  expect(result).toMatchObject({ created: expected.items.length, updated: 0 });
  expect(result.problems.map(({ row }) => row)).toEqual(expected.problems);
  expect(imported).toEqual(
    expect.arrayContaining(expected.items.map((item) => expect.objectContaining(item))),
  );

  expect(await owner.api.importPricebook(upload(fixture(name)))).toMatchObject({ created: 0, updated: 0 });
  expect(await allItems(owner)).toEqual(imported);
});

test('a workbook’s priced sheets are all imported, and its problems name their sheet', async () => {
  const owner = await server.newCompany();
  const headings = [
    'Code',
    'Name',
    'Description',
    'Category.Name',
    'StaticPrice',
    'MaterialCost',
    'Taxable',
    'Active',
  ];
  const workbook = await writeXlsxFile([
    {
      sheet: 'Categories',
      data: [
        ['Name', 'Active'],
        ['Drains', 1],
      ],
    },
    { sheet: 'Services', data: [headings, ['D-1', 'Clear drain', 'One drain', 'Drains', 195, 12.5, 0, 1]] },
    {
      sheet: 'Materials',
      data: [
        ['Code', 'Name', 'Price'],
        [7, 'Cable', 4.875],
        [8, 'Trap', 'ask'],
      ],
    },
  ]).toBuffer();

  expect(await owner.api.importPricebook(upload(workbook))).toMatchObject({
    problems: [{ sheet: 'Materials', row: 3, refused: true }],
    notices: ['The sheet “Categories” is left out.'],
  });
  expect(await allItems(owner)).toMatchObject([
    { name: 'Cable', code: '7', price: '4.875' },
    {
      name: 'Clear drain',
      category: 'Drains',
      price: '195.00',
      cost: '12.50',
      taxable: false,
      archived: false,
    },
  ]);
});

test('a preview shows what would change and changes nothing', async () => {
  const owner = await server.newCompany();
  const fan = await addItem(owner.api, { name: 'Ceiling fan', description: 'Existing box', price: '199' });

  expect(await owner.api.previewImport(upload(fixture('broken-rows.csv')))).toMatchObject({
    createdRows: [{ row: 5, name: 'Smoke alarm' }],
    updatedRows: [{ row: 2, price: '210.00', oldPrice: '199.00' }],
    problems: [{ row: 3 }, { row: 4 }],
  });
  expect((await owner.api.listItems()).items).toEqual([fan]);
});

test('a new price reaches devices and ends a sample; an unchanged one stays a sample', async () => {
  const owner = await server.newCompany();
  await addItem(owner.api, { name: 'Fan', price: '10', samplePrice: true });
  await addItem(owner.api, { name: 'Tap', price: '20', samplePrice: true });
  const { revision } = await owner.api.listItems();

  await owner.api.importPricebook(upload('Name,Price,Unit\nFan,11,each\nTap,20,each'));

  expect((await owner.api.listItems({ query: { since: revision } })).items).toHaveLength(2);
  expect(await allItems(owner)).toMatchObject([
    { price: '11.00', samplePrice: false },
    { price: '20.00', unit: 'each', samplePrice: true },
  ]);
});

test('unknown headings are refused until the user matches them', async () => {
  const { api } = await server.newCompany();
  const file = 'What,How much\nFan,210';
  await expect(api.importPricebook(upload(file))).rejects.toThrow('No column is matched to Name');
  const choices = { sheets: [{ included: true, columns: { name: 0, price: 1 } }] };
  expect(await api.importPricebook(upload(file, choices))).toMatchObject({ created: 1 });
  await expect(api.importPricebook({ ...upload(file), query: { choices: '{' } })).rejects.toMatchObject({
    status: 400,
  });
});

test('two imports of one long file at once make each item once', async () => {
  const owner = await server.newCompany();
  const file = `Name,Price\n${Array.from({ length: 2500 }, (_, n) => `Item ${n},${n}`).join('\n')}`;
  const results = await Promise.all([1, 2].map(() => owner.api.importPricebook(upload(file))));
  expect(results.map(({ created }) => created).sort()).toEqual([0, 2500]);
  expect(await allItems(owner)).toHaveLength(2500);
});

describe.each(['csv', 'xlsx'] as const)('an export as %s', (format) => {
  test('changes nothing in its own company and rebuilds the items in another', async () => {
    const [owner, other] = [await server.newCompany(), await server.newCompany()];
    await addItem(owner.api, {
      name: '=SUM(A1:A9)',
      price: '-5',
      description: '- one\n- two, "three"',
      code: '007',
    });
    await addItem(owner.api, {
      name: 'Note: ¾″ × 10′ pipe',
      price: '4.875',
      category: 'Service',
      defaultQty: '2.125',
    });
    await addItem(owner.api, {
      name: 'Twin',
      price: '1',
      cost: '0',
      note: '@supplier',
      taxable: false,
      archived: true,
    });
    await addItem(owner.api, { name: 'Twin', price: '999999999.9999', unit: 'sq ft' });
    const file = new Uint8Array(await owner.api.exportPricebook({ query: { format } }));

    expect(await owner.api.importPricebook(upload(file))).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: 4,
      problems: [],
    });
    await other.api.importPricebook(upload(file));
    const valuesOf = async (person: Person) =>
      (await allItems(person))
        .map((item) =>
          JSON.stringify(
            item,
            importedFields.filter((field) => field !== 'sourceId'),
          ),
        )
        .sort();
    expect(await valuesOf(other)).toEqual(await valuesOf(owner));
  });
});

test('Sales can neither import nor export', async () => {
  const { api } = await (await server.newCompany()).hire('sales');
  await expect(api.importPricebook(upload('Name,Price\nFan,1'))).rejects.toMatchObject({ status: 403 });
  await expect(api.exportPricebook()).rejects.toMatchObject({ status: 403 });
});
