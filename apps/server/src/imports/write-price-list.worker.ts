import { exportRows } from '@crm/domain/imports/export-rows';
import type { KnownItem } from '@crm/domain/imports/plan';
import type { ExportFormat } from '@crm/domain/imports/records';
import { byText, sortKey } from '@crm/domain/pricebook/words';
import { serveInWorker } from '../runtime/worker';
import { writeCsv } from '../spreadsheets/write-csv';
import { writeWorkbook } from '../spreadsheets/write-workbook';

await serveInWorker(({ items, format }: { items: KnownItem[]; format: ExportFormat }) => {
  const inOrder = items
    .map((item) => ({ item, key: sortKey(`${item.category ?? ''}\n${item.name}`) }))
    .sort((a, b) => byText(a.key, b.key))
    .map(({ item }) => item);
  return format === 'csv' ? writeCsv(exportRows(inOrder)) : writeWorkbook('Pricebook', exportRows(inOrder));
});
