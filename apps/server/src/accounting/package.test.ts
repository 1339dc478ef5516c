import { entities } from '@crm/domain/accounting/records';
import { connectAccounting, samplePackage } from '@crm/testkit/accounting';
import { newId } from '@crm/testkit/builders';
import { addSignedJob, connectCards } from '@crm/testkit/jobs';
import { serverForSuite } from '@crm/testkit/vitest';
import { afterAll, expect, it, vi } from 'vitest';

const sample = samplePackage();
const server = serverForSuite({ ACCOUNTING_SYNC: sample.file });
afterAll(sample.remove);

async function connected() {
  const { api, companyId } = await server.newCompany();
  await connectAccounting(api);
  return {
    api,
    companyId,
    push: (entity, scope?) => api.pushToAccounting({ body: { entity, scope } }),
    pull: (entity) => api.pullFromAccounting({ body: { entity } }),
  };
}

it('syncs every kind both ways, twice, without duplicates or test payments', async () => {
  const { api, companyId, push, pull } = await connected();
  expect(await api.getAccounting()).toEqual({ packageName: 'Sample Books' });
  await connectCards(api);
  const job = await addSignedJob(api);
  await job.record(await job.invoice(), '20');
  await job.payByCard(await job.invoice(), { amount: '480' });
  await api.putExpense({ params: { id: newId() }, body: { jobId: job.id, amount: '9' } });

  for (const entity of [...entities, ...entities]) {
    expect(await push(entity)).toEqual({ sent: 1, problems: [] });
    expect(await pull(entity)).toMatchObject({ created: 0, updated: 0, unchanged: 1, problems: [] });
    expect(await push(entity, 'changed')).toMatchObject({ sent: 0 });
  }
  expect(await job.invoice()).toMatchObject({ accountingId: 'invoices-1' });
  const details = {
    customerAccountingId: 'customers-1',
    jobAccountingId: 'jobs-1',
    payments: [{ amount: '20.00' }],
  };
  expect(sample.booksOf(companyId).invoices).toMatchObject([{ paid: '20.00', balance: '480.00', details }]);

  const [theirs] = sample.booksOf(companyId).expenses;
  const added = { accountingId: 'bill-2', jobId: 'jobs-1', date: '2026-03-04', amount: '30' };
  sample.change(companyId, {
    expenses: [{ ...theirs, amount: '9.50' }, added, { ...added, accountingId: 'x', date: '4/3' }],
  });
  const refused = [{ row: null, refused: true, message: expect.stringContaining('YYYY-MM-DD') }];
  expect(await pull('expenses')).toMatchObject({ created: 1, updated: 1, problems: refused });
  expect(await pull('expenses')).toMatchObject({ created: 0, updated: 0, unchanged: 2 });
  expect((await api.listExpenses()).items.map(({ amount }) => amount).sort()).toEqual(['30.00', '9.50']);
});

it('logs a record that the package refuses, and offers it again', async () => {
  const { api, push } = await connected();
  const params = await api.putClient({ params: { id: newId() }, body: { name: 'Lee: Pat' } });
  const message = 'A name cannot hold a colon.';
  for (let attempt = 0; attempt < 2; attempt++)
    expect(await push('customers', 'changed')).toMatchObject({
      sent: 0,
      problems: [{ subject: 'Lee: Pat', message }],
    });
  expect((await api.listSyncLog()).items[1]).toMatchObject({ localId: params.id, result: 'error', message });
});

it('logs an outage, without the package’s own words', async () => {
  const { api, companyId, push, pull } = await connected();
  const printed = vi.spyOn(console, 'error').mockImplementation(() => undefined);
  sample.change(companyId, { isDown: true });
  for (const call of [push, pull])
    await expect(call('jobs')).rejects.toMatchObject({ code: 'accounting_failed' });
  const { items } = await api.listSyncLog();
  expect(items).toMatchObject([
    { direction: 'pull', result: 'error' },
    { direction: 'push', result: 'error' },
  ]);
  expect(JSON.stringify([items, printed.mock.calls])).not.toContain('s3cret');
  printed.mockRestore();
});
