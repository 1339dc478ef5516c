import { entities } from '@crm/domain/accounting/records';
import { connectAccounting, downloadCsv, uploadCsv } from '@crm/testkit/accounting';
import { addLead, aLine, anOption, newId } from '@crm/testkit/builders';
import { addSignedJob, connectCards } from '@crm/testkit/jobs';
import { serverForSuite } from '@crm/testkit/vitest';
import Papa from 'papaparse';
import { expect, it } from 'vitest';

const server = serverForSuite();

async function connected() {
  const owner = await server.newCompany();
  const { api } = owner;
  await connectAccounting(api);
  return {
    ...owner,
    clients: async () => (await api.listClients({ query: { limit: 500 } })).items,
    expenses: async () => (await api.listExpenses({ query: { limit: 500 } })).items,
    log: async (query = {}) => (await api.listSyncLog({ query })).items,
  };
}

const rowsOf = (csv: string) =>
  Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
const edited = (csv: string, changes: Record<string, string>) =>
  Papa.unparse(rowsOf(csv).map((row) => ({ ...row, ...changes })));
const NOTHING_NEW = { created: 0, updated: 0, problems: [] };

it('is the owner’s alone, and works only while connected', async () => {
  const { api, hire } = await server.newCompany();
  await expect(downloadCsv(api, 'customers')).rejects.toMatchObject({ code: 'not_connected' });
  await expect(uploadCsv(api, 'customers', 'Name\nDana')).rejects.toMatchObject({ code: 'not_connected' });
  expect(await connectAccounting(api)).toMatchObject({ accountingConnected: true });
  await expect(downloadCsv((await hire('manager')).api, 'customers')).rejects.toMatchObject({ status: 403 });
  await expect(api.pushToAccounting({ body: { entity: 'jobs' } })).rejects.toMatchObject({
    code: 'no_package',
  });
});

