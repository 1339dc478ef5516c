import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { draft, mirror, openDevice, saveEstimate, saveLead, sendEstimate } from '../../../testing/devices';
import { browserStore } from '../../../testing/stores';
import { nextToSend, problemsOf, requestOf } from './operations';

const id = randomUUID();
const bodies = (device) =>
  device.stored.operations.filter((o) => o.state !== 'applied').map((o) => requestOf(o).body);
const next = (device) => nextToSend(device.stored, new Set());
const shown = (device) => device.table('estimates').byId.get(id);

async function withEstimate(store = browserStore()) {
  const device = await openDevice(store);
  await mirror(device, { estimates: [draft({ id, version: 3, title: 'Deck' })] });
  return device;
}

const applied = (device, operationId, version) =>
  device.commit([
    { type: 'sending', id: operationId },
    { type: 'applied', id: operationId, reply: draft({ id, version }) },
  ]);

const refused = (device, operationId, code = 'invalid') =>
  device.commit([
    { type: 'sending', id: operationId },
    { type: 'refused', id: operationId, problem: { code, message: 'No' } },
  ]);

describe('saves of one estimate', () => {
  test('show before they are stored, and merge while unsent', async () => {
    const device = await withEstimate();
    const saving = saveEstimate(device, id, { title: 'A', terms: 'Net 14' });
    expect(shown(device).title).toBe('A');
    expect(device.stored.operations).toEqual([]);
    await Promise.all([saving, saveEstimate(device, id, { title: 'B' })]);
    expect(bodies(device)).toEqual([{ title: 'B', terms: 'Net 14', baseVersion: 3 }]);
  });

  test('never merge into one that may have arrived, and follow its version', async () => {
    const device = await withEstimate();
    const first = await saveEstimate(device, id, { title: 'A' });
    await device.commit([{ type: 'sending', id: first }]);
    await saveEstimate(device, id, { title: 'B' });
    expect(bodies(device).map(({ title }) => title)).toEqual(['A', 'B']);
    await applied(device, first, 4);
    expect(bodies(device)).toEqual([{ title: 'B', baseVersion: 4 }]);
  });

  test('never merge across a send, which names the version that was queued', async () => {
    const device = await withEstimate();
    const first = await saveEstimate(device, id, { title: 'A' });
    await sendEstimate(device, id);
    await saveEstimate(device, id, { title: 'B' });
    await applied(device, first, 4);
    expect(bodies(device)).toEqual([
      { channels: [], baseVersion: 4 },
      { title: 'B', baseVersion: 4 },
    ]);
  });

  test('from an open editor pass over its own versions, but not another device’s', async () => {
    const device = await withEstimate();
    await applied(device, await saveEstimate(device, id, { title: 'A', baseVersion: 3 }), 4);
    await mirror(device, { estimates: [draft({ id, version: 5, title: 'Theirs' })] });
    await saveEstimate(device, id, { title: 'B', baseVersion: 3 });
    expect(bodies(device)).toEqual([{ title: 'B', baseVersion: 4 }]);
  });

  test('from a stale editor do not ride on a newer save', async () => {
    const device = await withEstimate();
    await mirror(device, { estimates: [draft({ id, version: 4 })] });
    await applied(device, await saveEstimate(device, id, { terms: 'Net 14' }), 5);
    await saveEstimate(device, id, { title: 'Stale', baseVersion: 3 });
    expect(bodies(device)).toEqual([{ title: 'Stale', baseVersion: 3 }]);
  });

  test('from two tabs are both kept, for the server to call a conflict', async () => {
    const store = browserStore();
    const [one, two] = [await withEstimate(store), await openDevice(store)];
    const [first] = await Promise.all([
      saveEstimate(one, id, { title: 'One' }),
      saveEstimate(two, id, { title: 'Two' }),
    ]);
    await applied(one, first, 4);
    expect(bodies(one)).toEqual([{ title: 'Two', baseVersion: 3 }]);
  });
});

