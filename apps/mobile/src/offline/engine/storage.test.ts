import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { draft, mirror, openDevice, saveEstimate, saveLead } from '../../../testing/devices';
import { androidStorage, browserStore, MEGABYTE } from '../../../testing/stores';
import { ANDROID_STORAGE_MEGABYTES } from '../../../plugins/with-storage-size';
import { createChunkedStore } from './chunked-store';
import formatOne from './fixtures/store-format-1.json';
import { FORMAT, HEAD } from './ledger';
import { nextToSend, requestOf } from './operations';

const description = 'Supply and install, with all fixings, to the maker’s instructions. '.repeat(5);
const many = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const item = (n) => ({
  id: randomUUID(),
  name: `Item ${n}`,
  description,
  price: '45.00',
  photoKeys: [randomUUID()],
});
const line = (n) => ({
  id: randomUUID(),
  name: `Line ${n}`,
  description,
  qty: '1',
  unitPrice: '45.00',
  taxable: true,
});
const options = () =>
  many(3, (n) => ({ id: randomUUID(), label: `Option ${n}`, lines: many(30, line), addOns: [] }));
const onPhone = (storage, member = 'owner') =>
  openDevice(createChunkedStore(storage, `https://crm.test/${member}`));

test('10,000 items and 200 unsent drafts fit on Android, and another member sees none of them', async () => {
  const storage = androidStorage();
  const device = await onPhone(storage);
  await mirror(device, { items: many(10_000, item) });
  for (let n = 0; n < 200; n++)
    await saveEstimate(device, randomUUID(), { title: `Draft ${n}`, options: options() });

  const reopened = await onPhone(storage);
  expect(reopened.table('items').list).toHaveLength(10_000);
  expect(reopened.table('estimates').list).toEqual(device.table('estimates').list);
  expect(reopened.stored.operations).toHaveLength(200);
  // A full copy is written before the old one is removed.
  expect(storage.size() * 2).toBeLessThan(ANDROID_STORAGE_MEGABYTES * MEGABYTE);

  const other = await onPhone(storage, 'sales');
  expect([other.table('items').list, other.table('estimates').list, other.stored.operations]).toEqual([
    [],
    [],
    [],
  ]);
});

test('a change rewrites and rebuilds only what it touches', async () => {
  const storage = androidStorage();
  const device = await onPhone(storage);
  await mirror(device, { items: many(10_000, item) });
  const { list } = device.table('items');
  storage.bytesWritten = 0;

  await saveLead(device, randomUUID(), { name: 'Dana' });
  await mirror(device, { leads: [{ id: randomUUID() }] });
  expect(device.table('items').list).toBe(list);

  await mirror(device, { items: [{ ...list[0], name: 'Renamed' }] });
  expect(device.table('items').byId.get(list[1].id)).toBe(list[1]);
  expect(storage.bytesWritten).toBeLessThan(storage.size() / 25);
});

test('a record too large for one Android value comes back whole, and leaves nothing behind', async () => {
  const storage = androidStorage();
  const estimate = draft({ terms: 'x🔨'.repeat(700_000) });
  const device = await onPhone(storage);
  await mirror(device, { estimates: [estimate] });
  expect((await onPhone(storage)).table('estimates').list[0].terms === estimate.terms).toBe(true);
  await device.forgetServerData();
  expect(storage.size()).toBeLessThan(500);
});

test('a full disk fails the save, takes it off the screen and harms nothing', async () => {
  const storage = androidStorage();
  const device = await onPhone(storage);
  await saveLead(device, randomUUID(), { name: 'Kept' });
  storage.capacity = storage.size() + 100;
  await expect(saveLead(device, randomUUID(), { name: 'Refused' })).rejects.toThrow(/out of storage/);
  storage.capacity = Infinity;
  await saveLead(device, randomUUID(), { name: 'Later' });
  for (const each of [device, await onPhone(storage)]) {
    expect(each.table('leads').list.map(({ name }) => name)).toEqual(['Kept', 'Later']);
  }
});

test('signing out removes the mirror and keeps unsent work', async () => {
  const storage = androidStorage();
  const device = await onPhone(storage);
  await mirror(device, { items: [item('secret')] });
  await saveLead(device, randomUUID(), { name: 'Dana' });
  await device.keepNote('undo', ['secret']);
  await device.forgetServerData();
  expect([...storage.values.values()].join()).not.toContain('secret');
  expect((await onPhone(storage)).stored.operations).toHaveLength(1);
});

test('damaged rows ask for a full copy and keep unsent work', async () => {
  const values = new Map();
  const device = await openDevice(browserStore(values));
  await mirror(device, { items: [item(1)] });
  await saveLead(device, randomUUID(), { name: 'Dana' });
  values.set(
    [...values.keys()].find((key) => key.startsWith('rows/')),
    '[{"id',
  );
  const reopened = await openDevice(browserStore(values));
  expect(reopened.snapshot.mirror.cursor).toBeNull();
  expect(reopened.stored.operations).toHaveLength(1);
});

test('data from a newer release is refused, not overwritten', async () => {
  const values = new Map([[HEAD, JSON.stringify({ format: FORMAT + 1 })]]);
  await expect(openDevice(browserStore(values))).rejects.toThrow(/Update the app/);
});

// Never regenerate this fixture: it stands for phones that have not been updated yet.
test('a store written in format 1 opens, with its unsent work ready to go', async () => {
  const storage = androidStorage(Infinity, new Map(Object.entries(formatOne)));
  const device = await openDevice(createChunkedStore(storage, 'member'));
  expect(device.table('items').list).toMatchObject([{ name: 'Drywall patch', price: '45.00' }]);
  expect(device.table('estimates').list).toMatchObject([{ title: 'Cedar deck' }]);
  expect(device.stored.operations.map(({ name, state }) => `${name} ${state}`)).toEqual([
    'putLead parked',
    'putEstimate waiting',
    'sendEstimate waiting',
  ]);
  const [{ key }] = device.stored.uploads;
  await device.commit([{ type: 'fileUploaded', key }]);
  expect(requestOf(nextToSend(device.stored, new Set())).body).toEqual({
    title: 'Cedar deck',
    photoKeys: [key],
    baseVersion: 3,
  });
});
