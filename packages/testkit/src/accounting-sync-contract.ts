// What the server relies on from any AccountingSync. Run it from a Vitest file, against a sandbox company.
import { checkPulled } from '@crm/domain/accounting/check-pulled';
import { trackedColumns } from '@crm/domain/accounting/columns';
import type { Field } from '@crm/domain/accounting/columns';
import { agreeOn } from '@crm/domain/accounting/merge';
import { entities } from '@crm/domain/accounting/records';
import type { Entity } from '@crm/domain/accounting/records';
import type { AccountingSync, PushedRecord } from '@crm/server/ports/accounting-sync';
import { describe, expect, it } from 'vitest';
import { newId } from './builders';

/** Fields that a pull must bring back. Any other that it brings must be right too. */
const required: Record<Entity, Field[]> = {
  customers: ['name', 'email'],
  jobs: ['title'],
  invoices: ['number', 'total'],
  expenses: ['date', 'amount', 'vendor'],
};

const edits = {
  customers: { email: 'new@example.com' },
  jobs: { title: 'Hallway and stairs' },
  invoices: { dueDate: '2026-04-30' },
  expenses: { amount: '0.10' },
};

function sampleRecords(): Record<Entity, PushedRecord> {
  const [jobId, mark] = [newId(), Math.floor(Math.random() * 1e8)];
  const [customer, job] = [`=Łucja "Nguyễn", ${mark}`, `¾″ pipe <b>& ${mark}`];
  const shared = { customer, currency: 'USD' };
  const amounts = { subtotal: '1250.00', tax: '0.00', total: '1250.00' };
  const unpaid = { credits: '0.00', paid: '0.00', refunded: '0.00', balance: '1250.00', status: 'Sent' };
  const dates = { date: '2026-03-04', dueDate: '2026-03-18' };
  const lines = [{ name: 'Deposit', changeOrderId: null, taxes: [], ...amounts }];
  const details = { customerAccountingId: null, lines, taxes: [], payments: [] };
  const cost = { date: '2026-03-04', amount: '1234.50', vendor: 'O’Brien & Sons', category: 'materials' };
  return {
    customers: { id: newId(), name: customer, email: 'lucja@example.com', phone: '+1 312 555 0142' },
    jobs: { id: jobId, ...shared, title: job, status: 'Scheduled', contractValue: '2500.00' },
    invoices: { id: newId(), ...shared, job, number: String(mark), ...dates, ...amounts, ...unpaid, details },
    expenses: { id: newId(), ...shared, job, jobId, ...cost },
  };
}

export function accountingSyncContract(
  name: string,
  open: () => AccountingSync | Promise<AccountingSync>,
  companyId = newId(),
): void {
  /** Pushes one record of this kind, after those that it refers to. */
  async function prepare(entity: Entity) {
    const [adapter, samples] = [await open(), sampleRecords()];
    const ids: Partial<Record<Entity, string | null>> = {};
    async function send(kind: Entity, changes = {}) {
      const parents = { customerAccountingId: ids.customers ?? null, jobAccountingId: ids.jobs };
      const record = { ...samples[kind], details: { ...samples[kind].details, ...parents }, ...changes };
      const receipts = await adapter.push(kind, { companyId, records: [record] });
      ids[kind] ??= receipts[0]?.accountingId;
      return receipts;
    }
    for (const earlier of entities.slice(0, entities.indexOf(entity))) await send(earlier);
    const receipts = await send(entity);
    const record = samples[entity];
    const pullAll = async () => (await adapter.pull(entity, { companyId })).records;
    const pullIt = async () =>
      (await pullAll())
        .map((pulled) => checkPulled(entity, pulled))
        .filter(({ id, accountingId }) => id === record.id || (accountingId && accountingId === ids[entity]));
    return { record, receipts, send, pullAll, pullIt, accountingId: ids[entity] };
  }

  describe.each(entities)(`${name} as an AccountingSync, for %s`, (entity) => {
    it('gives a receipt for what it takes, and brings it back intact under an id', async () => {
      const { record, receipts, pullIt } = await prepare(entity);
      expect(receipts.map(({ id, error }) => ({ id, error }))).toEqual([{ id: record.id }]);

      const [pulled = {}, ...others] = await pullIt();
      expect({ error: pulled.error, others }).toEqual({ others: [] });
      const wrong = trackedColumns(entity)
        .filter(
          ({ field }) => field !== 'accountingId' && (pulled[field] || required[entity].includes(field)),
        )
        .filter((column) => !agreeOn(column, pulled, record));
      expect(wrong.map(({ field }) => [field, pulled[field]])).toEqual([]);
    });

    it('adds nothing when a record comes again, also when its first receipt was lost', async () => {
      const { receipts, send, pullAll } = await prepare(entity);
      const before = await pullAll();
      expect(await send(entity)).toEqual(receipts);
      expect(await pullAll()).toHaveLength(before.length);
    });

    it('updates a record that comes with changes', async () => {
      const { send, pullIt, accountingId } = await prepare(entity);
      await send(entity, { ...edits[entity], accountingId });
      expect(await pullIt()).toMatchObject([edits[entity]]);
    });

    it('takes an empty push', async () => {
      expect(await (await open()).push(entity, { companyId, records: [] })).toEqual([]);
    });
  });
}
