// The built-in AccountingSync: a push writes a CSV file, and a pull reads one.
import { columnsOf } from '@crm/domain/accounting/columns';
import { taxHeading } from '@crm/domain/accounting/headings';
import type { DateOrder, Entity } from '@crm/domain/accounting/records';
import type { OutputCell } from '@crm/domain/imports/table';
import type { AccountingSync, Pulled, PushedRecord } from '../ports/accounting-sync';
import { runInWorker } from '../runtime/worker';
import { writeCsv } from '../spreadsheets/write-csv';
import type { AccountingFile } from './read-file';

const taxesOf = ({ details }: PushedRecord) => details?.taxes ?? [];

function rowsOf(entity: Entity, records: readonly PushedRecord[]): OutputCell[][] {
  const columns = columnsOf[entity];
  const taxNames = [...new Set(records.flatMap(taxesOf).map(({ name }) => name))];
  const amount = (decimal: string | null | undefined) => (decimal ? { decimal } : null);
  return [
    [...columns.map(({ heading }) => heading), ...taxNames.map(taxHeading)],
    ...records.map((record) => [
      ...columns.map(({ field, type }) =>
        type === 'amount' ? amount(record[field]) : (record[field] ?? null),
      ),
      ...taxNames.map((name) => amount(taxesOf(record).find((tax) => tax.name === name)?.amount)),
    ]),
  ];
}

/** The file that travels between us and the owner. */
interface FileTray {
  bytes: Buffer;
  dateOrder?: DateOrder;
}

export const csvAdapter = (tray: FileTray): AccountingSync => ({
  async push(entity, { records }) {
    tray.bytes = writeCsv(rowsOf(entity, records));
    return records.map(({ id }) => ({ id }));
  },
  pull: (entity) => runInWorker<Pulled>('accounting/read-file', { ...tray, entity } satisfies AccountingFile),
});
