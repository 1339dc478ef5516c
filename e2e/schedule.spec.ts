import { addLead } from '@crm/testkit/builders';
import { addSignedJob } from '@crm/testkit/jobs';
import { addTask, addVisit } from '@crm/testkit/visits';
import type { Browser, Locator, Page } from '@playwright/test';
import { button, dialog, field, heading, radio } from './support/controls';
import { expect, expectAccessible, openAs, test } from './support/fixtures';

// The company is in Chicago, where it is 8:00 on Tuesday, March 5. Its clocks go forward on the 10th.
const NOW = '2030-03-05T14:00:00Z';
const HOUR_HEIGHT = 64;

test.use({ timezoneId: 'Pacific/Auckland' });
test.beforeEach(async ({ page, server }) => {
  server.clock.set(NOW);
  await page.clock.setSystemTime(NOW);
});

const checkbox = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });
const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

async function phoneOf(person, browser: Browser, server) {
  const phone = await (await browser.newContext()).newPage();
  await phone.clock.setSystemTime(NOW);
  await openAs(phone, server, person);
  return phone;
}

async function centreOf(target: Locator) {
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function drag(page: Page, visit: Locator, destination: (from) => Promise<{ x; y }> | { x; y }) {
  await visit.hover();
  const to = await destination(await centreOf(visit));
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 5 });
  await page.mouse.up();
}

test('a free slot books a visit in the company’s zone, and the form moves and cancels it', async ({
  page,
  server,
  owner,
  open,
}) => {
  const worker = await owner.hire('field', 'Luis Ortega');
  const job = await addSignedJob(owner.api);
  const visits = async () => (await owner.api.listVisits()).items;
  await open('/schedule');
  await expect(page.getByText('Tuesday, Mar 5, 2030')).toBeVisible();
  await expect(page.getByText('Times are in the company’s zone, America/Chicago.')).toBeVisible();

  await button(page, 'Book 10 am, Luis Ortega').click();
  await button(page, 'Book visit').click();
  await expect(page.getByRole('alert')).toHaveText('Choose a job or a lead');
  await button(page, 'Job or lead: Choose').click();
  await radio(page, /Hallway repair/).click();
  await page.getByLabel('End time').fill('09:00');
  await expect(page.getByRole('alert')).toHaveText('The end must be after the start');
  await page.getByLabel('End time').fill('12:00');
  await expectAccessible(page);
  await button(page, 'Book visit').click();
  await expect.poll(visits).toMatchObject([
    {
      jobId: job.id,
      start: '2030-03-05T16:00:00.000Z',
      end: '2030-03-05T18:00:00.000Z',
      memberIds: [worker.memberId],
    },
  ]);
  await expectAccessible(page);

  await button(page, /^Hallway repair, .*10:00 am – 12:00 pm, Luis Ortega/).click();
  await button(page, 'Edit or move').click();
  await page.getByLabel('Start date').fill('2030-03-11');
  await button(page, 'Save').click();
  await expect
    .poll(visits)
    .toMatchObject([{ start: '2030-03-11T15:00:00.000Z', end: '2030-03-11T17:00:00.000Z' }]);
  server.clock.advance(5 * 60_000);
  await server.deliver();
  expect(server.mailbox.emails.at(-1).text).toContain('Mon, Mar 11, 10:00 am – 12:00 pm CDT');

  await tab(page, 'Week').click();
  await button(page, 'Next week').click();
  await button(page, /^Hallway repair/).click();
  await button(page, 'Cancel visit').click();
  await button(page.getByLabel('Cancel this visit?'), 'Cancel visit').click();
  await expect.poll(visits).toEqual([]);
});

