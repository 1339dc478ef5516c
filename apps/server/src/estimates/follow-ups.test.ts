import { addLead } from '@crm/testkit/builders';
import { openDeal } from '@crm/testkit/deals';
import { serverForSuite } from '@crm/testkit/vitest';
import { expect, it } from 'vitest';

const server = serverForSuite();
const setDay = (day, clock = '10:00') => server.clock.set(`2027-02-${day}T${clock}:00-06:00`);

async function runOn(...moment) {
  setDay(...moment);
  await server.runScheduler();
  await server.runScheduler();
}

async function sentOnFirst(email) {
  setDay('01');
  const { api } = await server.newCompany();
  const lead = await addLead(api, { email });
  const { estimate } = await openDeal(api, { leadId: lead.id });
  const followUps = () =>
    server.mailbox.emails.filter(({ to, subject }) => to === email && subject.startsWith('Following up'));
  return { api, lead, estimate, followUps };
}

it('follows up after 2, 5 and 10 days, once each and in the daytime', async () => {
  const { followUps } = await sentOnFirst('steps@example.com');
  const counts = [];
  for (const moment of [['02'], ['03', '06:00'], ['03'], ['06'], ['11'], ['25']]) {
    await runOn(...moment);
    counts.push(followUps().length);
  }
  expect(counts).toEqual([0, 0, 1, 2, 3, 3]);
});

it('sends only the latest step after downtime, and none after an opt-out', async () => {
  const { followUps } = await sentOnFirst('stop@example.com');
  await runOn('07');
  expect(followUps()).toHaveLength(1);
  await fetch(/Stop these reminders: (\S+)/.exec(followUps()[0].text)[1], { method: 'POST' });
  await runOn('12');
  expect(followUps()).toHaveLength(1);
});

it.each([
  ['lost', ({ api, lead }) => api.putLead({ params: lead, body: { stage: 'lost' } })],
  ['withdrawn', ({ api, estimate }) => api.withdrawEstimate({ params: estimate })],
])('cancels a queued follow-up once the estimate is %s', async (name, close) => {
  const deal = await sentOnFirst(`${name}@example.com`);
  await runOn('03', '06:00');
  await close(deal);
  await runOn('12');
  expect(deal.followUps()).toEqual([]);
  expect((await deal.api.listNotifications({ query: { status: 'cancelled' } })).items).toHaveLength(1);
});

it('reminds the owner of a lead with no estimate, once a step and on the date they set', async () => {
  setDay('01');
  const { api } = await server.newCompany();
  const lead = await addLead(api);
  const titles = async () => (await api.listInbox()).items.map(({ title }) => title);
  await runOn('03');
  expect(await titles()).toEqual(['Follow up with Dana Whitfield']);
  await api.putLead({ params: lead, body: { nextFollowUpAt: '2027-02-20T15:00:00Z' } });
  await runOn('12');
  expect(await titles()).toHaveLength(1);
  await runOn('20');
  expect(await titles()).toHaveLength(2);
});
