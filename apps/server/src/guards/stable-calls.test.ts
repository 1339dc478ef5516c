// The calls that other people's scripts rely on, made as a script makes them: with fetch, and with no field
// beyond the first release's. Nothing here comes from the contract, so renaming something there fails here.
import { randomUUID as uuid } from 'node:crypto';
import { aPicture } from '@crm/testkit/builders';
import { serverForSuite } from '@crm/testkit/vitest';
import { beforeAll, expect, it } from 'vitest';

const server = serverForSuite({ OPEN_SIGNUP: '', SMTP_URL: '', SMS_URL: '' });
const PASSWORD = 'a long password';
const text = expect.any(String);

function request(token, method, path, body?) {
  const isJson = body !== undefined && !(body instanceof FormData);
  return fetch(`${server.url}/api${path}`, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
}

const as =
  (token?) =>
  async (method, path, body?, status = 200) => {
    const response = await request(token, method, path, body);
    const answer = await response.json();
    expect(response.status, JSON.stringify(answer)).toBe(status);
    if (status !== 200) expect(answer).toMatchObject({ code: text, message: text });
    return answer;
  };

function form(content, name) {
  const body = new FormData();
  body.set('file', new Blob([content]), name);
  return body;
}

const visitor = as();
let owner, ownerToken;

beforeAll(async () => {
  await visitor('GET', '/health');
  const account = { name: 'Robin Hale', email: 'robin@example.com', password: PASSWORD };
  ownerToken = (await visitor('POST', '/auth/sign-up', account)).token;
  owner = as(ownerToken);
  const company = { name: 'Hale', trade: 'Chimney sweeping', currency: 'CAD', timezone: 'America/Toronto' };
  expect(await owner('POST', '/companies', company)).toMatchObject(company);
});

const line = (unitPrice, more = {}) => ({
  id: uuid(),
  name: 'Work',
  qty: '1',
  unitPrice,
  taxable: true,
  ...more,
});

async function draft(content = {}) {
  const leadId = uuid();
  await owner('PUT', `/leads/${leadId}`, { name: 'Dana', email: 'dana@example.com' });
  const option = { id: uuid(), label: 'Good', lines: [line('140')], addOns: [line('60')] };
  const body = { leadId, title: 'Flue', taxes: [], options: [option], paymentSchedule: [], ...content };
  const path = `/estimates/${uuid()}`;
  return { path, body, saved: await owner('PUT', path, body) };
}

it('signs in, and renews a token', async () => {
  const { token } = await visitor('POST', '/auth/sign-in', {
    email: 'robin@example.com',
    password: PASSWORD,
  });
  const renewed = await as(token)('POST', '/auth/refresh');
  expect(await as(renewed.token)('GET', '/jobs')).toMatchObject({ items: expect.any(Array), hasMore: false });
  await visitor('POST', '/auth/sign-in', { email: 'robin@example.com', password: 'wrong' }, 401);
  await visitor('GET', '/jobs', undefined, 401);
});

it('keeps an omitted field, and clears a null one', async () => {
  const path = `/leads/${uuid()}`;
  const lead = {
    name: 'Dana',
    phone: '416 555 0142',
    email: 'dana@example.com',
    address: '1 Elm',
    source: 'Sign',
  };
  expect(await owner('PUT', path, lead)).toMatchObject(lead);
  expect(await owner('PUT', path, { name: 'Dana', source: null })).toMatchObject({ ...lead, source: null });
});

it('fills, searches and pages the pricebook', async () => {
  const { key } = await owner('POST', '/media', form(await aPicture(), 'a.jpg'));
  expect((await fetch((await owner('GET', `/media/${key}`)).url)).status).toBe(200);
  const details = { name: 'Flue liner', unit: 'ft', category: 'Liners', description: 'Steel', photoKey: key };
  const item = await owner('PUT', `/pricebook/${uuid()}`, { ...details, price: '45', cost: '0.875' });
  expect(item).toMatchObject({ ...details, price: '45.00', cost: '0.875' });
  await owner('PUT', `/pricebook/${uuid()}`, { name: 'Cap', price: '80.00' });

  const list = form('Name,Price\nCap,85\nBrush,12\nDamper,ask\n', 'prices.csv');
  const result = { created: 1, updated: 1, problems: [{ row: 4, message: text }] };
  expect(await owner('POST', '/pricebook/import', list)).toMatchObject(result);
  expect((await owner('GET', '/pricebook?q=liner')).items).toMatchObject([{ id: item.id }]);

  const first = await owner('GET', '/pricebook?limit=2');
  const rest = await owner('GET', `/pricebook?limit=500&cursor=${first.cursor}`);
  expect([first.items.length, first.hasMore, rest.items.length, rest.hasMore]).toEqual([2, true, 1, false]);
});

it('saves a draft that could not be sent, and guards it with its version', async () => {
  const paymentSchedule = [{ id: uuid(), name: 'Deposit', type: 'percent', value: '90', trigger: 'on_sign' }];
  const { path, body, saved } = await draft({ paymentSchedule });
  expect(saved).toMatchObject({ version: 1, number: expect.any(Number), status: 'draft' });
  const refusal = await request(ownerToken, 'POST', `${path}/send`, { channels: [] });
  expect([Math.floor(refusal.status / 100), (await refusal.json()).message]).toEqual([
    4,
    'Milestones must total 100%',
  ]);

  const edit = { ...body, title: 'Flue and cap' };
  expect((await owner('PUT', path, body)).version).toBe(1);
  await owner('PUT', path, edit, 409);
  expect((await owner('PUT', path, { ...edit, baseVersion: 1 })).version).toBe(2);
  expect((await owner('PUT', path, { ...edit, baseVersion: 1 })).version).toBe(2);
  await owner('PUT', path, { ...body, baseVersion: 1 }, 409);
});

it('takes an estimate with every field to a signature, a job and a payment', async () => {
  const { key } = await owner('POST', '/media', form(await aPicture(), 'a.jpg'));
  const extras = { unitCost: '50', unit: 'ea', description: 'Swept', section: 'Roof', photoKeys: [key] };
  const lines = [line('150', { ...extras, taxNames: ['GST', 'QST'], pricebookItemId: uuid() })];
  const option = {
    id: uuid(),
    label: 'Good',
    lines,
    addOns: [line('60')],
    discount: { type: 'fixed', value: '10' },
  };
  const { path, saved } = await draft({
    expiresAt: '2099-03-15',
    terms: 'Net 14',
    taxes: [
      { name: 'GST', ratePercent: '5' },
      { name: 'QST', ratePercent: '9.975' },
    ],
    options: [option],
    paymentSchedule: [
      { id: uuid(), name: 'Deposit', type: 'fixed', value: '100', trigger: 'on_sign' },
      { id: uuid(), name: 'Rest', type: 'remainder', trigger: 'on_complete' },
    ],
  });
  const totals = { subtotal: '150.00', discount: '10.00', tax: '20.97', total: '160.97' };
  expect((await owner('GET', path)).options[0].totals).toEqual(totals);
  expect((await owner('GET', '/estimates')).items[0]).toMatchObject({ id: saved.id, total: '160.97' });

  const { portalUrl, revision } = await owner('POST', `${path}/send`, { channels: [], message: 'Hello' });
  const portal = `/portal/${/\/p\/([^/]+)$/.exec(portalUrl)[1]}`;
  expect(await (await fetch(portalUrl)).text()).toContain('Flue');
  expect(JSON.stringify(await visitor('GET', portal))).toContain(option.id);
  await visitor('POST', `${portal}/viewed`);
  expect((await owner('GET', path)).status).toBe('viewed');
  const choice = { revision, optionId: option.id, addOnIds: [option.addOns[0].id], total: '229.95' };
  await visitor('POST', `${portal}/sign`, { ...choice, name: 'Dana', consent: true });

  const { status, jobId } = await owner('GET', path);
  expect([status, (await owner('GET', `/jobs/${jobId}`)).contractValue]).toEqual(['signed', '200.00']);
  expect((await owner('GET', '/jobs')).items).toMatchObject([{ id: jobId, contractValue: '200.00' }]);

  const { inviteToken } = await owner('POST', '/invites', { email: 'sam@example.com', role: 'field' });
  const { token, memberId } = await visitor('POST', '/auth/invite/accept', {
    inviteToken,
    name: 'Sam',
    password: PASSWORD,
  });
  await owner('PATCH', `/jobs/${jobId}`, { assignedMemberIds: [memberId] });
  await owner('PATCH', `/jobs/${jobId}`, { status: 'completed' });
  expect(await as(token)('GET', `/jobs/${jobId}`)).not.toHaveProperty('contractValue');

  const invoices = async () => (await owner('GET', `/invoices?jobId=${jobId}`)).items;
  const [deposit, rest] = await invoices();
  expect(deposit).toMatchObject({ subtotal: '86.97', tax: '13.03', total: '100.00', status: 'sent' });
  expect([rest.number, rest.total]).toEqual([deposit.number + 1, '129.95']);
  const once = { id: uuid(), amount: '40.00', method: 'check' };
  for (const payment of [
    once,
    once,
    { amount: '10', method: 'cash' },
    { amount: '10', method: 'transfer' },
  ]) {
    await owner('POST', `/invoices/${deposit.id}/payments`, payment);
  }
  expect((await invoices())[0]).toMatchObject({ balance: '40.00', status: 'partially_paid' });

  const pdfs = [
    await request(ownerToken, 'GET', `${path}/pdf`),
    await fetch((await owner('GET', `${path}/pdf-url`)).url),
    await request(ownerToken, 'GET', `/invoices/${deposit.id}/pdf`),
    await fetch((await owner('GET', `/invoices/${deposit.id}/pdf-url`)).url),
  ];
  for (const pdf of pdfs) expect(await pdf.text()).toMatch(/^%PDF-/);
});

it('takes an estimate for a client, with a percent discount and a drawn signature', async () => {
  const clientId = uuid();
  await owner('PUT', `/clients/${clientId}`, { name: 'Lee' });
  const option = {
    id: uuid(),
    label: 'Only',
    lines: [line('200')],
    addOns: [],
    discount: { type: 'percent', value: '10' },
  };
  const { path } = await draft({ leadId: undefined, clientId, options: [option] });
  const { portalUrl, revision } = await owner('POST', `${path}/send`, { channels: [] });
  const signature = {
    revision,
    optionId: option.id,
    addOnIds: [],
    total: '180.00',
    name: 'Lee',
    consent: true,
  };
  await visitor('POST', `/portal/${portalUrl.split('/').pop()}/sign`, {
    ...signature,
    drawing: 'M10 10L90 40',
  });
  expect((await owner('GET', path)).status).toBe('signed');
});
