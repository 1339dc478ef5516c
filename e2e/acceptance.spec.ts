// The path from pricebook to signature, through the real app, portal, server and mailbox.
import { aPicture } from '@crm/testkit/builders';
import { PASSWORD } from '@crm/testkit/company';
import { httpClient } from '@crm/testkit/http-client';
import type { TestServer } from '@crm/testkit/server';
import type { Browser, Page } from '@playwright/test';
import { button, dialog, field, heading, radio } from './support/controls';
import { done, picker, row, tapTiles } from './support/editor';
import { expect, test } from './support/fixtures';
import { addOffer, drawOn, milestones, sendInTwoTaps } from './support/offers';
import { addPhotos } from './support/pricebook';

async function mailTo(server: TestServer, to: string, subject: RegExp) {
  const find = () => server.mailbox.emails.find((mail) => mail.to === to && subject.test(mail.subject));
  await expect.poll(find, { message: `mail to ${to} about ${subject}` }).toBeDefined();
  return find()?.text ?? '';
}

/** The client follows the link in their email, in a browser of their own. */
async function openEmailedLink(browser: Browser, server: TestServer): Promise<Page> {
  const text = await mailTo(server, 'dana@example.com', /^Your estimate/);
  const portal = await browser.newPage();
  await portal.goto(/http:\S+\/p\/[\w-]+/.exec(text)?.[0] ?? '');
  return portal;
}

async function sign(portal: Page, total: string) {
  await button(portal, 'Review and sign').click();
  await field(portal, 'Your full name').fill('Dana Whitfield');
  await drawOn(portal.locator('canvas'), [0.1, 0.7], [0.3, 0.2], [0.5, 0.8], [0.9, 0.4]);
  await portal.getByRole('checkbox', { name: /^I accept/ }).check();
  await button(portal, `Sign for ${total}`).click();
  await expect(portal.locator('canvas')).toBeHidden();
}

test('acceptance 3: milestones of 30% + 30% + 30% block sending', async ({ page, server, owner, open }) => {
  const { id } = await addOffer(owner, { paymentSchedule: milestones('30', '30', '30') });
  await open(`/estimates/${id}`);
  await button(page, 'Send').click();
  await expect(dialog(page, 'Not ready to send').getByText('Milestones must total 100%')).toBeVisible();
  await expect(button(page, 'Send estimate')).toBeDisabled();
  expect(await owner.api.getEstimate({ params: { id } })).toMatchObject({ status: 'draft' });
  expect(server.mailbox.emails).toEqual([]);

  await button(page, 'Fix: Milestones must total 100%').click();
  await button(page, 'Split equally').click();
  await done(page);
  await sendInTwoTaps(page);
  await expect(heading(page, 'Estimate sent')).toBeVisible();
});

test('acceptance 4: opening the link makes it viewed, and the sender is told', async ({
  page,
  browser,
  server,
  owner,
  open,
}) => {
  const { id, number } = await addOffer(owner);
  await open(`/estimates/${id}`);
  await sendInTwoTaps(page);
  const portal = await openEmailedLink(browser, server);
  await expect(heading(portal, 'Water heater replacement')).toBeVisible();
  await mailTo(server, owner.email, /Dana Whitfield viewed/);
  await portal.close();

  await page.reload();
  await expect(button(page, 'Activity: Viewed by the client')).toBeVisible();
  await expect(page.getByText('Viewed', { exact: true })).toBeVisible();
  await page.goto('/inbox');
  await expect(page.getByText(`Dana Whitfield viewed estimate ${number}`)).toBeVisible();
});

