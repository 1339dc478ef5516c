import type { Cell } from '@crm/domain/imports/table';
import readXlsxFile from 'read-excel-file/universal';
import { notASpreadsheet } from './unreadable';
import { assertWorkbookFits } from './workbook-size';

function cellOf(value: unknown): Cell {
  if (typeof value === 'number') return value;
  if (value instanceof Date) return Number.isNaN(value.getTime()) ? '' : value.toISOString().slice(0, 10);
  return String(value ?? '').replace(/\r\n?/g, '\n');
}

export async function readWorkbook(bytes: Buffer): Promise<{ name: string; grid: Cell[][] }[]> {
  assertWorkbookFits(bytes);
  const sheets = await readXlsxFile(new Uint8Array(bytes).buffer).catch(() =>
    Promise.reject(notASpreadsheet()),
  );
  return sheets.map(({ sheet, data }) => ({ name: sheet, grid: data.map((row) => row.map(cellOf)) }));
}
