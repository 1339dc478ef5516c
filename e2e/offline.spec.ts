import { addLead, addPhoto, aPicture, newId } from '@crm/testkit/builders';
import type { Page } from '@playwright/test';
import { button, dialog, field, heading } from './support/controls';
import { addTieredEstimate, done, optionTotals, row, tapTiles } from './support/editor';
import { expect, expectAccessible, test } from './support/fixtures';
import { sendInTwoTaps } from './support/offers';
import { addPhotos } from './support/pricebook';

test.use({ serviceWorkers: 'allow', viewport: { width: 390, height: 844 } });

const canStartOffline = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller !== null);

const drawnPhotos = (page: Page) =>
  page
    .locator('img[src^="blob:"]:visible')
    .evaluateAll((images: HTMLImageElement[]) => images.filter((image) => image.naturalWidth > 0).length);

const countStored = (page: Page, store: 'parts' | 'files') =>
  page.evaluate(
    (name) =>
      new Promise<number>((resolve) => {
        const opening = indexedDB.open('contractor-crm');
        opening.onsuccess = () => {
          const counting = opening.result.transaction(name).objectStore(name).count();
          counting.onsuccess = () => resolve(counting.result);
        };
      }),
    store,
  );

async function typeLead(page: Page, name: string) {
  await field(page, 'Name').fill(name);
  await field(page, 'Email').fill('dana@example.com');
  await button(page, 'Save lead').click();
}

test('a three-option estimate with photos is built offline, and arrives once and whole', async ({
  page,
  context,
  server,
  owner,
  open,
}) => {
  await owner.api.installStarter({ body: { starter: 'plumbing' } });
  await owner.api.updateCompany({ body: { taxes: [] } });
  const [tank] = (await owner.api.listItems({ query: { q: 'Expansion tank' } })).items;
  await owner.api.putItem({ params: { id: tank.id }, body: { photoKeys: [await addPhoto(owner.api)] } });
  await open('/');
  await canStartOffline(page);
  await expect.poll(() => countStored(page, 'files')).toBe(1);

  await context.setOffline(true);
  await page.goto('/pricebook');
  await expect(page.getByRole('link', { name: /^Offline/ })).toBeVisible();
  await page.getByRole('searchbox').fill('Expansion tank');
  await expect.poll(() => drawnPhotos(page)).toBeGreaterThan(0);

  await page.goto('/leads/new');
  await typeLead(page, 'Dana Whitfield');
  await button(page, 'Create estimate').click();
  await button(page, 'Blank estimate').click();
  await tapTiles(page, 'Gas water heater', 'Expansion tank', 'Install labor');
  await page.getByRole('checkbox', { name: /^Leak sensor/ }).click();
  await done(page);
  await addPhotos(
    page,
    { name: 'one.jpg', buffer: await aPicture('#f59e0b') },
    { name: 'two.jpg', buffer: await aPicture() },
  );
  await expect(page.getByRole('img', { name: 'Not uploaded' })).toHaveCount(2);
  await sendInTwoTaps(page);
  await button(dialog(page, 'Will send when online'), 'Done').click();
  const totals = await optionTotals(page).allInnerTexts();

  await page.reload();
  await expect(optionTotals(page)).toHaveText(totals);
  await expect(page.getByText('Will send when online')).toBeVisible();
  const editor = page.url();
  await page.goto('/sync');
  await expect(heading(page, 'Waiting (5)')).toBeVisible();
  await expectAccessible(page);
  await page.goto(`${editor}/present`);
  await expect(page.getByText(totals[2]).first()).toBeVisible();
  await expect.poll(() => drawnPhotos(page)).toBeGreaterThan(1);

  await context.setOffline(false);
  await expect.poll(async () => (await owner.api.listEstimates()).items[0]?.status).toBe('sent');
  const { items } = await owner.api.listEstimates();
  expect([items.length, (await owner.api.listLeads()).items.length]).toEqual([1, 1]);
  const estimate = await owner.api.getEstimate({ params: { id: items[0].id } });
  expect(estimate).toMatchObject({ status: 'sent', revision: 1, photoKeys: { length: 2 } });
  expect(
    estimate.options.map(({ lines, addOns, totals }) => [lines.length, addOns.length, Number(totals.total)]),
  ).toEqual(totals.map((total) => [3, 1, Number(total.replace(/[$,]/g, ''))]));
  await server.deliver();
  expect(server.mailbox.emails).toHaveLength(1);

  await page.goto(estimate.portalUrl);
  for (const total of totals) await expect(page.getByText(total).first()).toBeVisible();
  expect(await page.locator('img[src*="/files/"]').count()).toBeGreaterThan(2);
  const cached = await page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    return (await Promise.all(stores.map((store) => store.keys())))
      .flat()
      .map(({ url }) => new URL(url).pathname);
  });
  expect(cached.filter((path) => !/^\/(_expo|assets)\//.test(path))).toEqual(['/']);
});

