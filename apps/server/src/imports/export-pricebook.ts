import type { KnownItem } from '@crm/domain/imports/plan';
import { exportMimeTypes } from '@crm/domain/imports/records';
import type { ExportFormat } from '@crm/domain/imports/records';
import type { FileOutput, Stages } from '../area';
import type { StaffContext } from '../context';
import { runInWorker } from '../runtime/worker';
import { readItems } from './item-rows';

export async function exportPricebook(
  { read }: Stages<StaffContext>,
  format: ExportFormat,
): Promise<FileOutput> {
  const items: KnownItem[] = [];
  for await (const batch of readItems(read)) items.push(...batch);
  const bytes = await runInWorker<Uint8Array>('imports/write-price-list', { items, format });
  return {
    name: `pricebook.${format}`,
    mime: exportMimeTypes[format],
    bytes: Buffer.from(bytes),
    download: true,
  };
}
