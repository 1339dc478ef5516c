import type { CompanyInput } from '@crm/domain/company/records';
import { addSignedJob } from '@crm/testkit/jobs';
import { serverForSuite } from '@crm/testkit/vitest';
import { expect, it } from 'vitest';

const server = serverForSuite();
const reviewUrl = 'https://reviews.example.com/hale';

async function completedJob(settings: CompanyInput = {}) {
  server.clock.set('2031-05-05T17:00:00Z');
  const { api, email } = await server.newCompany();
  await api.updateCompany({ body: { reviewUrl, ...settings } });
  const job = await addSignedJob(api);
  await job.update({ status: 'completed' });
  const templates = async () =>
    (await api.listNotifications({ query: { aboutId: job.id } })).items.map(({ template }) => template);
  const rate = (stars: number, comment?: string) =>
    server.visitor.rateJob({ params: job, body: { stars, comment } });
  return { email, job, templates, rate };
}

it('keeps two stars private, and alerts the owner once', async () => {
  const { email, job, rate } = await completedJob();
  expect([await rate(2, 'Left a mess'), await rate(2)]).toEqual([{ reviewUrl: null }, { reviewUrl: null }]);
  await expect(rate(5)).rejects.toMatchObject({ code: 'already_rated' });
  await server.deliver();
  const alerts = server.mailbox.emails.filter(
    ({ to, subject }) => to === email && subject.includes('2 of 5 stars'),
  );
  expect(alerts).toMatchObject([{ text: expect.stringContaining('Left a mess') }]);
  expect((await job.read()).rating).toMatchObject({ stars: 2, sentToPublic: false });
});

it.each([
  [4, false, reviewUrl, false],
  [3, false, null, true],
  [1, true, reviewUrl, true],
])('answers %i stars (link for everyone: %s)', async (stars, reviewLinkForEveryone, link, alerts) => {
  const { rate, templates } = await completedJob({ reviewLinkForEveryone });
  expect(await rate(stars)).toEqual({ reviewUrl: link });
  expect((await templates()).includes('low_rating')).toBe(alerts);
});

it('asks for a rating once, takes one only while the job is complete, and can be turned off', async () => {
  const { job, rate, templates } = await completedJob();
  await expect(rate(6)).rejects.toThrow('Choose from 1 to 5 stars');
  await job.update({ status: 'in_progress' });
  await expect(rate(5)).rejects.toMatchObject({ code: 'not_completed' });
  await job.update({ status: 'completed' });
  expect(await templates()).toEqual(['review_request']);
  expect(await (await completedJob({ reviewRequests: false })).templates()).toEqual([]);
});
