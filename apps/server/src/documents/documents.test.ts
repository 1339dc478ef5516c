import { aPicture } from '@crm/testkit/builders';
import { addSignedJob } from '@crm/testkit/jobs';
import { addDocument, aPdf, uploadDocument } from '@crm/testkit/site';
import { serverForSuite } from '@crm/testkit/vitest';
import { expect, it } from 'vitest';

const server = serverForSuite();

async function staffedJob() {
  const owner = await server.newCompany();
  const [sales, worker] = [await owner.hire('sales'), await owner.hire('field')];
  const job = await addSignedJob(owner.api);
  await job.update({ assignedMemberIds: [sales.memberId, worker.memberId] });
  return { api: owner.api, sales: sales.api, worker: worker.api, job };
}

it('takes its type from the bytes, starts hidden, and can be renamed and deleted', async () => {
  const { api } = await server.newCompany();
  const job = await addSignedJob(api);
  const params = await addDocument(api, job.id);
  await addDocument(api, job.id, { name: 'plan.pdf', key: await uploadDocument(api, await aPicture()) });
  await expect(api.putDocument({ params, body: { name: ' ' } })).rejects.toMatchObject({ field: 'name' });
  await expect(addDocument(api, job.id, { name: undefined })).rejects.toMatchObject({
    message: 'Enter a name',
  });

  expect(await api.putDocument({ params, body: { name: 'Permit 114' } })).toMatchObject({
    name: 'Permit 114',
    mime: 'application/pdf',
    clientVisible: false,
  });
  await api.deleteDocument({ params });
  expect((await api.listDocuments()).items).toMatchObject([{ name: 'plan.pdf', mime: 'image/jpeg' }]);
});

it('lets the crew read and sales edit, while only the office shows one to the client', async () => {
  const { api, sales, worker, job } = await staffedJob();
  const params = await addDocument(sales, job.id);
  const { url } = await worker.getMedia({ params });
  expect(Buffer.from(await (await fetch(url)).arrayBuffer())).toEqual(aPdf());
  for (const call of [
    () => addDocument(worker, job.id),
    () => worker.putDocument({ params, body: { name: 'Mine' } }),
    () => worker.deleteDocument({ params }),
    () => sales.putDocument({ params, body: { clientVisible: true } }),
  ]) {
    await expect(call()).rejects.toMatchObject({ status: 403 });
  }
  expect(await api.putDocument({ params, body: { clientVisible: true } })).toMatchObject({
    clientVisible: true,
  });

  await job.update({ assignedMemberIds: [] });
  for (const outsider of [sales, worker])
    await expect(outsider.getMedia({ params })).rejects.toMatchObject({ status: 404 });
});

it('keeps our own contract and invoice from a field worker when they are uploaded as documents', async () => {
  const { api, sales, worker, job } = await staffedJob();
  const permit = await addDocument(api, job.id);
  const pdfs = [
    await server.visitor.getPortalPdf({ params: job }),
    await api.getInvoicePdf({ params: await job.invoice() }),
  ];
  for (const pdf of pdfs) {
    const key = await uploadDocument(api, new Uint8Array(pdf));
    const params = await addDocument(api, job.id, { key, clientVisible: true });
    expect(await sales.getDocument({ params })).toMatchObject({ priced: true });
    await expect(worker.getDocument({ params })).rejects.toMatchObject({ status: 404 });
    await expect(worker.getMedia({ params })).rejects.toMatchObject({ status: 404 });
  }
  expect((await worker.listDocuments()).items).toEqual([permit]);
  expect((await worker.sync()).changed.documents).toEqual([permit]);
});

it('is in the portal only while visible, with its name as plain text', async () => {
  const { api } = await server.newCompany();
  const job = await addSignedJob(api);
  const hidden = await addDocument(api, job.id, { name: 'Supplier quote' });
  const shown = await addDocument(api, job.id, { name: '<b>"Warranty"</b>.pdf', clientVisible: true });
  const page = async () => (await fetch(`${job.portalUrl}?tab=documents`)).text();
  const data = await server.visitor.getPortal({ params: job });
  const [{ url }] = data.job.documents;

  expect(await page()).toContain('&lt;b>&quot;Warranty&quot;&lt;/b>.pdf');
  for (const secret of [hidden.id, hidden.key, hidden.name])
    expect(JSON.stringify(data) + (await page())).not.toContain(secret);
  const response = await fetch(server.url + url);
  expect(Buffer.from(await response.arrayBuffer())).toEqual(aPdf());
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-disposition': 'inline; filename="bWarrantyb.pdf"',
    'content-security-policy': expect.stringContaining("default-src 'none'"),
  });

  await api.putDocument({ params: shown, body: { clientVisible: false } });
  expect((await fetch(server.url + url)).status).toBe(404);
  expect(await page()).not.toContain('Warranty');
});

it.each([
  ['Permis d’été', 'inline; filename="Permis dété.pdf"'],
  ['保証書', `inline; filename="???.pdf"; filename*=UTF-8''${encodeURIComponent('保証書')}.pdf`],
])('keeps the letters of the name %s when the file is saved', async (name, disposition) => {
  const { api } = await server.newCompany();
  const job = await addSignedJob(api);
  await addDocument(api, job.id, { name, clientVisible: true });
  const [{ url }] = (await server.visitor.getPortal({ params: job })).job.documents;
  expect((await fetch(server.url + url)).headers.get('content-disposition')).toBe(disposition);
});
