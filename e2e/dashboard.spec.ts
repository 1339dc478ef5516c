import { addDays } from '@crm/domain/calendar';
import { addLead } from '@crm/testkit/builders';
import { openDeal, wonDeal } from '@crm/testkit/deals';
import { button, heading } from './support/controls';
import { expect, expectAccessible, test } from './support/fixtures';

test('each tile shows its figure and opens its filtered list', async ({ page, open, owner }) => {
  const { deposit } = await wonDeal(owner.api);
  await openDeal(owner.api);
  await owner.api.recordPayment({ params: deposit, body: { amount: '120.00', method: 'cash' } });
  await open();
  await expect(page.getByRole('img', { name: /^Revenue by month.*\$120\.00$/ })).toBeVisible();
  await expectAccessible(page);

  for (const [name, address, title] of [
    ['Active jobs: 1, $1,000.00 before tax', '/jobs?status=active', 'Jobs'],
    ['Open estimates: 1, Worth $1,000.00', '/estimates?status=open', 'Estimates'],
    ['Unpaid: $180.00, 1 invoice', '/invoices?status=unpaid', 'Invoices'],
    ['Overdue: $0.00, 0 invoices', '/invoices?status=overdue', 'Invoices'],
  ]) {
    await button(page, name).click();
    await expect(page).toHaveURL(address);
    await expect(heading(page, title)).toBeVisible();
    await page.goBack();
  }
});

test('each revenue figure opens the invoices that it came from', async ({ page, open, owner }) => {
  const [{ deposit }, { deposit: earlier }] = [await wonDeal(owner.api), await wonDeal(owner.api)];
  await wonDeal(owner.api);
  await owner.api.recordPayment({ params: deposit, body: { amount: '120.00', method: 'cash' } });
  const receivedOn = addDays(earlier.issueDate, -40);
  await owner.api.recordPayment({ params: earlier, body: { amount: '300.00', method: 'cash', receivedOn } });
  await open();

  for (const [name, amount, count] of [
    ['Revenue this month', '$120.00', 1],
    ['Revenue in the last 12 months', '$420.00', 2],
  ]) {
    await button(page, `${name}: ${amount}`).click();
    await expect(page.getByTestId('main-amount')).toHaveText(amount);
    await expect(button(page, /Invoice \d+/)).toHaveCount(count);
    await page.goBack();
  }
});

test('the last figures stay when the server is out of reach, until signing out', async ({
  page,
  open,
  owner,
}) => {
  await wonDeal(owner.api);
  await open();
  await expect(button(page, /^Unpaid: \$300\.00/)).toBeVisible();
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByText(/^Figures as of/)).toBeVisible();
  await expect(button(page, /^Unpaid: \$300\.00/)).toBeVisible();

  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('300.00');
});

test('an open lead is one tap from a new estimate', async ({ page, open, owner }) => {
  await addLead(owner.api, { name: 'Lost Larry', stage: 'lost' });
  await addLead(owner.api);
  await open();
  await expect(button(page, /^Estimate for/)).toHaveCount(1);
  await button(page, 'Estimate for Dana Whitfield').click();
  await expect(page).toHaveURL(/\/estimates\//);
});

test('a notice shows on the avatar, opens its estimate and is then read', async ({
  page,
  open,
  owner,
  server,
}) => {
  const { estimate, token } = await openDeal(owner.api);
  await server.visitor.markPortalViewed({ params: { token } });
  await open();
  await button(page, 'Inbox, 1 unread').click();
  await expect(button(page, /viewed/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /viewed/).click();
  await expect(page).toHaveURL(`/estimates/${estimate.id}`);
  await expect.poll(async () => (await owner.api.listInbox()).items[0].readAt).not.toBeNull();
});

test.describe('on a server that cannot send email', () => {
  test.use({ env: { SMTP_URL: '' } });

  test('the message log gives the reason, and a retry does not pretend', async ({
    page,
    open,
    owner,
    server,
  }) => {
    await openDeal(owner.api);
    await server.deliver();
    const [{ reason }] = (await owner.api.listNotifications()).items;
    await open('/messages?status=failed');
    await expect(page.getByText(reason, { exact: true })).toBeVisible();
    await expect(page.getByText('This server isn’t set up to send email')).toBeVisible();
    await expectAccessible(page);

    const retried = page.waitForResponse('**/retry');
    await button(page, 'Retry: Email to dana@example.com').click();
    await retried;
    await page.getByRole('radio', { name: 'Sent' }).click();
    await expect(page.getByText('No sent messages')).toBeVisible();
  });
});
