import { addSignedJob } from '@crm/testkit/jobs';
import { addTimeEntry, clockIn, clockOut } from '@crm/testkit/time';
import { serverForSuite } from '@crm/testkit/vitest';
import { beforeEach, expect, it } from 'vitest';
import { inCompany } from '../context';
import { HOUR } from '../runtime/durations';
import { timeEntries } from './tables';

const server = serverForSuite();
const at = (clock: string, day = '10') => `2031-06-${day}T${clock}:00.000Z`;
beforeEach(() => void server.clock.set(at('20:00')));

async function crew() {
  const owner = await server.newCompany();
  return { owner, worker: await owner.hire('field', 'Noor Aziz') };
}

it('lets one of many racing clock-ins through, and answers its repeat with the same entry', async () => {
  const { worker } = await crew();
  const results = await Promise.allSettled(Array.from({ length: 10 }, () => clockIn(worker.api)));
  const refusals = results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
  expect(refusals).toHaveLength(9);
  for (const refusal of refusals)
    expect(refusal).toMatchObject({ status: 409, message: 'Already clocked in' });

  const [entry] = (await worker.api.listTimeEntries()).items;
  expect(await worker.api.clockIn({ params: entry, body: {} })).toEqual(entry);
  await clockOut(worker.api, entry);
  expect(await clockIn(worker.api)).toMatchObject({ clockOut: null });
});

it('has the database itself refuse a second open entry', async () => {
  const { worker } = await crew();
  await clockIn(worker.api);
  const second = inCompany(server.services, worker.companyId, 'write', async ({ tx }) =>
    tx.insert(timeEntries).values({ memberId: worker.memberId, clockIn: at('19:00') }),
  );
  await expect(second).rejects.toMatchObject({ cause: { constraint: 'time_entries_one_open' } });
});

it('keeps the device’s times, and the first clock-out', async () => {
  const { worker } = await crew();
  const entry = await clockIn(worker.api, { at: '2031-06-09T08:00:00-05:00' });
  const shift = { clockIn: at('13:00', '09'), clockOut: at('21:30', '09'), flagged: false };
  expect(await clockOut(worker.api, entry, at('21:30', '09'))).toMatchObject(shift);
  expect(await clockOut(worker.api, entry)).toMatchObject(shift);
});

it('refuses times in the future, long ago, before the clock-in or already counted', async () => {
  const { worker } = await crew();
  await expect(clockIn(worker.api, { at: at('21:00') })).rejects.toThrow('in the future');
  await expect(clockIn(worker.api, { at: '2031-01-01T12:00:00Z' })).rejects.toThrow('over 45 days ago');
  const entry = await clockIn(worker.api, { at: at('12:00') });
  await expect(clockOut(worker.api, entry, at('11:00'))).rejects.toThrow('before you clocked in');
  await expect(clockOut(worker.api, entry, at('21:00'))).rejects.toThrow('in the future');
  await clockOut(worker.api, entry, at('16:00'));
  await expect(clockIn(worker.api, { at: at('15:00') })).rejects.toMatchObject({ status: 400, field: 'at' });
});

it('cuts a late shift short where time recorded meanwhile begins, and flags it', async () => {
  const { owner, worker } = await crew();
  await addTimeEntry(owner.api, { memberId: worker.memberId, clockIn: at('15:00'), clockOut: at('17:00') });
  const entry = await clockIn(worker.api, { at: at('13:00') });
  expect(await clockOut(worker.api, entry, at('19:00'))).toMatchObject({
    clockOut: at('15:00'),
    flagged: true,
    editedNote: expect.stringContaining('Clocked out Jun 10, 2031, 2:00 pm'),
  });
});

it('clocks in only on the member’s own jobs, and out only of their own entry', async () => {
  const { owner, worker } = await crew();
  const job = await addSignedJob(owner.api);
  await expect(clockIn(worker.api, { jobId: job.id })).rejects.toMatchObject({ status: 404 });
  await job.update({ assignedMemberIds: [worker.memberId] });
  const entry = await clockIn(worker.api, { jobId: job.id });
  for (const { api } of [owner, await owner.hire('sales')]) {
    await expect(clockOut(api, entry)).rejects.toMatchObject({ status: 404 });
    await expect(api.clockIn({ params: entry, body: {} })).rejects.toMatchObject({ status: 404 });
  }
});

it('tells managers once about an entry open, or run, for more than 16 hours', async () => {
  const { owner, worker } = await crew();
  const [manager, seller] = [await owner.hire('manager'), await owner.hire('sales', 'Lee Park')];
  const told = async ({ api }: typeof worker) => (await api.sync()).changed.inbox ?? [];
  const forgotten = await clockIn(worker.api, { at: at('04:30') });
  await server.runScheduler();
  expect(await told(manager)).toEqual([]);

  server.clock.advance(HOUR);
  await Promise.all([server.runScheduler(), server.runScheduler()]);
  const first = { title: 'Review Noor Aziz’s time', body: expect.stringContaining('has been open') };
  expect(await told(manager)).toMatchObject([first]);
  expect(await clockOut(worker.api, forgotten)).toMatchObject({ flagged: true });

  await clockOut(seller.api, await clockIn(seller.api, { at: at('01:00') }));
  server.clock.advance(HOUR);
  await server.runScheduler();
  await server.runScheduler();
  const both = [first, { title: 'Review Lee Park’s time', body: expect.stringContaining('ran for') }];
  expect(await told(manager)).toMatchObject(both);
  expect(await told(owner)).toMatchObject(both);
  expect([...(await told(worker)), ...(await told(seller))]).toEqual([]);
});

it('ends and flags the open entry of a member who is deactivated', async () => {
  const { owner, worker } = await crew();
  await clockIn(worker.api, { at: at('18:00') });
  await owner.api.updateMember({ params: { id: worker.memberId }, body: { active: false } });
  expect((await owner.api.listTimeEntries()).items).toMatchObject([
    {
      clockOut: expect.stringContaining('2031-06-10T20:0'),
      flagged: true,
      editedNote: 'Clocked out on deactivation.',
    },
  ]);
});
