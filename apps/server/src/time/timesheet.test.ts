import { addSignedJob } from '@crm/testkit/jobs';
import { addExpense } from '@crm/testkit/site';
import { addTimeEntry, clockIn, clockOut } from '@crm/testkit/time';
import { serverForSuite } from '@crm/testkit/vitest';
import { beforeEach, describe, expect, it } from 'vitest';

const server = serverForSuite();
const at = (clock: string, day = '06-10') => `2031-${day}T${clock}:00.000Z`;
beforeEach(() => void server.clock.set(at('20:00')));

async function crew(role: 'field' | 'sales' = 'field') {
  const owner = await server.newCompany();
  const worker = await owner.hire(role);
  const { memberId } = worker;
  const job = await addSignedJob(owner.api, { taxes: [{ name: 'Sales tax', ratePercent: '10' }] });
  await job.update({ assignedMemberIds: [memberId] });
  return {
    owner,
    worker,
    job,
    setCost: (hourlyCost: string | null) =>
      owner.api.updateMember({ params: { id: memberId }, body: { hourlyCost } }),
    add: (clockIn: string, clockOut: string) =>
      addTimeEntry(owner.api, { memberId, jobId: job.id, clockIn, clockOut }),
    profit: () => owner.api.getJobProfit({ params: { id: job.id } }),
  };
}

describe('corrections', () => {
  it('need a manager and a note, which the member then reads', async () => {
    const { owner, worker } = await crew();
    const manager = await owner.hire('manager');
    const params = await clockOut(worker.api, await clockIn(worker.api, { at: at('01:00') }));
    const body = { clockOut: at('09:00'), editedNote: 'Left at 4' };
    await expect(worker.api.putTimeEntry({ params, body })).rejects.toMatchObject({ status: 403 });
    await expect(worker.api.removeTimeEntry({ params, body })).rejects.toMatchObject({ status: 403 });
    for (const editedNote of [' ', undefined]) {
      const refusal = { field: 'editedNote', message: 'Say why, in a note' };
      await expect(manager.api.putTimeEntry({ params, body: { ...body, editedNote } })).rejects.toMatchObject(
        refusal,
      );
      await expect(manager.api.removeTimeEntry({ params, body: { editedNote } })).rejects.toMatchObject(
        refusal,
      );
    }
    expect(params.flagged).toBe(true);
    await manager.api.putTimeEntry({ params, body });
    expect((await worker.api.listTimeEntries()).items).toMatchObject([
      { ...body, clockIn: at('01:00'), editedById: manager.memberId, flagged: false },
    ]);
  });

  it('cannot overlap, lie in the future, reopen an entry or move it to someone else', async () => {
    const { owner, add } = await crew();
    const params = await add(at('08:00'), at('12:00'));
    await expect(add(at('11:00'), at('13:00'))).rejects.toMatchObject({ field: 'clockIn' });
    await expect(add(at('07:00'), at('13:00'))).rejects.toMatchObject({ field: 'clockOut' });
    await expect(add(at('14:00'), at('13:00'))).rejects.toThrow('Clock-out must be after clock-in');
    await expect(add(at('14:00'), at('22:00'))).rejects.toThrow('in the future');
    const change = (body: object) =>
      owner.api.putTimeEntry({ params, body: { ...body, editedNote: 'A try' } });
    await expect(change({ clockOut: null })).rejects.toMatchObject({ field: 'clockOut' });
    await expect(change({ memberId: owner.memberId })).rejects.toMatchObject({ field: 'memberId' });
  });

  it('stand against a clock-out that arrives later, and a removal frees its time', async () => {
    const { owner, worker, add } = await crew();
    const params = await clockIn(worker.api, { at: at('08:00') });
    await owner.api.putTimeEntry({ params, body: { clockOut: at('12:00'), editedNote: 'Phone died' } });
    expect(await clockOut(worker.api, params)).toMatchObject({ clockOut: at('12:00') });
    await owner.api.removeTimeEntry({ params, body: { editedNote: 'Wrong day' } });
    await add(at('09:00'), at('10:00'));
    await expect(owner.api.putTimeEntry({ params, body: { editedNote: 'Back' } })).rejects.toThrow(
      'has been removed',
    );
  });
});

