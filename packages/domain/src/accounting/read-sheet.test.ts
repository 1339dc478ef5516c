import { expect, it } from 'vitest';
import { readSheet } from './read-sheet';

const sheet = (name, headings, ...rows) => ({
  sheet: name,
  separator: null,
  headings,
  rows: rows.map((cells, index) => ({ number: index + 2, cells })),
});

it('joins the parts of a name and an address, and leaves out rules, totals and footers', () => {
  const table = sheet(
    null,
    ['First Name', 'Last Name', 'Phone Numbers', 'Street Address', 'City', 'ZIP', 'Open Balance'],
    ['Dana', 'Whitfield', 'Phone: 312 555 0142 Mobile: 312 555 0199', '18 Alder St', 'Chicago', 60601, 5],
    ['Total Roofing', '', '', '', 'Boston'],
    ['-----'],
    ['TOTAL', '', '', '', '', '', 5],
    ['Wednesday, March 4, 2026 10:30 AM GMT-06:00'],
  );
  expect(readSheet('customers', [table])).toEqual({
    records: [
      { row: 2, name: 'Dana Whitfield', phone: '312 555 0142', address: '18 Alder St, Chicago, 60601' },
      { row: 3, name: 'Total Roofing' },
    ],
    notices: [expect.stringContaining('“Open Balance”'), expect.stringContaining('“TOTAL”, “Wednesday')],
    ambiguousDate: null,
  });
});

it.each([
  ['Invoice No.', 'INV-1001', { number: '1001' }],
  ['Invoice No.', '1,001', { number: '1001' }],
  ['Invoice No.', '2026-17', { number: '2026-17' }],
  ['Amount', 0.1 + 0.2, { total: '0.3' }],
  ['Amount', '1 234,50 $', { total: '1234.5' }],
  ['Amount', '€12', { error: 'Total “€12” is not in dollars.' }],
  ['Date', 46095, { error: expect.stringContaining('count of days') }],
  ['Transaction ID', '1.23457E+15', { error: expect.stringContaining('lost digits') }],
])('reads the %s %j', (heading, cell, expected) => {
  const table = sheet(null, ['Accounting ID', heading].slice(heading.endsWith('ID') ? 1 : 0).reverse(), [
    cell,
  ]);
  expect(readSheet('invoices', [table])).toMatchObject({ records: [expected] });
});

it('reads the sheet that fits, and says so', () => {
  const tables = [
    sheet('Help', ['Step'], ['Fill it in']),
    sheet('Costs', ['Date', 'Amount'], ['2026-03-04', 5]),
  ];
  expect(readSheet('expenses', tables)).toMatchObject({
    records: [{ date: '2026-03-04', amount: '5' }],
    notices: ['Only the sheet “Costs” is read.'],
  });
});
