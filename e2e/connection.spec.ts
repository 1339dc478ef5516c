import { aLine, addEstimate, anOption } from '@crm/testkit/builders';
import { button, field } from './support/controls';
import { done, footerTotal, row } from './support/editor';
import { expect, test } from './support/fixtures';

test('signing out offline signs out every tab, cannot be undone by a reload, and reaches the server later', async ({
  page,
  context,
  server,
  open,
}) => {
  await open('/settings');
  await button(page, 'Sign out').last().waitFor();
  const other = await context.newPage();
  await other.goto('/leads/new');
  await field(other, 'Name').waitFor();
  const [{ value: refreshToken }] = await context.cookies();
  const isAlive = () => server.visitor.refresh({ body: { refreshToken } }).then(Boolean, () => false);

  await context.route('**/api/**', (route) => route.abort());
  await button(page, 'Sign out').last().click();
  for (const tab of [page, other]) await expect(button(tab, 'Sign in')).toBeVisible();
  await other.close();

  // The worst case: the site's storage is gone, and the server answers all but the sign-out.
  await page.evaluate(() => localStorage.clear());
  await context.route('**/api/auth/refresh', (route) => route.continue());
  await page.goto('/leads');
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await isAlive()).toBe(true);

  await context.unrouteAll();
  await expect.poll(isAlive, { timeout: 60_000 }).toBe(false);
  await expect.poll(() => context.cookies()).toEqual([]);
});

test('the cookie that an offline sign-out leaves signs nobody in once the browser clears the site’s data', async ({
  page,
  context,
  open,
}) => {
  await open('/settings');
  await button(page, 'Sign out').last().waitFor();
  await context.route('**/api/**', (route) => route.abort());
  await button(page, 'Sign out').last().click();
  await expect(button(page, 'Sign in')).toBeVisible();

  // As Safari does after seven days: all that scripts wrote goes, and the server's cookie stays.
  await page.evaluate(() => localStorage.clear());
  await context.clearCookies({ name: 'crm_signed_out' });
  await page.goto('about:blank');
  await context.unrouteAll();
  expect(await context.cookies()).toMatchObject([{ name: 'crm_refresh' }]);

  await page.goto('/leads');
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('a call that gets no answer shows a spinner, then offers another try', async ({ page, open }) => {
  await page.route('**/api/notifications*', () => undefined);
  await open('/messages');
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await expect(page.getByText('The server is taking too long. Try again.')).toBeVisible({ timeout: 60_000 });
  await expect(page.getByRole('link', { name: /^Offline/ })).toBeHidden({ timeout: 60_000 });
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(page.getByText(/^No messages/)).toBeVisible();
});

test('a slow computer loses no digit typed into a field that was just focused', async ({
  page,
  context,
  owner,
  open,
}) => {
  const { id } = await addEstimate(owner.api, { options: [anOption({ lines: [aLine()] })] });
  await open(`/estimates/${id}`);
  await row(page, 'Drywall patch').click();
  await (await context.newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: 4 });
  for (let round = 1; round <= 4; round++) {
    for (const name of ['Quantity', 'Unit price', 'Your cost']) {
      await (round % 2 ? field(page, name).click() : field(page, name).focus());
      await page.keyboard.type(`${round}20`);
      await expect(field(page, name)).toHaveValue(`${round}20`);
    }
  }
  await done(page);
  await expect(footerTotal(page)).toContainText('$176,400.00');
});
