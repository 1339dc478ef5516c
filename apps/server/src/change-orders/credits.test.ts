import { aLine, anOption } from '@crm/testkit/builders';
import { addSignedJob, aMilestone, connectCards } from '@crm/testkit/jobs';
import { serverForSuite } from '@crm/testkit/vitest';
import { expect, it } from 'vitest';

const server = serverForSuite();
const taxes = [{ name: 'Sales tax', ratePercent: '10' }];

it.each([
  ['-500.00', '0.00', '500.00'],
  ['-800.00', '300.00', '200.00'],
])('owes nothing back for what was written off: %s', async (change, owedToClient, invoiced) => {
  const { api } = await server.newCompany();
  const job = await addSignedJob(api);
  await job.record(await job.invoice(), '500.00');
  await job.update({ status: 'completed' });
  await api.voidInvoice({ params: await job.invoice(1), body: { outcome: 'write_off' } });
  await job.approveChange(change);
  expect(await job.read()).toMatchObject({ owedToClient });
  expect(await api.getJobProfit({ params: job })).toMatchObject({ invoiced });
});

it.each([
  ['500.00', '0.00'],
  ['300.00', '200.00'],
])('owes no more than it holds, after a refund of %s', async (amount, owedToClient) => {
  const { api } = await server.newCompany();
  const job = await addSignedJob(api);
  const [payment] = (await job.record(await job.invoice(), '500.00')).payments;
  await api.refundPayment({ params: payment, body: { amount } });
  await job.approveChange('-1000.00');
  expect(await job.read()).toMatchObject({ contractValue: '0.00', owedToClient });
});

it('leaves nothing to pay when the payment and refund of a dropped job were tests', async () => {
  const { api } = await server.newCompany();
  await connectCards(api);
  const job = await addSignedJob(api);
  await job.payByCard(await job.invoice(), { amount: '500.00' });
  await api.refundPayment({ params: (await job.invoice()).payments[0], body: { amount: '500.00' } });
  await job.approveChange('-1000.00');
  await connectCards(api, null);
  expect(await job.invoice()).toMatchObject({ paid: '0.00', balance: '0.00' });
  expect(await job.read()).toMatchObject({ owedToClient: '0.00' });
});

it('gives back no tax that the contract does not charge', async () => {
  const { api } = await server.newCompany();
  const lines = [aLine({ unitPrice: '200.00' }), aLine({ unitPrice: '800.00', taxable: false })];
  const job = await addSignedJob(api, { taxes, options: [anOption({ lines })] });
  await expect(job.sendChange('-1000.00')).rejects.toThrow(
    'This takes off $100.00 of Sales tax, but the contract charges $20.00.',
  );
  const [first, second] = [await job.sendChange('-200.00'), await job.sendChange('-200.00')];
  await job.decide(first, { decision: 'approved' });
  await expect(job.decide(second, { decision: 'approved' })).rejects.toMatchObject({
    code: 'exceeds_contract',
  });
  await job.approveChange('0', { lines: [aLine({ unitPrice: '-800.00', taxable: false })] });
  expect(await job.read()).toMatchObject({ contractValue: '0.00', owedToClient: '0.00' });
});

it('lets credits that each round their tax up take off the whole contract', async () => {
  const { api } = await server.newCompany();
  const job = await addSignedJob(api, { taxes });
  await job.approveChange('-499.95');
  await job.approveChange('-500.05');
  expect(await job.read()).toMatchObject({ contractValue: '0.00' });
});

it('bills the contract’s tax when an untaxed credit empties a taxed milestone', async () => {
  const { api } = await server.newCompany();
  const paymentSchedule = [aMilestone('Rough-in', '50', 'manual'), aMilestone('Final', '50', 'on_complete')];
  const job = await addSignedJob(api, { taxes, paymentSchedule });
  await job.approveChange('0', { lines: [aLine({ unitPrice: '-600.00', taxable: false })] });
  await job.update({ status: 'completed' });
  expect(await job.invoices()).toMatchObject([{ subtotal: '400.00', tax: '100.00', total: '500.00' }]);
});

it.each([
  ['-550.00', '450.00'],
  ['-600.00', '400.00'],
])('counts the contract value as invoiced after an untaxed credit of %s', async (unitPrice, invoiced) => {
  const { api } = await server.newCompany();
  const job = await addSignedJob(api, { taxes });
  await job.approveChange('0', { lines: [aLine({ unitPrice, taxable: false })] });
  expect(await job.update({ status: 'completed' })).toMatchObject({ contractValue: invoiced });
  expect(await api.getJobProfit({ params: job })).toMatchObject({ invoiced });
});
