import { addLead, newId } from '@crm/testkit/builders';
import { addSignedJob } from '@crm/testkit/jobs';
import { addTask, addVisit } from '@crm/testkit/visits';
import { serverForSuite } from '@crm/testkit/vitest';
import { beforeEach, describe, expect, it } from 'vitest';

const server = serverForSuite();
beforeEach(() => server.clock.set('2030-03-01T18:00:00Z'));

const PAST = '2030-02-20T15:00:00.000Z';
const SOON = '2030-03-05T15:00:00.000Z';
const LATER = '2030-03-12T15:00:00.000Z';

const idsOf = async (api, query = {}) => (await api.listVisits({ query })).items.map(({ id }) => id);
const change = (api, visit, body) => api.putVisit({ params: { id: visit.id }, body });
const refusal = (status, field?) => ({ status, ...(field && { field }) });

async function companyWithJob() {
  const owner = await server.newCompany();
  return { owner, api: owner.api, job: await addSignedJob(owner.api) };
}

it('books a visit, assigns its job, and keeps the fields that an edit leaves out', async () => {
  const { owner, api, job } = await companyWithJob();
  const worker = await owner.hire('field');
  expect((await worker.api.listJobs()).items).toEqual([]);

  const memberIds = [worker.memberId];
  const visit = await addVisit(api, {
    jobId: job.id,
    start: '2030-03-05T09:00:00-06:00',
    memberIds: [...memberIds, ...memberIds],
  });
  expect(visit).toMatchObject({ kind: 'work', start: SOON, memberIds, lead: null });
  expect((await worker.api.listJobs()).items).toMatchObject([{ id: job.id }]);
  expect(await change(api, visit, { end: LATER })).toMatchObject({ start: SOON, end: LATER, memberIds });
  expect(await idsOf(worker.api)).toEqual([visit.id]);
  await expect(change(worker.api, visit, { start: PAST })).rejects.toMatchObject(refusal(403));
});

it('refuses a visit that makes no sense, naming the field', async () => {
  const { owner, api, job } = await companyWithJob();
  const stranger = await server.newCompany();
  const lead = await addLead(api);
  const former = await owner.hire('field');
  await api.updateMember({ params: { id: former.memberId }, body: { active: false } });
  const jobId = job.id;

  for (const [body, field] of [
    [{}, 'jobId'],
    [{ jobId, leadId: lead.id }, 'leadId'],
    [{ jobId, start: SOON, end: SOON }, 'end'],
    [{ jobId, start: SOON, end: '2031-06-01T00:00:00Z' }, 'end'],
    [{ leadId: lead.id, kind: 'work' }, 'kind'],
    [{ jobId, memberIds: [stranger.memberId] }, 'memberIds'],
    [{ jobId, memberIds: [former.memberId] }, 'memberIds'],
  ]) {
    await expect(addVisit(api, body), field).rejects.toMatchObject(refusal(400, field));
  }
  await expect(change(api, { id: newId() }, { jobId })).rejects.toMatchObject(refusal(400, 'start'));
  await expect(addVisit(stranger.api, { jobId })).rejects.toMatchObject(refusal(404));
  expect(await idsOf(api)).toEqual([]);

  const visit = await addVisit(api, { jobId, start: SOON });
  await expect(change(api, visit, { start: LATER })).rejects.toMatchObject(refusal(400, 'end'));
  await expect(change(api, visit, { jobId: newId() })).rejects.toMatchObject(refusal(400, 'jobId'));
  await api.deleteVisit({ params: visit });
  await expect(change(api, visit, { start: PAST })).rejects.toThrow('That visit has been deleted');
});

it('lists by job, member and time, with visits that only reach into that time', async () => {
  const { owner, api, job } = await companyWithJob();
  const later = await addVisit(api, { jobId: job.id, start: LATER, memberIds: [owner.memberId] });
  const long = await addVisit(api, { jobId: job.id, start: PAST, end: LATER });
  const site = await addVisit(api, { leadId: (await addLead(api)).id, start: SOON });
  expect(await idsOf(api, { jobId: job.id })).toEqual([long.id, later.id]);
  expect(await idsOf(api, { memberId: owner.memberId })).toEqual([later.id]);
  expect(await idsOf(api, { from: SOON, to: LATER })).toEqual([long.id, site.id]);
});

