import type { VoidOutcome } from '@crm/domain/invoices/records';
import { aLine, anOption, newId } from '@crm/testkit/builders';
import { addSignedJob, aMilestone } from '@crm/testkit/jobs';
import type { SignedJob } from '@crm/testkit/jobs';
import { serverForSuite } from '@crm/testkit/vitest';
import { describe, expect, it } from 'vitest';

const server = serverForSuite();

const threePayments = () => [
  aMilestone('Deposit', '30', 'on_sign'),
  aMilestone('Rough-in', '30', 'manual'),
  aMilestone('Final', '40', 'on_complete'),
];
const pricedAt = (unitPrice: string) => [anOption({ lines: [aLine({ unitPrice })] })];
const totalsOf = async (job: SignedJob) => (await job.invoices()).map(({ total }) => total);

describe('billing', () => {
  it('bills each milestone once, on its trigger, with a deposit due at once', async () => {
    server.clock.set('2031-02-10T18:00:00Z');
    const { api } = await server.newCompany();
    const paymentSchedule = threePayments();
    const job = await addSignedJob(api, { paymentSchedule });
    const params = { id: job.id, milestoneId: paymentSchedule[1].id };
    await Promise.all([api.billMilestone({ params }), api.billMilestone({ params })]);
    await Promise.all([job.update({ status: 'completed' }), job.update({ status: 'completed' })]);
    expect(await job.invoices()).toMatchObject([
      { number: 1001, total: '300.00', dueDate: '2031-02-10', status: 'sent' },
      { number: 1002, total: '300.00', dueDate: '2031-02-24' },
      { number: 1003, total: '400.00', dueDate: '2031-02-24' },
    ]);
    await server.deliver();
    expect(server.mailbox.emails.find(({ subject }) => subject.startsWith('Invoice 1003'))?.text).toContain(
      `${job.portalUrl}?tab=invoices`,
    );
  });

  it('bills all that is left on completion, in schedule order, from on hold too', async () => {
    const { api } = await server.newCompany();
    const job = await addSignedJob(api, { paymentSchedule: threePayments() });
    await job.update({ status: 'on_hold' });
    await job.update({ status: 'completed' });
    expect((await job.invoices()).map(({ title }) => title)).toEqual(['Deposit', 'Rough-in', 'Final']);
  });

  it('splits an odd cent, and bills nothing for a milestone of 0.00', async () => {
    const { api } = await server.newCompany();
    const odd = await addSignedJob(api, { options: pricedAt('12870.59') });
    const free = await addSignedJob(api, {
      paymentSchedule: [aMilestone('Deposit', '0', 'on_sign'), aMilestone('Final', '100', 'manual')],
    });
    await Promise.all([odd.update({ status: 'completed' }), free.update({ status: 'completed' })]);
    expect([await totalsOf(odd), await totalsOf(free)]).toEqual([['6435.30', '6435.29'], ['1000.00']]);
  });

  it('invoices GST and QST apart, in Canadian dollars', async () => {
    const { api } = await server.newCompany({ currency: 'CAD' });
    const taxes = [
      { name: 'GST', ratePercent: '5' },
      { name: 'QST', ratePercent: '9.975' },
    ];
    const job = await addSignedJob(api, { taxes, options: pricedAt('140.00'), paymentSchedule: [] });
    expect(await job.invoices()).toEqual([]);
    await job.update({ status: 'completed' });
    expect(await job.invoice()).toMatchObject({
      currency: 'CAD',
      taxes: [{ amount: '7.00' }, { amount: '13.97' }],
      total: '160.97',
    });
  });

  it('stops billing a cancelled job until it is reopened', async () => {
    const { api } = await server.newCompany();
    const paymentSchedule = threePayments();
    const job = await addSignedJob(api, { paymentSchedule });
    const order = await job.sendChange('50.00');
    await job.update({ status: 'cancelled' });
    const cancelled = { code: 'job_cancelled' };
    await expect(
      api.billMilestone({ params: { id: job.id, milestoneId: paymentSchedule[1].id } }),
    ).rejects.toMatchObject(cancelled);
    await expect(job.decide(order, { decision: 'approved' })).rejects.toMatchObject(cancelled);
    await expect(job.update({ status: 'completed' })).rejects.toThrow(
      'This job is cancelled. Reopen it first.',
    );
    await job.update({ status: 'in_progress' });
    await job.update({ status: 'completed' });
    expect(await totalsOf(job)).toEqual(['300.00', '300.00', '400.00']);
  });

  it('voids an unpaid invoice, to bill it again under a new number or to write it off', async () => {
    const { api } = await server.newCompany();
    const job = await addSignedJob(api);
    const cancel = async (index: number, outcome: VoidOutcome) =>
      api.voidInvoice({ params: await job.invoice(index), body: { outcome } });
    expect(await cancel(0, 'bill_again')).toMatchObject({ status: 'void', balance: '0.00' });
    await expect(job.record(await job.invoice(), '1')).rejects.toThrow('This invoice is void');
    await job.update({ status: 'completed' });
    await cancel(1, 'write_off');
    await cancel(2, 'bill_again');
    await job.record(await job.invoice(3), '1');
    await expect(cancel(3, 'write_off')).rejects.toThrow('with a payment on it');
    expect((await job.invoices()).map(({ number, title, status }) => `${number} ${title} ${status}`)).toEqual(
      [
        '1001 Deposit void',
        '1002 Deposit void',
        '1003 Final balance void',
        '1004 Final balance partially_paid',
      ],
    );
  });
});

