// Who sees and changes what on one job: colleagues, the files, and the client.
import { addSentEstimate } from '@crm/testkit/estimates';
import { markers } from '@crm/testkit/world/markers';
import { prepareCall } from '@crm/testkit/world/samples';
import { describe, expect, it } from 'vitest';
import { open } from './testing/ask';
import { withValue } from './testing/fields';
import { leaksIn } from './testing/secrets';
import { staffRoles, worldsForSuite } from './testing/worlds';

const { server, worlds, attempt, attemptInVain } = worldsForSuite();

async function refuses(role, name, status, { holder = role, change = (call) => call } = {}) {
  const call = change({ ...(await prepareCall(worlds.own, name, holder)), token: worlds.own[role].token });
  await attemptInVain([{ label: `${role}, ${name}`, reader: role, call, statuses: [status] }]);
}

describe('colleagues on one job', () => {
  it.each([
    ['field', 'sales'],
    ['field', 'manager'],
    ['sales', 'field'],
    ['sales', 'owner'],
  ])('the %s role cannot reach the expenses or time of the %s role', async (role, holder) => {
    for (const name of ['getExpense', 'putExpense', 'deleteExpense', 'clockOut']) {
      await refuses(role, name, 404, { holder, change: (call) => ({ ...call, body: call.body && {} }) });
    }
  });

  it('a field worker cannot delete a photo that another took', () =>
    refuses('field', 'deletePhoto', 403, { holder: 'sales' }));

  it.each([
    ['manager', 'updateMember', () => ({ role: 'owner' })],
    ['manager', 'updateMember', () => ({ active: false })],
    ['manager', 'updateCompany', () => ({ currency: 'CAD' })],
    ['manager', 'updateCompany', () => ({ payLink: 'https://example.com/pay' })],
    ['manager', 'updateCompany', () => ({ paymentInstructions: 'Pay me' })],
    ['sales', 'putLead', () => ({ ownerMemberId: worlds.unassigned.sales.memberId })],
    ['sales', 'putTask', () => ({ assigneeId: worlds.unassigned.field.memberId })],
    ['sales', 'putPhoto', () => ({ clientVisible: true })],
    ['sales', 'putDocument', () => ({ clientVisible: true })],
    ['field', 'putTask', () => ({ text: 'Go home' })],
    ['field', 'putTask', () => ({ assigneeId: null })],
  ])('the %s role cannot use %s to set %s', (role, name, fields) =>
    refuses(role, name, 403, { change: (call) => ({ ...call, body: { ...call.body, ...fields() } }) }),
  );

  it.each(['putVisit', 'deleteVisit'])('sales cannot use %s on a visit of a job', (name) =>
    refuses('sales', name, 403, {
      change: (call) => ({
        ...call,
        params: { id: worlds.own.visit.id },
        body: call.body && { memberIds: [] },
      }),
    }),
  );
});