it('lists days of the company’s zone, and leaves old time out of a first copy unless it needs review', async () => {
  const { owner, worker, add } = await crew();
  const sundayNight = await add(at('03:00', '01-13'), at('08:00', '01-13'));
  const monday = await add(at('14:00', '01-13'), at('15:00', '01-13'));
  const recent = await add(at('08:00'), at('09:00'));
  const week = async (from: string, to: string) =>
    (await worker.api.listTimeEntries({ query: { from, to } })).items;
  expect(await week('2031-01-06', '2031-01-12')).toMatchObject([{ id: sundayNight.id }]);
  expect(await week('2031-01-13', '2031-01-19')).toMatchObject([{ id: monday.id }, { id: sundayNight.id }]);
  expect((await owner.api.sync()).changed.timeEntries).toMatchObject([{ id: recent.id }]);

  const forgotten = await clockIn(worker.api);
  server.clock.set(at('20:00', '12-01'));
  expect((await owner.api.sync()).changed.timeEntries).toMatchObject([{ id: forgotten.id }]);
});

it('fills earlier entries with the first hourly cost, and keeps them through a raise', async () => {
  const { worker, job, setCost, add, profit } = await crew();
  await add(at('08:00'), at('10:00'));
  expect(await profit()).toMatchObject({
    labor: '0.00',
    uncostedMinutes: 120,
    uncostedMemberIds: [worker.memberId],
  });
  await setCost('30.00');
  const open = await clockIn(worker.api, { jobId: job.id, at: at('11:00') });
  await setCost('40.00');
  expect(await profit()).toMatchObject({ labor: '60.00', uncostedMinutes: 0, openEntries: 1 });
  await clockOut(worker.api, open, at('12:00'));
  await add(at('13:00'), at('13:30'));
  await setCost(null);
  await setCost('99.00');
  expect(await profit()).toMatchObject({ labor: '110.00', minutes: 210 });
});

it('works out profit before tax, less credits, without voids or removed time', async () => {
  const { owner, job, setCost, add, profit } = await crew();
  await setCost('30.00');
  await add(at('08:00'), at('10:30'));
  await owner.api.removeTimeEntry({
    params: await add(at('11:00'), at('12:00')),
    body: { editedNote: 'Twice' },
  });
  await addExpense(owner.api, job.id, { amount: '120.50' });
  await addExpense(owner.api, (await addSignedJob(owner.api)).id);
  expect(await profit()).toMatchObject({
    invoiced: '500.00',
    expenses: '120.50',
    labor: '75.00',
    profit: '304.50',
  });
  await job.update({ status: 'completed' });
  await job.approveChange('-100.00');
  expect(await profit()).toMatchObject({ invoiced: '900.00', profit: '704.50' });
  await owner.api.voidInvoice({ params: await job.invoice(), body: { outcome: 'write_off' } });
  expect(await profit()).toMatchObject({ invoiced: '400.00', profit: '204.50' });
});

describe.each(['field', 'sales'] as const)('a %s member', (role) => {
  it('reads the job, timesheet and sync feed with no cost of labor, and nobody else’s time', async () => {
    const { owner, worker, job, setCost } = await crew(role);
    const { api } = worker;
    await setCost('37.19');
    await job.approveChange('263.41');
    await addExpense(owner.api, job.id, { amount: '88.73' });
    const theirs = await clockIn(owner.api, { jobId: job.id });
    const params = { id: job.id };
    const entry = await clockIn(api, { jobId: job.id, at: at('18:00') });
    const answers = JSON.stringify([
      entry,
      await clockOut(api, entry, at('19:00')),
      await api.getJob({ params }),
      await api.listJobs(),
      await api.listMembers(),
      await api.listTimeEntries(),
      await api.listTimeEntries({ query: { memberId: owner.memberId, since: 0 } }),
      await api.sync(),
    ]);

    expect(answers).toContain(entry.id);
    expect(answers).not.toContain(theirs.id);
    expect(answers).not.toMatch(/"(hourlyCost|labor|profit|37\.19|88\.73)"/);
    await expect(api.getJobProfit({ params })).rejects.toMatchObject({ status: 403 });
    if (role === 'field')
      expect(answers).not.toMatch(/"-?\d+\.\d{2,4}"|"\w*(price|cost|total|amount|contractValue)\w*":/i);
  });
});