it('changes nothing when a file that it wrote comes back', async () => {
  const { api, log } = await connected();
  const lead = await addLead(api, {
    name: '=Łucja  "N", Jr',
    phone: '+1 312 555 0142',
    address: '1 Elm\r\nApt 2',
  });
  const job = await addSignedJob(api, { leadId: lead.id, title: '-5° Total' });
  await job.approveChange('-600');
  const body = { jobId: job.id, amount: '1250', date: '2026-03-04', vendor: '@home; depot' };
  await api.putExpense({ params: { id: newId() }, body });
  const everything = async () =>
    (await Promise.all([api.listClients(), api.listJobs(), api.listInvoices(), api.listExpenses()])).map(
      ({ items }) => items,
    );
  const before = await everything();

  for (const entity of entities) {
    const file = await downloadCsv(api, entity);
    expect(file).not.toMatch(/(^|,)"?(=|@|\+|-5°)/m);
    expect(await uploadCsv(api, entity, file)).toMatchObject({ ...NOTHING_NEW, unchanged: 1, notices: [] });
    expect(rowsOf(await downloadCsv(api, entity, 'changed'))).toEqual([]);
    expect((await log({ entity })).map(({ direction, message }) => `${direction}: ${message}`)).toEqual([
      'push: Nothing to send.',
      'pull: 1 unchanged.',
      'push: 1 sent.',
      'push: Sent.',
    ]);
  }
  expect(await everything()).toEqual(before);
});

it('takes accounting’s edits, and keeps newer ones of ours from a stale file', async () => {
  const { api, clients, log } = await connected();
  const params = { id: newId() };
  await api.putClient({
    params,
    body: { name: 'Dana', phone: '312 555 0100', addresses: ['1 Elm', '2 Oak'] },
  });
  const first = await downloadCsv(api, 'customers');
  await api.putClient({ params, body: { phone: '312 555 0101' } });

  const result = await uploadCsv(
    api,
    'customers',
    edited(first, { Email: 'Dana@Example.com', Address: '3 Ash' }),
  );
  expect(result).toMatchObject({ updated: 1, problems: [{ row: 2, subject: 'Dana', refused: false }] });
  expect(result.problems[0]?.message).toContain(
    'Phone is “312 555 0101” here and “312 555 0100” in accounting',
  );
  const merged = { phone: '312 555 0101', email: 'dana@example.com', addresses: ['3 Ash', '2 Oak'] };
  expect(await clients()).toMatchObject([merged]);
  expect(await log({ result: 'ok' })).toContainEqual(
    expect.objectContaining({
      localId: params.id,
      message: expect.stringContaining('from “1 Elm” to “3 Ash”'),
    }),
  );

  // Both sides changed the phone. Nor does that file, or the first, win after a newer download.
  const rival = edited(first, { Phone: '312 555 0199' });
  expect((await uploadCsv(api, 'customers', rival)).problems[0]?.message).toContain('not been sent');
  const latest = await downloadCsv(api, 'customers', 'changed');
  for (const stale of [first, rival])
    expect(await uploadCsv(api, 'customers', stale)).toMatchObject({ updated: 0 });
  expect(await clients()).toMatchObject([merged]);

  await uploadCsv(api, 'customers', edited(latest, { Phone: '312 555 0102', Email: '' }));
  expect(await clients()).toMatchObject([{ ...merged, phone: '312 555 0102' }]);
});

it.each([
  ['only the package’s ids', 'Customer ID,Customer\n7,Pat Lee\n8,Pat Lee\n9,Wen Li'],
  ['no ids', 'Customer,Email\nPat Lee,a@example.com\nPat Lee,b@example.com\nWen Li,'],
])('adds customers with %s once, whatever happens to them here', async (_, file) => {
  const { api, clients } = await connected();
  const results = await Promise.all([1, 2].map(() => uploadCsv(api, 'customers', file)));
  expect(results.map(({ created }) => created).sort()).toEqual([0, 3]);
  expect(rowsOf(await downloadCsv(api, 'customers', 'changed'))).toEqual([]);

  const [pat, , wen] = await clients();
  await api.putClient({ params: pat, body: { name: 'Patricia Lee' } });
  await api.deleteClient({ params: wen });
  await connectAccounting(api, false);
  await connectAccounting(api);
  const again = await uploadCsv(api, 'customers', file);
  expect(again).toMatchObject({ created: 0, updated: 0, unchanged: 2 });
  expect(again.problems.at(-1)).toMatchObject({ row: 4, message: expect.stringContaining('deleted here') });
  expect((await clients()).map(({ name }) => name).sort()).toEqual(['Pat Lee', 'Patricia Lee']);
});

it('adds equal expenses with no id once each, and recognises one that staff logged', async () => {
  const { api, expenses, log } = await connected();
  const job = await addSignedJob(api);
  const logged = { jobId: job.id, amount: '80', date: '2026-03-14', vendor: 'Home Depot' };
  const params = await api.putExpense({ params: { id: newId() }, body: logged });
  const file = [
    'Date,Payee,Account,Total,Customer/Project',
    '3/14/2026,HOME DEPOT #12,,80.00,Dana Whitfield:Hallway repair',
    '3/14/2026,Shell,Fuel,80.00,Hallway repair',
    '3/4/2026,Acme,Job Materials,"$1,020.00",Dana Whitfield',
    '3/4/2026,Acme,Job Materials,"$1,020.00",Dana Whitfield',
    'TOTAL,,,"$2,200.00",',
  ].join('\n');

  expect(await uploadCsv(api, 'expenses', file)).toMatchObject({ created: 3, unchanged: 1 });
  const acme = {
    vendor: 'Acme',
    date: '2026-03-04',
    amount: '1020.00',
    category: 'materials',
    jobId: job.id,
  };
  expect((await expenses()).slice(2)).toMatchObject([acme, acme]);

  await api.putExpense({ params: (await expenses())[3], body: { amount: '1025' } });
  await api.deleteExpense({ params });
  expect(await uploadCsv(api, 'expenses', file)).toMatchObject({ created: 0, updated: 0 });
  expect((await expenses()).map(({ amount }) => amount).sort()).toEqual(['1020.00', '1025.00', '80.00']);

  for (let push = 0; push < 2; push++) await downloadCsv(api, 'expenses');
  const told = (await log()).filter(({ message }) => message.includes('Remove it from accounting'));
  expect(told).toMatchObject([{ localId: params.id, result: 'error' }]);
});

it('reports bad rows by their number, and takes the others', async () => {
  const { api, expenses, log } = await connected();
  await addSignedJob(api);
  const file = [
    'Costs for March',
    '',
    'Date;Job;Amount;Currency',
    '2026-03-01;Hallway repair;12',
    '03/04/2026;Hallway repair;13',
    '2026-03-01;Hallway repair;1,250',
    '2026-03-01;Roof;14',
    '2026-02-30;Hallway repair;15',
    '2026-03-01;Hallway repair;-16',
    '2026-03-01;Hallway repair;17;CAD',
    '2026-03-01;;18',
    '2026-03-01;Hallway repair;19;USD;extra',
  ].join('\r\n');

  const result = await uploadCsv(api, 'expenses', file);
  expect(result).toMatchObject({
    created: 1,
    ambiguousDate: { text: '03/04/2026', day_first: '2026-04-03' },
  });
  expect(result.problems.map(({ row, message }) => `${row}: ${message}`)).toEqual([
    '5: Date “03/04/2026” could be Mar 4, 2026 or Apr 3, 2026. Choose which, or write it as YYYY-MM-DD.',
    '6: Amount “1,250” could have a decimal mark or a thousands separator. Write it with two decimals, like 1250.00.',
    '7: No job here fits “Roof”.',
    '8: Date “2026-02-30” is not a date. Write it as YYYY-MM-DD.',
    '9: Enter an amount above 0.',
    '10: This expense is in CAD, and the company’s currency is USD.',
    '11: A new expense needs a Job.',
    '12: “extra” stands past the last heading. Put quotes around text that holds “;”.',
  ]);
  expect((await log({ result: 'error' })).map(({ row }) => row)).toEqual([null, 12, 11, 10, 9, 8, 7, 6, 5]);

  expect(await uploadCsv(api, 'expenses', file, 'day_first')).toMatchObject({
    created: 1,
    ambiguousDate: null,
  });
  expect((await expenses()).map(({ date }) => date)).toEqual(['2026-04-03', '2026-03-01']);
});

it('logs a bad value whose quotation is cut inside an emoji', async () => {
  const { api, log } = await connected();
  await uploadCsv(api, 'customers', `\uFEFFName,Email\nPat,x${'🔧'.repeat(30)}`);
  expect((await log())[1]?.message).toContain(`“x${'🔧'.repeat(19)}…” cannot be used`);
});

it('links what comes back from a package with its own ids in place of ours', async () => {
  const { api } = await connected();
  const job = await addSignedJob(api);
  await api.putExpense({ params: { id: newId() }, body: { jobId: job.id, amount: '9' } });
  for (const entity of entities) {
    const file = edited(await downloadCsv(api, entity), { 'CRM ID': '', 'Accounting ID': '7' });
    for (const updated of [1, 0])
      expect(await uploadCsv(api, entity, file)).toMatchObject({ ...NOTHING_NEW, updated });
    expect(rowsOf(await downloadCsv(api, entity))).toMatchObject([{ 'Accounting ID': '7' }]);
  }
});

it('refuses and logs a file of another kind', async () => {
  const { api, log } = await connected();
  await addSignedJob(api);
  await expect(uploadCsv(api, 'expenses', await downloadCsv(api, 'invoices'))).rejects.toThrow(
    'those of invoices',
  );
  await expect(uploadCsv(api, 'jobs', 'a,b\n1,2')).rejects.toThrow('needs headings');
  expect(await log({ result: 'error' })).toMatchObject([{ entity: 'jobs' }, { entity: 'expenses' }]);
});

it('renames a job, but never starts, closes or reprices one', async () => {
  const { api } = await connected();
  const job = await addSignedJob(api);
  const changes = {
    Job: 'Stairs',
    Status: 'Completed',
    'Contract value before tax': '5',
    'Accounting ID': 'P-1',
  };
  const file = `${edited(await downloadCsv(api, 'jobs'), changes)}\r\n,,New roof,Dana Whitfield`;
  expect(await uploadCsv(api, 'jobs', file)).toMatchObject({
    updated: 1,
    problems: [
      { row: 2, refused: false },
      { row: 3, refused: true },
    ],
  });
  const expected = { title: 'Stairs', status: 'scheduled', contractValue: '1000.00', accountingId: 'P-1' };
  expect(await job.read()).toMatchObject(expected);
  expect(await uploadCsv(api, 'expenses', 'Project ID,Date,Amount\nP-1,2026-03-04,9')).toMatchObject({
    created: 1,
  });
});

it('links an invoice and logs its differences, and changes neither it nor its payments', async () => {
  const { api, log } = await connected();
  const job = await addSignedJob(api);
  await job.record(await job.invoice(), '100');
  const before = await job.invoice();
  const file =
    'Transaction ID,Invoice No.,Customer,Amount,Open Balance\nT9,1001,Dana Whitfield,450,0\nT10,7,Wen Li,5,5';

  for (const updated of [1, 0]) {
    expect(await uploadCsv(api, 'invoices', file)).toMatchObject({ created: 0, updated });
    expect(await job.invoices()).toEqual([{ ...before, accountingId: 'T9', updatedAt: expect.any(String) }]);
  }
  expect((await log({ result: 'error' })).slice(1, 3)).toMatchObject([
    { row: 3, localId: null, message: expect.stringContaining('not issued here') },
    {
      localId: before.id,
      message: expect.stringMatching(/Total is “500.00” here and “450.00”.*Balance is “400.00”/),
    },
  ]);
});

it('writes each tax, and leaves Test mode’s payments out', async () => {
  const { api } = await connected();
  await connectCards(api);
  const job = await addSignedJob(api, {
    taxes: [
      { name: 'GST', ratePercent: '5' },
      { name: 'QST', ratePercent: '9.975' },
    ],
    options: [anOption({ lines: [aLine({ unitPrice: '2000' })] })],
  });
  const invoice = await job.invoice();
  await job.record(invoice, '149.75');
  const before = await downloadCsv(api, 'invoices');
  await job.payByCard(invoice, { amount: '1000' });

  expect(await job.invoice()).toMatchObject({ status: 'paid' });
  expect(rowsOf(await downloadCsv(api, 'invoices', 'changed'))).toEqual([]);
  expect(rowsOf(await downloadCsv(api, 'invoices'))).toMatchObject([
    { Total: '1149.75', 'Tax: GST': '50.00', 'Tax: QST': '99.75', Paid: '149.75', Balance: '1000.00' },
  ]);
  expect(await uploadCsv(api, 'invoices', before)).toMatchObject(NOTHING_NEW);
});

it('adds a long file once when it arrives twice at once, and to one company only', async () => {
  const [{ api, expenses }, other] = [await connected(), await connected()];
  await addSignedJob(api);
  const file = `Date,Job,Amount\n${Array.from({ length: 450 }, (_, n) => `2026-03-04,Hallway repair,${1 + (n % 7)}`).join('\n')}`;
  await Promise.all([1, 2].map(() => uploadCsv(api, 'expenses', file)));
  expect(await expenses()).toHaveLength(450);

  const foreign = await uploadCsv(other.api, 'customers', await downloadCsv(api, 'customers'));
  expect(foreign.problems).toMatchObject([{ refused: true, message: expect.stringContaining('CRM ID') }]);
  expect(await other.clients()).toEqual([]);
});
