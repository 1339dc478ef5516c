// Finding one's way round the pricebook.
import type { Owner } from '@crm/testkit/company';
import { addItem } from '@crm/testkit/pricebook';
import type { Locator, Page } from '@playwright/test';
import { button, dialog } from './controls';
import { row } from './editor';
import { expect } from './fixtures';

export const searchBox = (page: Page) => page.getByRole('searchbox', { name: 'Search the pricebook' });
export const tick = (within: Page | Locator, name: string) => within.getByRole('checkbox', { name }).click();

/** The names on the tiles, as they stand on the screen. The grid reuses its cells out of order. */
export async function expectTiles(page: Page, names: string[]) {
  const tiles = page.getByRole('button', { name: /, \$/ });
  const shown = () =>
    tiles.evaluateAll((elements) =>
      elements
        .map((element) => ({ box: element.getBoundingClientRect(), name: element.ariaLabel?.split(', ')[0] }))
        .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
        .map(({ name }) => name),
    );
  await expect.poll(shown).toEqual(names);
}

export async function openTool(page: Page, tool: string) {
  await button(page, 'Pricebook tools').click();
  await row(dialog(page, 'Pricebook tools'), tool).click();
}

export async function startNew(page: Page, kind: 'Item' | 'Level set' | 'Kit') {
  await button(page, 'Add to the pricebook').click();
  await row(dialog(page, 'Add to the pricebook'), kind).click();
}

export async function addPhotos(page: Page, ...files: { name: string; buffer: Buffer }[]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  await (await chooser).setFiles(files.map((file) => ({ ...file, mimeType: 'image/jpeg' })));
}

/** Waits until the server's items, in order of name, have these fields. */
export const expectOnServer = ({ api }: Owner, items: object[]) =>
  expect.poll(async () => (await api.listItems()).items).toMatchObject(items as never);

export async function addPlumbing({ api }: Owner) {
  const heaters = { category: 'Heaters > Tanks', unit: 'each' };
  return {
    standard: await addItem(api, 'Standard tank', '1149', { ...heaters, cost: '600' }),
    tankless: await addItem(api, 'Tankless', '3195', { ...heaters, category: 'Heaters > On demand' }),
    pipe: await addItem(api, 'Copper pipe', '18.50', {
      category: 'Parts',
      unit: 'ft',
      cost: '7.40',
      code: 'CU-34',
      note: 'Buy at Norton’s',
    }),
    sink: await addItem(api, 'Évier', '420', { category: 'Parts', description: 'Stainless, double bowl' }),
  };
}
