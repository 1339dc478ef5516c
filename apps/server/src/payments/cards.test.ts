import { invoiceStatusLabel } from '@crm/domain/invoices/labels';
import { CARD_IN_PROGRESS } from '@crm/domain/invoices/standing';
import { NOT_A_TEST_CARD } from '@crm/domain/invoices/test-cards';
import { newId } from '@crm/testkit/builders';
import { addSignedJob, connectCards, DECLINED_CARD } from '@crm/testkit/jobs';
import { sampleProcessor } from '@crm/testkit/processor';
import { serverForSuite } from '@crm/testkit/vitest';
import { afterAll, describe, expect, it } from 'vitest';
import { MINUTE } from '../runtime/durations';

const processor = sampleProcessor();
const server = serverForSuite({ PAYMENT_GATEWAY: processor.file, SMTP_URL: '', SMS_URL: '' });
afterAll(processor.remove);

async function depositOf500(account: 'test' | 'live' | null) {
  const { api, companyId, hire } = await server.newCompany();
  await connectCards(api, account);
  const job = await addSignedJob(api);
  const revenue = async () => (await api.getDashboard()).revenueThisMonth;
  return {
    api,
    hire,
    job,
    revenue,
    deposit: await job.invoice(),
    calls: () => processor.callsFor(companyId),
  };
}

async function afterAWhile() {
  server.clock.advance(6 * MINUTE);
  await server.runScheduler();
}

describe('in Test mode', () => {
  it('takes the test card: the invoice is paid, revenue rises and the receipt is marked', async () => {
    const { api, job, deposit, revenue } = await depositOf500('test');
    expect(await job.payByCard(deposit, { amount: '500.00' })).toEqual({ status: 'succeeded', reason: null });
    const paid = await job.invoice();
    expect(paid).toMatchObject({
      status: 'paid',
      balance: '0.00',
      payments: [{ status: 'succeeded', test: true }],
    });
    expect(invoiceStatusLabel(paid)).toBe('Paid (test)');
    expect(await revenue()).toBe('500.00');
    const { items } = await api.listNotifications({ query: { aboutId: deposit.id } });
    expect(items.map(({ subject }) => subject)).toContain(
      'Receipt for invoice 1001 from Hale Plumbing (test)',
    );
  });

  it.each([
    [DECLINED_CARD, 'Your card was declined.'],
    ['5555555555554444', NOT_A_TEST_CARD],
  ])('declines %s with a reason, keeps no number and changes nothing', async (cardToken, reason) => {
    const { job, deposit, revenue } = await depositOf500('test');
    expect(await job.payByCard(deposit, { amount: '500.00', cardToken })).toEqual({
      status: 'failed',
      reason,
    });
    expect(await job.invoice()).toMatchObject({ status: 'sent', balance: '500.00' });
    expect(JSON.stringify(await job.invoice())).not.toContain(cardToken);
    expect(await revenue()).toBe('0.00');
  });

  it.each([
    ['0.99', 'A card payment must be at least $1.00.'],
    ['500.01', 'Enter at most the balance of $500.00.'],
    ['10.001', 'Use at most 2 decimals'],
    ['-5', 'Enter an amount above 0'],
  ])('refuses %s', async (amount, message) => {
    const { job, deposit } = await depositOf500('test');
    await expect(job.payByCard(deposit, { amount })).rejects.toMatchObject({
      status: 400,
      field: 'amount',
      message,
    });
    expect((await job.invoice()).payments).toEqual([]);
  });

  it('reverses test payments and their refunds on disconnecting, and keeps real ones', async () => {
    const { api, job, deposit, revenue } = await depositOf500('test');
    const id = newId();
    await job.record(deposit, '100.00');
    await job.payByCard(deposit, { id, amount: '400.00' });
    await api.refundPayment({ params: { id }, body: { amount: '50.00' } });
    await connectCards(api, null);
    expect(await job.invoice()).toMatchObject({ status: 'partially_paid', balance: '400.00' });
    expect(await revenue()).toBe('100.00');
    await expect(job.payByCard(deposit, { amount: '1.00' })).rejects.toMatchObject({ code: 'cards_off' });
  });

  it('stops a run of declines, but does not count wrong amounts', async () => {
    const { job, deposit } = await depositOf500('test');
    for (let tries = 0; tries < 10; tries++) {
      await expect(job.payByCard(deposit, { amount: '900' })).rejects.toMatchObject({ status: 400 });
      await job.payByCard(deposit, { amount: '5', cardToken: DECLINED_CARD });
    }
    await expect(job.payByCard(deposit, { amount: '5' })).rejects.toMatchObject({ status: 429 });
  });

  it('lets a link pay its own job’s invoices alone', async () => {
    const { api, deposit } = await depositOf500('test');
    const other = await addSignedJob(api);
    await expect(other.payByCard(deposit, { amount: '5' })).rejects.toMatchObject({ status: 404 });
  });
});

