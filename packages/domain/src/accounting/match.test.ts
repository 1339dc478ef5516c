import { expect, it } from 'vitest';
import { matchRecords } from './match';

const known = (id, ours, held = []) => ({ id, ours, agreed: {}, held });
const outcomes = (entity, pulled, records) =>
  matchRecords(
    entity,
    pulled.map((record, index) => ({ row: index + 2, ...record })),
    records,
  ).map((match) => match.refusal ?? match.known?.id ?? 'new');

it('gives a customer to the row that fits best, whatever their order', () => {
  const pat = known('pat', { name: 'Pat Lée', email: 'b@example.com' });
  const rows = ['a', 'b'].map((user) => ({ name: 'PAT LEE', email: `${user}@example.com` }));
  expect(outcomes('customers', rows, [pat])).toEqual(['new', 'pat']);
});

it('does not guess between namesakes, or take one that accounting knows by another id', () => {
  const twins = [known('a', { name: 'Pat', accountingId: '1' }), known('b', { name: 'Pat' })];
  expect(outcomes('customers', [{ name: 'Pat' }], twins)).toEqual([
    expect.stringContaining('Several customers'),
  ]);
  expect(outcomes('customers', [{ name: 'Pat', accountingId: '2' }], twins)).toEqual(['b']);
});

it('adds a repeated customer once', () => {
  const rows = [{ name: 'Pat', phone: '312 555 0100' }, { name: 'pat' }];
  expect(outcomes('customers', rows, [])).toEqual(['new', 'Row 2 is about the same customer.']);
});

it('takes neither of two rows that share an id and disagree', () => {
  const rows = ['Copied', 'Pat'].map((name) => ({ id: 'a', name }));
  expect(outcomes('customers', rows, [known('a', { name: 'Pat' })])).toEqual([
    'Row 3 has the same ID. Give each customer one row.',
    'Row 2 has the same ID. Give each customer one row.',
  ]);
});

it('refuses an Accounting ID that is, or was, another’s', () => {
  const records = [
    known('a', { name: 'A', accountingId: '2' }, [{ accountingId: '1' }]),
    known('b', { name: 'B' }),
  ];
  for (const accountingId of ['1', '2']) {
    expect(outcomes('customers', [{ id: 'b', accountingId }], records)[0]).toContain('belongs to another');
    expect(outcomes('customers', [{ accountingId }], records)).toEqual(['a']);
  }
});

it('does not mistake accounting’s own invoice for ours of the same number', () => {
  const ours = known('a', { number: '1001', customer: 'Dana', total: '500.00' });
  expect(outcomes('invoices', [{ number: '1001', customer: 'Wen', total: '70.00' }], [ours])).toEqual([
    'new',
  ]);
});
