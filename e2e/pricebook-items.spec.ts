import { addEstimate, anOption, aPicture } from '@crm/testkit/builders';
import type { Owner } from '@crm/testkit/company';
import { addBundle, addItem } from '@crm/testkit/pricebook';
import type { Locator, Page } from '@playwright/test';
import { button, dialog, field, heading, radio } from './support/controls';
import { done, picker, row, tapTiles } from './support/editor';
import { expect, expectAccessible, test } from './support/fixtures';
import {
  addPhotos,
  addPlumbing,
  expectOnServer,
  expectTiles,
  openTool,
  startNew,
  tick,
} from './support/pricebook';

test.use({ viewport: { width: 390, height: 1400 } });

const pickerTotals = (page: Page) => picker(page).getByRole('status').getByText(/^\$/);

/** A number field selects its text a moment after it takes focus, which only a script can outrun. */
async function typeKeys(input: Locator, text: string) {
  await input.click();
  await input.evaluate(() => new Promise((selected) => setTimeout(selected)));
  await input.pressSequentially(text);
}

/** Opens a new draft's picker once the server has what the screens saved. */
async function openPicker(page: Page, { api }: Owner, bundleCount = 0) {
  await expect.poll(async () => (await api.sync()).changed.bundles?.length ?? 0).toBe(bundleCount);
  const { id } = await addEstimate(api, { options: [anOption({ lines: [] })] });
  await page.goto(`/estimates/${id}`);
}