test('two tabs keep each other’s offline work, and send it once', async ({ page, context, owner, open }) => {
  await open('/leads/new');
  await field(page, 'Name').waitFor();
  const other = await context.newPage();
  await other.goto('/leads/new');
  await field(other, 'Name').waitFor();
  await canStartOffline(page);
  await context.setOffline(true);
  await Promise.all([typeLead(page, 'Ana'), typeLead(other, 'Bo')]);
  const strips = [page, other].map((tab) => tab.getByRole('link', { name: /^Offline/ }));
  for (const strip of strips) await expect(strip).toHaveAccessibleName(/2 changes waiting/);

  await context.setOffline(false);
  await expect
    .poll(async () => (await owner.api.listLeads()).items.map(({ name }) => name).sort())
    .toEqual(['Ana', 'Bo']);
});

test('an edit that meets another device’s keeps both copies until the user chooses', async ({
  page,
  context,
  owner,
  open,
}) => {
  const { id, version } = await addTieredEstimate(owner);
  await open(`/estimates/${id}`);
  await row(page, 'Labor').click();
  await canStartOffline(page);
  await context.setOffline(true);
  await field(page, 'Quantity').fill('9');
  await done(page);
  await expect(page.getByText('Saved on this device')).toBeVisible();
  await owner.api.putEstimate({ params: { id }, body: { title: 'From the office', baseVersion: version } });
  await context.setOffline(false);

  await page.getByRole('link', { name: '1 change needs attention' }).click();
  await expect(page.getByText('Labor · $900.00')).toBeVisible();
  await expect(page.getByText('Title: From the office')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Keep theirs').click();
  await button(page, 'Discard my copy').click();
  await button(page, 'Back').click();
  await expect(heading(page, 'From the office')).toBeVisible();
  await expect(optionTotals(page).first()).toHaveText('$1,500.00');
});

test('a full disk fails the save where it was made, and keeps what was typed', async ({
  page,
  owner,
  open,
}) => {
  await open('/leads/new');
  await field(page, 'Name').waitFor();
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  await typeLead(page, 'Ana');
  await expect(page.getByText(/out of storage/).first()).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('Ana');
  expect((await owner.api.listLeads()).items).toEqual([]);
});

test('10,000 items and 200 drafts fit in the browser, and the next member sees none of them', async ({
  page,
  owner,
  open,
}) => {
  const estimate = await addTieredEstimate(owner);
  const [worker, lead] = [await owner.hire('field'), await addLead(owner.api)];
  await owner.api.installStarter({ body: { starter: 'plumbing' } });
  const [item] = (await owner.api.listItems()).items;
  const copies = (count, make) => Array.from({ length: count }, (_, n) => ({ ...make(n), id: newId() }));
  // The first sync's answer is padded, which is far quicker than making each record.
  await page.route(
    '**/api/sync',
    async (route) => {
      const json = await (await route.fetch()).json();
      json.changed.items = copies(10_000, (n) => ({
        ...item,
        name: `Fitting ${n}`,
        description: 'Brass. '.repeat(60),
      }));
      json.changed.estimates = copies(200, (n) => ({ ...estimate, leadId: lead.id, title: `Draft ${n}` }));
      await route.fulfill({ json });
    },
    { times: 1 },
  );
  await open('/pricebook');
  await expect(page.getByRole('button', { name: /^Fitting/ }).first()).toBeVisible();
  await page.reload();
  await page.getByRole('searchbox').fill('Fitting 9999');
  await expect(row(page, 'Fitting 9999')).toBeVisible();

  await owner.api.signOut({ body: { refreshToken: (await page.context().cookies())[0].value } });
  await field(page, 'Email').fill(worker.email);
  await page.getByLabel('Password', { exact: true }).fill(worker.password);
  await button(page, 'Sign in').click();
  await expect(field(page, 'Email')).toBeHidden();
  // All that is left is each member's head and cursor, and the worker's company and team.
  await expect.poll(() => countStored(page, 'parts')).toBeLessThan(12);
});