describe('a site visit to a lead', () => {
  it('is for sales to book on their own leads only, and never on a job', async () => {
    const { owner, api, job } = await companyWithJob();
    const sales = await owner.hire('sales');
    await job.update({ assignedMemberIds: [sales.memberId] });
    const own = await addVisit(sales.api, { leadId: (await addLead(sales.api)).id });
    expect(own.kind).toBe('site_visit');
    await sales.api.deleteVisit({ params: own });

    const leadId = (await addLead(api)).id;
    await expect(addVisit(sales.api, { leadId })).rejects.toMatchObject(refusal(404));
    await expect(addVisit(sales.api, { jobId: job.id })).rejects.toMatchObject(refusal(403));
    const hidden = await addVisit(api, { leadId });
    const sentOn = await addVisit(api, { leadId, memberIds: [sales.memberId] });
    expect(await idsOf(sales.api)).toEqual([sentOn.id]);
    await expect(change(sales.api, hidden, { start: PAST })).rejects.toMatchObject(refusal(404));
    await expect(change(sales.api, sentOn, { start: PAST })).rejects.toMatchObject(refusal(403));
    await expect(sales.api.deleteVisit({ params: sentOn })).rejects.toMatchObject(refusal(403));
  });

  it('gives a field worker the name, address and phone, for as long as they are on it', async () => {
    const owner = await server.newCompany();
    const worker = await owner.hire('field');
    const lead = await addLead(owner.api, { notes: 'Haggles' });
    const visit = await addVisit(owner.api, { leadId: lead.id, start: SOON, memberIds: [worker.memberId] });
    const sync = (cursor?) => worker.api.sync({ query: { cursor } });

    const first = await sync();
    expect(first.changed.visits).toMatchObject([
      { lead: { name: lead.name, address: lead.address, phone: lead.phone } },
    ]);
    expect(JSON.stringify(first)).not.toMatch(/Haggles|dana@example/);

    await owner.api.putLead({ params: lead, body: { address: '2 Birch Lane' } });
    const second = await sync(first.cursor);
    expect(second.changed.visits).toMatchObject([{ lead: { address: '2 Birch Lane' } }]);

    await change(owner.api, visit, { memberIds: [] });
    const third = await sync(second.cursor);
    expect([third.reset, third.changed.visits]).toEqual([true, undefined]);
  });

  it('joins the job when the lead is won, and brings only those who are still to go', async () => {
    const owner = await server.newCompany();
    const [went, going] = [await owner.hire('field'), await owner.hire('field')];
    const leadId = (await addLead(owner.api)).id;
    const past = await addVisit(owner.api, { leadId, start: PAST, memberIds: [went.memberId] });
    const next = await addVisit(owner.api, { leadId, start: SOON, memberIds: [going.memberId] });
    const job = await addSignedJob(owner.api, { leadId });

    expect(await idsOf(owner.api, { jobId: job.id })).toEqual([past.id, next.id]);
    expect((await job.read()).assignedMemberIds).toEqual([going.memberId]);
    expect(await idsOf(went.api)).toEqual([past.id]);
  });

  it('is cancelled when the lead is lost, unless it is past', async () => {
    const { api } = await server.newCompany();
    const lead = await addLead(api);
    const past = await addVisit(api, { leadId: lead.id, start: PAST });
    await addVisit(api, { leadId: lead.id, start: SOON });
    await api.putLead({ params: lead, body: { stage: 'lost' } });
    expect(await idsOf(api)).toEqual([past.id]);
    await expect(addVisit(api, { leadId: lead.id })).rejects.toMatchObject(refusal(409));
  });
});

it('cancels a cancelled job’s upcoming visits', async () => {
  const { api, job } = await companyWithJob();
  const past = await addVisit(api, { jobId: job.id, start: PAST });
  await addVisit(api, { jobId: job.id, start: SOON });
  await job.update({ status: 'cancelled' });
  expect(await idsOf(api)).toEqual([past.id]);
  await expect(addVisit(api, { jobId: job.id })).rejects.toMatchObject(refusal(409));
});

it.each([
  ['taken off the job', ({ job }) => job.update({ assignedMemberIds: [] })],
  ['deactivated', ({ api }, id) => api.updateMember({ params: { id }, body: { active: false } })],
])('frees the upcoming visits and open tasks of a member who is %s', async (_what, remove) => {
  const company = await companyWithJob();
  const { api, owner, job } = company;
  const { memberId } = await owner.hire('field');
  for (const start of [PAST, SOON]) await addVisit(api, { jobId: job.id, start, memberIds: [memberId] });
  for (const done of [true, false]) await addTask(api, { jobId: job.id, done, assigneeId: memberId });

  await remove(company, memberId);
  expect((await api.listVisits()).items.map(({ memberIds }) => memberIds)).toEqual([[memberId], []]);
  expect((await api.listTasks({ query: { assigneeId: memberId } })).items).toMatchObject([{ done: true }]);
});

it('shows a job’s visits on the portal’s timeline, in the company’s zone', async () => {
  const { api, job } = await companyWithJob();
  await addVisit(api, { jobId: job.id, start: SOON });
  const page = await (await fetch(`${job.portalUrl}?tab=progress`)).text();
  expect(page).toContain('Work visit scheduled for 9:00 am – 11:00 am');
});
