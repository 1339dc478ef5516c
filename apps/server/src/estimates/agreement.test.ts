// Every place that shows an estimate's money gives the same cents.
import { formatMoney } from '@crm/domain/money';
import { aLine, anOption, newId } from '@crm/testkit/builders';
import { addSentEstimate, aSignature, pdfPages } from '@crm/testkit/estimates';
import { serverForSuite } from '@crm/testkit/vitest';
import { describe, expect, it } from 'vitest';
import cases from '../../../../packages/domain/src/fixtures/estimates.json';

const server = serverForSuite();
const withId = (thing) => ({ ...thing, id: newId() });

async function expectAgreement(api, input, { optionIndex = 0, addOnIndexes = [], total, invoices }) {
  const { estimate: params, link, portalUrl } = await addSentEstimate(api, input);
  const shown = async () => [
    await (await fetch(`${portalUrl}?tab=contract`)).text(),
    (await pdfPages(await api.getEstimatePdf({ params }))).join(),
  ];
  if (addOnIndexes.length === 0) {
    const { options } = await server.visitor.getPortal({ params: link });
    expect([params.options[optionIndex].totals.total, options[optionIndex].totals.total]).toEqual([
      total,
      total,
    ]);
  }
  await server.visitor.signEstimate({
    params: link,
    body: { ...aSignature(params, optionIndex, addOnIndexes), total },
  });
  for (const text of await shown()) {
    for (const bill of [{ total }, ...invoices]) expect(text).toContain(formatMoney(bill.total));
  }
  const [row] = (await api.listEstimates({ query: { q: String(params.number) } })).items;
  expect(row.total).toBe(total);
  await api.updateJob({ params: { id: row.jobId }, body: { status: 'completed' } });
  expect((await api.listInvoices({ query: { jobId: row.jobId } })).items).toMatchObject(invoices);
}

describe.each(cases)('$title', ({ title, currency, taxes, options, paymentSchedule, right }) => {
  it('agrees in the record, list, portal, PDF and invoices for every choice', async () => {
    const { api } = await server.newCompany({ currency });
    const input = {
      title,
      taxes,
      paymentSchedule: paymentSchedule.map(withId),
      options: options.map((option) =>
        withId({ ...option, lines: option.lines.map(withId), addOns: option.addOns.map(withId) }),
      ),
    };
    for (const { option, addOns, total, invoices } of right) {
      const optionIndex = options.findIndex(({ label }) => label === option);
      const addOnIndexes = addOns.map((name) =>
        options[optionIndex].addOns.findIndex((addOn) => addOn.name === name),
      );
      await expectAgreement(api, input, { optionIndex, addOnIndexes, total, invoices });
    }
  });
});

const tax = (name, ratePercent) => ({ name, ratePercent });
const lines = (count, qty, unitPrice) => Array.from({ length: count }, () => aLine({ qty, unitPrice }));
const half = (trigger) => withId({ name: 'Half', type: 'percent', value: '50', trigger });

it.each([
  {
    total: '160.97',
    lines: lines(1, '1', '140.00'),
    taxes: [tax('GST', '5'), tax('QST', '9.975')],
    tax: '20.97',
  },
  { total: '24.99', lines: lines(3, '0.333', '25.00'), taxes: [], tax: '0.00' },
  { total: '32.80', lines: lines(3, '1', '10.10'), taxes: [tax('Tax', '8.25')], tax: '2.50' },
  {
    total: '81.00',
    lines: lines(1, '3', '45.00'),
    taxes: [tax('Tax', '8')],
    tax: '6.00',
    discount: { type: 'fixed', value: '60.00' },
  },
])('rounds to $total everywhere', async ({ total, tax, taxes, ...option }) => {
  const { api } = await server.newCompany();
  const input = { taxes, options: [anOption(option)], paymentSchedule: [] };
  await expectAgreement(api, input, { total, invoices: [{ total, tax }] });
});

it('gives the odd cent of two halves to the first', async () => {
  const { api } = await server.newCompany();
  const input = {
    options: [anOption({ lines: lines(1, '1', '12870.59') })],
    paymentSchedule: [half('on_sign'), half('on_complete')],
  };
  await expectAgreement(api, input, {
    total: '12870.59',
    invoices: [{ total: '6435.30' }, { total: '6435.29' }],
  });
});