describe('with a processor', () => {
  it('charges once for a double tap', async () => {
    const { job, deposit, calls } = await depositOf500('live');
    const tap = { id: newId(), amount: '200.00' };
    await Promise.all([job.payByCard(deposit, tap), job.payByCard(deposit, tap)]);
    expect(await job.payByCard(deposit, tap)).toMatchObject({ status: 'succeeded' });
    expect(calls()).toHaveLength(1);
    expect(await job.invoice()).toMatchObject({ balance: '300.00', payments: [{ test: false }] });
  });

  it.each(['500.00', '200.00'])('charges once when two tabs each pay %s', async (amount) => {
    const { job, deposit, calls } = await depositOf500('live');
    const tab = () => job.payByCard(deposit, { amount, balance: '500.00' });
    const results = await Promise.allSettled([tab(), tab()]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    await expect(tab()).rejects.toMatchObject({ status: 409 });
    expect(calls()).toHaveLength(1);
  });

  it('holds a charge whose answer was lost, then settles it by its key', async () => {
    const { api, job, deposit, calls, revenue } = await depositOf500('live');
    expect(await job.payByCard(deposit, { amount: '400.00', cardToken: 'reply_lost' })).toMatchObject({
      status: 'pending',
    });
    expect([(await job.invoice()).balance, await revenue()]).toEqual(['500.00', '0.00']);

    const busy = { message: CARD_IN_PROGRESS };
    await expect(job.payByCard(deposit, { amount: '100.00' })).rejects.toMatchObject(busy);
    await expect(job.record(deposit, '100.01')).rejects.toMatchObject(busy);
    await expect(job.approveChange('-600.00')).rejects.toMatchObject(busy);
    await expect(api.voidInvoice({ params: deposit, body: { outcome: 'write_off' } })).rejects.toMatchObject(
      busy,
    );
    await job.record(deposit, '100.00');

    await afterAWhile();
    expect(await job.invoice()).toMatchObject({ status: 'paid', balance: '0.00' });
    expect(calls()).toHaveLength(1);
  });

  it('frees the invoice when a charge never reached the processor', async () => {
    const { job, deposit } = await depositOf500('live');
    await job.payByCard(deposit, { amount: '500.00', cardToken: 'never_arrives' });
    await server.runScheduler();
    expect((await job.invoice()).payments).toMatchObject([{ status: 'pending' }]);
    await afterAWhile();
    expect(await job.invoice()).toMatchObject({ status: 'sent', payments: [{ status: 'failed' }] });
    expect(await job.payByCard(deposit, { amount: '500.00' })).toMatchObject({ status: 'succeeded' });
  });

  it('refunds a card once for one id, reports a refusal, and settles a lost answer', async () => {
    const { api, job, deposit, calls, revenue } = await depositOf500('live');
    const params = { id: newId() };
    await job.payByCard(deposit, { ...params, amount: '500.00' });
    const body = { id: newId(), amount: '100.00' };
    await Promise.all([api.refundPayment({ params, body }), api.refundPayment({ params, body })]);
    expect(calls()).toHaveLength(2);

    await expect(api.refundPayment({ params, body: { amount: '13.00' } })).rejects.toThrow(
      'The bank refused it.',
    );
    await api.refundPayment({ params, body: { amount: '14.00' } });
    await expect(api.refundPayment({ params, body: { amount: '400.00' } })).rejects.toThrow(
      'Refund at most $386.00.',
    );
    expect(await revenue()).toBe('400.00');
    await afterAWhile();
    expect(await revenue()).toBe('386.00');
  });
});
