// What becomes of messages and notices when the people or records behind them change afterwards.
import { addLead, newId } from '@crm/testkit/builders';
import { addSentEstimate, aSignature } from '@crm/testkit/estimates';
import { addSignedJob } from '@crm/testkit/jobs';
import { serverForSuite } from '@crm/testkit/vitest';
import { beforeEach, expect, it } from 'vitest';

const server = serverForSuite();
const HOUR = 3_600_000;

beforeEach(() => server.clock.set('2031-05-05T15:00:00Z'));

const anAddress = () => `${newId()}@example.com`;
const mailTo = (address: string) => server.mailbox.emails.filter(({ to }) => to === address);

/** Whatever `work` queues fails once, and is tried again after `meanwhile`. */
async function throughOutage<Made>(work: () => Promise<Made>, meanwhile: (made: Made) => Promise<unknown>) {
  server.mailbox.setDown(true);
  const made = await work();
  await server.deliver();
  await meanwhile(made);
  server.mailbox.setDown(false);
  server.clock.advance(HOUR);
  await server.deliver();
  return made;
}

it('sends a waiting estimate to the corrected address, with the new link', async () => {
  const { api } = await server.newCompany();
  const [wrong, right] = [anAddress(), anAddress()];
  const lead = await addLead(api, { email: wrong });
  const { estimate } = await throughOutage(
    () => addSentEstimate(api, { leadId: lead.id }, ['email']),
    async (sent) => {
      await api.putLead({ params: lead, body: { email: right } });
      await api.revokeEstimateLink({ params: sent.estimate });
    },
  );
  const { portalUrl } = await api.getEstimate({ params: estimate });
  expect(mailTo(wrong)).toEqual([]);
  expect(mailTo(right)).toMatchObject([{ text: expect.stringContaining(portalUrl) }]);
  expect((await api.listNotifications()).items).toMatchObject([{ to: right, status: 'sent' }]);
});

it('drops a waiting estimate that is withdrawn', async () => {
  const { api } = await server.newCompany();
  await throughOutage(
    () => addSentEstimate(api, {}, ['email']),
    ({ estimate }) => api.withdrawEstimate({ params: estimate }),
  );
  expect((await api.listNotifications()).items).toMatchObject([{ status: 'cancelled' }]);
});

it.each([
  ['corrected', anAddress()],
  ['removed', null],
])('keeps a job’s new link from an address that was %s', async (_how, email) => {
  const { api } = await server.newCompany();
  const wrong = anAddress();
  const job = await addSignedJob(api, { leadId: (await addLead(api, { email: wrong })).id });
  await server.deliver();
  const before = mailTo(wrong).length;
  await throughOutage(
    async () => [await job.sendChange('50.00'), await job.update({ status: 'completed' })],
    async () => {
      await api.putClient({ params: { id: (await job.read()).clientId }, body: { email } });
      await api.revokePortalLink({ params: job });
    },
  );
  expect(mailTo(wrong)).toHaveLength(before);
  if (email) expect(mailTo(email)).toHaveLength(3);
});

it('invoices an archived client without an email address at their lead’s', async () => {
  const { api } = await server.newCompany();
  const email = anAddress();
  const client = await api.putClient({
    params: { id: newId() },
    body: { name: 'Dana', phone: '312 555 0100', archived: true },
  });
  await addSignedJob(api, { leadId: (await addLead(api, { email, clientId: client.id })).id });
  await server.deliver();
  expect(await api.getClient({ params: client })).toMatchObject({ archived: false, phone: '312 555 0100' });
  expect(mailTo(email).map(({ subject }) => subject)).toContain('Invoice 1001 from Hale Plumbing');
});

it('shows no price to a seller who becomes a field worker, and tells the owner instead', async () => {
  const owner = await server.newCompany();
  const seller = await owner.hire('sales');
  const job = await addSignedJob(seller.api);
  const open = await addSentEstimate(seller.api);
  await server.deliver();
  expect((await seller.api.listInbox()).items).toMatchObject([{ body: expect.stringContaining('$') }]);
  const before = mailTo(seller.email).length;

  await owner.api.updateMember({ params: { id: seller.memberId }, body: { role: 'field' } });
  await owner.api.updateJob({ params: job, body: { assignedMemberIds: [seller.memberId] } });
  await server.visitor.signEstimate({ params: open.link, body: aSignature(open.estimate) });
  await server.deliver();
  expect((await seller.api.listInbox()).items).toEqual([]);
  expect((await seller.api.sync()).changed.inbox).toBeUndefined();
  expect(mailTo(seller.email)).toHaveLength(before);
  expect((await owner.api.listInbox()).items).toMatchObject([{ aboutId: open.estimate.id }]);
});

it('asks for a rating after a job that was completed by mistake is really complete', async () => {
  const { api } = await server.newCompany();
  const job = await addSignedJob(api);
  server.clock.set('2031-05-06T03:00:00Z');
  await job.update({ status: 'completed' });
  await job.update({ status: 'in_progress' });
  await server.deliver();
  server.clock.set('2031-05-06T17:00:00Z');
  await server.deliver();
  await job.update({ status: 'completed' });
  await server.deliver();
  const { items } = await api.listNotifications({ query: { aboutId: job.id } });
  expect(items.map(({ status }) => status).sort()).toEqual(['cancelled', 'sent']);
});
