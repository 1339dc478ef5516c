import { addEstimate, addLead, addPhoto, aLine, anOption, newId } from '@crm/testkit/builders';
import { addSentEstimate, threeOptions } from '@crm/testkit/estimates';
import { serverForSuite } from '@crm/testkit/vitest';
import { expect, it } from 'vitest';

const server = serverForSuite();

it('fills what a new estimate leaves out from the company, and prices each option', async () => {
  const { api } = await server.newCompany();
  await api.updateCompany({ body: { terms: 'Net 14', taxes: [{ name: 'GST', ratePercent: '5' }] } });
  expect(await addEstimate(api, { taxes: undefined })).toMatchObject({
    number: 1001,
    version: 1,
    status: 'draft',
    terms: 'Net 14',
    paymentSchedule: [{ value: '30' }, { value: '70' }],
    options: [{ totals: { subtotal: '1000.00', discount: '0.00', tax: '50.00', total: '1050.00' } }],
  });
});

it('refuses a stale or missing base version, unless the call is a replay', async () => {
  const { api } = await server.newCompany();
  const params = { id: newId() };
  const body = { ...threeOptions(), leadId: (await addLead(api)).id };
  const created = await api.putEstimate({ params, body });
  expect(await api.putEstimate({ params, body })).toEqual(created);

  const edit = { title: 'Tank swap', baseVersion: 1 };
  const edited = await api.putEstimate({ params, body: edit });
  expect(edited).toMatchObject({ version: 2, title: 'Tank swap', options: created.options });
  expect(await api.putEstimate({ params, body: edit })).toEqual(edited);
  for (const baseVersion of [1, undefined]) {
    await expect(api.putEstimate({ params, body: { title: 'Other', baseVersion } })).rejects.toMatchObject({
      status: 409,
      code: 'version_conflict',
    });
  }
});

it('insists on a recipient, and on shared lines that agree', async () => {
  const { api } = await server.newCompany();
  await expect(api.putEstimate({ params: { id: newId() }, body: {} })).rejects.toMatchObject({
    field: 'leadId',
  });
  const line = aLine();
  const sharing = (twin) => ({ options: [anOption({ lines: [line] }), anOption({ lines: [twin] })] });
  await addEstimate(api, sharing({ ...line, unit: null, qty: '1.00' }));
  await expect(addEstimate(api, sharing({ ...line, qty: '2' }))).rejects.toMatchObject({ field: 'options' });
});

it('shows sales their own estimates and those on their leads, with the photos', async () => {
  const owner = await server.newCompany();
  const sales = await owner.hire('sales');
  const key = await addPhoto(owner.api);
  const hidden = await addEstimate(owner.api);
  const onTheirLead = await addEstimate(owner.api, {
    leadId: (await addLead(sales.api)).id,
    photoKeys: [key],
  });
  expect((await sales.api.listEstimates()).items).toMatchObject([{ id: onTheirLead.id }]);
  expect(await sales.api.getMedia({ params: { key } })).toMatchObject({ key });
  const calls = [sales.api.getEstimate, sales.api.getEstimatePdf, sales.api.getEstimatePreviewUrl];
  for (const call of calls) await expect(call({ params: hidden })).rejects.toMatchObject({ status: 404 });
  await expect(addEstimate(sales.api, { leadId: hidden.leadId })).rejects.toMatchObject({ status: 404 });
});

it('lists by status and by search, valued at the recommended option', async () => {
  const { api } = await server.newCompany();
  const draft = await addEstimate(api, { leadId: (await addLead(api, { name: 'Ola 100% Berg' })).id });
  const { estimate } = await addSentEstimate(api);
  const found = async (query) => (await api.listEstimates({ query })).items;
  expect(await found({ status: 'sent' })).toMatchObject([{ id: estimate.id, total: '2869.71' }]);
  expect(estimate).toMatchObject((await found({}))[0]);
  for (const q of ['%', 'hallway', '1001']) expect(await found({ q })).toMatchObject([{ id: draft.id }]);
});

it('deletes a draft but nothing sent, and never gives its number again', async () => {
  const { api } = await server.newCompany();
  await api.deleteEstimate({ params: await addEstimate(api) });
  const { estimate } = await addSentEstimate(api);
  expect(estimate.number).toBe(1002);
  await expect(api.deleteEstimate({ params: estimate })).rejects.toMatchObject({ code: 'not_a_draft' });
});

it('keeps templates, and leaves long-closed estimates out of a first sync', async () => {
  const { api } = await server.newCompany();
  const draft = await addEstimate(api);
  await api.withdrawEstimate({ params: (await addSentEstimate(api)).estimate });
  const params = { id: newId() };
  await api.putTemplate({ params, body: { name: 'Patch', content: draft } });
  await api.putTemplate({ params, body: { name: 'Wall patch' } });
  server.clock.advance(370 * 86_400_000);
  expect((await api.sync()).changed).toMatchObject({
    estimates: [{ id: draft.id }],
    templates: [{ name: 'Wall patch', content: { title: draft.title } }],
  });
});
