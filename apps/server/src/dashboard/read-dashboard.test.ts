import { addEstimate, aLine, anOption } from '@crm/testkit/builders';
import { openDeal, wonDeal } from '@crm/testkit/deals';
import { serverForSuite } from '@crm/testkit/vitest';
import { expect, it } from 'vitest';

const server = serverForSuite();
const none = { count: 0, total: '0.00' };
const optionAt = (unitPrice) => anOption({ lines: [aLine({ unitPrice })] });
const pay = (api, { id }, amount) => api.recordPayment({ params: { id }, body: { amount, method: 'check' } });

it('reads zero for a new company, whatever other companies have', async () => {
  server.clock.set('2027-01-15T18:00:00Z');
  await wonDeal((await server.newCompany()).api);
  const figures = await (await server.newCompany()).api.getDashboard();

  expect(figures).toMatchObject({
    activeJobs: none,
    openEstimates: none,
    unpaid: none,
    overdue: none,
    revenueThisMonth: '0.00',
  });
  expect(figures.revenue).toHaveLength(12);
  expect([figures.revenue[0].month, figures.revenue[11].month]).toEqual(['2026-02-01', '2027-01-01']);
});

it('values an open estimate at its recommended option, else its lowest, until it expires', async () => {
  server.clock.set('2027-01-15T18:00:00Z');
  const { api } = await server.newCompany();
  const options = [optionAt('100.00'), optionAt('250.00')];
  await addEstimate(api);
  await openDeal(api, { options, recommendedOptionId: options[1].id, expiresAt: '2027-01-15' });
  await openDeal(api, { options: [optionAt('90.00'), optionAt('40.00')] });
  expect((await api.getDashboard()).openEstimates).toEqual({ count: 2, total: '290.00' });

  server.clock.set('2027-01-16T06:01:00Z');
  expect((await api.getDashboard()).openEstimates).toEqual({ count: 1, total: '40.00' });
});

it('counts active jobs and balances, which are overdue from the day after they are due', async () => {
  server.clock.set('2027-01-15T18:00:00Z');
  const { api } = await server.newCompany();
  const [first, second] = [await wonDeal(api), await wonDeal(api)];
  await pay(api, first.deposit, '100.00');
  await pay(api, second.deposit, '300.00');
  await api.updateJob({ params: { id: second.deposit.jobId }, body: { status: 'cancelled' } });
  expect(await api.getDashboard()).toMatchObject({
    activeJobs: { count: 1, total: '1000.00' },
    openEstimates: none,
    unpaid: { count: 1, total: '200.00' },
    overdue: none,
  });

  server.clock.set('2027-01-16T06:01:00Z');
  expect((await api.getDashboard()).overdue).toEqual({ count: 1, total: '200.00' });
});

it('puts payments and refunds in the months of the company’s time zone', async () => {
  server.clock.set('2027-02-01T05:30:00Z');
  const { api } = await server.newCompany({ timezone: 'America/Chicago' });
  const { deposit } = await wonDeal(api);
  await pay(api, deposit, '200.00');

  server.clock.set('2027-02-01T06:30:00Z');
  const [payment] = (await api.getInvoice({ params: { id: deposit.id } })).payments;
  await pay(api, deposit, '100.00');
  await api.refundPayment({ params: { id: payment.id }, body: { amount: '30.00' } });

  const figures = await api.getDashboard();
  expect(figures.revenue.slice(-2)).toEqual([
    { month: '2027-01-01', total: '200.00' },
    { month: '2027-02-01', total: '70.00' },
  ]);
  expect(figures).toMatchObject({ revenueThisMonth: '70.00', revenueTwelveMonths: '270.00' });

  server.clock.set('2028-01-10T18:00:00Z');
  expect((await api.getDashboard()).revenueTwelveMonths).toBe('70.00');
});
