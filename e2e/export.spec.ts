import { addLead } from '@crm/testkit/builders';
import { list } from 'tar';
import { button } from './support/controls';
import { expect, test } from './support/fixtures';

test('the owner downloads the company’s data from Settings', async ({ page, owner, open }) => {
  await addLead(owner.api);
  await open('/settings');
  const downloaded = page.waitForEvent('download');
  await button(page, 'Export company data').click();

  const download = await downloaded;
  const sizes: Record<string, number> = {};
  await list({ file: await download.path(), onReadEntry: ({ path, size }) => (sizes[path] = size) });
  expect(download.suggestedFilename()).toBe('company-export.tar.gz');
  expect(sizes['rows/leads.jsonl']).toBeGreaterThan(0);
  await expect(button(page, 'Export company data')).toBeEnabled();
});

test('a manager has no such button', async ({ page, owner, open }) => {
  await open('/settings', await owner.hire('manager'));
  await expect(button(page, 'Sign out')).toBeVisible();
  await expect(button(page, 'Export company data')).toHaveCount(0);
});
