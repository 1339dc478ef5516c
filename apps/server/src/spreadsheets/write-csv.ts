import type { OutputCell } from '@crm/domain/imports/table';
import Papa from 'papaparse';
import { guardFormula } from './formula-text';

/** Excel reads a CSV file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

const textOf = (cell: OutputCell): string =>
  typeof cell === 'string' ? guardFormula(cell) : (cell?.decimal ?? '');

export const writeCsv = (rows: readonly OutputCell[][]): Buffer =>
  Buffer.from(`${BYTE_ORDER_MARK}${Papa.unparse(rows.map((row) => row.map(textOf)))}\r\n`);
