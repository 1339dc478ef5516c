import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { newCompany } from '@crm/testkit/company';
import { addSignedJob, connectCards, DECLINED_CARD, GOOD_CARD } from '@crm/testkit/jobs';
import { startServerProcess } from '@crm/testkit/process';
import { sampleProcessor } from '@crm/testkit/processor';
import type { Page, Route } from '@playwright/test';
import { button, field, radio } from './support/controls';
import { expect, expectAccessible, test } from './support/fixtures';

async function payWith(page: Page, card: string) {
  await field(page, 'Test card number').fill(card);
  await button(page, 'Pay by card').click();
}

test('acceptance 6: the test card pays a deposit of 500.00, and revenue rises by as much', async ({
  page,
  owner,
  open,
}) => {
  await connectCards(owner.api);
  const job = await addSignedJob(owner.api);
  await page.goto(job.portalUrl);
  await expectAccessible(page);
  await page.getByRole('link', { name: 'View and pay' }).click();
  await expect(page.getByText('Test mode is on: no money moves.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Test card number').fill('4242 4242 4242 4242');
  await button(page, 'Pay by card').dblclick();
  await expect(page.getByText('Paid (test)')).toBeVisible();
  expect(await job.invoice()).toMatchObject({
    status: 'paid',
    payments: [{ status: 'succeeded', amount: '500.00' }],
  });

  await open('/');
  await expect(button(page, /this month/i)).toContainText('$500');
});

test('acceptance 7: a declined card shows its reason and leaves the invoice as it was', async ({
  page,
  owner,
}) => {
  await connectCards(owner.api);
  const job = await addSignedJob(owner.api);
  await page.goto(`${job.portalUrl}?tab=invoices`);
  await payWith(page, DECLINED_CARD);
  await expect(page.getByRole('alert')).toHaveText('Your card was declined. You were not charged.');
  expect(await job.invoice()).toMatchObject({ status: 'sent', balance: '500.00' });

  const request = page.waitForRequest('**/pay');
  await payWith(page, '5555 5555 5555 4444');
  expect((await request).postData()).not.toContain('55554444');
  await expect(page.getByRole('alert')).toContainText('Test mode declines every card but its test cards.');
  await field(page, /Amount to pay/).fill('0.50');
  await payWith(page, GOOD_CARD);
  await expect(page.getByRole('alert')).toHaveText('A card payment must be at least $1.00.');
});

test('a lost reply and a second tab each leave one charge', async ({ page, context, owner }) => {
  await connectCards(owner.api);
  const job = await addSignedJob(owner.api);
  const other = await context.newPage();
  for (const tab of [page, other]) {
    await tab.goto(`${job.portalUrl}?tab=invoices`);
    await field(tab, /Amount to pay/).fill('$200');
  }
  await page.route('**/pay', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await payWith(page, GOOD_CARD);
  await expect(page.getByRole('alert')).not.toBeEmpty();
  await button(page, 'Pay by card').click();
  await expect(page.getByText('Partly paid (test)')).toBeVisible();
  await payWith(other, GOOD_CARD);
  await expect(other.getByRole('alert')).toContainText('The balance is now $300.00');
  expect((await job.invoice()).payments).toHaveLength(1);
});

test('without cards, the portal shows the company’s instructions and pay link', async ({ page, owner }) => {
  await owner.api.updateCompany({
    body: { paymentInstructions: 'Checks to 4 Mill Lane', payLink: 'https://pay.example.com/hale' },
  });
  await page.goto(`${(await addSignedJob(owner.api)).portalUrl}?tab=invoices`);
  await expect(page.getByText('Checks to 4 Mill Lane')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Pay online' })).toHaveAttribute(
    'href',
    'https://pay.example.com/hale',
  );
  await expect(button(page, 'Pay by card')).toHaveCount(0);
});

test('acceptance 11: two stars show no review link and alert the owner; five show it', async ({
  page,
  owner,
  open,
}) => {
  await owner.api.updateCompany({ body: { reviewUrl: 'https://reviews.example.com/hale' } });
  for (const stars of [5, 2]) {
    const job = await addSignedJob(owner.api);
    await job.update({ status: 'completed' });
    await page.goto(job.portalUrl);
    await radio(page, `${stars} of 5 stars`).check();
    await expectAccessible(page);
    await button(page, 'Send rating').click();
    await expect(page.getByText('Thank you for your rating')).toBeVisible();
    expect((await page.content()).includes('reviews.example.com')).toBe(stars === 5);
  }
  await open('/inbox');
  await expect(page.getByText(/gave \d of 5 stars/)).toHaveText(['Dana Whitfield gave 2 of 5 stars']);
});

test('a processor’s card form pays once, though it loads late and the server is killed', async ({ page }) => {
  const processor = sampleProcessor();
  const env = { PAYMENT_GATEWAY: processor.file, DATA_DIR: await mkdtemp(path.join(tmpdir(), 'crm-crash-')) };
  let server = await startServerProcess(env);
  try {
    const { api, companyId } = await newCompany(server.url);
    await connectCards(api, 'live');
    const job = await addSignedJob(api);
    const body = `<script>onmessage = (e) => e.source.postMessage({ cardToken: 'server_crashes' }, e.origin)</script>Card`;
    const frameRequest = new Promise<Route>(
      (resolve) => void page.route('https://cards.example/**', resolve),
    );
    // By keyboard: just after a scroll, Chromium can hand a click to the frame that was there before.
    const pay = () => button(page, 'Pay by card').press('Enter');
    await page.goto(`${job.portalUrl}?tab=invoices`, { waitUntil: 'domcontentloaded' });
    await pay();
    await (await frameRequest).fulfill({ contentType: 'text/html', body });
    await expect(page.getByRole('alert')).not.toBeEmpty();

    await server.stop();
    server = await startServerProcess({ ...env, PORT: new URL(server.url).port });
    expect(await job.invoice()).toMatchObject({ balance: '500.00', payments: [{ status: 'pending' }] });
    await pay();
    await expect(page.getByText('You have nothing to pay right now.')).toBeVisible();
    expect(processor.callsFor(companyId)).toHaveLength(1);
  } finally {
    await server.stop();
    processor.remove();
    await rm(env.DATA_DIR, { recursive: true, force: true });
  }
});
