import { fillSampleCompany } from '@crm/testkit/sample-company/fill';
import { expect, openAs, test } from './support/fixtures';

const JOB_TABS = {
  schedule: 'Sam Rivera',
  tasks: 'Replace the corroded tee',
  changes: 'The main valve no longer closes fully.',
  photos: 'Before',
  documents: 'Building permit',
  expenses: '$86.15',
  time: '7:15',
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

test('the demo company fills the screens of every role', async ({ page, server }) => {
  test.slow();
  const { team, jobToken } = await fillSampleCompany(server);
  const shows = (text) => expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

  for (const [role, screens] of Object.entries(SCREENS)) {
    await test.step(role, async () => {
      await openAs(page, server, team[role]);
      for (const [address, text] of Object.entries(screens)) {
        await page.goto(address);
        await shows(text);
      }
    });
  }

  const { items: jobs } = await team.field.api.listJobs();
  const { id } = jobs.find(({ title }) => title === 'Water heater replacement');
  for (const [tab, text] of Object.entries(JOB_TABS)) {
    await page.goto(`/jobs/${id}?tab=${tab}`);
    await shows(text);
  }

  await page.goto(`/p/${jobToken}?tab=documents`);
  await shows('Building permit');
});
