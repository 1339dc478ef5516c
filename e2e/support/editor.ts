// Finding one's way round the estimate editor.
import type { EstimateInput } from '@crm/domain/estimates/records';
import { addEstimate, aLine, anOption } from '@crm/testkit/builders';
import type { Owner } from '@crm/testkit/company';
import type { Locator, Page } from '@playwright/test';
import { button, dialog } from './controls';
import { expect } from './fixtures';

const startingWith = (text: string) => new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);

export const picker = (page: Page) => dialog(page, /from pricebook$/);
/** A line of the estimate, a tile of the pricebook or a row of the details. */
export const row = (within: Page | Locator, name: string) =>
  within.getByRole('button', { name: startingWith(name) });
export const optionTab = (page: Page, label: string) =>
  page.getByRole('tab', { name: new RegExp(`\\d ${label}`) });
export const optionTotals = (page: Page) => page.getByRole('tablist', { name: 'Options' }).getByText(/^\$/);
export const footerTotal = (page: Page) => page.getByTestId('footer-total');
export const done = (page: Page) =>
  page.getByRole('dialog').last().getByRole('button', { name: /^Done/ }).click();
export const expectSaved = (page: Page) => expect(page.getByText('Saved', { exact: true })).toBeVisible();

/** Scrolls the picker until a tile is drawn, since the grid draws only what is near the screen. */
export async function tile(page: Page, name: string): Promise<Locator> {
  const wanted = row(picker(page), `${name},`);
  const anyTile = picker(page).getByRole('button', { name: /, \$/ }).first();
  await anyTile.waitFor();
  const scrollBy = (distance: number) =>
    anyTile.evaluate(async (element, by) => {
      let scroller = element.parentElement;
      while (scroller && getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
      scroller?.scrollBy(0, by);
      await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
      return !scroller || scroller.scrollTop + scroller.clientHeight >= scroller.scrollHeight - 1;
    }, distance);
  await expect(async () => {
    if (!(await wanted.isVisible()) && (await scrollBy(400))) await scrollBy(-1e6);
    expect(await wanted.isVisible()).toBe(true);
  }).toPass({ intervals: [20], timeout: 60_000 });
  await wanted.scrollIntoViewIfNeeded();
  return wanted;
}

export async function tapTiles(page: Page, ...names: string[]) {
  for (const name of names) await (await tile(page, name)).click();
}

export async function fromMenu(page: Page, action: string) {
  await button(page, 'More').click();
  await button(page.getByRole('dialog'), action).click();
}

/** Three options that share labor and pipe, and differ by their heater. */
export function addTieredEstimate({ api }: Owner, more: EstimateInput = {}) {
  const shared = [
    aLine({ name: 'Labor', qty: '4', unit: 'hr', unitPrice: '100.00', unitCost: '50.00' }),
    aLine({ name: 'Pipe', qty: '10', unit: 'ft', unitPrice: '10.00', unitCost: '5.00' }),
  ];
  const options = ['Good', 'Better', 'Best'].map((label, index) =>
    anOption({
      label,
      lines: [
        aLine({ name: `${label} heater`, unitPrice: `${index + 1}000.00`, unitCost: '900.00' }),
        ...shared,
      ],
    }),
  );
  return addEstimate(api, { title: 'Water heater', options, ...more });
}