test('a mouse drags a visit to another hour, member and day, also offline, and Undo takes it back', async ({
  page,
  context,
  owner,
  open,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  const worker = await owner.hire('field', 'Luis Ortega');
  const jobId = (await addSignedJob(owner.api)).id;
  const visit = await addVisit(owner.api, { jobId, start: '2030-03-05T15:00:00Z' });
  const saved = () => owner.api.getVisit({ params: visit });
  const block = button(page, /^Hallway repair/);
  await open('/schedule');

  await drag(page, block, async ({ y }) => ({
    x: (await centreOf(button(page, 'Book 9 am, Luis Ortega'))).x,
    y: y + 1.5 * HOUR_HEIGHT + 3,
  }));
  await expect(block).toHaveAccessibleName(/10:30 am – 12:30 pm, Luis Ortega/);
  await expect(dialog(page, 'Hallway repair')).toBeHidden();
  await expect.poll(saved).toMatchObject({ start: '2030-03-05T16:30:00.000Z', memberIds: [worker.memberId] });

  await tab(page, 'Week').click();
  await drag(page, block, () => centreOf(button(page, 'Book Thursday, Unassigned')));
  await expect(block).toHaveAccessibleName(/Thu, Mar 7, 10:30 am – 12:30 pm, Unassigned/);
  await expect(page.getByText('Moved to Thu, Mar 7').first()).toBeVisible();
  await button(page, 'Undo').click();
  await expect(block).toHaveAccessibleName(/Tue, Mar 5, 10:30 am – 12:30 pm, Luis Ortega$/);

  await context.setOffline(true);
  await drag(page, block, () => centreOf(button(page, 'Book Sunday, Luis Ortega')));
  await expect(block).toHaveAccessibleName(/Sun, Mar 10, 10:30 am – 12:30 pm, Luis Ortega, not synced yet/);
  expect(await saved()).toMatchObject({ start: '2030-03-05T16:30:00.000Z' });
  await context.setOffline(false);
  await expect.poll(saved).toMatchObject({ start: '2030-03-10T15:30:00.000Z' });
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a held finger carries a visit', async ({ page, context, owner, open }) => {
    const jobId = (await addSignedJob(owner.api)).id;
    const memberIds = [owner.memberId];
    const visit = await addVisit(owner.api, { jobId, start: '2030-03-05T15:00:00Z', memberIds });
    await open('/schedule');
    const block = page.getByTestId(`visit-${visit.id}`);
    await expect(block).toBeInViewport();
    const { x, y } = await centreOf(block);
    const device = await context.newCDPSession(page);
    const touch = (type, touchPoints) => device.send('Input.dispatchTouchEvent', { type, touchPoints });

    await touch('touchStart', [{ x, y }]);
    await expect(block).toHaveCSS('z-index', '1');
    for (const hours of [1, 2]) await touch('touchMove', [{ x, y: y + hours * HOUR_HEIGHT }]);
    await expect(block).toContainText('11 am – 1 pm');
    await touch('touchEnd', []);
    await expect
      .poll(() => owner.api.getVisit({ params: visit }))
      .toMatchObject({ start: '2030-03-05T17:00:00.000Z', memberIds });
  });
});

test('a night visit shows on both days, and overlapping visits stand side by side', async ({
  page,
  owner,
  open,
}) => {
  const jobId = (await addSignedJob(owner.api)).id;
  const leadId = (await addLead(owner.api, { name: 'Ana Reyes' })).id;
  const memberIds = [owner.memberId];
  await addVisit(owner.api, { jobId, memberIds, start: '2030-03-10T04:00:00Z', end: '2030-03-10T11:00:00Z' });
  await addVisit(owner.api, { leadId, memberIds, start: '2030-03-10T10:00:00Z' });
  const night = button(page, /^Hallway repair, Work visit, Sat, Mar 9, 10:00 pm – Sun, Mar 10, 6:00 am/);
  await open('/schedule?view=week');
  await expect(night).toHaveCount(2);

  await button(page, 'Open Sunday, Mar 10').click();
  await expect(night).toHaveCount(1);
  await expect(button(page, /^Ana Reyes/)).toBeInViewport();
  const [left, right] = [await night.boundingBox(), await button(page, /^Ana Reyes/).boundingBox()];
  expect(right.x).toBeGreaterThanOrEqual(left.x + left.width);
  expect(right.y - left.y).toBe(5 * HOUR_HEIGHT);
  expect(Math.min(left.width, right.width)).toBeGreaterThan(120);
});

test('sales book a site visit from a lead, and the field worker finds it on Today', async ({
  page,
  browser,
  server,
  owner,
  open,
}) => {
  const [sales, worker] = [await owner.hire('sales'), await owner.hire('field', 'Luis Ortega')];
  const lead = await addLead(sales.api);
  await open(`/leads/${lead.id}`, sales);
  await button(page, /Book a site visit/).click();
  await page.getByLabel('Start date').fill('2030-03-05');
  await page.getByLabel('Start time').fill('23:30');
  await checkbox(page, 'Luis Ortega').click();
  await button(page, 'Book visit').click();
  await expect(button(page, /Tue, Mar 5, 11:30 pm – Wed, Mar 6, 12:30 am/)).toBeVisible();
  await expect.poll(async () => (await worker.api.listVisits()).items).toHaveLength(1);
  await addVisit(sales.api, { leadId: lead.id, start: '2030-03-06T06:00:00Z', memberIds: [worker.memberId] });

  const phone = await phoneOf(worker, browser, server);
  const card = phone.getByTestId('visit');
  await expect(card).toHaveCount(1);
  await expect(card).toContainText(/11:30 pm – Wed, Mar 6, 12:30 am.*Dana Whitfield.*18 Alder Street/);
  await expect(button(card, 'Call')).toBeVisible();
  await expect(button(card, 'Open lead')).toBeHidden();
  await expectAccessible(phone);
  await phone.context().close();
});

