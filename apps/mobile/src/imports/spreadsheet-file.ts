import { exportMimeTypes } from '@crm/domain/imports/records';
import { inMegabytes, limits } from '@crm/domain/limits';
import { fileForm } from '@/api/file-form';
import { pickFile } from '@/media/pick-file';
import type { PickedFile } from '@/media/pick-file';

/** Phones give a CSV file several types. An old .xls file may be picked too, to be told how to save it. */
const types = [
  ...Object.values(exportMimeTypes),
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
];

export const pickSpreadsheet = () => pickFile(types);

export function spreadsheetForm(file: PickedFile): FormData {
  if ((file.size ?? 0) > limits.uploadBytes) {
    throw new Error(`That file is too large. The limit is ${inMegabytes(limits.uploadBytes)}.`);
  }
  return fileForm(file);
}
