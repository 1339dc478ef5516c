import { limits } from '@crm/domain/limits';
import { Refusal } from '../http/refusal';
import { HEADER_SEARCH_ROWS } from './find-header';

export const unreadable = (message: string) => new Refusal(400, 'unreadable_file', message, 'file');

export const tooLarge = (what: string) =>
  new Refusal(
    413,
    'too_large',
    `That file has more than ${what}, which is the limit. Split it into smaller files.`,
    'file',
  );

export const tooManyRows = () => tooLarge(`${limits.importRows.toLocaleString('en-US')} rows`);

export const notASpreadsheet = () =>
  unreadable(
    'That file is not a CSV file or an Excel workbook (.xlsx), or it is damaged. Save it again as one of those.',
  );

/** An early check on a count that still includes titles and headers. */
export function assertFewEnoughRows(roughCount: number): void {
  if (roughCount > limits.importRows + HEADER_SEARCH_ROWS) throw tooManyRows();
}