test('a task is assigned in the job, and ticked offline on Today', async ({
  page,
  browser,
  server,
  owner,
  open,
}) => {
  const worker = await owner.hire('field', 'Luis Ortega');
  const job = await addSignedJob(owner.api);
  const tasks = async () => (await owner.api.listTasks()).items;
  await open(`/jobs/${job.id}?tab=tasks`);
  await button(page, 'New task').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Say what needs doing');
  await field(page, 'Task').fill('Shut off the water');
  await button(page, 'Assigned to: Nobody').click();
  await radio(page, /Luis Ortega/).click();
  await button(page, 'Save').click();
  await expect.poll(tasks).toMatchObject([{ assigneeId: worker.memberId, done: false }]);

  const phone = await phoneOf(worker, browser, server);
  await expect(checkbox(phone, 'Shut off the water')).toBeVisible();
  await phone.context().setOffline(true);
  await checkbox(phone, 'Shut off the water').click();
  await expect(phone.getByText('Nothing to tick off')).toBeVisible();
  await phone.context().setOffline(false);
  await expect.poll(tasks).toMatchObject([{ done: true }]);
  await phone.context().close();
});

test('a job’s nine tabs work on the narrowest phone, and a link shows its tab', async ({
  page,
  owner,
  open,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const job = await addSignedJob(owner.api);
  await open(`/jobs/${job.id}?tab=time`);
  await expect(tab(page, 'Time')).toBeInViewport({ ratio: 0.9 });
  const tabs = page.getByRole('tablist', { name: 'Parts of the job' }).getByRole('tab');
  await expect(tabs).toHaveText(
    'Overview,Schedule,Tasks,Change orders,Photos,Documents,Invoices,Expenses,Time'.split(','),
  );
  for (const each of await tabs.all()) {
    await each.click();
    await expect(each).toHaveAttribute('aria-selected', 'true');
  }

  await button(page, 'List the tabs').click();
  await page.getByRole('radio', { name: 'Schedule' }).click();
  await expect(tab(page, 'Schedule')).toBeInViewport({ ratio: 0.9 });
  await button(page, 'New visit').click();
  await button(page, 'Book visit').click();
  await expect(button(page, /Wed, Mar 6, 9:00 am – 10:00 am/)).toBeVisible();
});

test('a job that closed long ago fetches its visits and tasks', async ({ page, server, owner, open }) => {
  server.clock.set('2028-03-01T14:00:00Z');
  const job = await addSignedJob(owner.api);
  await addVisit(owner.api, { jobId: job.id, start: '2028-02-28T15:00:00Z' });
  await addTask(owner.api, { jobId: job.id });
  await job.record(await job.invoice(), '500.00');
  await job.update({ status: 'cancelled' });
  server.clock.set(NOW);
  await open('/today');
  await expect(page.getByText('No visits today')).toBeVisible();

  // The change brings the job to the device, without what hangs from it.
  await job.update({ status: 'on_hold' });
  await page.goto(`/jobs/${job.id}?tab=schedule`);
  await expect(button(page, /Mon, Feb 28, 9:00 am – 11:00 am.*2028/)).toBeVisible();
  await tab(page, 'Tasks').click();
  await expect(checkbox(page, 'Protect the floor')).toBeVisible();
});

test('acceptance 8: a field worker sees only assigned jobs, and no price', async ({ page, owner, open }) => {
  const worker = await owner.hire('field');
  const job = await addSignedJob(owner.api);
  await addSignedJob(owner.api, { title: 'Kitchen remodel' });
  await job.approveChange('275.00');
  await addVisit(owner.api, { jobId: job.id, start: NOW, memberIds: [worker.memberId] });
  await addTask(owner.api, { jobId: job.id });
  const prices = /1,?000\.00|1,?275|275\.00|500\.00|775\.00/;
  const answers = [];
  page.on('requestfinished', (request) => {
    if (request.url().includes('/api/sync')) answers.push(request.response().then((reply) => reply.text()));
  });

  await open('/', worker);
  await tab(page, 'Jobs').click();
  await expect(heading(page, 'Jobs')).toBeVisible();
  await expect(button(page, /Hallway repair/)).toBeVisible();
  await expect(page.locator('body')).not.toContainText('Kitchen remodel');
  await expect(page.locator('body')).not.toContainText(prices);

  await button(page, /Hallway repair/).click();
  const tabs = page.getByRole('tablist', { name: 'Parts of the job' }).getByRole('tab');
  await expect(tabs).toHaveCount(8);
  await expect(tab(page, 'Invoices')).toBeHidden();
  for (const each of await tabs.all()) {
    await each.click();
    await expect(each).toHaveAttribute('aria-selected', 'true');
    await expect(page.locator('body')).not.toContainText(prices);
  }
  const received = (await Promise.all(answers)).join();
  expect(received).toContain('Hallway repair');
  expect(received).not.toMatch(/Kitchen remodel|"(1000|1275|275|500|775)\.00"/);
});
