import fs from 'node:fs';
import { connectAccounting, samplePackage } from '@crm/testkit/accounting';
import { addSignedJob } from '@crm/testkit/jobs';
import type { Page } from '@playwright/test';
import { button, dialog, radio } from './support/controls';
import { expect, expectAccessible, test } from './support/fixtures';

async function upload(page: Page, entity: string, content: string) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, `Upload ${entity}`).click();
  await (await chooser).setFiles({ name: 'file.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('the owner connects, downloads, uploads, reads the log and disconnects', async ({
  page,
  open,
  owner,
}) => {
  await addSignedJob(owner.api);
  await open('/settings');
  await button(page, /^Accounting/).click();
  const [log, tally] = [page.getByTestId('sync-log'), page.getByTestId('import-tally')];
  await expect(log).toContainText('Nothing has been synced yet');
  await button(page, 'Connect accounting').click();

  await button(page, 'Download customers').click();
  const download = page.waitForEvent('download');
  await button(page, 'New and changed').click();
  const file = fs.readFileSync(await (await download).path(), 'utf8');
  await expect(log).toContainText('Customers to accounting1 sent.');

  await upload(page, 'customers', `${file.replace('dana@', 'whitfield@')},,Wen Li\r\n,,Pat Lee,pat at home`);
  await expect(tally).toHaveText('1New1Updated0Unchanged1Refused');
  await expect(page.getByTestId('rows-Refused')).toContainText(
    'Row 4: Pat LeeEmail “pat at home” cannot be used',
  );
  await expect(log).toContainText('Email changed from “dana@example.com” to “whitfield@example.com”.');

  await upload(page, 'expenses', file);
  await expect(page.getByRole('alert').filter({ hasText: 'Upload it under customers' })).toBeVisible();
  await upload(page, 'expenses', 'Date,Job,Vendor,Amount\n03/04/2026,Hallway repair,Acme,45.50');
  await expect(page.getByText('Which day is 03/04/2026?')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Apr 3, 2026').click();
  await expect(tally).toHaveText('1New0Updated0Unchanged0Refused');
  expect((await owner.api.listExpenses()).items).toMatchObject([{ date: '2026-04-03', amount: '45.50' }]);

  await radio(page, 'Problems').click();
  await expect(log).toContainText('Row 4: Pat Lee');
  await expect(log).not.toContainText('Wen Li');

  await button(page, 'Disconnect').click();
  await button(dialog(page, 'Disconnect accounting?'), 'Disconnect').click();
  await expect(button(page, 'Connect accounting')).toBeVisible();
  await expect(button(page, 'Upload customers')).toBeHidden();
});

test('a log that fails to load can be retried, and nothing can be pressed offline', async ({
  page,
  context,
  open,
  owner,
}) => {
  await connectAccounting(owner.api);
  const logCalls = /\/api\/accounting\/log/;
  await context.route(logCalls, (route) =>
    route.fulfill({ status: 503, json: { code: 'busy', message: 'Busy' } }),
  );
  await open('/settings/accounting');
  await expect(page.getByText('The log didn’t load')).toBeVisible({ timeout: 30_000 });
  await context.unroute(logCalls);
  await button(page, 'Try again').click();
  await expect(page.getByText('Nothing has been synced yet')).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText('Needs a connection')).toBeVisible();
  for (const name of ['Disconnect', 'Download jobs', 'Upload expenses'])
    await expect(button(page, name)).toBeDisabled();
});

test('a manager is kept out', async ({ page, open, owner }) => {
  await open('/settings/accounting', await owner.hire('manager'));
  await expect(page.getByText('Not available for your role')).toBeVisible();
});

const withPackage = test.extend({
  // Playwright wants a pattern here, though this fixture needs no other.
  async env({ browserName: _unused }, use) {
    const sample = samplePackage();
    await use({ ACCOUNTING_SYNC: sample.file });
    sample.remove();
  },
});

withPackage('a plugged-in package is sent to and fetched from', async ({ page, open, owner }) => {
  await addSignedJob(owner.api);
  await connectAccounting(owner.api);
  await open('/settings/accounting');
  await expect(page.getByRole('heading', { name: 'Sample Books' })).toBeVisible();
  await button(page, 'Send invoices').click();
  await button(page, 'All').click();
  await expect(page.getByText('Sent 1 invoice.')).toBeVisible();
  await button(page, 'Fetch invoices').click();
  await expect(page.getByTestId('import-tally')).toHaveText('0New0Updated1Unchanged0Refused');
});
