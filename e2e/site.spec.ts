import { aPicture } from '@crm/testkit/builders';
import type { Owner } from '@crm/testkit/company';
import { addSignedJob } from '@crm/testkit/jobs';
import { addDocument, addExpense, addJobPhoto, aPdf } from '@crm/testkit/site';
import type { Page } from '@playwright/test';
import { button, dialog, field, heading, radio } from './support/controls';
import { expect, expectAccessible, test } from './support/fixtures';

type File = { name: string; mimeType: string; buffer: Buffer };

async function chooseFiles(page: Page, label: string, ...files: File[]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles(files);
}

const picture = async (name = 'site.jpg') => ({ name, mimeType: 'image/jpeg', buffer: await aPicture() });
const visibleToClient = (page: Page) => page.getByRole('switch', { name: 'Visible to client' });
const portalTab = (page: Page, name: string) => page.getByRole('navigation').getByRole('link', { name });

async function crewedJob(owner: Owner) {
  const worker = await owner.hire('field');
  const job = await addSignedJob(owner.api);
  await job.update({ assignedMemberIds: [worker.memberId] });
  return { worker, job };
}

test('acceptance 9: an after photo taken offline uploads on reconnecting, and stays out of the portal', async ({
  page,
  context,
  owner,
  open,
}) => {
  const { worker, job } = await crewedJob(owner);
  const photos = async () => (await owner.api.listPhotos()).items;
  await open(`/jobs/${job.id}?tab=photos`, worker);
  await button(page, 'Add after photos').waitFor();
  await context.setOffline(true);
  await chooseFiles(page, 'Add after photos', await picture());
  await expect(page.getByRole('img', { name: 'Not uploaded' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Photo 1').click();
  await expect(visibleToClient(page)).not.toBeChecked();
  expect(await photos()).toEqual([]);

  await context.setOffline(false);
  await expect.poll(photos).toMatchObject([{ phase: 'after', clientVisible: false }]);
  await expect(page.getByRole('img', { name: 'Not uploaded', includeHidden: true })).toHaveCount(0);
  const [{ id }] = await photos();
  const portal = await context.newPage();
  await portal.goto(`${job.portalUrl}?tab=photos`);
  await expect(heading(portal, 'Timeline')).toBeVisible();
  await expect(portalTab(portal, 'Photos')).toHaveCount(0);
  expect(await portal.content()).not.toContain(id);

  await visibleToClient(page).click();
  await expect.poll(photos).toMatchObject([{ clientVisible: true }]);
  await portal.reload();
  await expectAccessible(portal);
  await portal.getByRole('link', { name: /^After, / }).click();
  await expect(dialog(portal, 'Photos').getByRole('img', { name: /^After, / })).toHaveJSProperty(
    'naturalWidth',
    800,
  );
});

test('a photo opens in the viewer, changes its phase and is deleted', async ({ page, owner, open }) => {
  const job = await addSignedJob(owner.api);
  for (const phase of ['before', 'progress'] as const) await addJobPhoto(owner.api, job.id, { phase });
  const phases = async () => (await owner.api.listPhotos()).items.map(({ phase }) => phase).sort();
  await open(`/jobs/${job.id}?tab=photos`);
  await button(page.getByTestId('photos-progress'), 'Photo 1').click();
  await button(page, 'View full screen').click();
  await expect(dialog(page, 'Photos').getByText('2 of 2')).toBeVisible();
  await button(dialog(page, 'Photos'), 'Close').click();

  await radio(page, 'After').click();
  await expect.poll(phases).toEqual(['after', 'before']);
  await button(page, 'Delete photo').click();
  await button(page, 'Delete').click();
  await expect.poll(phases).toEqual(['before']);
  await expect(button(page, 'Photo 1')).toHaveCount(1);
});

test('documents are uploaded, opened, renamed and shown to the client', async ({
  page,
  context,
  owner,
  open,
}) => {
  const job = await addSignedJob(owner.api);
  const documents = async () => (await owner.api.listDocuments()).items;
  await open(`/jobs/${job.id}?tab=documents`);
  await chooseFiles(
    page,
    'Add files',
    { name: 'scan.pdf', mimeType: 'application/pdf', buffer: aPdf() },
    { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Bring a ladder') },
    await picture('plan.jpg'),
  );
  await expect(page.getByText('notes.txt is neither a PDF nor a picture')).toBeVisible();
  await expect.poll(documents).toHaveLength(2);
  await expect(page.getByText(/^Not (uploaded|synced yet)$/)).toHaveCount(0);
  await expectAccessible(page);

  await button(page, /^plan\.jpg/).click();
  await expect(dialog(page, 'Photos').getByRole('img', { name: 'plan.jpg' })).toBeVisible();
  await button(dialog(page, 'Photos'), 'Close').click();
  const pdf = context.waitForEvent('response', (r) => r.headers()['content-type'] === 'application/pdf');
  await button(page, /^scan\.pdf/).click();
  expect((await pdf).status()).toBe(200);

  await button(page, 'Edit scan.pdf').click();
  await field(page, 'Name').fill('Building permit');
  await visibleToClient(page).click();
  await button(page, 'Save').click();
  await expect.poll(documents).toContainEqual(expect.objectContaining({ clientVisible: true }));
  await page.goto(job.portalUrl);
  await portalTab(page, 'Documents').click();
  await expect(page.getByRole('listitem')).toHaveText([/^Building permitPDF/]);
  await expectAccessible(page);
});

test('a file that only claims to be a PDF says why it was refused, and can be deleted', async ({
  page,
  owner,
  open,
}) => {
  const job = await addSignedJob(owner.api);
  await open(`/jobs/${job.id}?tab=documents`);
  await chooseFiles(page, 'Add files', {
    name: 'fake.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('No'),
  });
  await expect(button(page, /^fake\.pdf.*Needs attention/)).toBeVisible();
  await button(page, 'Edit fake.pdf').click();
  await expect(page.getByText('That file is neither a PDF nor a picture, or is damaged.')).toBeVisible();
  await button(page, 'Delete document').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No documents yet')).toBeVisible();
  await expect(page.getByText(/needs? attention/i)).toHaveCount(0);
});

test('a field worker logs an expense with its receipt, and sees no one else’s', async ({
  page,
  owner,
  open,
}) => {
  const { worker, job } = await crewedJob(owner);
  await addExpense(owner.api, job.id, { amount: '777.00', vendor: 'Crane Hire' });
  const theirs = async () => (await worker.api.listExpenses()).items;
  await open(`/jobs/${job.id}?tab=expenses`, worker);
  await button(page, 'Add expense').click();
  await button(page, 'Save expense').click();
  await expect(page.getByText('Enter an amount', { exact: true })).toBeVisible();
  await field(page, 'Amount').fill('1,045.5');
  await button(page, /^Category/).click();
  await radio(page, 'Equipment').click();
  await field(page, 'Vendor').fill('Lakeview Rentals');
  await chooseFiles(page, 'Add receipt', await picture());
  await button(page, 'Remove photo 1').waitFor();
  await expectAccessible(page);
  await button(page, 'Save expense').click();
  await expect(page.getByTestId('main-amount')).toHaveText('$1,045.50');
  await expect
    .poll(theirs)
    .toMatchObject([{ amount: '1045.50', category: 'equipment', receiptKey: expect.any(String) }]);

  await page.goto('/expenses');
  await button(page, /Lakeview Rentals/).waitFor();
  await expect(page.getByText(/Crane Hire|777/)).toHaveCount(0);
  await expectAccessible(page);
  await button(page, /Lakeview Rentals/).click();
  await button(page, 'Delete expense').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No expenses yet')).toBeVisible();
  await expect.poll(theirs).toEqual([]);
});

test('the records of a job closed years ago are fetched when it is opened', async ({
  page,
  server,
  open,
}) => {
  server.clock.advance(-3 * 365 * 24 * 3_600_000);
  const owner = await server.newCompany();
  const job = await addSignedJob(owner.api);
  await addDocument(owner.api, job.id);
  await job.record(await job.invoice(), '500.00');
  await job.update({ status: 'cancelled' });
  server.clock.set(new Date());

  await open('/jobs', owner);
  await button(page, 'Show work closed over a year ago').click();
  await button(page, /Hallway repair/).click();
  await page.getByRole('tab', { name: 'Documents' }).click();
  await button(page, 'Edit Building permit').click();
  await button(page, 'Delete document').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No documents yet')).toBeVisible();
  await expect.poll(async () => (await owner.api.listDocuments()).items).toEqual([]);
});
