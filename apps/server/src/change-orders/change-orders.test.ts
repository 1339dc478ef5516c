import { aLine } from '@crm/testkit/builders';
import { addSignedJob } from '@crm/testkit/jobs';
import { serverForSuite } from '@crm/testkit/vitest';
import { expect, it } from 'vitest';

const server = serverForSuite();

async function taxedJob() {
  const { api } = await server.newCompany();
  return { api, job: await addSignedJob(api, { taxes: [{ name: 'Sales tax', ratePercent: '10' }] }) };
}

it('joins the final milestone while that is unbilled, and gets its own invoice afterwards', async () => {
  const { job } = await taxedJob();
  await job.approveChange('200.00', { daysAdded: 3 });
  expect(await job.read()).toMatchObject({ contractValue: '1200.00', daysAdded: 3 });
  await job.update({ status: 'completed' });
  await job.approveChange('50.00');
  expect(await job.invoices()).toMatchObject([
    { total: '550.00' },
    {
      lines: [
        { name: 'Final balance', subtotal: '500.00' },
        { name: 'Change order 1', subtotal: '200.00' },
      ],
      tax: '70.00',
      total: '770.00',
    },
    { lines: [{ name: 'Change order 2' }], total: '55.00' },
  ]);
});

it('takes a negative one off what is unbilled, then off open balances, and owes the rest', async () => {
  const { api, job } = await taxedJob();
  const [payment] = (await job.record(await job.invoice(), '440.00')).payments;
  await job.approveChange('-700.00');
  expect(await job.invoice()).toMatchObject({
    total: '550.00',
    credits: [{ total: '-110.00', tax: '-10.00' }],
    status: 'paid',
  });
  expect(await job.read()).toMatchObject({ contractValue: '300.00', owedToClient: '110.00' });
  await api.refundPayment({ params: payment, body: { amount: '60.00' } });
  expect(await job.update({ status: 'completed' })).toMatchObject({ owedToClient: '50.00' });
  expect(await job.invoices()).toHaveLength(1);
});

it('owes nothing back for a check that then bounces', async () => {
  const { api, job } = await taxedJob();
  const [payment] = (await job.record(await job.invoice(), '550.00')).payments;
  await job.approveChange('-700.00');
  expect(await api.reversePayment({ params: payment, body: {} })).toMatchObject({ balance: '330.00' });
  expect(await job.read()).toMatchObject({ owedToClient: '0.00' });
});

it('counts an approval once, however many tabs give it, and keeps the first answer', async () => {
  const { api, job } = await taxedJob();
  const order = await job.sendChange('200.00');
  await Promise.all([1, 2, 3].map(() => job.decide(order, { decision: 'approved' })));
  await expect(job.decide(order, { decision: 'declined' })).rejects.toThrow(
    'This change order is already approved.',
  );
  expect(await job.read()).toMatchObject({ contractValue: '1200.00' });
  const { items } = await api.listNotifications({ query: { aboutId: order.id } });
  expect(items.map(({ template }) => template)).toEqual(['change_order_approved', 'change_order']);
});

it('changes nothing for a decline, and keeps its reason', async () => {
  const { api, job } = await taxedJob();
  const order = await job.sendChange('200.00', { daysAdded: 2 });
  await job.decide(order, { decision: 'declined', reason: 'Too dear' });
  expect(await api.getChangeOrder({ params: order })).toMatchObject({
    status: 'declined',
    declineReason: 'Too dear',
  });
  expect(await job.read()).toMatchObject({ contractValue: '1000.00', daysAdded: 0 });
});

it('edits and deletes drafts alone, and refuses a page from before an edit', async () => {
  const { api, job } = await taxedJob();
  const seen = await job.sendChange('200.00');
  const params = { id: seen.id };
  await expect(api.putChangeOrder({ params, body: { daysAdded: 1 } })).rejects.toMatchObject({ status: 409 });
  await expect(api.deleteChangeOrder({ params })).rejects.toMatchObject({ status: 409 });

  await api.withdrawChangeOrder({ params });
  await expect(job.decide(seen, { decision: 'approved' })).rejects.toMatchObject({ code: 'stale' });
  await api.putChangeOrder({ params, body: { lines: [aLine({ unitPrice: '900.00' })] } });
  server.clock.advance(1000);
  await api.sendChangeOrder({ params });
  await expect(job.decide(seen, { decision: 'approved', sentAt: String(seen.sentAt) })).rejects.toMatchObject(
    { code: 'stale' },
  );

  await api.withdrawChangeOrder({ params });
  await api.deleteChangeOrder({ params });
  expect(await job.sendChange('5.00')).toMatchObject({ number: 2 });
});

it('does not bring a deleted draft back for an edit that waited on a device', async () => {
  const { api, job } = await taxedJob();
  const { id, jobId } = await job.sendChange('200.00');
  await api.withdrawChangeOrder({ params: { id } });
  await api.deleteChangeOrder({ params: { id } });
  const late = api.putChangeOrder({ params: { id }, body: { jobId, daysAdded: 2 } });
  await expect(late).rejects.toMatchObject({ status: 404, code: 'deleted' });
  expect((await api.listChangeOrders()).items).toEqual([]);
});

it('needs a description, and cannot take off more than the contract', async () => {
  const { job } = await taxedJob();
  await expect(job.sendChange('5.00', { description: ' ' })).rejects.toMatchObject({ field: 'description' });
  await expect(job.sendChange('-1000.01')).rejects.toThrow('more than the contract’s value of $1,000.00');
  const second = await job.sendChange('-600.00');
  await job.approveChange('-600.00');
  await expect(job.decide(second, { decision: 'approved' })).rejects.toMatchObject({
    code: 'exceeds_contract',
  });
});

it('taxes an even swap of untaxed work for taxed', async () => {
  const { job } = await taxedJob();
  const lines = [aLine({ unitPrice: '100.00' }), aLine({ unitPrice: '-100.00', taxable: false })];
  expect(await job.sendChange('0', { lines })).toMatchObject({ amount: '0.00', total: '10.00' });
});
