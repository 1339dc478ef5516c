import { newId } from '@crm/testkit/builders';
import { serverForSuite } from '@crm/testkit/vitest';
import { expect, it } from 'vitest';
import { inCompany } from '../context';
import { clients } from '../people/tables';
import { counters } from '../team/tables';

const server = serverForSuite();
const putClient = (api, id, name, options?) => api.putClient({ params: { id }, body: { name } }, options);

it('applies a write once for its key, and answers a replay as it did first', async () => {
  const { api } = await server.newCompany();
  const [id, idempotencyKey] = [newId(), newId()];
  const first = await putClient(api, id, 'First', { idempotencyKey });
  await putClient(api, id, 'Second');
  expect(await putClient(api, id, 'First', { idempotencyKey })).toEqual(first);
  expect((await api.getClient({ params: { id } })).name).toBe('Second');
  await expect(putClient(api, newId(), 'Other', { idempotencyKey })).rejects.toMatchObject({
    code: 'key_reused',
  });
});

it('pages through one large write, and brings a row that changes meanwhile', async () => {
  const { api, companyId } = await server.newCompany();
  const rows = Array.from({ length: 4100 }, () => ({ name: 'Bulk' }));
  await inCompany(server.services, companyId, 'write', ({ tx }) => tx.insert(clients).values(rows));

  let page = await api.sync();
  const mirror = new Map(page.changed.clients.map(({ id, name }) => [id, name]));
  const [changedId] = mirror.keys();
  await putClient(api, changedId, 'Changed');
  while (page.hasMore) {
    page = await api.sync({ query: { cursor: page.cursor } });
    for (const { id, name } of page.changed.clients ?? []) mirror.set(id, name);
  }
  expect([mirror.size, mirror.get(changedId)]).toEqual([4100, 'Changed']);
});

it('starts a device afresh when the database has gone back to before its cursor', async () => {
  const { api, companyId } = await server.newCompany();
  await putClient(api, newId(), 'First');
  const { cursor } = await api.sync();
  expect((await api.sync({ query: { cursor } })).reset).toBe(false);
  await inCompany(server.services, companyId, 'read', ({ tx, revision }) =>
    tx.update(counters).set({ rev: revision - 1 }),
  );
  expect((await api.sync({ query: { cursor } })).reset).toBe(true);
});

it('misses no row while 8 writers race', async () => {
  const { api } = await server.newCompany();
  const [listed, synced] = [new Set(), new Set()];
  let since = 0;
  let cursor;
  async function catchUp() {
    const list = await api.listClients({ query: { since, limit: 500 } });
    const feed = await api.sync({ query: { cursor } });
    for (const { id } of list.items) listed.add(id);
    for (const { id } of feed.changed.clients ?? []) synced.add(id);
    [since, cursor] = [list.revision, feed.cursor];
  }

  let isWriting = true;
  const writers = Array.from({ length: 8 }, async () => {
    for (let n = 0; n < 40; n++) await putClient(api, newId(), 'Racer');
  });
  const written = Promise.all(writers).finally(() => (isWriting = false));
  while (isWriting) await catchUp();
  await written;
  await catchUp();
  expect([listed.size, synced.size]).toEqual([320, 320]);
});