describe('files', () => {
  const files = [
    ['the logo', (world) => world.logoKey, ['sales', 'field'], 'company'],
    ['a pricebook photo', (world) => world.itemPhotoKey, ['sales'], 'company'],
    ['a photo on an estimate and a change order', (world) => world.estimatePhotoKey, ['sales']],
    ['a job photo', (world) => world.hiddenPhoto.key, ['sales', 'field']],
    ['a document', (world) => world.hiddenDocument.key, ['sales', 'field']],
    ['an invoice filed as a document', (world) => world.pricedDocument.key, ['sales']],
    ['the office’s receipt', (world) => world.work.owner.expense.receiptKey, []],
    ['a salesperson’s receipt', (world) => world.work.sales.expense.receiptKey, ['sales']],
    ['a field worker’s receipt', (world) => world.work.field.expense.receiptKey, ['field']],
  ];

  it.each(files)('%s opens only for those who see its record', async (_, keyIn, crew, scope) => {
    for (const role of staffRoles) {
      const { api } = worlds.own[role];
      const isOffice = role === 'owner' || role === 'manager';
      const isSeen = isOffice || crew.includes(role);
      const expected = { own: isSeen, unassigned: scope ? isSeen : isOffice, otherCompany: false };

      for (const [where, world] of Object.entries(worlds)) {
        const key = keyIn(world);
        const single = await api.getMedia({ params: { key } }).catch((refusal) => refusal);
        const { items } = await api.linkMedia({ body: { keys: [key] } });
        const status = single.url ? (await fetch(single.url)).status : single.status;
        expect
          .soft([status, items.length], `${role}, ${where}`)
          .toEqual(expected[where] ? [200, 1] : [404, 0]);
      }
    }
  });

  it('an upload that names the key of a hidden file is not shown that file', async () => {
    const call = await prepareCall(worlds.own, 'uploadMedia', 'field');
    const taken = withValue(call, ['query', 'key'], worlds.own.pricedDocument.key);
    await attempt({ label: 'a taken key', reader: 'field', call: taken, statuses: [409] });
  });

  it('a signed link opens its own file alone', async () => {
    const { owner, draft, invoice, logoKey } = worlds.own;
    const links = await Promise.all([
      owner.api.getMedia({ params: { key: logoKey } }),
      owner.api.getEstimatePdfUrl({ params: draft }),
      owner.api.getEstimatePreviewUrl({ params: draft }),
      owner.api.getInvoicePdfUrl({ params: invoice }),
      owner.api.getCompanyExportUrl(),
    ]);
    const parts = links.map(({ url }) => /^(.*\/)([^/]+)$/.exec(url).slice(1));
    for (const [route, ownGrant] of parts) {
      for (const [, grant] of [...parts, [route, owner.token]]) {
        expect.soft((await open(route + grant)).status, route).toBe(grant === ownGrant ? 200 : 404);
      }
    }
  });
});

describe('the client', () => {
  const pagesOf = (token) => [`/p/${token}`, `/api/portal/${token}`, `/api/portal/${token}/pdf`];
  const read = async (paths) => {
    const answers = await Promise.all(paths.map((path) => open(server.url + path)));
    expect(answers.map(({ status }) => status)).toEqual(paths.map(() => 200));
    return answers.map(({ text }) => text);
  };

  it('sees prices, and nothing private, in the portal’s pages, data and PDFs', async () => {
    const { job, invoice } = worlds.own;
    const offer = await read(pagesOf(worlds.own.sent.link.token));
    for (const text of offer) expect(text).toContain(markers.price);

    const signed = await read([...pagesOf(job.token), `/api/portal/${job.token}/invoices/${invoice.id}/pdf`]);
    const tabLinks = new Set(signed[0].match(/\?tab=\w+/g));
    expect(tabLinks.size).toBeGreaterThanOrEqual(6);
    const tabs = await read([...tabLinks].map((link) => `/p/${job.token}${link}`));
    expect(tabs.join()).toContain(markers.price);
    expect(leaksIn([offer, signed, tabs].join(), 'client', worlds)).toEqual([]);
  });

  it('is not shown a line’s price when the estimate shows only its total', async () => {
    const { sales, offer } = worlds.own;
    const content = offer();
    content.options[0].lines.push({ ...content.options[0].addOns.pop(), unitPrice: '20.00' });
    const { link } = await addSentEstimate(sales.api, { ...content, priceDisplay: 'total' });
    for (const text of await read(pagesOf(link.token))) expect(text).not.toContain(markers.price);
  });

  it('cannot open a hidden photo or document, or answer a draft change order', async () => {
    const { hiddenPhoto, hiddenDocument, draftChange } = worlds.own;
    const hidden = {
      getPortalPhoto: hiddenPhoto,
      getPortalDocument: hiddenDocument,
      decideChangeOrder: draftChange,
    };
    for (const [name, { id }] of Object.entries(hidden)) {
      const call = withValue(await prepareCall(worlds.own, name), ['params', 'id'], id);
      await attemptInVain([{ label: name, reader: 'client', call, statuses: [404, 409] }]);
    }
  });

  it('gets nothing private in an email or a text', async () => {
    await server.deliver();
    const { emails, texts } = server.mailbox;
    const sent = JSON.stringify([...emails.filter(({ to }) => to.startsWith(markers.clientEmail)), ...texts]);
    const { price, payment, clientEmail, paymentNote, ...hidden } = markers;
    expect(sent).toContain(payment);
    expect(Object.values(hidden).filter((marker) => sent.includes(marker))).toEqual([]);
  });
});
