import { isKnownHeading } from '@crm/domain/imports/headings';
import { layOut } from '@crm/domain/imports/layout';
import type { SheetLayout } from '@crm/domain/imports/layout';
import type { ImportChoices, PreviewSheet } from '@crm/domain/imports/records';
import { readRows } from '@crm/domain/imports/rows';
import { isBlank, textOf } from '@crm/domain/imports/table';
import { readTables } from '../spreadsheets/read-tables';

export interface PriceListFile {
  bytes: Uint8Array;
  choices: ImportChoices;
}

const SAMPLE_LENGTH = 80;

const describe = ({ table: { sheet, headings, rows }, ...choice }: SheetLayout): PreviewSheet => ({
  ...choice,
  name: sheet,
  rowCount: rows.length,
  headings,
  samples: headings.map((_, column) =>
    textOf(rows.find(({ cells }) => !isBlank(cells[column]))?.cells[column]).slice(0, SAMPLE_LENGTH),
  ),
});

/** All of an import that does not depend on the pricebook. */
export async function readPriceList({ bytes, choices }: PriceListFile) {
  const layout = layOut(await readTables(bytes, isKnownHeading), choices);
  const read = layout.blocker ? { rows: [], problems: [] } : readRows(layout);
  return { ...layout, ...read, sheets: layout.sheets.map(describe) };
}

export type PriceList = Awaited<ReturnType<typeof readPriceList>>;
