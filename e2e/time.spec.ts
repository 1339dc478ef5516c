import { addSignedJob } from '@crm/testkit/jobs';
import { addExpense } from '@crm/testkit/site';
import { addTimeEntry, clockIn } from '@crm/testkit/time';
import { addVisit } from '@crm/testkit/visits';
import { button, dialog, field, heading, radio } from './support/controls';
import { expect, expectAccessible, test } from './support/fixtures';

// The company is in Chicago, where it is 3 pm on Wednesday. On the device it is already Thursday.
test.use({ timezoneId: 'Asia/Tokyo' });
const NOW = '2031-11-05T15:00:00-06:00';
const HOUR = 3_600_000;

test.beforeEach(async ({ page, server }) => {
  server.clock.set(NOW);
  await page.clock.setSystemTime(NOW);
});

const total = (page) => page.getByTestId('total-time');
const day = (page, name) => page.getByRole('group', { name, exact: true });

test('acceptance 10: a clocked-in user who taps Clock in again is refused', async ({ page, open, owner }) => {
  const worker = await owner.hire('field');
  const [hallway, deck] = [
    await addSignedJob(owner.api),
    await addSignedJob(owner.api, { title: 'New deck' }),
  ];
  for (const job of [hallway, deck]) await job.update({ assignedMemberIds: [worker.memberId] });
  const entries = async () => (await worker.api.listTimeEntries()).items;

  await open('/today', worker);
  await button(page, 'Job: No job').click();
  await radio(page, /Hallway repair/).click();
  await button(page, 'Clock in').click();
  await expect(heading(page, 'On the clock')).toBeVisible();
  await expect.poll(entries).toMatchObject([{ jobId: hallway.id, clockOut: null }]);

  await page.goto(`/jobs/${deck.id}?tab=time`);
  await button(page, 'Clock in').click();
  await expect(page.getByRole('alert').getByText('Already clocked in', { exact: true })).toBeVisible();
  await expect(clockIn(worker.api, { jobId: deck.id })).rejects.toThrow('Already clocked in');
  expect(await entries()).toHaveLength(1);
  await expectAccessible(page);

  await button(page, 'Clock out').click();
  await expect(heading(page, 'Off the clock')).toBeVisible();
  await expect(page.getByText('Already clocked in')).toBeHidden();
  await button(page, 'Clock in').click();
  await expect.poll(entries).toContainEqual(expect.objectContaining({ jobId: deck.id, clockOut: null }));
});

test('the clock starts on the job of the visit under way', async ({ page, open, owner }) => {
  const worker = await owner.hire('field');
  const [morning, afternoon] = [
    await addSignedJob(owner.api),
    await addSignedJob(owner.api, { title: 'New deck' }),
  ];
  const memberIds = [worker.memberId];
  await addVisit(owner.api, { jobId: morning.id, memberIds, start: '2031-11-05T09:00:00-06:00' });
  await addVisit(owner.api, { jobId: afternoon.id, memberIds, start: '2031-11-05T14:00:00-06:00' });

  await open('/today', worker);
  await expect(button(page, 'Job: New deck')).toBeVisible();
  await button(page, 'Clock in').click();
  await expect
    .poll(async () => (await worker.api.listTimeEntries()).items)
    .toMatchObject([{ jobId: afternoon.id }]);
});

