import { addSentEstimate, aSignature } from '@crm/testkit/estimates';
import { serverForSuite } from '@crm/testkit/vitest';
import { expect, it } from 'vitest';

const server = serverForSuite();

it('bills a contract in the currency that it was signed in', async () => {
  const { api } = await server.newCompany();
  const switchTo = (currency: 'USD' | 'CAD') => api.updateCompany({ body: { currency } });
  expect(await switchTo('CAD')).toMatchObject({ currency: 'CAD' });

  const { estimate, link } = await addSentEstimate(api, { paymentSchedule: [] });
  await expect(switchTo('USD')).rejects.toThrow('while a sent estimate is open');
  await server.visitor.signEstimate({ params: link, body: aSignature(estimate) });
  await expect(switchTo('USD')).rejects.toThrow('once an estimate is signed');

  const [job] = (await api.listJobs()).items;
  await api.updateJob({ params: job, body: { status: 'completed' } });
  await expect(switchTo('USD')).rejects.toThrow('after the first invoice');
  expect((await api.listInvoices()).items).toMatchObject([{ currency: 'CAD' }]);
});