describe('access', () => {
  it('shows a field worker assigned jobs alone, with no money and no link', async () => {
    const { api, hire } = await server.newCompany();
    const field = await hire('field');
    const [theirs, other] = [
      await addSignedJob(api, { options: pricedAt('7319.00') }),
      await addSignedJob(api),
    ];
    await theirs.approveChange('4217.00');
    const { cursor } = await field.api.sync();
    await theirs.update({ assignedMemberIds: [field.memberId] });

    const feed = await field.api.sync({ query: { cursor } });
    expect([feed.changed.jobs.map(({ id }) => id), feed.changed.changeOrders]).toMatchObject([
      [theirs.id],
      [{ description: 'A change of plan' }],
    ]);
    const seen = JSON.stringify([
      feed.changed,
      await field.api.listJobs(),
      await field.api.listChangeOrders(),
    ]);
    for (const secret of ['7319.', '4217.', '11536.', theirs.token]) expect(seen).not.toContain(secret);
    await expect(field.api.getJob({ params: other })).rejects.toMatchObject({ status: 404 });
    await expect(field.api.listInvoices()).rejects.toMatchObject({ status: 403 });
    await expect(
      field.api.updateJob({ params: theirs, body: { status: 'completed' } }),
    ).rejects.toMatchObject({ status: 403 });
  });

  it('shows sales the jobs that they sold, with their value but not their billing', async () => {
    const { api, hire } = await server.newCompany();
    const sales = await hire('sales');
    const [sold, other] = [await addSignedJob(sales.api), await addSignedJob(api)];
    const { items } = await sales.api.listJobs();
    expect(items).toMatchObject([{ id: sold.id, contractValue: '1000.00' }]);
    expect(items[0]).not.toHaveProperty('milestones');
    await expect(
      sales.api.putChangeOrder({ params: { id: newId() }, body: { jobId: other.id } }),
    ).rejects.toMatchObject({ status: 404 });
  });

  it('assigns only the company’s own members', async () => {
    const [{ api }, stranger] = [await server.newCompany(), await server.newCompany()];
    const job = await addSignedJob(api);
    await expect(job.update({ assignedMemberIds: [stranger.memberId] })).rejects.toMatchObject({
      field: 'assignedMemberIds',
    });
  });

  it('assigns nobody who has been deactivated', async () => {
    const owner = await server.newCompany();
    const [job, { memberId }] = [await addSignedJob(owner.api), await owner.hire('field')];
    await owner.api.updateMember({ params: { id: memberId }, body: { active: false } });
    await expect(job.update({ assignedMemberIds: [memberId] })).rejects.toThrow('has been deactivated');
  });

  it('replaces a revoked link', async () => {
    const { api } = await server.newCompany();
    const job = await addSignedJob(api);
    const { portalUrl } = await api.revokePortalLink({ params: job });
    await expect(server.visitor.getPortal({ params: job })).rejects.toMatchObject({ status: 404 });
    const token = String(portalUrl).split('/p/')[1];
    await expect(server.visitor.getPortal({ params: { token } })).resolves.toBeDefined();
  });
});
