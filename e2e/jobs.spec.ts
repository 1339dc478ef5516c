import { addDays, dayIn, instantAt } from '@crm/domain/calendar';
import { newId } from '@crm/testkit/builders';
import { addSignedJob, aMilestone } from '@crm/testkit/jobs';
import { button, dialog, field, heading, radio } from './support/controls';
import { expect, expectAccessible, test } from './support/fixtures';

test('a job is assigned and moved on offline, billed by milestone, and completed', async ({
  page,
  context,
  owner,
  open,
}) => {
  const worker = await owner.hire('field', 'Luis Ortega');
  const paymentSchedule = [
    aMilestone('Deposit', '30', 'on_sign'),
    aMilestone('Rough-in', '30', 'manual'),
    aMilestone('Final', '40', 'on_complete'),
  ];
  const job = await addSignedJob(owner.api, { paymentSchedule });
  await open('/jobs?status=active');
  await button(page, /Hallway repair/).click();
  await expect(button(page, 'Complete job')).toBeEnabled();
  await expectAccessible(page);

  await context.setOffline(true);
  await radio(page, 'In progress').click();
  await button(page, 'Assign').click();
  await page.getByRole('checkbox', { name: 'Luis Ortega' }).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Complete job')).toBeDisabled();
  await context.setOffline(false);
  await expect.poll(job.read).toMatchObject({ status: 'in_progress', assignedMemberIds: [worker.memberId] });

  await page.getByRole('tab', { name: 'Invoices' }).click();
  await button(page, 'Bill Rough-in now').click();
  await button(page, 'Send invoice').click();
  await expect(button(page, /Invoice 1002/)).toContainText('$300.00');
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Overview' }).click();
  await button(page, 'Complete job').click();
  await expect(page.getByText('The remaining $400.00 is invoiced to the client now.')).toBeVisible();
  await button(dialog(page, 'Complete this job?'), 'Complete job').click();
  await expect(button(page, 'Reopen job')).toBeVisible();
  expect(await job.invoices()).toHaveLength(3);
});

test('a field worker sees the assigned job and its change order, with no price', async ({
  page,
  owner,
  open,
}) => {
  const worker = await owner.hire('field');
  const job = await addSignedJob(owner.api);
  await addSignedJob(owner.api, { title: 'Someone else’s roof' });
  await job.update({ assignedMemberIds: [worker.memberId] });
  await job.approveChange('200.00');
  await open('/jobs', worker);
  await expect(button(page, /Hallway repair/)).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/roof|\$/);
  await button(page, /Hallway repair/).click();
  await expect(heading(page, 'Assigned')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/portal|Invoices|\$/);
  await page.getByRole('tab', { name: 'Change orders' }).click();
  await button(page, /A change of plan/).click();
  await expect(heading(page, 'What changes')).toBeVisible();
  await expect(page.locator('body')).not.toContainText('$');
});