test('acceptance 5: Better with one add-on is signed, and makes the job and its deposit invoice', async ({
  page,
  browser,
  server,
  owner,
  open,
}) => {
  const { id } = await addOffer(owner);
  await open(`/estimates/${id}`);
  await sendInTwoTaps(page);
  const portal = await openEmailedLink(browser, server);
  await radio(portal, /Better/).check();
  await portal.getByRole('checkbox', { name: /Leak sensor/ }).check();
  await sign(portal, '$2,863.30');
  await portal.close();

  const { items: jobs } = await owner.api.listJobs({ query: {} });
  expect(jobs).toMatchObject([{ contractValue: '2603.00' }]);
  const { items: invoices } = await owner.api.listInvoices({ query: { jobId: jobs[0]?.id } });
  expect(invoices).toMatchObject([{ status: 'sent', total: '858.99' }]);
  expect(await mailTo(server, 'dana@example.com', /invoice/i)).toContain('$858.99');
  await mailTo(server, owner.email, /Dana Whitfield signed/);

  await page.reload();
  await expect(button(page, 'Activity: Signed online by Dana Whitfield')).toBeVisible();
  await button(page, 'Open job').click();
  await expect(page.getByText('$2,603.00').filter({ visible: true }).first()).toBeVisible();
});

test('from an empty server to a signed three-option estimate', async ({ page, browser, server }) => {
  const account = { email: 'robin@example.com', password: PASSWORD };
  await page.goto('/sign-up');
  await field(page, 'Your name').fill('Robin Hale');
  await field(page, 'Email').fill(account.email);
  await field(page, 'Password').fill(account.password);
  await button(page, 'Create account').click();
  await field(page, 'Company name').fill('Hale Painting');
  await radio(page, 'Painting').click();
  await button(page, 'Create company').click();

  await page.getByRole('tab', { name: 'Pricebook' }).click();
  await button(page, 'Add an item').click();
  await field(page, 'Name').fill('Drywall patch');
  await field(page, 'Price').fill('45.00');
  await addPhotos(page, { name: 'patch.jpg', buffer: await aPicture() });
  await button(page, 'Photo 1').waitFor();
  await button(page, 'Save').click();

  await page.getByRole('tab', { name: 'Estimates' }).click();
  await button(page, 'Create your first estimate').click();
  await button(page, 'Add a lead').click();
  await field(page, 'Name').fill('Dana Whitfield');
  await field(page, 'Email').fill('dana@example.com');
  await button(page, 'Save and continue').click();
  await tapTiles(page, 'Drywall patch');
  await done(page);
  await button(page, 'Offer Good, Better and Best').click();
  for (const [option, name, price] of [
    ['Better', 'Prime the patch', '60'],
    ['Best', 'Repaint the wall', '240'],
  ] as const) {
    await page.getByRole('tab', { name: new RegExp(option) }).click();
    await button(page, 'Add from pricebook').click();
    await radio(picker(page), option).click();
    await picker(page).getByRole('searchbox').fill(name);
    await row(picker(page), `Add “${name}”`).click();
    await field(page, 'Unit price').fill(price);
    await done(page);
    await done(page);
  }
  await button(page, 'Send').click();
  await field(page, 'Tax rate').fill('8');
  await button(page, 'Send estimate').click();

  const portal = await openEmailedLink(browser, server);
  await expect(portal.getByRole('radiogroup', { name: 'Options' }).locator('label')).toHaveText([
    /\$48\.60/,
    /\$113\.40/,
    /\$307\.80/,
  ]);
  const photo = portal.getByRole('radiogroup').locator('img').first();
  await expect.poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0);
  await radio(portal, /Best/).check();
  await sign(portal, '$307.80');
  await portal.close();

  const api = httpClient(server.url, (await server.visitor.signIn({ body: account })).token);
  expect((await api.listLeads({ query: {} })).items).toMatchObject([{ stage: 'won' }]);
  expect((await api.listClients({ query: {} })).items).toMatchObject([{ name: 'Dana Whitfield' }]);
  expect((await api.listJobs({ query: {} })).items).toMatchObject([{ contractValue: '285.00' }]);
  expect(await mailTo(server, 'dana@example.com', /invoice/i)).toContain('$92.34');
});