describe('a conflict', () => {
  async function inConflict() {
    const device = await withEstimate();
    await refused(device, await saveEstimate(device, id, { title: 'Mine' }), 'version_conflict');
    await mirror(device, { estimates: [draft({ id, version: 4, title: 'Theirs', terms: 'Their terms' })] });
    await saveEstimate(device, id, { title: 'Mine, more', baseVersion: 3 });
    return { device, parked: device.stored.operations[0].id };
  }

  test('keeps both copies apart, however long the typing goes on', async () => {
    const { device } = await inConflict();
    expect(shown(device)).toMatchObject({ title: 'Mine, more', terms: null });
    expect(device.serverCopy('estimates', id).title).toBe('Theirs');
    expect(next(device)).toBeUndefined();
  });

  test('“mine” sends my whole copy over the version that I was shown', async () => {
    const { device, parked } = await inConflict();
    await device.resolve(parked, 'mine');
    expect(requestOf(next(device)).body).toMatchObject({ title: 'Mine, more', terms: null, baseVersion: 4 });
  });

  test('“theirs” drops my copy and the send that waited for it', async () => {
    const { device, parked } = await inConflict();
    await sendEstimate(device, id);
    await device.resolve(parked, 'theirs');
    expect(shown(device).title).toBe('Theirs');
    expect(device.stored.operations).toEqual([]);
  });

  test('“both” makes mine a new draft', async () => {
    const { device, parked } = await inConflict();
    const copyId = await device.resolve(parked, 'both');
    expect(shown(device).title).toBe('Theirs');
    expect(requestOf(next(device))).toMatchObject({
      params: { id: copyId },
      body: { title: 'Mine, more (my copy)', baseVersion: undefined },
    });
  });
});

describe('a refusal', () => {
  test('holds what depends on it, lets the rest go, and is mended by the next edit', async () => {
    const device = await openDevice();
    const leadId = randomUUID();
    await refused(device, await saveLead(device, leadId, { name: 'Dana' }));
    await saveEstimate(device, id, { leadId });
    const unrelated = await saveLead(device, randomUUID(), { name: 'Lee' });
    expect(next(device).id).toBe(unrelated);
    expect([...problemsOf(device.stored).keys()].map(({ name }) => name)).toEqual(['putLead', 'putEstimate']);

    await saveLead(device, leadId, { phone: '555 010 0199' });
    expect(next(device).input.body).toEqual({ name: 'Dana', phone: '555 010 0199' });
  });

  test('of a send does not hold up the edit that mends the estimate', async () => {
    const device = await withEstimate();
    await refused(device, await sendEstimate(device, id));
    const save = await saveEstimate(device, id, { title: 'Mended' });
    expect(next(device).id).toBe(save);
  });
});

test('a send can be cancelled only until it is tried', async () => {
  const device = await withEstimate();
  await device.commit([{ type: 'cancelled', id: await sendEstimate(device, id) }]);
  expect(device.stored.operations).toEqual([]);
  const tried = await sendEstimate(device, id);
  await device.commit([
    { type: 'sending', id: tried },
    { type: 'cancelled', id: tried },
  ]);
  expect(next(device).id).toBe(tried);
});

test('a save waits for its photos, and goes on without one that is discarded', async () => {
  const device = await withEstimate();
  const [good, bad] = [randomUUID(), randomUUID()];
  const added = (key) => ({
    type: 'fileAdded',
    upload: { key, accept: 'picture', name: 'a.jpg', mime: 'image/jpeg' },
  });
  const content = { photoKeys: [good, bad], photoNotes: [{ key: bad, caption: 'Rot' }] };
  await device.commit([added(good), added(bad)]);
  await saveEstimate(device, id, content);
  await device.commit([{ type: 'fileUploaded', key: good }]);
  expect(next(device)).toBeUndefined();

  await device.commit([{ type: 'fileDiscarded', key: bad }]);
  expect(next(device).input.body).toEqual({ photoKeys: [good], photoNotes: [] });
  await saveEstimate(device, id, content);
  expect(next(device).input.body).toEqual({ photoKeys: [good], photoNotes: [] });
});
