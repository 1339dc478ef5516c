import { addLead } from '@crm/testkit/builders';
import { button, dialog, heading, radio } from './support/controls';
import { expect, expectAccessible, test } from './support/fixtures';

const office = ['Home', 'Leads', 'Estimates', 'Pricebook', 'Jobs'];
const roles = [
  { role: 'manager', home: '/', tabs: office, forbidden: '/settings/payments' },
  { role: 'sales', home: '/today', tabs: ['Today', ...office.slice(1)], forbidden: '/invoices' },
  { role: 'field', home: '/today', tabs: ['Today', 'Jobs', 'Timesheet'], forbidden: '/leads' },
] as const;

for (const { role, home, tabs, forbidden } of roles) {
  test(`${role} gets their own tabs, and is refused ${forbidden}`, async ({ page, open, owner }) => {
    await open('/', await owner.hire(role));
    const bar = page.getByRole('tablist', { name: 'Main' });
    await expect(bar.getByRole('tab')).toHaveText(tabs.map((label) => new RegExp(`${label}$`)));
    await expect(page).toHaveURL(home);
    for (const name of tabs.slice(1)) {
      await bar.getByRole('tab', { name }).click();
      await expect(heading(page, name)).toBeVisible();
      await expect(bar.getByRole('tab', { name })).toHaveAttribute('aria-selected', 'true');
    }
    await page.goto(forbidden);
    await expect(page.getByText('Not available for your role')).toBeVisible();
  });
}

test('the menu closes on Escape and finds a setting by what it does', async ({ page, open, owner }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  // Sheets work before their animation library arrives, too.
  await page.route('**/RisingPanel-*', (route) => route.abort());
  await open();
  await button(page, 'Menu').click();
  await expect(button(page, 'Clients')).toBeInViewport();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(dialog(page, 'Menu')).toBeHidden();
  await button(page, 'Menu').click();
  await page.getByRole('searchbox').fill('remind');
  await button(page, /^Follow-ups and reminders/).click();

  await button(page, 'Remove 5 days after sending').click();
  await button(page, 'Add a reminder').click();
  await page.getByRole('textbox', { name: 'Days' }).fill('400');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter 365 or less');
  await page.getByRole('textbox', { name: 'Days' }).fill('10');
  await radio(page, 'Before it is due').click();
  await button(page, 'Save').click();
  await expect
    .poll(() => owner.api.getCompany())
    .toMatchObject({ followUpDays: [2, 10], reminderDays: [-10, -3, 0, 7] });
});

test('on a wide screen the rail stays beside inner screens, and the chosen theme is kept', async ({
  page,
  open,
  owner,
}) => {
  await addLead(owner.api);
  await page.setViewportSize({ width: 1280, height: 800 });
  await open();
  const link = (name) => page.getByRole('navigation', { name: 'Main' }).getByRole('link', { name });
  await link('Settings').click();
  await radio(page, 'Dark').click();
  await link('Team').click();
  await link('Leads').click();
  await expect(page).toHaveURL('/leads');
  await expect(link('Leads')).toHaveAttribute('aria-current', 'page');
  await expect(page.getByRole('tablist')).toHaveCount(0);

  await page.reload();
  await button(page, /Dana Whitfield/).click();
  await expect(link('Leads')).toHaveAttribute('aria-current', 'page');
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
  await expectAccessible(page);
});

test('a sheet reaches the bottom edge, and dragging it down asks about typed text first', async ({
  page,
  open,
  owner,
}) => {
  const { id } = await addLead(owner.api);
  await open(`/leads/${id}`);
  await page.waitForFunction(() => '_WORKLET' in globalThis);
  await button(page, 'Mark lost').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Moved away');
  const submit = button(page.getByRole('dialog'), 'Mark lost');
  const isAtRest = () =>
    expect.poll(async () => Math.round((await submit.boundingBox()).y)).toBe(844 - 16 - 48);
  await isAtRest();

  const { y } = await button(page, 'Close').boundingBox();
  await page.mouse.move(195, y - 12);
  await page.mouse.down();
  await page.mouse.move(195, 840, { steps: 8 });
  await page.mouse.up();
  await button(page, 'Keep editing').click();
  await isAtRest();
  await expect(page.getByRole('textbox', { name: 'Reason' })).toHaveValue('Moved away');
});

test('leaving a form by the rail asks about typed text first', async ({ page, open }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await open();
  await button(page, 'Add lead').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Dana');
  await page.getByRole('link', { name: 'Pricebook' }).click();
  await button(page, 'Keep editing').click();
  await expect(page).toHaveURL('/leads/new');
  await page.getByRole('link', { name: 'Pricebook' }).click();
  await button(page, 'Discard').click();
  await expect(heading(page, 'Pricebook')).toBeVisible();
});
