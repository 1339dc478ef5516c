import { fillSampleCompany } from '@crm/testkit/sample-company/fill';
import { giveSession } from './support/earlier-session';
import { expect, test } from './support/fixtures';

const JOB_TABS = {
  schedule: 'Sam Rivera',
  tasks: 'Replace the corroded tee',
  changes: 'The main valve no longer closes fully.',
  photos: 'Before',
  documents: 'Building permit',
  expenses: '$86.15',
  time: '7h 15m',
};

const OFFICE = {
  '/': 'Active jobs',
  '/today': 'Dana Whitfield',
  '/leads': 'Ada Fournier',
  '/estimates': 'Priya Castell',
  '/pricebook': 'Expansion tank',
  '/jobs': 'Theo Marchetti',
  '/schedule': 'Theo Marchetti',
  '/clients': 'Elena Brandt',
  '/invoices': 'Ruth Kessler',
  '/expenses': 'Lakeview Rentals',
  '/messages': '@example.com',
  '/team': 'Casey Lindqvist',
};

const SCREENS = {
  owner: { ...OFFICE, '/inbox': 'Jonas Weber', '/settings/accounting': 'Elena Brandt' },
  manager: { ...OFFICE, '/today': 'Book the inspection' },
  sales: {
    '/today': 'Noor Silva',
    '/leads': 'Marcus Okafor',
    '/estimates': 'Marcus Okafor',
    '/jobs': 'Dana Whitfield',
  },
  field: { '/today': 'Replace the corroded tee', '/jobs': 'Theo Marchetti', '/expenses': '$86.15' },
};

test('the demo company fills the screens of every role', async ({ browser, server }) => {
  test.slow();
  const { team, jobToken } = await fillSampleCompany(server);
  const [{ id }] = (await team.sales.api.listJobs()).items;
  const jobScreens = Object.entries(JOB_TABS).map(([tab, text]) => [`/jobs/${id}?tab=${tab}`, text]);
  const more = { field: jobScreens, sales: [[`/p/${jobToken}?tab=documents`, 'Building permit']] };

  for (const [role, screens] of Object.entries(SCREENS)) {
    const context = await browser.newContext();
    await giveSession(context, server.url, team[role]);
    const page = await context.newPage();
    for (const [address, text] of [...Object.entries(screens), ...(more[role] ?? [])]) {
      await page.goto(address);
      const sample = page.getByText(text).filter({ visible: true }).first();
      await expect(sample, `${role} on ${address}`).toBeVisible();
    }
    await context.close();
  }
});