test('acceptance 2: an item added to an empty pricebook is in the grid, and can be picked for an estimate', async ({
  page,
  owner,
  open,
}) => {
  await open('/pricebook');
  await button(page, 'Add an item').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a name')).toBeVisible();
  await expect(page.getByText('Enter a price')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Name').fill('Drywall patch');
  await typeKeys(field(page, 'Price'), '45.00');
  await button(page, 'Save').click();
  await expect(button(page, 'Drywall patch, $45.00')).toBeVisible();
  await expectOnServer(owner, [{ name: 'Drywall patch', price: '45.00', cost: null }]);

  await openPicker(page, owner);
  await tapTiles(page, 'Drywall patch');
  await expect(pickerTotals(page)).toHaveText(['$45.00']);
});

test('an item keeps its photos, cover and details, and any two figures give the third', async ({
  page,
  owner,
  open,
}) => {
  await open('/pricebook/new');
  await field(page, 'Name').fill('Expansion tank');
  await typeKeys(field(page, 'Cost'), '60');
  await typeKeys(field(page, 'Margin'), '40');
  await expect(field(page, 'Price')).toHaveValue('100.00');
  await field(page, 'Price').fill('12o');
  await expect(page.getByText('Enter a number, like 45.00')).toBeVisible();
  await field(page, 'Price').fill('120');
  await expect(field(page, 'Margin')).toHaveValue('50');
  await field(page, 'Unit').fill('each');
  await field(page, 'Description').fill('Protects the heater.');
  await field(page, 'Private note').fill('Two in the van');
  await field(page, 'Code').fill('ET-2');
  await field(page, 'Default quantity').fill('2.5');
  await page.getByRole('switch', { name: 'Taxable' }).click();
  await row(page, 'Category').click();
  await field(page, 'Find or create a category').fill('Tanks');
  await page.keyboard.press('Enter');

  await addPhotos(page, { name: 'notes.jpg', buffer: Buffer.from('Not a picture') });
  await expect(page.getByText('notes.jpg is not a picture')).toBeVisible();
  const widths = [100, 200, 300, 400, 500, 600, 700];
  await addPhotos(
    page,
    ...(await Promise.all(
      widths.map(async (width) => ({ name: `${width}.jpg`, buffer: await aPicture('#f97316', width, 100) })),
    )),
  );
  await expect(page.getByText('6 of 6')).toBeVisible();
  await button(page, 'Photo 3').click();
  await button(page, 'Make it the cover').click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();

  await expectOnServer(owner, [
    {
      price: '120.00',
      cost: '60.00',
      unit: 'each',
      code: 'ET-2',
      defaultQty: '2.5',
      taxable: false,
      category: 'Tanks',
      note: 'Two in the van',
    },
  ]);
  await row(page, 'Expansion tank').click();
  await button(page, 'View the photos full screen').click();
  await expect(dialog(page, 'Photos')).toContainText('1 of 6');
  await expect(dialog(page, 'Photos').locator('img').last()).toHaveJSProperty('naturalWidth', 300);
});

test('an item is duplicated, archived and restored, and an edit spares a colleague’s', async ({
  page,
  owner,
  open,
}) => {
  const params = await addItem(owner.api, 'Ball valve', '30', { code: 'BV-1' });
  await open('/pricebook');
  await row(page, 'Ball valve').click();
  await button(page, 'Edit').click();
  await field(page, 'Price').fill('32');
  await owner.api.putItem({ params, body: { description: 'Quarter turn' } });
  await button(page, 'Save').click();
  await expectOnServer(owner, [{ price: '32.00', description: 'Quarter turn' }]);

  await button(page, 'Duplicate').click();
  await expect(field(page, 'Name')).toHaveValue('Ball valve (copy)');
  await button(page, 'Save').click();
  await expect(heading(page, 'Ball valve (copy)')).toBeVisible();
  await expectOnServer(owner, [{ code: 'BV-1' }, { price: '32.00', code: null }]);
  await button(page, 'Archive').click();
  await expectOnServer(owner, [{ name: 'Ball valve' }]);

  await page.goto('/pricebook');
  await expectTiles(page, ['Ball valve']);
  await radio(page, 'Archived').click();
  await row(page, 'Ball valve (copy)').click();
  await button(page, 'Restore').click();
  await expectOnServer(owner, [{ name: 'Ball valve' }, { name: 'Ball valve (copy)' }]);
});

test('a level set shows as one tile, and one tap puts a level in each option', async ({
  page,
  owner,
  open,
}) => {
  await addPlumbing(owner);
  await open('/pricebook');
  await startNew(page, 'Level set');
  await field(page, 'Name').fill('Water heater');
  await button(page, 'Save').click();
  await expect(page.getByText('Choose two or three items')).toBeVisible();

  await button(page, 'Choose levels').click();
  await tick(page, 'Tankless');
  await tick(page, 'Standard tank');
  await dialog(page, 'Choose levels').getByRole('searchbox').fill('High recovery');
  await field(page, 'Price of the new item').fill('1689');
  await button(page, 'Add and tick it').click();
  await expect(page.getByRole('checkbox', { name: 'Copper pipe' })).toBeDisabled();
  await done(page);
  await button(page, 'Save').click();
  await expectTiles(page, ['Water heater', 'Copper pipe', 'Évier']);

  await button(page, 'Water heater, 3 levels, $1,149 – $3,195').click();
  await expect(row(page, 'Better: High recovery')).toContainText('$1,689.00');
  await expectAccessible(page);
  await openPicker(page, owner, 1);
  await tapTiles(page, 'Water heater');
  await expect(pickerTotals(page)).toHaveText(['$1,149.00', '$1,689.00', '$3,195.00']);
});

test('a kit of a level set and an item is added in one tap, and scales together', async ({
  page,
  owner,
  open,
}) => {
  const { standard, tankless } = await addPlumbing(owner);
  await addBundle(owner.api, 'levels', 'Water heater', [standard, tankless]);
  await open('/pricebook');
  await openTool(page, 'Select items');
  await tick(page, 'Water heater');
  await tick(page, 'Copper pipe');
  await button(page, 'More for the selection').click();
  await button(page, 'Make a kit').click();
  await field(page, 'Name').fill('Full install');
  await field(page, 'Copper pipe quantity').fill('12');
  await button(page, 'Save').click();
  await expect(button(page, 'Full install, Kit, $1,371 – $3,417')).toBeVisible();

  await openPicker(page, owner, 2);
  await tapTiles(page, 'Full install');
  await expect(pickerTotals(page)).toHaveText(['$1,371.00', '$3,417.00']);
  await button(page, 'Increase Full install quantity').click();
  await expect(pickerTotals(page)).toHaveText(['$2,742.00', '$6,834.00']);
});

test('the add-ons that an item names are offered once it is on an estimate', async ({
  page,
  owner,
  open,
}) => {
  const sensor = await addItem(owner.api, 'Leak sensor', '249');
  const heater = await addItem(owner.api, 'Water heater', '1149');
  await open(`/pricebook/${heater.id}`);
  await button(page, 'Edit').click();
  await button(page, 'Choose add-ons').click();
  await tick(page, 'Leak sensor');
  await done(page);
  await button(page, 'Save').click();
  await expect(heading(page, 'Goes well with')).toBeVisible();
  await expectOnServer(owner, [{ addOnIds: [] }, { addOnIds: [sensor.id] }]);

  await openPicker(page, owner);
  const offers = page.getByRole('group', { name: 'Offer as add-ons' });
  await expect(row(picker(page), 'Water heater')).toBeVisible();
  await expect(offers).toHaveCount(0);
  await tapTiles(page, 'Water heater');
  await tick(offers, 'Leak sensor');
  await done(page);
  await expect(row(page, 'Leak sensor')).toContainText('+$249.00');
});
