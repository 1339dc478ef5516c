import type { OutputCell } from '@crm/domain/imports/table';
import writeXlsxFile from 'write-excel-file/node';

const COLUMN_WIDTH = { least: 12, most: 48 };

// A workbook's numbers are floats, which hold all 13 digits that a unit price can have.
const cellOf = (cell: OutputCell) =>
  typeof cell === 'string'
    ? { type: String, value: cell }
    : cell && { type: Number, value: Number(cell.decimal) };

function widthOf(rows: readonly OutputCell[][], column: number): number {
  const longest = rows.reduce(
    (length, { [column]: cell }) => Math.max(length, typeof cell === 'string' ? cell.length : 0),
    0,
  );
  return Math.min(COLUMN_WIDTH.most, Math.max(COLUMN_WIDTH.least, longest + 2));
}

/** The first row is the header. Text cells are typed as text, so none runs as a formula. */
export function writeWorkbook(sheet: string, rows: readonly OutputCell[][]): Promise<Buffer> {
  const [header = [], ...body] = rows;
  const data = [
    header.map((cell) => ({ ...cellOf(cell), fontWeight: 'bold' as const })),
    ...body.map((row) => row.map(cellOf)),
  ];
  const columns = header.map((_, column) => ({ width: widthOf(rows, column) }));
  return writeXlsxFile(data, { sheet, columns, stickyRowsCount: 1 }).toBuffer();
}
