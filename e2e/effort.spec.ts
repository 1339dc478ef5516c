// How many presses the main job takes on a phone. The page counts them, so a helper cannot hide one.
import { addLead, newId } from '@crm/testkit/builders';
import { PASSWORD } from '@crm/testkit/company';
import type { Owner } from '@crm/testkit/company';
import { httpClient } from '@crm/testkit/http-client';
import type { Page } from '@playwright/test';
import { button, field } from './support/controls';
import { done, row, tapTiles } from './support/editor';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 390, height: 844 } });

async function countEffort(page: Page) {
  const effort = { taps: 0, typedIn: new Set<string>() };
  await page.exposeFunction('countTap', () => effort.taps++);
  await page.exposeFunction('countTyping', (label: string) => effort.typedIn.add(label));
  await page.addInitScript(`
    addEventListener('pointerdown', () => countTap(), true);
    addEventListener('input', ({ target }) => countTyping(target.ariaLabel), true);`);
  return effort;
}

/** The benchmark reads the count from the annotation. */
function expectEffort(effort: Awaited<ReturnType<typeof countEffort>>, taps: number, typedIn: string[] = []) {
  test.info().annotations.push({ type: 'taps', description: String(effort.taps) });
  expect(effort).toEqual({ taps, typedIn: new Set(typedIn) });
}

/** A finger has to reach a field before it can type there. */
async function type(page: Page, label: string, text: string) {
  const input = field(page, label);
  if (!(await input.evaluate((element) => element === document.activeElement))) await input.click();
  await input.pressSequentially(text);
}

async function pickWaterHeaterJob(page: Page) {
  await tapTiles(
    page,
    'Gas water heater',
    'Expansion tank',
    'Copper pipe, ¾″',
    'Install labor',
    'Haul away old unit',
  );
  await page.getByRole('checkbox', { name: /^Leak sensor/ }).click();
  await page.getByRole('checkbox', { name: /^Yearly flush plan/ }).click();
  await done(page);
}

async function confirmSending(page: Page) {
  await button(page, 'Send estimate').click();
  await expect(page.getByRole('heading', { name: 'Estimate sent' })).toBeVisible();
}

async function expectSentWithThreeOptions(api: Owner['api']) {
  const [summary] = (await api.listEstimates({ query: {} })).items;
  const estimate = await api.getEstimate({ params: { id: summary?.id ?? '' } });
  expect(estimate.status).toBe('sent');
  expect(
    estimate.options.map(({ lines, addOns, totals }) => [lines.length, addOns.length, totals?.subtotal]),
  ).toEqual([
    [5, 2, '2111.00'],
    [5, 2, '2651.00'],
    [5, 2, '4157.00'],
  ]);
  return estimate;
}

async function stockCompany({ api }: Owner) {
  await api.installStarter({ body: { starter: 'plumbing' } });
  await api.updateCompany({ body: { taxes: [{ name: 'Sales tax', ratePercent: '8.25' }] } });
  const fitting = (n: number) => ({
    name: `Brass fitting ${n}`,
    price: '12.00',
    category: 'Wholesale parts',
  });
  await Promise.all(
    Array.from({ length: 200 }, (_, n) => api.putItem({ params: { id: newId() }, body: fitting(n) })),
  );
  await addLead(api);
}

test('three options from a pricebook of over 200 items take at most 15 taps and no typing', async ({
  page,
  owner,
  open,
}) => {
  await stockCompany(owner);
  const effort = await countEffort(page);
  await open('/');
  await button(page, 'New estimate').click();
  await row(page, 'Dana Whitfield').click();
  await pickWaterHeaterJob(page);
  await button(page, 'Send').click();
  await confirmSending(page);

  await expectSentWithThreeOptions(owner.api);
  expectEffort(effort, 12);
});

test('the same from a template takes at most 7 taps', async ({ page, owner, open }) => {
  await stockCompany(owner);
  const effort = await countEffort(page);
  await open('/');
  await button(page, 'New estimate').click();
  await page.getByRole('radio', { name: /^Water heater replacement/ }).click();
  await row(page, 'Dana Whitfield').click();
  await button(page, 'Send').click();
  await confirmSending(page);

  await expectSentWithThreeOptions(owner.api);
  expectEffort(effort, 5);
});

test('a new company sends its first three-option estimate in at most 22 taps', async ({ page, server }) => {
  const account = { name: 'Robin Hale', email: 'robin@example.com', password: PASSWORD };
  const effort = await countEffort(page);
  await page.goto('/sign-up');
  await field(page, 'Your name').fill(account.name);
  await field(page, 'Email').fill(account.email);
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await page.keyboard.press('Enter');
  await field(page, 'Company name').fill('Hale Plumbing');
  effort.typedIn.clear();

  await page.getByRole('radio', { name: 'Plumbing' }).click();
  await button(page, 'Create company').click();
  await button(page, 'Add your first lead').click();
  await type(page, 'Name', 'Dana Whitfield');
  await type(page, 'Email', 'dana@example.com');
  await button(page, 'Save lead').click();
  await button(page, 'Create estimate').click();
  await button(page, 'Add Plumbing starter').click();
  await pickWaterHeaterJob(page);
  await button(page, 'Send').click();
  await type(page, 'Tax rate', '8.25');
  await confirmSending(page);

  const { token } = await httpClient(server.url).signIn({ body: account });
  const { taxes } = await expectSentWithThreeOptions(httpClient(server.url, token));
  expect(taxes).toEqual([{ name: 'Sales tax', ratePercent: '8.25' }]);
  expectEffort(effort, 18, ['Name', 'Email', 'Tax rate']);
});
