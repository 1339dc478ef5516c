import { fileBody, httpTransport } from '@crm/testkit/http-client';
import { serverForSuite } from '@crm/testkit/vitest';
import { expect, test } from 'vitest';
import { openDevice } from '../../../testing/devices';
import { browserStore } from '../../../testing/stores';
import { noAnswer } from '../../api/errors';
import { Syncer } from './syncer';

const server = serverForSuite();

const syncerOf = (device, transport) =>
  new Syncer({ device, transport, upload: () => Promise.resolve(), seemsOnline: () => true });

test('a first copy arrives whole although the app is closed after every page', async () => {
  const owner = await server.newCompany();
  const rows = Array.from({ length: 4500 }, (_, n) => `Fitting ${n},4.50`);
  await owner.api.importPricebook({ body: fileBody(['Name,Price', ...rows].join('\n'), 'prices.csv') });
  const real = httpTransport(server.url, owner.token);
  const values = new Map();
  const seen = [];

  for (let start = 0; start < 3; start++) {
    let calls = 0;
    const onePage = (request) => (calls++ === 0 ? real(request) : Promise.reject(noAnswer(false)));
    await Promise.allSettled([syncerOf(await openDevice(browserStore(values)), onePage).sync()]);
    const reopened = await openDevice(browserStore(values));
    seen.push([reopened.table('items').list.length, reopened.snapshot.mirror.cursor !== null]);
  }
  expect(seen).toEqual([
    [2000, false],
    [4000, false],
    [4500, true],
  ]);
});

test('a page that needs a minute gets it, and the next sync waits as usual', async () => {
  const owner = await server.newCompany();
  const real = httpTransport(server.url, owner.token);
  const waits = [];
  const device = await openDevice();
  const syncer = syncerOf(device, (request) => {
    waits.push(request.timeoutMs / 1000);
    return request.timeoutMs < 60_000 ? Promise.reject(noAnswer(true)) : real(request);
  });
  for (let attempt = 0; attempt < 4; attempt++) await Promise.allSettled([syncer.sync()]);
  expect(waits).toEqual([15, 30, 60, 15]);
  expect(device.table('company').list).toHaveLength(1);
});
