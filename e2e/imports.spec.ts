import fs from 'node:fs';
import { aPicture, newId } from '@crm/testkit/builders';
import type { Page } from '@playwright/test';
import { button } from './support/controls';
import { expect, expectAccessible, test } from './support/fixtures';

async function choose(page: Page, label: string, files: Record<string, Buffer | string>) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  const payloads = Object.entries(files).map(([name, content]) => ({
    name,
    mimeType: name.endsWith('.jpg') ? 'image/jpeg' : 'text/csv',
    buffer: Buffer.from(content),
  }));
  await (await chooser).setFiles(payloads);
}

test('a price list is previewed, corrected, imported, exported and imported again', async ({
  page,
  open,
  owner,
}) => {
  await owner.api.putItem({ params: { id: newId() }, body: { name: 'Ceiling fan', price: '199' } });
  await open('/pricebook/import');

  await choose(page, 'Choose a price list', { 'old.xls': Buffer.from('d0cf11e0a1b11ae1', 'hex') });
  await expect(page.getByText(/old Excel file.*Save As/)).toBeVisible();
  await choose(page, 'Choose another file', {
    'prices.csv': 'Item,Price,We pay\nCeiling fan,210,80\nDimmer,call us,\n=Smoke alarm,89,31',
  });
  await expect(page.getByTestId('rows-Refused')).toContainText('Row 3The price “call us” is not a number.');
  await expect(page.getByTestId('rows-Updated items')).toContainText('$210.00was $199.00');
  await expect(page.getByText('Not imported: We pay')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Change match').click();
  await page.getByLabel(/^We pay/).click();
  await page.getByRole('dialog').getByText('Cost', { exact: true }).click();
  await expect(page.getByTestId('rows-Updated items')).toContainText('Changes cost');
  await button(page, 'Import 2 items').click();
  await expect(page.getByText('Added 1 item and updated 1 item.')).toBeVisible();
  expect((await owner.api.listItems({ query: { q: 'ceiling' } })).items).toMatchObject([
    { price: '210.00', cost: '80.00' },
  ]);

  await button(page, 'Import more').click();
  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  const exported = fs.readFileSync(await (await download).path());
  expect(exported.toString()).toContain("\r\n'=Smoke alarm,");
  await choose(page, 'Choose a price list', { 'export.csv': exported });
  await expect(page.getByTestId('import-tally')).toHaveText('0New0Updated2Unchanged0Refused');
  await expect(button(page, 'Nothing to import')).toBeDisabled();
});

test('many photos find their items by file name', async ({ page, open, owner }) => {
  const vent = await owner.api.putItem({
    params: { id: newId() },
    body: { name: 'Ridge vent', code: 'RV-1', price: '11' },
  });
  await open('/pricebook/import');

  const picture = await aPicture();
  await choose(page, 'Choose photos', {
    'rv-1.jpg': picture,
    'Ridge vent (2).jpg': picture,
    'Ridge vent (3).jpg': 'not a picture',
    'IMG_7.jpg': picture,
  });
  await expect(page.getByTestId('rows-Left out')).toContainText('IMG_7.jpgNo item has this name or code');
  await button(page, 'Attach 3 photos').click();

  await expect(page.getByText('Attached 2 photos.')).toBeVisible();
  await expect(page.getByTestId('rows-Left out')).toContainText('This is not a picture');
  await expect.poll(async () => (await owner.api.getItem({ params: vent })).photoKeys).toHaveLength(2);
  await button(page, 'See pricebook').click();
  await expect(page).toHaveURL(/\/pricebook$/);
});

test('the empty pricebook offers the trade’s starter in one tap, and any other', async ({
  page,
  open,
  owner,
}) => {
  await open('/pricebook');
  await expect(button(page, 'Add Plumbing starter')).toBeVisible();
  expect((await owner.api.listItems()).items).toEqual([]);

  await button(page, 'Add Plumbing starter').click();
  await expect(page.getByText('Clear a drain')).toBeVisible();
  await expect(page.getByText(/sample price/i).first()).toBeVisible();

  await page.goto('/pricebook/import');
  await button(page, 'Choose a trade').click();
  await expect(button(page, 'Add Plumbing starter')).toBeDisabled();
  await button(page, 'Add Roofing starter').click();
  await expect(page.getByText('Added 22 items with sample prices')).toBeVisible();
  await expectAccessible(page);
});
