// Random histories against the real server. The expected figures are kept here, in whole cents, from
// nothing but the requests that the server accepted.
import { ApiError } from '@crm/contract/client';
import { milestoneTriggers } from '@crm/domain/estimates/content';
import { priceLines } from '@crm/domain/estimates/pricing';
import { addUp } from '@crm/domain/invoices/amounts';
import type { Amounts } from '@crm/domain/invoices/amounts';
import { amountsOf } from '@crm/domain/jobs/milestones';
import { aLine, anOption, newId } from '@crm/testkit/builders';
import type { Owner } from '@crm/testkit/company';
import { addSignedJob, aMilestone, connectCards, DECLINED_CARD } from '@crm/testkit/jobs';
import { serverForSuite } from '@crm/testkit/vitest';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { inCompany } from '../context';
import { jobById } from '../jobs/rows';

const server = serverForSuite();

const cents = (amount: string) => Math.round(Number(amount) * 100);
const dollars = (amount: number) => (amount / 100).toFixed(2);
const total = (amounts: string[]) => amounts.reduce((all, amount) => all + cents(amount), 0);

const taxes = [
  { name: 'GST', ratePercent: '5' },
  { name: 'QST', ratePercent: '9.975' },
];
const kinds = [
  'bill',
  'add',
  'credit',
  'credit',
  'check',
  'check',
  'card',
  'decline',
  'refund',
  'reverse',
  'rebill',
  'writeOff',
  'complete',
  'cancel',
  'reopen',
  'disconnect',
] as const;

const history = fc.record({
  price: fc.integer({ min: 500, max: 2_000_000 }),
  shares: fc.constantFrom(['100'], ['30', '70'], ['0', '33.3333', '66.6667'], ['12.5', '25', '25', '37.5']),
  triggers: fc.infiniteStream(fc.constantFrom(...milestoneTriggers)),
  steps: fc.array(
    fc.record({
      kind: fc.constantFrom(...kinds),
      pick: fc.nat(50),
      part: fc.constantFrom(0.07, 0.31, 0.5, 0.83, 1, 1, 1.2),
      taxable: fc.boolean(),
    }),
    { minLength: 15, maxLength: 25 },
  ),
});
type History = typeof history extends fc.Arbitrary<infer Value> ? Value : never;

const accepted = new Set<string>();