test('an offline clock-in that another device beat is refused, and says so', async ({
  page,
  context,
  open,
  owner,
}) => {
  const worker = await owner.hire('field');
  await open('/timesheet', worker);
  await expect(page.getByText('No time this week')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Clock in').click();
  await expect(page.getByTestId('clock').getByText('Not synced yet')).toBeVisible();
  const first = await clockIn(worker.api);
  await context.setOffline(false);

  await expect(page.getByRole('alert').getByText('Already clocked in')).toBeVisible();
  await expect(page.getByText('Running', { exact: true })).toHaveCount(2);
  await button(page, 'Clock out').click();
  await expect
    .poll(async () => (await worker.api.listTimeEntries()).items)
    .toMatchObject([{ id: first.id, clockOut: expect.any(String) }]);
});

test('totals follow the company’s midnight, week and clock change, and old weeks load', async ({
  page,
  open,
  owner,
}) => {
  const worker = await owner.hire('field');
  for (const [clockIn, clockOut] of [
    ['2031-11-01T22:00:00-05:00', '2031-11-02T06:00:00-06:00'],
    ['2031-11-02T21:00:00-06:00', '2031-11-03T02:30:00-06:00'],
    ['2031-03-08T22:00:00-06:00', '2031-03-09T06:00:00-05:00'],
  ]) {
    await addTimeEntry(owner.api, { memberId: worker.memberId, clockIn, clockOut });
  }
  await open('/timesheet', worker);
  await expect(total(page)).toHaveText('2h 30m');
  await expect(
    page.getByText(/Sun, Nov 2, 9:00 pm – Mon, Nov 3, 2:30 am\s+2h 30m of it in this week/),
  ).toBeVisible();
  await expect(button(page, 'Add time')).toBeHidden();
  await expectAccessible(page);

  await button(page, 'Previous week').click();
  await expect(total(page)).toHaveText('12h 00m');
  await expect(day(page, 'Saturday, 2h 00m')).toBeVisible();
  await expect(day(page, 'Sunday, 10h 00m')).toBeVisible();

  await page.route('**/api/time-entries?*', (route) => route.abort());
  await page.goto('/timesheet?week=2031-03-05');
  await expect(page.getByText('Time from over 90 days ago didn’t load')).toBeVisible();
  await expect(total(page)).toBeHidden();
  // The next sync may find the server again and load the week before a tap could.
  await page.unrouteAll();
  await page.reload();
  await expect(total(page)).toHaveText('7h 00m');
});

test('a manager hears of a forgotten clock-out, then corrects, adds and removes time', async ({
  page,
  server,
  open,
  owner,
}) => {
  const [manager, worker] = [await owner.hire('manager'), await owner.hire('field', 'Noor Aziz')];
  await clockIn(worker.api, { at: '2031-11-04T07:00:00-06:00' });
  await server.runScheduler();
  await open('/inbox', manager);
  await button(page, /Review Noor Aziz’s time/).click();
  await button(page, /Noor Aziz.*Needs review/s)
    .first()
    .click();
  await page.getByLabel('Clock-out time').fill('15:30');
  await button(page, 'Save').click();
  await expect(page.getByText('Say why, in a note')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Note').fill('Forgot to clock out');
  await button(page, 'Save').click();
  await expect(total(page)).toHaveText('8h 30m');
  await expect(heading(page, 'To review')).toBeHidden();

  await button(page, 'Noor Aziz, 8h 30m').click();
  await button(page, 'Add time').click();
  await page.getByLabel('Clock-in date').fill('2031-11-04');
  await page.getByLabel('Clock-in time').fill('15:00');
  await page.getByLabel('Clock-out time').fill('17:00');
  await field(page, 'Note').fill('Supply run');
  await button(page, 'Save').click();
  await expect(page.getByText('This overlaps another of their entries')).toBeVisible();
  await page.getByLabel('Clock-in time').fill('15:30');
  await button(page, 'Save').click();
  await expect(total(page)).toHaveText('10h 00m');

  await button(page, /Supply run/).click();
  await button(page, 'Remove entry').click();
  await expect(page.getByText('Say why, in a note')).toBeVisible();
  await field(page, 'Note').fill('That was Lee');
  await button(page, 'Remove entry').click();
  await button(dialog(page, 'Remove this entry?'), 'Remove').click();
  await expect(total(page)).toHaveText('8h 30m');
  await expect
    .poll(async () => (await worker.api.listTimeEntries()).items)
    .toMatchObject([
      { clockIn: '2031-11-04T21:30:00.000Z', removed: true, editedNote: 'That was Lee' },
      { clockOut: '2031-11-04T21:30:00.000Z', editedNote: 'Forgot to clock out' },
    ]);
});

test('job profit shows its parts, and what an unknown hourly cost leaves out', async ({
  page,
  open,
  owner,
}) => {
  const seller = await owner.hire('sales', 'Lee Park');
  const job = await addSignedJob(owner.api);
  await job.update({ assignedMemberIds: [seller.memberId] });
  await addExpense(owner.api, job.id);
  const [clockIn, clockOut] = [4, 1].map((hours) => new Date(Date.parse(NOW) - hours * HOUR).toISOString());
  await addTimeEntry(owner.api, { memberId: seller.memberId, jobId: job.id, clockIn, clockOut });

  await open(`/jobs/${job.id}`);
  const profit = page.getByTestId('profit');
  await expect(profit).toContainText(
    /Invoiced, before tax\$500.00Expenses−\$120.00.*Profit, at most\$380.00/,
  );
  await expect(profit).toContainText('The hourly cost is unknown for Lee Park.');
  await expectAccessible(page);
  await button(page, 'Set hourly costs').click();
  await button(page, /Lee Park/).click();
  await field(page, 'Hourly cost').fill('42.5');
  await button(page, 'Save').click();
  await expect(dialog(page, 'Lee Park')).toBeHidden();
  await page.goBack();
  await expect(profit).toContainText('Labor, 3h 00m−$127.50Profit$252.50');
  await expect(profit).not.toContainText('unknown');
});

test('sales sees the job’s value, but not its profit', async ({ page, open, owner }) => {
  const seller = await owner.hire('sales');
  await open(`/jobs/${(await addSignedJob(seller.api)).id}`, seller);
  await expect(page.getByText('Contract value')).toBeVisible();
  await expect(page.getByTestId('profit')).toBeHidden();
});
