import { createHash } from 'node:crypto';
import { addEstimate, addLead, newId } from '@crm/testkit/builders';
import { addSentEstimate, aSignature, threeOptions } from '@crm/testkit/estimates';
import { serverForSuite } from '@crm/testkit/vitest';
import { expect, it } from 'vitest';

const server = serverForSuite();
const milestone = (type, value) => ({ id: newId(), name: 'Part', type, value, trigger: 'manual' });

it.each([
  [['30', '30', '30'].map((value) => milestone('percent', value)), /^Milestones must total 100%$/],
  [[milestone('fixed', '1001.00'), milestone('remainder')], /more than the total/],
])('saves but does not send a schedule that cannot be billed', async (paymentSchedule, message) => {
  const { api } = await server.newCompany();
  const params = await addEstimate(api, { paymentSchedule });
  await expect(api.sendEstimate({ params, body: { channels: [] } })).rejects.toThrow(message);
  expect(await api.getEstimate({ params })).toMatchObject({ status: 'draft', portalUrl: null });
});

it('sends the link by email and text, and moves the lead on', async () => {
  const { api } = await server.newCompany();
  const params = await addEstimate(api, threeOptions());
  const sent = await api.sendEstimate({
    params,
    body: { channels: ['email', 'sms'], message: 'As promised' },
  });
  await server.deliver();
  for (const { text } of [server.mailbox.emails.at(-1), server.mailbox.texts.at(-1)]) {
    expect(text).toContain('As promised');
    expect(text).toContain(sent.portalUrl);
  }
  expect((await api.getLead({ params: { id: params.leadId } })).stage).toBe('estimate_sent');
});

it('sends nothing when a channel has no address', async () => {
  const { api } = await server.newCompany();
  const params = await addEstimate(api, { leadId: (await addLead(api, { phone: null })).id });
  const sending = api.sendEstimate({ params, body: { channels: ['email', 'sms'] } });
  await expect(sending).rejects.toMatchObject({ field: 'channels' });
  expect((await api.listNotifications()).items).toEqual([]);
});

it('counts a view once, and never a scanner’s fetch or a staff preview', async () => {
  const { api } = await server.newCompany();
  const { estimate: params, link, portalUrl } = await addSentEstimate(api);
  for (const method of ['GET', 'HEAD']) expect((await fetch(portalUrl, { method })).status).toBe(200);
  await server.visitor.getPortal({ params: link });
  const preview = await (await fetch((await api.getEstimatePreviewUrl({ params })).url)).text();
  expect(preview).toContain('Preview');
  expect(preview).not.toContain(link.token);
  expect((await api.getEstimate({ params })).status).toBe('sent');

  await Promise.all([1, 2].map(() => server.visitor.markPortalViewed({ params: link })));
  expect((await api.getEstimate({ params })).status).toBe('viewed');
  expect((await api.listInbox()).items).toMatchObject([{ title: 'Dana Whitfield viewed estimate 1001' }]);
});

it('keeps edits from the client until they are sent as a new revision', async () => {
  const { api } = await server.newCompany();
  const { estimate, link, portalUrl } = await addSentEstimate(api);
  const params = { id: estimate.id };
  const send = () => api.sendEstimate({ params, body: { channels: [] } });
  const retitle = (title, baseVersion) => api.putEstimate({ params, body: { title, baseVersion } });
  expect((await retitle('Oops', 1)).hasUnsentChanges).toBe(true);
  expect((await retitle(estimate.title, 2)).hasUnsentChanges).toBe(false);
  expect((await send()).revision).toBe(1);

  await retitle('Tank swap', 3);
  expect((await server.visitor.getPortal({ params: link })).title).toBe(estimate.title);
  expect(await send()).toMatchObject({ revision: 2, portalUrl });
  await expect(
    server.visitor.signEstimate({ params: link, body: aSignature(estimate) }),
  ).rejects.toMatchObject({
    code: 'stale_page',
  });
  const { items } = await api.listRevisions({ params });
  expect(items.map(({ content }) => content.title)).toEqual([estimate.title, 'Tank swap']);
  expect(items[1].sha256).toBe(createHash('sha256').update(JSON.stringify(items[1].content)).digest('hex'));
});

it('withdraws, declines and revokes, and sending again reopens', async () => {
  const { api } = await server.newCompany();
  const { estimate: params, link, portalUrl } = await addSentEstimate(api);
  const sign = (revision) =>
    server.visitor.signEstimate({ params: link, body: { ...aSignature(params), revision } });
  await api.withdrawEstimate({ params });
  await expect(sign(1)).rejects.toMatchObject({ code: 'withdrawn' });
  expect((await server.visitor.getPortal({ params: link })).options).toEqual([]);

  await api.sendEstimate({ params, body: { channels: [] } });
  await server.visitor.declineEstimate({ params: link, body: { reason: 'Too dear' } });
  await expect(sign(2)).rejects.toMatchObject({ code: 'declined' });
  expect((await api.listInbox()).items[0].body).toContain('Too dear');

  const { timeline, portalUrl: replaced } = await api.revokeEstimateLink({ params });
  expect(timeline.map(({ kind }) => kind)).toEqual(['sent', 'withdrawn', 'sent', 'declined']);
  expect([(await fetch(portalUrl)).status, (await fetch(replaced)).status]).toEqual([404, 200]);
});

it('is valid through the end of its day in the company’s zone, with or without the scheduler', async () => {
  server.clock.set('2027-03-01T12:00:00Z');
  const { api } = await server.newCompany({ timezone: 'America/Los_Angeles' });
  const send = () => addSentEstimate(api, { expiresAt: '2027-03-15' });
  const sign = ({ link, estimate }) =>
    server.visitor.signEstimate({ params: link, body: aSignature(estimate) });
  const [early, late] = [await send(), await send()];
  server.clock.set('2027-03-15T23:30:00-07:00');
  expect(await sign(early)).toEqual({ status: 'signed' });

  server.clock.set('2027-03-16T00:01:00-07:00');
  await expect(sign(late)).rejects.toMatchObject({ status: 409, code: 'expired' });
  const params = late.estimate;
  expect((await api.listEstimates({ query: { status: 'expired' } })).items).toMatchObject([
    { id: params.id },
  ]);
  await server.runScheduler();
  expect((await api.getEstimate({ params })).timeline.at(-1).kind).toBe('expired');

  const extended = await api.extendEstimate({ params, body: { expiresAt: '2027-03-20' } });
  expect(extended).toMatchObject({ status: 'sent', revision: 1, hasUnsentChanges: false });
  expect(await sign(late)).toEqual({ status: 'signed' });
});
