import { addPhoto, newId } from '@crm/testkit/builders';
import { addSignedJob } from '@crm/testkit/jobs';
import { addJobPhoto, uploadDocument } from '@crm/testkit/site';
import { serverForSuite } from '@crm/testkit/vitest';
import { expect, it } from 'vitest';

const server = serverForSuite();
const statusOf = async (path: string) => (await fetch(server.url + path, { method: 'HEAD' })).status;

async function jobWith(role: 'sales' | 'field') {
  const owner = await server.newCompany();
  const member = await owner.hire(role);
  const job = await addSignedJob(owner.api);
  await job.update({ assignedMemberIds: [member.memberId] });
  return { owner, member, job };
}

it('starts hidden, and records who took it and when', async () => {
  const { member, job } = await jobWith('field');
  const takenAt = '2026-05-04T15:00:00.000Z';
  expect(await addJobPhoto(member.api, job.id, { phase: 'after', takenAt })).toMatchObject({
    phase: 'after',
    clientVisible: false,
    takenAt,
    byMemberId: member.memberId,
  });
  expect(await addJobPhoto(member.api, job.id)).toMatchObject({ phase: 'before' });
});

it('needs a job and an uploaded picture, and keeps both', async () => {
  const { api } = await server.newCompany();
  const [job, other] = [await addSignedJob(api), await addSignedJob(api)];
  const put = (body: object, id = newId()) => api.putPhoto({ params: { id }, body });
  const { id } = await addJobPhoto(api, job.id);
  const key = await addPhoto(api);
  await expect(put({ key })).rejects.toMatchObject({ field: 'jobId' });
  await expect(put({ jobId: job.id })).rejects.toMatchObject({ field: 'key' });
  await expect(put({ jobId: job.id, key: newId() })).rejects.toMatchObject({ code: 'unknown_media' });
  await expect(put({ jobId: job.id, key: await uploadDocument(api) })).rejects.toMatchObject({
    field: 'key',
  });
  await expect(put({ jobId: other.id }, id)).rejects.toMatchObject({ field: 'jobId' });
  await expect(put({ key }, id)).rejects.toMatchObject({ field: 'key' });
});

it('lets a field worker show any photo of the job, and relabel or delete only their own', async () => {
  const { owner, member, job } = await jobWith('field');
  const [theirs, own] = [await addJobPhoto(owner.api, job.id), await addJobPhoto(member.api, job.id)];
  const { api } = member;
  await api.putPhoto({ params: theirs, body: { clientVisible: true } });
  await expect(api.putPhoto({ params: theirs, body: { phase: 'after' } })).rejects.toMatchObject({
    status: 403,
  });
  await expect(api.deletePhoto({ params: theirs })).rejects.toMatchObject({ status: 403 });
  await api.putPhoto({ params: own, body: { phase: 'after' } });
  await api.deletePhoto({ params: own });
  expect((await api.listPhotos()).items).toMatchObject([{ id: theirs.id, clientVisible: true }]);
});

it('lets sales add and delete, but neither show nor hide', async () => {
  const { owner, member, job } = await jobWith('sales');
  const { api } = member;
  const params = await addJobPhoto(owner.api, job.id, { clientVisible: true });
  await addJobPhoto(api, job.id, { clientVisible: false });
  await expect(addJobPhoto(api, job.id, { clientVisible: true })).rejects.toMatchObject({ status: 403 });
  await expect(api.putPhoto({ params, body: { clientVisible: false } })).rejects.toMatchObject({
    status: 403,
  });
  expect(await api.deletePhoto({ params })).toEqual({ ok: true });
});

it.each(['sales', 'field'] as const)('shows its file to %s only while they see the job', async (role) => {
  const { owner, member, job } = await jobWith(role);
  const photos = [await addJobPhoto(owner.api, job.id), await addJobPhoto(member.api, job.id)];
  const body = { keys: photos.map(({ key }) => key) };
  expect((await member.api.linkMedia({ body })).items).toHaveLength(2);

  await job.update({ assignedMemberIds: [] });
  expect((await member.api.linkMedia({ body })).items).toEqual([]);
  expect((await member.api.listPhotos({ query: { jobId: job.id, since: 0 } })).items).toEqual([]);
  await expect(addJobPhoto(member.api, job.id)).rejects.toMatchObject({ status: 404 });
});

it('is in the portal only while visible, and its address stops working the moment it is hidden', async () => {
  const { api } = await server.newCompany();
  const job = await addSignedJob(api);
  const hidden = await addJobPhoto(api, job.id);
  const shown = await addJobPhoto(api, job.id, { phase: 'after', clientVisible: true });
  const markup = async () => (await fetch(`${job.portalUrl}?tab=photos`)).text();
  const data = await server.visitor.getPortal({ params: job });
  const [{ url, thumbnailUrl }] = data.job.photos;

  expect(data.job.photos).toEqual([
    { id: shown.id, phase: 'after', takenAt: shown.takenAt, url, thumbnailUrl },
  ]);
  expect(await markup()).toContain(thumbnailUrl);
  for (const secret of [hidden.id, hidden.key])
    expect(JSON.stringify(data) + (await markup())).not.toContain(secret);
  const { headers } = await fetch(server.url + thumbnailUrl);
  expect([headers.get('content-type'), headers.get('cache-control')]).toEqual(['image/jpeg', 'no-store']);
  expect(await statusOf(url.replace(shown.id, hidden.id))).toBe(404);

  await api.putPhoto({ params: shown, body: { clientVisible: false } });
  expect([await statusOf(url), await statusOf(thumbnailUrl)]).toEqual([404, 404]);
  expect(await markup()).not.toContain(shown.id);
});

it('is not served through another job’s link, or a revoked one', async () => {
  const { api } = await server.newCompany();
  const [job, other] = [await addSignedJob(api), await addSignedJob(api)];
  const { id } = await addJobPhoto(api, job.id, { clientVisible: true });
  const through = (token: string) => statusOf(`/api/portal/${token}/photos/${id}`);
  expect([await through(job.token), await through(other.token)]).toEqual([200, 404]);
  await api.revokePortalLink({ params: job });
  expect(await through(job.token)).toBe(404);
});
