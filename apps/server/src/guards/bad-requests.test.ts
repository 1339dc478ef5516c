// Every endpoint's address, query and headers, and bodies that cannot be read.
import { urlOf } from '@crm/contract/client';
import { endpoints } from '@crm/contract/table';
import { newId } from '@crm/testkit/builders';
import { fileBody } from '@crm/testkit/http-client';
import { endpointNames, prepareCall } from '@crm/testkit/world/samples';
import { worldForSuite } from '@crm/testkit/world/vitest';
import { describe, expect, it } from 'vitest';
import { ask, open } from './testing/ask';
import { extremeInQuery, wrongInAddress } from './testing/bad-values';
import { expectRefusal } from './testing/expect-refusal';
import { expectNoFaults } from './testing/faults';
import { fieldsOf, nameOf, withValue } from './testing/fields';

const { server, world } = worldForSuite();
expectNoFaults();

const namesWhere = (isMatch) => endpointNames.filter((name) => isMatch(endpoints[name]));
const SLOT = 'SLOT';
const urlWith = (call, path, text) => urlOf(call.endpoint, withValue(call, path, SLOT)).replace(SLOT, text);

async function tryAll(call, variants, options?) {
  for (const [label, variant] of Object.entries(variants)) {
    expectRefusal(await ask(server.url, { ...call, ...variant }), label, options);
  }
}

it.each(namesWhere(({ path }) => path.includes(':')))('%s refuses a bad address', async (name) => {
  const call = await prepareCall(world, name);
  for (const [, param] of call.endpoint.path.matchAll(/:(\w+)/g)) {
    const urls = wrongInAddress.map((text) => urlWith(call, ['params', param], text));
    await tryAll(call, Object.fromEntries(urls.map((url) => [url, { url }])));
    const unknown = withValue(call, ['params', param], newId());
    await tryAll(unknown, { [`an unknown ${param}`]: {} }, { orSuccess: call.endpoint.method !== 'GET' });
  }
});

it.each(namesWhere(({ query }) => query))('%s takes no harm from a bad query', async (name) => {
  const call = await prepareCall(world, name);
  for (const field of fieldsOf(call, 'query')) {
    const twice = `${urlWith(call, field.path, '1')}&${nameOf(field)}=2`;
    await tryAll(call, { [twice]: { url: twice } });
    // Reading a spreadsheet starts a thread, so those calls get fewer values.
    const texts = call.endpoint.upload ? wrongInAddress : [...wrongInAddress, ...extremeInQuery];
    const urls = texts.map((text) => urlWith(call, field.path, text));
    await tryAll(call, Object.fromEntries(urls.map((url) => [url, { url }])), { orSuccess: true });
  }
});

it.each(namesWhere(({ query }) => query?.shape.since))(
  '%s refuses a cursor that it did not give',
  async (name) => {
    const { api } = world.owner;
    const foreign = await (name === 'listMembers' ? api.listLeads : api.listMembers)({ query: { limit: 1 } });
    const cursors = [
      foreign.cursor,
      `${foreign.cursor}x`,
      (await api.sync()).cursor,
      world.owner.token,
      'e30.',
    ];
    const variants = cursors.map((cursor, index) => [`cursor ${index}`, { query: { cursor } }]);
    await tryAll(await prepareCall(world, name), Object.fromEntries(variants));
  },
);

const DEPTH = 30_000;
const nested = `${'['.repeat(DEPTH)}${']'.repeat(DEPTH)}`;
const typed = (type, rawBody) => ({ rawBody, headers: { 'content-type': type } });

it.each(namesWhere(({ body }) => body))('%s refuses a body that it cannot read', async (name) => {
  const call = await prepareCall(world, name);
  const json = JSON.stringify(call.body);
  const deepFields = Object.keys(call.endpoint.body.shape).map((key) => [
    `deep nesting in ${key}`,
    { rawBody: JSON.stringify({ ...call.body, [key]: SLOT }).replace(`"${SLOT}"`, nested) },
  ]);
  await tryAll(call, {
    'cut short': { rawBody: json.slice(0, -1) },
    'trailing text': { rawBody: `${json}x` },
    'a list': { rawBody: '[]' },
    'a number': { rawBody: '1e999' },
    'deep nesting': { rawBody: nested },
    'a prototype': { rawBody: '{"__proto__":{"role":"owner"}}' },
    'not UTF-8': { rawBody: new Blob([new Uint8Array([0x7b, 0xff, 0xfe, 0x7d])]) },
    'plain text': typed('text/plain', json),
    'a form': typed('application/x-www-form-urlencoded', 'name=a'),
    multipart: { body: fileBody(json, 'body.json') },
    'no such type': typed('/', json),
    ...Object.fromEntries(deepFields),
  });
});

it.each(namesWhere(({ upload }) => upload))('%s refuses a broken upload', async (name) => {
  const multipart = (rawBody) => typed('multipart/form-data; boundary=b', rawBody);
  const part = (disposition) => `--b\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`;
  await tryAll(await prepareCall(world, name), {
    json: { body: { file: 'text' } },
    'no body': { body: undefined },
    'no boundary': typed('multipart/form-data', 'text'),
    'another boundary': multipart('--c\r\n\r\ntext\r\n--c--\r\n'),
    'no parts': multipart('--b--\r\n'),
    'no file': multipart(`${part('name="file"')}text\r\n--b--\r\n`),
    'no end': multipart(`${part('name="file"; filename="a.csv"')}Name,Price`),
    'a header with no end': multipart(`--b\r\n${'x'.repeat(100_000)}`),
    'many fields': multipart(`${`${part('name="a"')}1\r\n`.repeat(2000)}--b--\r\n`),
    'a field named after the prototype': multipart(`${part('name="__proto__"')}1\r\n--b--\r\n`),
    'an empty file': { body: fileBody('', 'a.csv') },
    'a damaged archive': { body: fileBody('PK\x03\x04\0\0\0\0damaged', '../\0.xlsx') },
  });
});

it('refuses an Idempotency-Key that is malformed, or was used for another call', async () => {
  const key = newId();
  await world.owner.api.markInboxRead({ body: { ids: [] } }, { idempotencyKey: key });
  await tryAll(await prepareCall(world, 'putLead'), {
    malformed: { headers: { 'idempotency-key': 'ÿ'.repeat(300) } },
    reused: { headers: { 'idempotency-key': key } },
  });
});

describe('pages outside the API', () => {
  const routes = ['/p', '/p/preview', '/files', '/files/estimates', '/files/invoices', '/exports', '/stop'];

  it.each(routes)('%s says that a bad link does not work', async (route) => {
    for (const text of [...wrongInAddress, 'e30.e30', '<script>alert(1)<%2Fscript>']) {
      const { status, text: page } = await open(`${server.url}${route}/${text}`);
      expect
        .soft([Math.floor(status / 100), page.includes('<script')], text.slice(0, 40))
        .toEqual([4, false]);
      expect.soft(page).toContain('This page is not available');
    }
  });

  it('opens the portal whatever its query and headers say', async () => {
    const url = `${server.url}/p/${world.job.token}`;
    for (const text of [...wrongInAddress, '__proto__', 'a&tab=b', '"><script>alert(1)</script>']) {
      const { status, text: page } = await open(`${url}?tab=${text}`);
      expect.soft([status, page.includes('alert(1)')], text.slice(0, 40)).toEqual([200, false]);
    }
    for (const name of ['cookie', 'accept-encoding', 'range', 'authorization', 'x-forwarded-for']) {
      expect.soft((await open(url, { headers: { [name]: '%;=,ÿ"' } })).status, name).toBe(200);
    }
  });
});
