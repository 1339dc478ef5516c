import { addLead } from '@crm/testkit/builders';
import { addSignedJob } from '@crm/testkit/jobs';
import { addVisit } from '@crm/testkit/visits';
import { serverForSuite } from '@crm/testkit/vitest';
import { beforeEach, expect, it } from 'vitest';
import { SETTLING_TIME } from './tell-client';

const server = serverForSuite();
beforeEach(() => server.clock.set('2030-03-01T18:00:00Z'));

/** Two hours from 15:00 UTC. Chicago's clocks go forward on March 10. */
const on = (date: string) => ({ start: `2030-${date}T15:00:00Z`, end: `2030-${date}T17:00:00Z` });

/** The emails about visits that have gone since the last call, once every pause has run out. */
async function newMail() {
  server.clock.advance(SETTLING_TIME + 1000);
  await server.deliver();
  return server.mailbox.emails.splice(0).filter(({ subject }) => subject.startsWith('Your visit'));
}

async function bookedVisit(span = on('03-05')) {
  const owner = await server.newCompany();
  const { api } = owner;
  const job = await addSignedJob(api);
  const visit = await addVisit(api, { jobId: job.id, ...span });
  const change = (body) => api.putVisit({ params: { id: visit.id }, body });
  return { owner, job, change, cancel: () => api.deleteVisit({ params: visit }) };
}

it('tells the client once of a booking, a move and a cancellation, in the company’s zone', async () => {
  const { owner, job, change, cancel } = await bookedVisit();
  const [booked, ...others] = await newMail();
  expect(others).toEqual([]);
  expect(booked).toMatchObject({
    to: 'dana@example.com',
    subject: 'Your visit from Hale Plumbing is booked',
  });
  expect(booked.text).toContain('booked for Tue, Mar 5, 9:00 am – 11:00 am CST');
  expect(booked.text).toContain('Where: 18 Alder Street');
  expect(booked.text).toContain(job.portalUrl);

  await change({ ...on('03-05'), memberIds: [owner.memberId] });
  expect(await newMail()).toEqual([]);

  await change(on('03-12'));
  expect(await newMail()).toMatchObject([
    {
      text: expect.stringMatching(/moved to Tue, Mar 12, 10:00 am – 12:00 pm CDT[^]*Instead of: Tue, Mar 5/),
    },
  ]);

  await change(on('03-13'));
  await cancel();
  expect(await newMail()).toMatchObject([
    { text: expect.stringContaining('Your visit on Tue, Mar 12, 10:00 am – 12:00 pm CDT is cancelled.') },
  ]);
  expect(await newMail()).toEqual([]);
});

it('makes one message of several quick moves, and none of a move that is undone', async () => {
  const { change } = await bookedVisit();
  for (const date of ['03-06', '03-07', '03-08']) {
    await server.deliver();
    await change(on(date));
  }
  expect(await newMail()).toMatchObject([{ text: expect.stringContaining('booked for Fri, Mar 8') }]);

  await change(on('03-09'));
  await change(on('03-08'));
  expect(await newMail()).toEqual([]);
});

it('says nothing of a visit that is cancelled before the client heard of it', async () => {
  await (await bookedVisit()).cancel();
  expect(await newMail()).toEqual([]);
});

it('says nothing of a past visit, nor of one that began while the mail server was down', async () => {
  const past = await bookedVisit(on('02-20'));
  await past.change(on('02-21'));
  await past.cancel();
  expect(await newMail()).toEqual([]);

  server.mailbox.setDown(true);
  await bookedVisit();
  await newMail();
  server.mailbox.setDown(false);
  server.clock.set(on('03-05').start);
  expect(await newMail()).toEqual([]);
});

it('texts a lead who has no email, at once when the visit is about to start', async () => {
  const { api } = await server.newCompany();
  const lead = await addLead(api, { email: null });
  await addVisit(api, { leadId: lead.id, start: '2030-03-01T18:03:00Z' });
  await server.deliver();
  expect(server.mailbox.texts).toMatchObject([
    { text: 'Hale Plumbing: Your site visit is booked for Fri, Mar 1, 12:03 pm – 2:03 pm CST.' },
  ]);
});

it('tells the client when cancelling the job cancels the visit', async () => {
  const { job } = await bookedVisit();
  await newMail();
  await job.update({ status: 'cancelled' });
  expect(await newMail()).toMatchObject([{ subject: 'Your visit from Hale Plumbing is cancelled' }]);
});
