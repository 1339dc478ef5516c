// Reads an uploaded CSV file or workbook. It is slow for a large file, so call it from a worker.
import { importLimits } from '@crm/domain/imports/records';
import { isBlank, textOf } from '@crm/domain/imports/table';
import type { Cell, Table } from '@crm/domain/imports/table';
import { limits } from '@crm/domain/limits';
import { filledRows, findHeader } from './find-header';
import type { IsKnownHeading } from './find-header';
import { readCsv } from './read-csv';
import { readWorkbook } from './read-workbook';
import { tooLarge, tooManyRows, unreadable } from './unreadable';

const ZIP_SIGNATURE = '504b0304';
/** Also the wrapping of a workbook that has a password. */
const OLD_EXCEL_SIGNATURE = 'd0cf11e0';

const widthOf = (cells: readonly Cell[]) => cells.findLastIndex((cell) => !isBlank(cell)) + 1;

function tableOf(grid: Cell[][], origin: Pick<Table, 'sheet' | 'separator'>, isKnown: IsKnownHeading): Table {
  const filled = filledRows(grid);
  const { index } = findHeader(filled, isKnown);
  const header = filled[index]?.cells;
  const rows = filled.slice(index + 1);
  const width = header
    ? widthOf(header)
    : rows.reduce((widest, { cells }) => Math.max(widest, widthOf(cells)), 0);
  if (width > importLimits.columns) throw tooLarge(`${importLimits.columns} columns`);

  const headings = Array.from({ length: width }, (_, column) => textOf(header?.[column]));
  // Printed and pasted-together lists repeat their header.
  const repeatsHeader = (cells: Cell[]) =>
    header && headings.every((text, column) => textOf(cells[column]) === text);
  return { ...origin, headings, rows: rows.filter(({ cells }) => !repeatsHeader(cells)) };
}

async function sheetsOf(bytes: Buffer, isKnown: IsKnownHeading): Promise<Table[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === OLD_EXCEL_SIGNATURE) {
    throw unreadable(
      'That is an old Excel file (.xls), or one with a password. In Excel, choose File > Save As, pick Excel Workbook (.xlsx) or CSV with no password, and import the new file.',
    );
  }
  if (signature === ZIP_SIGNATURE) {
    const sheets = await readWorkbook(bytes);
    return sheets.map(({ name, grid }) => tableOf(grid, { sheet: name, separator: null }, isKnown));
  }
  const { grid, separator } = readCsv(bytes, isKnown);
  return [tableOf(grid, { sheet: null, separator }, isKnown)];
}

/** The sheets that hold rows. `isKnown` helps to find the header below any title. Throws a Refusal. */
export async function readTables(file: Uint8Array, isKnown: IsKnownHeading): Promise<Table[]> {
  const bytes = Buffer.from(file.buffer, file.byteOffset, file.byteLength);
  const tables = (await sheetsOf(bytes, isKnown)).filter(({ rows }) => rows.length > 0);
  if (tables.length === 0) throw unreadable('That file has no rows below its headings.');
  if (tables.length > importLimits.sheets) throw tooLarge(`${importLimits.sheets} sheets`);
  if (tables.reduce((total, { rows }) => total + rows.length, 0) > limits.importRows) throw tooManyRows();
  return tables;
}
