import { addPhoto, newId } from '@crm/testkit/builders';
import { addSignedJob } from '@crm/testkit/jobs';
import { addDocument, addExpense, addJobPhoto, uploadDocument } from '@crm/testkit/site';
import { serverForSuite } from '@crm/testkit/vitest';
import { expect, it } from 'vitest';

const server = serverForSuite();

async function crewedJob(role: 'sales' | 'field' = 'field') {
  const owner = await server.newCompany();
  const [worker, mate] = [await owner.hire(role), await owner.hire('field')];
  const job = await addSignedJob(owner.api);
  await job.update({ assignedMemberIds: [worker.memberId, mate.memberId] });
  return { owner, worker, mate, job };
}

it('keeps what a change leaves out, clears with null, and lists by date', async () => {
  const { api, memberId } = await server.newCompany();
  const [job, other] = [await addSignedJob(api), await addSignedJob(api)];
  const params = await addExpense(api, job.id, { amount: '45.5', date: '2026-03-02' });
  await addExpense(api, job.id, { amount: '7', date: '2026-03-09' });
  await addExpense(api, other.id);

  await api.putExpense({ params, body: { vendor: null, category: 'equipment' } });
  expect((await api.listExpenses({ query: { jobId: job.id } })).items).toMatchObject([
    { amount: '7.00', vendor: 'Northside Supply' },
    { amount: '45.50', date: '2026-03-02', vendor: null, category: 'equipment', memberId },
  ]);
});

it('dates an expense by the company’s day', async () => {
  const { api } = await server.newCompany({ timezone: 'America/Vancouver' });
  const job = await addSignedJob(api);
  server.clock.set('2031-07-01T03:00:00Z');
  expect(await addExpense(api, job.id)).toMatchObject({ date: '2031-06-30' });
  server.clock.set(new Date());
});

it('names the field at fault', async () => {
  const { api } = await server.newCompany();
  const job = await addSignedJob(api);
  const faults = [
    [{ amount: '0' }, 'Enter an amount above 0'],
    [{ amount: '1.005' }, 'Use at most 2 decimals'],
    [{ amount: undefined }, 'Enter an amount, like "45.00"'],
    [{ jobId: undefined }, 'Choose a job'],
    [{ date: '2026-02-30' }, 'Enter a date as YYYY-MM-DD'],
    [{ receiptKey: await uploadDocument(api) }, 'That file is a PDF. Choose a picture.'],
  ] as const;
  for (const [body, message] of faults) {
    const [field] = Object.keys(body);
    await expect(addExpense(api, job.id, body)).rejects.toMatchObject({ status: 400, field, message });
  }
  expect((await api.listExpenses()).items).toEqual([]);
});

it.each(['sales', 'field'] as const)('gives %s only their own, with its amount and receipt', async (role) => {
  const { owner, worker, mate, job } = await crewedJob(role);
  const own = await addExpense(worker.api, job.id, { receiptKey: await addPhoto(worker.api) });
  const key = await addPhoto(mate.api);
  const params = await addExpense(mate.api, job.id, { amount: '77.77', receiptKey: key });

  expect((await worker.api.listExpenses()).items).toEqual([own]);
  expect((await worker.api.sync()).changed.expenses).toEqual([own]);
  expect(own).toMatchObject({ amount: '120.00' });
  expect(own).not.toHaveProperty('accountingId');
  await worker.api.getMedia({ params: { key: own.receiptKey } });
  for (const call of [
    () => worker.api.getExpense({ params }),
    () => worker.api.putExpense({ params, body: { jobId: job.id, amount: '1' } }),
    () => worker.api.deleteExpense({ params }),
    () => worker.api.getMedia({ params: { key } }),
  ]) {
    await expect(call()).rejects.toMatchObject({ status: 404 });
  }
  await expect(addExpense(worker.api, job.id, { receiptKey: key })).rejects.toMatchObject({
    code: 'unknown_media',
  });
  expect((await owner.api.listExpenses()).items).toHaveLength(2);
});

it('takes an expense and its receipt from whoever no longer sees its job', async () => {
  const { owner, worker, job } = await crewedJob();
  const elsewhere = await addSignedJob(owner.api);
  const key = await addPhoto(worker.api);
  const params = await addExpense(worker.api, job.id, { receiptKey: key });
  const move = { params, body: { jobId: elsewhere.id } };
  await expect(addExpense(worker.api, elsewhere.id)).rejects.toMatchObject({ status: 404 });
  await expect(worker.api.putExpense(move)).rejects.toMatchObject({ status: 404 });

  const { cursor } = await worker.api.sync();
  expect(await owner.api.putExpense(move)).toMatchObject({ memberId: worker.memberId });
  const { reset, changed } = await worker.api.sync({ query: { cursor } });
  expect([reset, changed.expenses]).toEqual([true, undefined]);
  await expect(worker.api.getMedia({ params: { key } })).rejects.toMatchObject({ status: 404 });
});

it('never lets a receipt into the portal, or become a job’s photo or document', async () => {
  const { api } = await server.newCompany();
  const job = await addSignedJob(api);
  const key = await addPhoto(api);
  await addExpense(api, job.id, { receiptKey: key, amount: '4321.09' });
  for (const add of [addJobPhoto, addDocument]) {
    await expect(add(api, job.id, { key, clientVisible: true })).rejects.toMatchObject({ field: 'key' });
  }
  const shown = await addJobPhoto(api, job.id, { clientVisible: true });
  await expect(addExpense(api, job.id, { receiptKey: shown.key })).rejects.toMatchObject({
    field: 'receiptKey',
  });
  const portal = JSON.stringify(await server.visitor.getPortal({ params: job }));
  for (const secret of [key, '4321.09', 'Northside']) expect(portal).not.toContain(secret);
});

it('tells devices of a deletion, and a late edit does not undo it', async () => {
  const { owner, worker, job } = await crewedJob();
  const params = { id: newId() };
  const put = () => worker.api.putExpense({ params, body: { jobId: job.id, amount: '9' } });
  await put();
  const { cursor } = await worker.api.sync();
  await owner.api.deleteExpense({ params });
  expect((await worker.api.sync({ query: { cursor } })).removed).toEqual([
    { collection: 'expenses', ...params },
  ]);
  await expect(put()).rejects.toMatchObject({ status: 404, message: 'That expense has been deleted' });
});
