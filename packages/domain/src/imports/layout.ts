// How a file will be read: our proposal, with the user's corrections laid over it.
import { isAmbiguous, marksUsedIn } from './amounts';
import type { DecimalMark } from './amounts';
import { matchHeadings, OWN_ID_HEADING } from './headings';
import { splitPrefix } from './name-prefix';
import type { ColumnMatch, ColumnRole, ImportChoices, SheetChoice } from './records';
import { quoted, textOf } from './table';
import type { Cell, Table } from './table';

export interface SheetLayout extends SheetChoice {
  table: Table;
}

export interface Layout {
  sheets: SheetLayout[];
  splitNames: boolean | null;
  decimalMark: DecimalMark | null;
  ambiguousNumber: string | null;
  notices: string[];
  blocker: string | null;
}

/** Some products fill their Category column with the kind of item. */
const KIND_OF_ITEM = /^(services?|products?|inventory|non-?inventory|)$/i;

const hasAny = (columns: ColumnMatch, ...roles: ColumnRole[]) =>
  roles.some((role) => columns[role] !== undefined);
const identifiesItems = (columns: ColumnMatch) => hasAny(columns, 'name', 'code', 'sourceId');
const isOwnExport = (table: Table) => table.headings.includes(OWN_ID_HEADING);

const cellsOf = (table: Table, column: number | undefined): Cell[] =>
  column === undefined ? [] : table.rows.map(({ cells }) => cells[column] ?? '');

function proposeColumns(table: Table): ColumnMatch {
  const { name, description, price, cost, category, ...rest } = matchHeadings(table.headings);
  const hasCategories =
    isOwnExport(table) || cellsOf(table, category).some((cell) => !KIND_OF_ITEM.test(textOf(cell)));
  const columns = {
    ...rest,
    ...(name === undefined ? { name: description } : { name, description }),
    ...(price === undefined ? { priceOrCost: cost } : { price, cost }),
    category: hasCategories ? category : undefined,
  };
  return Object.fromEntries(Object.entries(columns).filter(([, column]) => column !== undefined));
}

/** Where some sheets have prices, the others are lists of categories or instructions. */
function proposeSheets(tables: readonly Table[]): SheetLayout[] {
  const sheets = tables.map((table) => ({ table, columns: proposeColumns(table) }));
  const isPriced = (columns: ColumnMatch) =>
    identifiesItems(columns) && hasAny(columns, 'price', 'priceOrCost');
  const anyPriced = sheets.some(({ columns }) => isPriced(columns));
  return sheets.map((sheet, index) => ({
    ...sheet,
    included: anyPriced ? isPriced(sheet.columns) : index === 0,
  }));
}

function proposeSplit(sheets: readonly SheetLayout[]): boolean | null {
  const prefixed = sheets.filter(({ table, columns }) =>
    cellsOf(table, columns.name).some((cell) => splitPrefix(textOf(cell))),
  );
  if (prefixed.length === 0) return null;
  return prefixed.every(({ columns }) => columns.category === undefined);
}

function settleDecimalMark(sheets: readonly SheetLayout[], chosen: DecimalMark | undefined) {
  const numbers = sheets.flatMap(({ table, columns }) =>
    [columns.price, columns.priceOrCost, columns.cost, columns.defaultQty].flatMap((at) =>
      cellsOf(table, at),
    ),
  );
  const example = numbers.find(isAmbiguous);
  if (example === undefined) return { decimalMark: null, ambiguousNumber: null, assumed: false };

  const ambiguousNumber = textOf(example);
  if (chosen) return { decimalMark: chosen, ambiguousNumber, assumed: false };

  const [mark, otherMark] = marksUsedIn(numbers);
  if (mark) return { decimalMark: otherMark ? null : mark, ambiguousNumber, assumed: false };

  // Where the decimal mark is a comma, spreadsheets separate with semicolons and put the dollar sign last.
  const assumed = ambiguousNumber.startsWith('$') || sheets.every(({ table }) => table.separator === ',');
  return { decimalMark: assumed ? ('point' as const) : null, ambiguousNumber, assumed };
}

function sheetNotices({ table, columns, included }: SheetLayout): string[] {
  if (!included) return [`The sheet ${quoted(table.sheet ?? '')} is left out.`];
  if (columns.priceOrCost === undefined) return [];
  return [
    `${quoted(table.headings[columns.priceOrCost])} is the only money column, so it is the price of new items. ` +
      'Items that you already have keep their price, unless you match this column to Price.',
  ];
}

function blockerOf(sheets: readonly SheetLayout[]): string | null {
  if (sheets.length === 0) return 'Choose a sheet to import.';
  const nameless = sheets.find(({ columns }) => !identifiesItems(columns))?.table;
  if (!nameless) return null;
  const where = nameless.sheet === null ? '' : ` of the sheet ${quoted(nameless.sheet)}`;
  return `No column${where} is matched to Name. Match one, or put the headings Name and Price above the rows.`;
}

export function layOut(tables: readonly Table[], choices: ImportChoices): Layout {
  const sheets = proposeSheets(tables).map((sheet, index) => ({ ...sheet, ...choices.sheets?.[index] }));
  const included = sheets.filter((sheet) => sheet.included);
  const proposedSplit = proposeSplit(included);
  const { assumed, ...numbers } = settleDecimalMark(included, choices.decimalMark);
  const assumption = `${quoted(numbers.ambiguousNumber ?? '')} is read with the point as the decimal mark and the comma between thousands.`;
  return {
    sheets,
    splitNames: proposedSplit === null ? null : (choices.splitNames ?? proposedSplit),
    ...numbers,
    notices: [...new Set(sheets.flatMap(sheetNotices)), ...(assumed ? [assumption] : [])],
    blocker: blockerOf(included),
  };
}