test('a payment is refused beside its amount, recorded, reversed and refunded', async ({
  page,
  owner,
  open,
}) => {
  const job = await addSignedJob(owner.api);
  await open('/invoices?status=unpaid');
  await button(page, /Invoice 1001/).click();
  const balance = page.getByTestId('main-amount').last();
  await button(page, 'Record payment').click();
  await field(page, 'Amount').fill('500.01');
  await field(page, 'Note').fill('Check 118');
  await button(page, 'Save payment').click();
  await expect(page.getByText('Enter at most the balance of $500.00.')).toBeVisible();
  await field(page, 'Amount').fill('120.5');
  await button(page, 'Save payment').click();
  await expect(balance).toHaveText('$379.50');
  await expect(page.getByText(/Check 118/)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Reverse').click();
  await button(page, 'Reverse payment').click();
  await expect(balance).toHaveText('$500.00');
  await button(page, 'Record payment').click();
  await button(page, 'Save payment').click();
  await button(page, 'Refund').click();
  await field(page, 'Amount').fill('75');
  await button(page, 'Make refund').click();
  await expect(page.getByText(/Refunded \$75.00/)).toBeVisible();
  expect(await job.invoice()).toMatchObject({ status: 'paid' });
});

test('payments are disabled offline, with the reason, until the connection is back', async ({
  page,
  context,
  owner,
  open,
}) => {
  const job = await addSignedJob(owner.api);
  const invoice = await job.record(await job.invoice(), '100.00');
  const controls = ['Record payment', 'Send reminder', 'Refund', 'Reverse', 'Open in the portal'];
  await open(`/invoices/${invoice.id}`);
  await expect(button(page, 'Record payment')).toBeEnabled();
  await context.setOffline(true);
  for (const name of controls) await expect(button(page, name)).toBeDisabled();
  await expect(page.getByText('Needs a connection', { exact: true })).toBeVisible();

  await context.setOffline(false);
  for (const name of controls) await expect(button(page, name)).toBeEnabled();
  await expect(page.getByText('Needs a connection', { exact: true })).toBeHidden();
});

test('acceptance 12: an invoice 7 days past due is overdue with one reminder, and can be written off', async ({
  page,
  server,
  owner,
  open,
}) => {
  const today = dayIn(new Date(), 'America/Chicago');
  const goTo = (days: number) =>
    server.clock.set(instantAt(addDays(today, days), '10:00', 'America/Chicago'));
  goTo(-7);
  const job = await addSignedJob(owner.api);
  await server.deliver();
  goTo(0);
  await server.runScheduler();
  await server.runScheduler();

  await open('/invoices?status=overdue');
  await button(page, /Invoice 1001.*Overdue/).click();
  await expect(page.getByText(/^Reminder: invoice 1001/)).toHaveCount(1);
  await button(page, 'Void invoice').click();
  await button(page, 'Void and write off').click();
  await expect(page.getByText('This invoice is void, and its amount was written off.')).toBeVisible();
  expect(await job.invoice()).toMatchObject({ status: 'void', remindersSent: 1 });
});

test('a change order is drafted from the pricebook, sent, and approved in the portal', async ({
  page,
  context,
  owner,
  open,
}) => {
  await owner.api.putItem({
    params: { id: newId() },
    body: { name: 'Shut-off valve', price: '85.00', cost: '31.17' },
  });
  const job = await addSignedJob(owner.api, { taxes: [{ name: 'Sales tax', ratePercent: '10' }] });
  await open(`/jobs/${job.id}?tab=changes`);
  await button(page, 'New change order').click();
  await button(page, 'Add from pricebook').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Shut-off valve/ })
    .first()
    .click();
  await button(page.getByRole('dialog'), 'Close').click();
  await button(page, 'Send for approval').click();
  await expect(page.getByText('Describe the change.')).toBeVisible();
  await field(page, 'What changes').fill('The old valve <b>leaks</b>');
  await field(page, 'Days added').fill('2');
  await expectAccessible(page);
  await button(page, 'Save draft').click();
  await button(page, /The old valve/).click();
  await button(page, 'Send for approval').click();
  await expect(button(page, 'Take back to edit')).toBeVisible();

  const portal = await context.newPage();
  await portal.goto(job.portalUrl);
  await portal.getByRole('link', { name: 'Review' }).click();
  await expect(portal.getByRole('region', { name: 'Change order 1' })).toContainText(
    /<b>leaks<\/b>.*\$93\.50.*Adds 2 days/,
  );
  expect(await portal.content()).not.toContain('31.17');
  await expectAccessible(portal);
  await button(portal, 'Approve change').click();
  await expect(portal.getByText(/You approved this/)).toBeVisible();
  expect(await job.read()).toMatchObject({ contractValue: '1085.00', daysAdded: 2 });
});

test('payment and review settings are checked and saved', async ({ page, owner, open }) => {
  await open('/settings/payments');
  await button(page, 'Connect Test mode').click();
  await expect(page.getByText(/no money moves/)).toBeVisible();
  await field(page, 'Pay link').fill('pay me');
  await field(page, 'Days to pay').fill('30');
  await owner.api.updateCompany({ body: { paymentInstructions: 'Set by a colleague' } });
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a web address that starts with https://')).toBeVisible();
  await field(page, 'Pay link').fill('https://pay.example.com/hale');
  await button(page, 'Save').click();
  await expect
    .poll(() => owner.api.getCompany())
    .toMatchObject({
      paymentAccount: 'test',
      invoiceTermsDays: 30,
      paymentInstructions: 'Set by a colleague',
    });
  await expectAccessible(page);

  await page.goto('/settings/reviews');
  await page.getByRole('switch', { name: 'Show the review link to everyone' }).click();
  await button(page, 'Save').click();
  await expect
    .poll(() => owner.api.getCompany())
    .toMatchObject({ reviewLinkForEveryone: true, reviewUrl: null });
});
