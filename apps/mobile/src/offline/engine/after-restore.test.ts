import { writeFile } from 'node:fs/promises';
import { everything, writeArchive } from '@crm/server/operations/write-archive';
import { addEstimate, addLead, newId } from '@crm/testkit/builders';
import { httpClient, httpTransport } from '@crm/testkit/http-client';
import { newInstallation } from '@crm/testkit/installation';
import { serverForSuite } from '@crm/testkit/vitest';
import { expect, test } from 'vitest';
import { openDevice, saveEstimate, saveLead } from '../../../testing/devices';
import { Syncer } from './syncer';

const server = serverForSuite();

test('a phone that was ahead of a restored server follows it, and keeps its unsent work', async () => {
  const { api, token } = await server.newCompany();
  const site = await newInstallation();
  const estimate = await addEstimate(api);
  await writeFile(site.file('backup.tar.gz'), await writeArchive(server.services, everything));

  const device = await openDevice();
  const syncWith = (url) =>
    new Syncer({ device, transport: httpTransport(url, token), seemsOnline: () => true }).sync();
  await addLead(api, { name: 'Lost with the server' });
  await api.putEstimate({ params: estimate, body: { baseVersion: 1, title: 'Lost too' } });
  await syncWith(server.url);
  await saveLead(device, newId(), { name: 'Unsent', email: 'unsent@example.com' });
  await saveEstimate(device, estimate.id, { baseVersion: 2, title: 'Edited offline' });

  expect((await site.run(['restore', site.file('backup.tar.gz')])).code).toBe(0);
  const { url } = await site.start();
  await addLead(httpClient(url, token), { name: 'Added since' });
  await syncWith(url);

  const names = device.table('leads').list.map(({ name }) => name);
  expect(names.sort()).toEqual(['Added since', 'Dana Whitfield', 'Unsent']);
  expect(device.table('estimates').list).toMatchObject([{ title: 'Edited offline' }]);
  expect(device.stored.operations).toMatchObject([{ name: 'putEstimate', state: 'parked' }]);
}, 300_000);
