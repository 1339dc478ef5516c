import { newId } from '@crm/testkit/builders';
import { addSignedJob, connectCards } from '@crm/testkit/jobs';
import { serverForSuite } from '@crm/testkit/vitest';
import { expect, it } from 'vitest';
import { MINUTE } from '../runtime/durations';

const server = serverForSuite();

async function depositOf500() {
  const owner = await server.newCompany();
  const job = await addSignedJob(owner.api);
  return { ...owner, job, deposit: await job.invoice() };
}

it('records a payment once for one id, and never more than the balance', async () => {
  const { api, job, deposit } = await depositOf500();
  const body = { id: newId(), amount: '200', method: 'cash' as const };
  await api.recordPayment({ params: deposit, body });
  expect(await api.recordPayment({ params: deposit, body })).toMatchObject({
    status: 'partially_paid',
    balance: '300.00',
  });
  await expect(api.recordPayment({ params: deposit, body: { ...body, amount: '1' } })).rejects.toMatchObject({
    status: 409,
  });
  await expect(job.record(deposit, '300.01')).rejects.toThrow('Enter at most the balance of $300.00.');
  await expect(job.record(deposit, '0')).rejects.toThrow('Enter an amount above 0');
  await job.record(deposit, '299.99');
  expect(await job.record(deposit, '0.01')).toMatchObject({ status: 'paid' });
  await expect(job.record(deposit, '1')).rejects.toThrow('This invoice is already paid.');
});

it('reopens an invoice for a reversal, but not for a refund', async () => {
  const { api, job, deposit, hire } = await depositOf500();
  const manager = await hire('manager');
  const [bounced] = (await job.record(deposit, '500')).payments;
  expect(await manager.api.reversePayment({ params: bounced, body: {} })).toMatchObject({
    status: 'sent',
    balance: '500.00',
  });
  await expect(api.refundPayment({ params: bounced, body: { amount: '1' } })).rejects.toMatchObject({
    status: 400,
  });

  const params = (await job.record(deposit, '500')).payments[1];
  await expect(manager.api.refundPayment({ params, body: { amount: '1' } })).rejects.toMatchObject({
    status: 403,
  });
  await api.refundPayment({ params, body: { amount: '120' } });
  await expect(api.reversePayment({ params, body: {} })).rejects.toThrow('with a refund on it');
  await expect(api.refundPayment({ params, body: { amount: '380.01' } })).rejects.toThrow(
    'Refund at most $380.00.',
  );
  const refunded = await api.refundPayment({ params, body: { amount: '380' } });
  expect(refunded).toMatchObject({
    status: 'paid',
    payments: [{ status: 'reversed' }, { status: 'refunded' }],
  });
});

it('counts revenue in the company’s months, and a refund in its own', async () => {
  server.clock.set('2031-03-01T05:30:00Z');
  const { api, job, deposit } = await depositOf500();
  const [payment] = (await job.record(deposit, '300')).payments;
  server.clock.set('2031-03-01T06:30:00Z');
  await api.refundPayment({ params: payment, body: { amount: '40' } });
  const late = { amount: '7', method: 'transfer' as const };
  await api.recordPayment({ params: deposit, body: { ...late, receivedOn: '2031-02-28' } });
  await expect(
    api.recordPayment({ params: deposit, body: { ...late, receivedOn: '2031-03-02' } }),
  ).rejects.toMatchObject({ field: 'receivedOn' });
  expect((await api.getDashboard()).revenue.slice(-2)).toEqual([
    { month: '2031-02-01', total: '307.00' },
    { month: '2031-03-01', total: '-40.00' },
  ]);
});

it('keeps a payment while the mail server is down, and sends its receipt later', async () => {
  const { api, job, deposit } = await depositOf500();
  await server.deliver();
  const receipt = async () =>
    (await api.listNotifications({ query: { aboutId: deposit.id } })).items.find(
      ({ template }) => template === 'receipt',
    );
  server.mailbox.setDown(true);
  expect(await job.record(deposit, '500')).toMatchObject({ status: 'paid' });
  await server.deliver();
  expect(await receipt()).toMatchObject({ status: 'queued', reason: expect.any(String) });
  server.mailbox.setDown(false);
  server.clock.advance(2 * MINUTE);
  await server.deliver();
  expect(await receipt()).toMatchObject({ status: 'sent' });
});

it('has no processor to connect unless the operator set one', async () => {
  const { api } = await server.newCompany();
  expect(await api.getPaymentAccount()).toEqual({ hasProcessor: false });
  await expect(connectCards(api, 'live')).rejects.toMatchObject({ code: 'no_processor' });
});
