import { addEstimate, anOption } from '@crm/testkit/builders';
import type { Page } from '@playwright/test';
import { button, field } from './support/controls';
import {
  addTieredEstimate,
  done,
  expectSaved,
  footerTotal,
  fromMenu,
  optionTotals,
  row,
  tapTiles,
} from './support/editor';
import { expect, expectAccessible, test } from './support/fixtures';

test('details are saved as they are typed, and typing in one field undoes as one step', async ({
  page,
  owner,
  open,
}) => {
  const { id } = await addTieredEstimate(owner);
  await open(`/estimates/${id}`);
  await row(page, 'Terms').click();
  await field(page, 'Terms').fill('One-year warranty.');
  await done(page);
  await row(page, 'What the client sees').click();
  await page.getByRole('radio', { name: 'The total only' }).click();
  await done(page);
  await row(page, 'Valid through').click();
  await page.getByRole('radio', { name: '14 days from today' }).click();
  await done(page);
  await row(page, 'Title').click();
  await field(page, 'Title').clear();
  await field(page, 'Title').pressSequentially('New tank ');
  await expectSaved(page);
  await field(page, 'Title').pressSequentially('today');
  await done(page);
  await expectSaved(page);

  await button(page, 'Undo').click();
  await expect(page.getByRole('heading', { name: 'Water heater' })).toBeVisible();
  await button(page, 'Redo').click();
  await expectSaved(page);
  expect(await owner.api.getEstimate({ params: { id } })).toMatchObject({
    title: 'New tank today',
    terms: 'One-year warranty.',
    priceDisplay: 'total',
    expiresAt: expect.stringMatching(/^\d{4}-/),
  });
});

test('edits made with no server survive a reload, and reach it later', async ({ page, owner, open }) => {
  const { id } = await addTieredEstimate(owner);
  await open(`/estimates/${id}`);
  await row(page, 'Labor').click();
  await page.route('**/api/**', (route) => route.abort());
  await field(page, 'Quantity').fill('9');
  await expect(page.getByText('Saved on this device')).toBeVisible();
  await page.reload();
  await expect(optionTotals(page).first()).toHaveText('$2,000.00');
  await page.unroute('**/api/**');
  await page.reload();
  await expectSaved(page);
  expect((await owner.api.getEstimate({ params: { id } })).total).toBe('2000.00');
});

test('a change made elsewhere shows in an open editor, and the next edit builds on it', async ({
  page,
  owner,
  open,
}) => {
  const { id } = await addTieredEstimate(owner);
  await open(`/estimates/${id}`);
  const setLabor = async (hours: string) => {
    await row(page, 'Labor').click();
    await field(page, 'Quantity').fill(hours);
    await done(page);
    await expectSaved(page);
    return owner.api.getEstimate({ params: { id } });
  };
  const { version } = await setLabor('5');
  await owner.api.putEstimate({ params: { id }, body: { title: 'From the office', baseVersion: version } });
  await expect(page.getByRole('heading', { name: 'From the office' })).toBeVisible();
  expect(await setLabor('6')).toMatchObject({ title: 'From the office', total: '1700.00' });
});

test('an estimate is saved as a template and duplicated, and the copy is deleted', async ({
  page,
  owner,
  open,
}) => {
  const { id } = await addTieredEstimate(owner);
  await open(`/estimates/${id}`);
  await fromMenu(page, 'Save as template');
  await field(page, 'Template name').fill('Heater swap');
  await button(page, 'Save template').click();
  await fromMenu(page, 'Duplicate');
  await button(page, 'Dana Whitfield').click();
  await expect(page).not.toHaveURL(new RegExp(id));
  await expect(optionTotals(page)).toHaveText(['$1,500.00', '$2,500.00', '$3,500.00']);
  await expectSaved(page);
  const count = async () => (await owner.api.listEstimates({ query: {} })).items.length;
  expect(await count()).toBe(2);

  await fromMenu(page, 'Delete draft');
  await expect(page.getByText('It can’t be brought back.')).toBeVisible();
  await button(page, 'Delete draft').click();
  await expect.poll(count).toBe(1);

  await page.goto('/estimates/templates');
  await expect(page.getByText('3 options · 5 lines · $1,500.00')).toBeVisible();
  await button(page, 'Rename Heater swap').click();
  await field(page, 'Template name').fill('Tank swap');
  await button(page, 'Rename').click();
  await button(page, 'Delete Tank swap').click();
  await button(page, 'Delete template').click();
  await expect(page.getByText('No templates yet')).toBeVisible();
});

test('a signed estimate shows the choice, and nothing in it can be changed', async ({
  page,
  owner,
  open,
}) => {
  const { id, version, options } = await addTieredEstimate(owner);
  const choice = { optionId: options[2]?.id ?? '', addOnIds: [], total: '3500.00' };
  await owner.api.acceptEstimate({
    params: { id },
    body: { ...choice, baseVersion: version, method: 'paper', name: 'Dana' },
  });
  await open(`/estimates/${id}`);
  await expect(footerTotal(page)).toContainText('$3,500.00');
  await expect(page.getByText('Best heater', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Labor|Add |Title|Edit )/ })).toHaveCount(0);
  await button(page, 'More').click();
  await expect(button(page, 'Duplicate')).toBeVisible();
  await expect(button(page, 'Delete draft')).toHaveCount(0);
});

/** Serious faults, targets under 44 points and anything that makes the page scroll sideways. */
async function expectUsable(page: Page) {
  await expectAccessible(page);
  const faults = await page.evaluate(() => {
    const roles = ['button', 'tab', 'radio', 'checkbox', 'switch'].map((role) => `[role=${role}]`);
    const small = [...document.querySelectorAll(`${roles.join()}, input, textarea`)].filter((control) => {
      const { width, height } = control.getBoundingClientRect();
      return width > 0 && Math.round(Math.min(width, height)) < 44;
    });
    const overflow = document.documentElement.scrollWidth > innerWidth ? ['the page scrolls sideways'] : [];
    return [
      ...small.map((control) => control.getAttribute('aria-label') ?? control.textContent),
      ...overflow,
    ];
  });
  expect(faults).toEqual([]);
}

test('the editor and its sheets are accessible at 320 wide', async ({ page, owner, open }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await owner.api.installStarter({ body: { starter: 'plumbing' } });
  await open(`/estimates/${(await addEstimate(owner.api, { options: [anOption({ lines: [] })] })).id}`);
  await tapTiles(page, 'Gas water heater', 'Standard heater install');
  await expectUsable(page);
  await done(page);
  await expectUsable(page);
  for (const opener of ['50 gal', 'Arrange lines', 'Edit Better', 'Add tax', 'Payment schedule']) {
    await row(page, opener).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await expectUsable(page);
    await done(page);
  }
});
