import { addEstimate, aLine, anOption } from '@crm/testkit/builders';
import { addItem } from '@crm/testkit/pricebook';
import { button, dialog, field, heading, radio } from './support/controls';
import { row } from './support/editor';
import { expect, expectAccessible, test } from './support/fixtures';
import { addPlumbing, expectOnServer, expectTiles, openTool, searchBox, tick } from './support/pricebook';

test.use({ viewport: { width: 390, height: 1400 } });

test('tiles are found by category, search, favourites and use', async ({ page, owner, open }) => {
  const { sink } = await addPlumbing(owner);
  const sent = await addEstimate(owner.api, {
    options: [anOption({ lines: [aLine({ pricebookItemId: sink.id })] })],
  });
  await owner.api.sendEstimate({ params: sent, body: { channels: [] } });
  await open('/pricebook');
  await expectTiles(page, ['Tankless', 'Standard tank', 'Copper pipe', 'Évier']);
  await expectAccessible(page);

  await radio(page, 'Heaters').click();
  await expectTiles(page, ['Tankless', 'Standard tank']);
  await radio(page, 'Tanks').click();
  await expectTiles(page, ['Standard tank']);
  await searchBox(page).fill('evier');
  await button(page, 'Look in the whole pricebook').click();
  await expectTiles(page, ['Évier']);
  for (const [query, name] of Object.entries({
    'pipe coper': 'Copper pipe',
    stainless: 'Évier',
    cu34: 'Copper pipe',
  })) {
    await searchBox(page).fill(query);
    await expectTiles(page, [name]);
  }

  await row(page, 'Copper pipe').click();
  await tick(page, 'Favourite');
  await button(page, 'Back').click();
  await button(page, 'Clear').click();
  await radio(page, 'Favourites').click();
  await expectTiles(page, ['Copper pipe']);
  await radio(page, 'Most used').click();
  await expectTiles(page, ['Évier']);
});

test('categories are renamed and reordered, and items move between them, offline too', async ({
  page,
  owner,
  open,
}) => {
  await addPlumbing(owner);
  await open('/pricebook');
  await openTool(page, 'Categories');
  await expect(heading(page, 'Categories')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Move Parts up').click();
  await button(page, 'Rename Heaters').click();
  await field(page, 'Category name').fill(' ');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Enter a name' })).toBeVisible();
  await field(page, 'Category name').fill('Hot water');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expectTiles(page, ['Copper pipe', 'Évier', 'Tankless', 'Standard tank']);
  await expect(heading(page, 'Hot water')).toBeVisible();

  await openTool(page, 'Select items');
  await tick(page, 'Évier');
  await button(page, 'Move').click();
  await field(page, 'Find or create a category').fill('Sinks');
  await row(dialog(page, 'Move 1 item'), 'Create “Parts › Sinks”').click();
  await radio(page, 'Parts').click();
  await expect(heading(page, 'Parts › Sinks')).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await owner.api.listItems()).items.map(({ category }) => category).sort())
    .toEqual(['Hot water > On demand', 'Hot water > Tanks', 'Parts', 'Parts > Sinks']);
  expect((await owner.api.getCompany()).categoryOrder?.slice(0, 2)).toEqual(['Parts', 'Hot water']);
});

test('one remembered switch hides cost, margin and private notes', async ({ page, owner, open }) => {
  await addPlumbing(owner);
  await open('/pricebook');
  await expect(row(page, 'Copper pipe')).toContainText('Cost $7.40 · 60%');
  await page.getByRole('switch', { name: 'Hide costs' }).click();
  await page.reload();

  await row(page, 'Copper pipe').click();
  await expect(heading(page, 'Copper pipe')).toBeVisible();
  await button(page, 'Edit').click();
  await expect(field(page, 'Price')).toHaveValue('18.50');
  expect(await page.content()).not.toMatch(/7\.40|Norton/);

  await page.getByRole('switch', { name: 'Hide costs' }).click();
  await expect(field(page, 'Cost')).toHaveValue('7.40');
  await expect(field(page, 'Private note')).toHaveValue('Buy at Norton’s');
});

test('sales reads the pricebook, and is offered no way to change it', async ({ page, owner, open }) => {
  const { pipe } = await addPlumbing(owner);
  await open(`/pricebook/${pipe.id}/edit`, await owner.hire('sales'));
  await expect(page.getByText('Buy at Norton’s')).toBeVisible();
  await expect(button(page, /^(Edit|Save|Archive|Duplicate)$/)).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(searchBox(page)).toBeVisible();
  await expect(button(page, /^(Add to the pricebook|Pricebook tools)$/)).toHaveCount(0);
});

test('prices change in bulk after a preview, can be undone, and leave estimates alone', async ({
  page,
  owner,
  open,
}) => {
  const { pipe } = await addPlumbing(owner);
  const lines = [aLine({ pricebookItemId: pipe.id, unitPrice: pipe.price })];
  const estimate = await addEstimate(owner.api, { options: [anOption({ lines })] });
  const prices = async () =>
    Object.fromEntries((await owner.api.listItems()).items.map(({ name, price }) => [name, price]));
  const before = await prices();
  await open('/pricebook');

  await radio(page, 'Parts').click();
  await openTool(page, 'Change prices');
  await field(page, 'Raise by').fill('10');
  await expect(dialog(page, 'Change prices')).toContainText('$20.35was $18.50');
  await row(page, 'Rounding').click();
  await radio(page, 'Up to .99').click();
  await expect(dialog(page, 'Change prices')).toContainText('$462.99was $420.00');
  await expectAccessible(page);
  expect(await prices()).toEqual(before);
  await button(page, 'Change 2 prices').click();
  await expect(row(page, 'Copper pipe')).toContainText('$20.99');
  await expect.poll(prices).toEqual({ ...before, 'Copper pipe': '20.99', Évier: '462.99' });
  expect(await owner.api.getEstimate({ params: estimate })).toEqual(estimate);

  await expect(button(page, 'Undo')).toBeVisible();
  await page.reload();
  await button(page, 'Undo').click();
  await expect(row(page, 'Copper pipe')).toContainText('$18.50');
  await expect.poll(prices).toEqual(before);

  await openTool(page, 'Select items');
  await button(page, 'Select all: Parts').click();
  await button(page, 'Change prices').click();
  await radio(page, 'To a margin').click();
  await field(page, 'Target margin').fill('100');
  await expect(page.getByText('Enter a margin below 100%')).toBeVisible();
  await field(page, 'Target margin').fill('50');
  await expect(page.getByText('1 item with no cost to work from')).toBeVisible();
  await button(page, 'Change 1 price').click();
  await expect.poll(prices).toEqual({ ...before, 'Copper pipe': '14.80' });
});

test('sample prices are marked until they are confirmed', async ({ page, owner, open }) => {
  await addItem(owner.api, 'Toilet', '495', { samplePrice: true });
  await open('/pricebook');
  await expect(row(page, 'Toilet')).toContainText('Sample price');
  await row(page, '1 sample price to replace').click();
  await button(page, 'Confirm them all').click();
  await expect(row(page, 'Toilet')).not.toContainText('Sample price');
  await expectOnServer(owner, [{ samplePrice: false }]);
});
