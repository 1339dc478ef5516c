import { addLead, addPhoto, aLine, anOption, newId } from '@crm/testkit/builders';
import { addSentEstimate, aSignature, pdfPages, threeOptions } from '@crm/testkit/estimates';
import { serverForSuite } from '@crm/testkit/vitest';
import { expect, it } from 'vitest';

const server = serverForSuite();

/** The page, its data and the PDF. */
async function allShown({ portalUrl, link }) {
  const page = await (await fetch(`${portalUrl}?tab=contract`)).text();
  const data = JSON.stringify(await server.visitor.getPortal({ params: link }));
  return [page, data, (await pdfPages(await server.visitor.getPortalPdf({ params: link }))).join(' ')];
}

it.each([
  ['lines', ['1,689.00', '500.00', '575.00'], []],
  ['sections', ['575.00'], ['1689.00', '1,689.00', '125.00', '500.00']],
  ['total', ['2,285.16'], ['1689.00', '1,689.00', '125.00', '500.00', '575.00']],
])('with prices by %s, shows no cost, measure or hidden price', async (priceDisplay, shown, hidden) => {
  const { api } = await server.newCompany();
  const input = threeOptions();
  for (const line of input.options[0].lines.slice(3)) line.section = 'Labor';
  const measures = [{ id: newId(), name: 'Secret wall', formula: '8*52', value: '416' }];
  const sent = await addSentEstimate(api, { ...input, priceDisplay, measures });
  const unsigned = await allShown(sent);
  await server.visitor.signEstimate({ params: sent.link, body: aSignature(sent.estimate) });

  for (const text of [...unsigned, ...(await allShown(sent))]) {
    // Glyph outlines are full of numbers.
    const words = text.replace(/"M[^"]+"/g, '');
    for (const secret of ['62.17', '118.19', 'unitCost', 'Secret wall', ...hidden])
      expect(words).not.toContain(secret);
  }
  for (const amount of shown) expect(unsigned[0]).toContain(amount);
});

it('leaves no trace of tiers when there is one option', async () => {
  const { api } = await server.newCompany();
  const { options, ...input } = threeOptions();
  for (const text of await allShown(await addSentEstimate(api, { ...input, options: [options[1]] }))) {
    expect(text).not.toMatch(/Better|Recommended|Choose your|Compare|setId/);
  }
});

it('keeps markup typed into any field as text, in the page, the emails and the PDF', async () => {
  const typed = '</script><img src=x onerror=f()>';
  const { api } = await server.newCompany({ name: typed });
  await api.updateCompany({ body: { address: typed, licenceNumber: typed, taxNumber: typed } });
  const key = await addPhoto(api);
  const line = () => aLine({ name: typed, description: typed, unit: typed, section: typed, icon: typed });
  const option = () => anOption({ label: typed, description: typed, lines: [line()], addOns: [line()] });
  const sent = await addSentEstimate(api, {
    leadId: (await addLead(api, { name: typed, address: typed })).id,
    title: typed,
    terms: typed,
    taxes: [{ name: typed, ratePercent: '5' }],
    options: [option(), option()],
    paymentSchedule: [{ id: newId(), name: typed, type: 'remainder', trigger: 'on_sign' }],
    photoKeys: [key],
    photoNotes: [{ key, caption: typed, marks: [{ kind: 'text', at: { x: 0, y: 0 }, text: typed }] }],
  });
  await api.sendEstimate({ params: sent.estimate, body: { channels: ['email'], message: typed } });
  const [offer, , pdf] = await allShown(sent);
  await server.visitor.signEstimate({
    params: sent.link,
    body: { ...aSignature(sent.estimate, 0, [0]), name: typed },
  });
  const [contract] = await allShown(sent);
  await server.deliver();

  const emails = server.mailbox.emails.filter(({ text }) => text.includes(typed)).map(({ html }) => html);
  expect(emails.length).toBeGreaterThanOrEqual(3);
  for (const html of [offer, contract, ...emails]) {
    expect(html).toContain('&lt;img src=x');
    expect(html).not.toContain('<img src=x');
  }
  expect(pdf).toContain(typed);
});

it('explains a wrong link', async () => {
  const response = await fetch(`${server.url}/p/nothing-here`);
  expect(response.status).toBe(404);
  expect(await response.text()).toContain('Ask the sender for a new one');
});
