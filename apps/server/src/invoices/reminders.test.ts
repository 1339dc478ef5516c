import { instantAt } from '@crm/domain/calendar';
import type { CompanyInput } from '@crm/domain/company/records';
import { addLead, newId } from '@crm/testkit/builders';
import { addSignedJob, aMilestone } from '@crm/testkit/jobs';
import { serverForSuite } from '@crm/testkit/vitest';
import { expect, it } from 'vitest';
import { MINUTE } from '../runtime/durations';

const server = serverForSuite();

const ZONE = 'America/Vancouver';
const goTo = (day: string, clock = '10:00') => server.clock.set(instantAt(day, clock, ZONE));

async function runOn(day: string, clock?: string) {
  goTo(day, clock);
  await server.runScheduler();
}

/** An invoice for 1,000.00, issued on February 15 and due on March 1. */
async function dueMarchFirst(details: CompanyInput = {}) {
  goTo('2031-02-15', '23:30');
  const { api } = await server.newCompany({ timezone: ZONE });
  await api.updateCompany({ body: details });
  const paymentSchedule = [aMilestone('All of it', '100', 'manual')];
  const email = `${newId()}@example.com`;
  const job = await addSignedJob(api, { paymentSchedule, leadId: (await addLead(api, { email })).id });
  await api.billMilestone({ params: { id: job.id, milestoneId: paymentSchedule[0].id } });
  const invoice = await job.invoice();
  await server.deliver();
  return {
    api,
    job,
    invoice,
    logged: async () =>
      (await api.listNotifications({ query: { aboutId: invoice.id } })).items.filter(
        ({ template }) => template === 'payment_reminder',
      ),
    received: () =>
      server.mailbox.emails.filter(({ to, subject }) => to === email && subject.startsWith('Reminder')),
  };
}

it('keeps a due date of March 1 through every save, and is overdue from the next day in the company’s zone', async () => {
  const { job, invoice } = await dueMarchFirst();
  for (let saves = 0; saves < 3; saves++)
    expect(await job.record(invoice, '1.00')).toMatchObject({ dueDate: '2031-03-01' });
  await runOn('2031-03-01', '23:55');
  expect(await job.invoice()).toMatchObject({ status: 'partially_paid', dueDate: '2031-03-01' });
  await runOn('2031-03-02', '00:05');
  expect(await job.invoice()).toMatchObject({ status: 'overdue' });
  expect(await job.record(invoice, '1.00')).toMatchObject({ status: 'overdue' });
});

it('reminds 3 days before, on the day and 7 days after', async () => {
  const { received } = await dueMarchFirst();
  const counts = [];
  for (const day of ['02-25', '02-26', '02-28', '03-01', '03-07', '03-08', '04-30']) {
    await runOn(`2031-${day}`);
    counts.push(received().length);
  }
  expect(counts).toEqual([0, 1, 1, 2, 2, 3, 3]);
  expect(received()[2].text).toContain('was due on Mar 1, 2031');
});

it('sends one reminder on the seventh day overdue, after downtime and however often it runs', async () => {
  const { job, logged, received } = await dueMarchFirst();
  goTo('2031-03-08', '00:00');
  for (let run = 0; run < 96; run++) {
    await server.runScheduler();
    server.clock.advance(15 * MINUTE - 1000);
  }
  expect(await job.invoice()).toMatchObject({ status: 'overdue', remindersSent: 1 });
  expect(await logged()).toMatchObject([{ status: 'sent' }]);
  expect(received()).toHaveLength(1);
});

it('checks a queued reminder again: nothing goes once paid, and a part payment leaves the balance', async () => {
  const [paid, partly] = [await dueMarchFirst(), await dueMarchFirst()];
  await runOn('2031-03-01', '03:00');
  expect(await paid.logged()).toMatchObject([{ status: 'queued' }]);
  await paid.job.record(paid.invoice, '1000.00');
  await partly.job.record(partly.invoice, '250.00');
  await runOn('2031-03-01', '09:01');
  expect([await paid.logged(), paid.received()]).toMatchObject([[{ status: 'cancelled' }], []]);
  expect(partly.received()).toMatchObject([
    { text: expect.stringContaining('$750.00 USD on invoice 1001 is due today') },
  ]);
});

it('drops a queued step that a later one overtook', async () => {
  const { received } = await dueMarchFirst();
  await runOn('2031-03-01', '03:00');
  await runOn('2031-03-09');
  expect(received()).toHaveLength(1);
});

it('follows the company’s own schedule, and leaves a cancelled job’s client alone', async () => {
  const [own, none, cancelled] = [
    await dueMarchFirst({ reminderDays: [1] }),
    await dueMarchFirst({ reminderDays: [] }),
    await dueMarchFirst(),
  ];
  await cancelled.job.update({ status: 'cancelled' });
  await runOn('2031-03-01');
  await runOn('2031-03-02');
  expect([own, none, cancelled].map(({ received }) => received().length)).toEqual([1, 0, 0]);
});

it('does not chase a deposit on the day that it is sent', async () => {
  goTo('2031-02-15');
  const job = await addSignedJob((await server.newCompany({ timezone: ZONE })).api);
  await server.runScheduler();
  expect(await job.invoice()).toMatchObject({ status: 'sent', remindersSent: 0 });
});

it('sends a reminder by hand at any hour, unless the invoice is paid', async () => {
  const { api, job, invoice, received } = await dueMarchFirst();
  await api.remindInvoice({ params: invoice });
  await server.deliver();
  expect(received()).toHaveLength(1);
  await job.record(invoice, '1000');
  await expect(api.remindInvoice({ params: invoice })).rejects.toThrow('This invoice is already paid.');
});
