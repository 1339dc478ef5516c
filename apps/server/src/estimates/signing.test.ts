import { addEstimate, aLine, anOption, newId } from '@crm/testkit/builders';
import { addSentEstimate, aSignature, pdfPages, threeOptions } from '@crm/testkit/estimates';
import { serverForSuite } from '@crm/testkit/vitest';
import sharp from 'sharp';
import { expect, it } from 'vitest';

const server = serverForSuite();
const sign = (params, body) => server.visitor.signEstimate({ params, body });

it('wins the lead, makes the client, job and deposit, and mails the signed copy', async () => {
  const { api } = await server.newCompany();
  const { estimate: params, link } = await addSentEstimate(api);
  await sign(link, {
    ...aSignature(params, 1, [0]),
    drawing: {
      width: 300,
      height: 100,
      strokes: [
        [
          [5, 5],
          [1e300, 60],
        ],
      ],
    },
  });

  const { jobId, clientId, ...signed } = await api.getEstimate({ params });
  expect(signed).toMatchObject({ status: 'signed', total: '3139.25', signature: { method: 'portal' } });
  expect(await api.getLead({ params: { id: params.leadId } })).toMatchObject({ stage: 'won', clientId });
  expect(await api.getJob({ params: { id: jobId } })).toMatchObject({ contractValue: '2900.00', clientId });
  expect((await api.listInvoices({ query: { jobId } })).items).toMatchObject([
    { total: '941.78', status: 'sent' },
  ]);

  await server.deliver();
  const copy = server.mailbox.emails.findLast(({ subject }) => subject.includes('signed contract'));
  const text = (await pdfPages(copy.attachments[0].content)).join(' ');
  const [{ sha256 }] = (await api.listRevisions({ params })).items;
  for (const part of ['Better', 'Leak sensor', '$3,139.25', 'I accept this estimate', '127.0.0.1', sha256]) {
    expect(text).toContain(part);
  }
  expect(text).not.toMatch(/tankless|flush plan/);
});

it('lets the first of two tabs stand, however often it retries', async () => {
  const { api } = await server.newCompany();
  const { estimate, link } = await addSentEstimate(api);
  const better = aSignature(estimate, 1);
  await Promise.all([sign(link, better), sign(link, better)]);
  await expect(sign(link, aSignature(estimate, 2))).rejects.toMatchObject({
    status: 409,
    code: 'already_signed',
  });
  expect(await sign(link, better)).toEqual({ status: 'signed' });
  const lists = [
    await api.listJobs(),
    await api.listInvoices(),
    await api.listInbox(),
    await api.listClients(),
  ];
  expect(lists.map(({ items }) => items.length)).toEqual([1, 1, 1, 1]);
});

it('prices the choice itself, and refuses what was not offered or agreed to', async () => {
  const { api } = await server.newCompany();
  const empty = anOption({ lines: [] });
  const { estimate, link } = await addSentEstimate(api, { options: [anOption(), empty] });
  const refusals = [
    [{ total: '999.99' }, { code: 'wrong_total' }],
    [{ optionId: empty.id, total: '0.00' }, { field: 'optionId' }],
    [{ addOnIds: [newId()] }, { field: 'addOnIds' }],
    [{ consent: false }, { field: 'consent' }],
    [{ name: ' ' }, { field: 'name' }],
    [{ drawing: 'data:image/png;base64,AAAA' }, { field: 'drawing' }],
    [{ drawing: '<svg onload="x"/>' }, { field: 'drawing' }],
  ];
  for (const [change, refusal] of refusals) {
    await expect(sign(link, { ...aSignature(estimate), ...change })).rejects.toMatchObject(refusal);
  }
  expect((await api.listClients()).items).toEqual([]);
});

it('takes a drawing as a PNG or as path data', async () => {
  const { api } = await server.newCompany();
  const png = await sharp({ create: { width: 60, height: 20, channels: 4, background: '#0008' } })
    .png()
    .toBuffer();
  for (const drawing of [
    `data:image/png;base64,${png.toString('base64')}`,
    'M10 10 L 50,40 C 60 60 70 10 90 30',
  ]) {
    const { estimate, link } = await addSentEstimate(api);
    await sign(link, { ...aSignature(estimate), drawing });
    expect((await pdfPages(await server.visitor.getPortalPdf({ params: link }))).join()).toContain(
      'Drawn on screen',
    );
  }
});

it('never changes once signed', async () => {
  const { api } = await server.newCompany();
  const item = await api.putItem({ params: { id: newId() }, body: { name: 'Patch', price: '1000.00' } });
  const options = [anOption({ lines: [aLine({ pricebookItemId: item.id })] })];
  const { estimate: params, link } = await addSentEstimate(api, { options });
  await api.putEstimate({ params, body: { title: 'Never sent', baseVersion: 1 } });
  await sign(link, aSignature(params));
  const contract = async () => pdfPages(await api.getEstimatePdf({ params }));
  const before = await contract();

  await api.putItem({ params: item, body: { name: 'Dearer patch', price: '2000.00' } });
  await api.updateCompany({ body: { name: 'New Name Ltd' } });
  const { version, title } = await api.getEstimate({ params });
  expect(title).toBe(params.title);
  await expect(
    api.putEstimate({ params, body: { terms: 'More', baseVersion: version } }),
  ).rejects.toMatchObject({
    code: 'already_signed',
  });
  expect(await contract()).toEqual(before);
  expect((await server.visitor.getPortal({ params: link })).options[0].lines[0].amount).toBe('1000.00');
});

it('signs a draft in person, and marks an acceptance that staff recorded', async () => {
  const { api } = await server.newCompany();
  const accept = (params, extra) =>
    api.acceptEstimate({ params, body: { ...aSignature(params, 2), baseVersion: 1, ...extra } });
  const shown = await addEstimate(api, threeOptions());
  await expect(accept(shown, { method: 'in_person', consent: false })).rejects.toMatchObject({
    field: 'consent',
  });
  await expect(accept(shown, { method: 'in_person', baseVersion: 0 })).rejects.toMatchObject({ status: 409 });
  expect(await accept(shown, { method: 'in_person' })).toMatchObject({
    status: 'signed',
    revision: 1,
    total: '4499.95',
  });

  const params = await accept(await addEstimate(api, threeOptions()), {
    method: 'phone',
    note: 'Hard bargainer',
  });
  expect(params.timeline.at(-1).detail).toContain('Hard bargainer');
  const text = (await pdfPages(await api.getEstimatePdf({ params }))).join();
  expect(text).toMatch(/Accepted by phone.*Robin Hale/s);
  expect(text).not.toMatch(/Hard bargainer|electronic signature/);
});