async function play({ price, shares, triggers, steps }: History, { api, companyId }: Owner) {
  await connectCards(api);
  const paymentSchedule = shares.map((share, index) =>
    aMilestone(`Part ${index}`, share, triggers.next().value),
  );
  const lines = [aLine({ unitPrice: dollars(price) })];
  const job = await addSignedJob(api, { taxes, paymentSchedule, options: [anOption({ lines })] });
  const contract: Pick<Amounts, 'total' | 'taxes'>[] = [priceLines(lines, taxes)];
  const received = new Map<string, { amount: number; refunded: number; test: boolean }>();
  const revenueBefore = cents((await api.getDashboard()).revenueTwelveMonths);
  const firstLines = new Map<string, unknown>();
  let [record, invoices] = [await job.read(), await job.invoices()];

  async function take({ kind, pick, part, taxable }: History['steps'][number]) {
    const oneOf = <Item>(items: Item[] = []) =>
      items[pick % items.length] ?? ({ id: newId(), balance: '1', amount: '1' } as Item);
    const partOf = (amount = '0') => Math.max(1, Math.round(cents(amount) * part));
    const invoice = oneOf(invoices.filter(({ status }) => status !== 'void'));
    const payment = oneOf(invoices.flatMap(({ payments }) => payments));
    const [id, amount] = [newId(), partOf(invoice.balance)];

    if (kind === 'bill')
      await api.billMilestone({ params: { id: job.id, milestoneId: oneOf(record.milestones).id } });
    if (kind === 'add' || kind === 'credit') {
      const unitPrice = dollars(kind === 'add' ? partOf(dollars(price)) : -partOf(record.contractValue));
      const order = await job.sendChange('0', { lines: [aLine({ unitPrice, taxable })] });
      await job.decide(order, { decision: 'approved' });
      contract.push(order);
    }
    if (kind === 'check')
      await api.recordPayment({ params: invoice, body: { id, amount: dollars(amount), method: 'check' } });
    if (kind === 'card') await job.payByCard(invoice, { id, amount: dollars(amount) });
    if (kind === 'check' || kind === 'card') received.set(id, { amount, refunded: 0, test: kind === 'card' });
    if (kind === 'decline')
      await job.payByCard(invoice, { amount: dollars(amount), cardToken: DECLINED_CARD });
    if (kind === 'refund') {
      await api.refundPayment({ params: payment, body: { amount: dollars(partOf(payment.amount)) } });
      const entry = received.get(payment.id);
      if (!entry) expect.unreachable('A payment that was never received was refunded');
      entry.refunded += partOf(payment.amount);
    }
    if (kind === 'reverse') {
      await api.reversePayment({ params: payment, body: {} });
      received.delete(payment.id);
    }
    if (kind === 'rebill' || kind === 'writeOff')
      await api.voidInvoice({
        params: invoice,
        body: { outcome: kind === 'rebill' ? 'bill_again' : 'write_off' },
      });
    if (kind === 'complete') await job.update({ status: 'completed' });
    if (kind === 'cancel') await job.update({ status: 'cancelled' });
    if (kind === 'reopen') await job.update({ status: 'in_progress' });
    if (kind === 'disconnect') {
      await connectCards(api, null);
      await connectCards(api);
      for (const [key, { test }] of received) if (test) received.delete(key);
    }
    accepted.add(kind);
  }

  async function check() {
    const live = invoices.filter(({ status }) => status !== 'void');
    const { surplus, milestones, owedToClient } = await inCompany(server.services, companyId, 'read', (ctx) =>
      jobById(ctx, job.id),
    );
    const notInvoiced = milestones.filter(({ id }) => !live.some(({ milestoneId }) => milestoneId === id));
    const accounted = addUp([
      ...live,
      ...live.flatMap(({ credits }) => credits),
      ...notInvoiced.map(amountsOf),
      surplus,
    ]);
    expect(accounted).toEqual(addUp(contract));
    expect(record.contractValue).toBe(accounted.subtotal);

    for (const milestone of notInvoiced) {
      if (milestone.state === 'billed') expect(amountsOf(milestone).total).toBe('0.00');
      if (record.status === 'completed') expect(milestone.state).not.toBe('unbilled');
      expect(cents(amountsOf(milestone).total)).toBeGreaterThanOrEqual(0);
    }
    for (const invoice of invoices) {
      expect(invoice.lines).toEqual(firstLines.get(invoice.id) ?? invoice.lines);
      firstLines.set(invoice.id, invoice.lines);
      expect(cents(invoice.total)).toBe(
        total([...invoice.lines.map(({ subtotal }) => subtotal), invoice.tax]),
      );
      const left =
        total([invoice.total, ...invoice.credits.map((credit) => credit.total)]) - cents(invoice.paid);
      expect(left).toBeGreaterThanOrEqual(0);
      expect(cents(invoice.balance)).toBe(invoice.status === 'void' ? 0 : left);
      if (invoice.status !== 'void') expect(invoice.status === 'paid').toBe(left === 0);
    }

    const entries = [...received.values()];
    const paid = entries.reduce((all, { amount }) => all + amount, 0);
    const refunded = entries.reduce((all, entry) => all + entry.refunded, 0);
    expect(entries.filter((entry) => entry.refunded > entry.amount)).toEqual([]);
    expect(total(live.map((invoice) => invoice.paid))).toBe(paid);
    expect(cents(owedToClient)).toBeGreaterThanOrEqual(Math.max(0, -cents(surplus.total) - refunded));
    expect(cents(owedToClient)).toBeLessThanOrEqual(0 - cents(surplus.total));
    return paid - refunded;
  }

  let kept = 0;
  for (const step of steps) {
    await take(step).catch((error) => {
      if (!(error instanceof ApiError) || error.status >= 500) throw error;
    });
    [record, invoices] = [await job.read(), await job.invoices()];
    kept = await check();
  }
  expect(cents((await api.getDashboard()).revenueTwelveMonths) - revenueBefore).toBe(kept);
  await connectCards(api, null);
}

it('keeps the books in balance through any history', { timeout: 180_000 }, async () => {
  const owner = await server.newCompany();
  const numRuns = Number(process.env.BOOKS_RUNS ?? 20);
  await fc.assert(
    fc.asyncProperty(history, (drawn) => play(drawn, owner)),
    { seed: 20_310_301, numRuns, endOnFailure: true },
  );
  expect(accepted).toEqual(new Set(kinds));
});
