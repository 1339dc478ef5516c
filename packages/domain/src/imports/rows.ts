// Turns a sheet's rows into item values, and says which rows cannot be used.
import type * as z from 'zod';
import * as f from '../fields';
import { toQuantity, toUnitPrice } from '../money';
import type { Decimal } from '../money';
import { joinCategory } from '../pricebook/categories';
import type { Item } from '../pricebook/records';
import { readAmount } from './amounts';
import type { AmountReading } from './amounts';
import type { Layout, SheetLayout } from './layout';
import { splitPrefix } from './name-prefix';
import { roleLabels } from './records';
import type { ColumnRole, ImportProblem } from './records';
import { isBlank, overflowOf, quoted, textOf } from './table';
import type { TableRow } from './table';

export const importedFields = [
  'name',
  'category',
  'description',
  'unit',
  'price',
  'cost',
  'code',
  'defaultQty',
  'taxable',
  'archived',
  'note',
  'sourceId',
] as const;
export type ImportedField = (typeof importedFields)[number];

/** A blank cell and an absent column are both left out. */
export type RowValues = { [Field in ImportedField]?: NonNullable<Item[Field]> };

export interface ImportRow {
  row: number;
  sheet: string | null;
  values: RowValues;
  priceOrCost: Decimal | undefined;
  /** What the row's sheet has columns for. */
  has: { price: boolean; category: boolean; description: boolean };
}

type Report = (message: string, refused: boolean) => void;
type Settings = Pick<Layout, 'splitNames' | 'decimalMark'>;

const YES = /^(true|t|yes|y|1|x|oui|vrai|taxable|tax|active)$/i;
const NO = /^(false|f|no|n|0|non|faux|non-?taxable|exempt|inactive)$/i;
/** Square's name for the only variation of an item. */
const ONLY_VARIATION = /^regular$/i;

function cellReader(
  { cells }: TableRow,
  { columns }: SheetLayout,
  { decimalMark }: Settings,
  report: Report,
) {
  const cellOf = (role: ColumnRole) => cells[columns[role] ?? -1] ?? '';

  function fault(role: ColumnRole, reason: string, refused: boolean): undefined {
    const label = role === 'priceOrCost' ? 'price' : roleLabels[role].toLowerCase();
    report(`The ${label} ${quoted(cellOf(role))} ${reason}.${refused ? '' : ' It is left out.'}`, refused);
  }

  function checked(value: string, schema: z.ZodType<string>): AmountReading {
    const { data, error } = schema.safeParse(value);
    return error ? { fault: `cannot be used. ${error.issues[0]?.message}` } : { value: data };
  }

  return {
    raw: (role: ColumnRole) => textOf(cellOf(role)),
    text(role: ColumnRole, schema: z.ZodType<string>, value: string | null = textOf(cellOf(role))) {
      if (!value) return undefined;
      const result = checked(value, schema);
      return 'fault' in result ? fault(role, result.fault, true) : result.value;
    },
    number(role: ColumnRole, schema: z.ZodType<string>, round: (value: Decimal) => Decimal) {
      if (isBlank(cellOf(role))) return undefined;
      const reading = readAmount(cellOf(role), decimalMark);
      const result = 'fault' in reading ? reading : checked(round(reading.value), schema);
      return 'fault' in result ? fault(role, result.fault, role.startsWith('price')) : result.value;
    },
    flag(role: ColumnRole) {
      const text = textOf(cellOf(role));
      if (YES.test(text) || NO.test(text)) return YES.test(text);
      return text === '' ? undefined : fault(role, 'is neither yes nor no', false);
    },
  };
}

function shapeFault(row: TableRow, { table, columns }: SheetLayout): string | null {
  const endsEarly = row.cells.length <= (columns.price ?? columns.priceOrCost ?? -1);
  return overflowOf(row, table) ?? (endsEarly ? 'The row ends before its price.' : null);
}

function readValues(row: TableRow, sheet: SheetLayout, settings: Settings, report: Report) {
  const read = cellReader(row, sheet, settings, report);
  const prefixed = settings.splitNames ? splitPrefix(read.raw('name')) : null;
  const name = (prefixed?.name ?? read.raw('name')).replace(/\s*\n\s*/g, ' ');
  const variation = read.raw('variation').replace(ONLY_VARIATION, '');
  const category = joinCategory(read.raw('category') || prefixed?.category, read.raw('subcategory'));
  const active = read.flag('active');
  const values: RowValues = {
    name: read.text('name', f.shortText, name && variation ? `${name} (${variation})` : name),
    category: read.text('category', f.shortText, category),
    description: read.text('description', f.longText),
    unit: read.text('unit', f.shortText),
    price: read.number('price', f.unitPrice, toUnitPrice),
    cost: read.number('cost', f.unitPrice, toUnitPrice),
    code: read.text('code', f.shortText),
    defaultQty: read.number('defaultQty', f.positiveQuantity, toQuantity),
    taxable: read.flag('taxable'),
    archived: read.flag('archived') ?? (active === undefined ? undefined : !active),
    note: read.text('note', f.longText),
    sourceId: read.text('sourceId', f.shortText),
  };
  return { values, priceOrCost: read.number('priceOrCost', f.unitPrice, toUnitPrice) };
}

export function readRows(layout: Layout): { rows: ImportRow[]; problems: ImportProblem[] } {
  const rows: ImportRow[] = [];
  const problems: ImportProblem[] = [];

  for (const sheet of layout.sheets.filter(({ included }) => included)) {
    const { table, columns } = sheet;
    const has = {
      price: (columns.price ?? columns.priceOrCost) !== undefined,
      category: columns.category !== undefined || layout.splitNames === true,
      description: columns.description !== undefined,
    };
    for (const row of table.rows) {
      const place = { row: row.number, sheet: table.sheet };
      const found: ImportProblem[] = [];
      const report: Report = (message, refused) => found.push({ ...place, message, refused });

      const misshapen = shapeFault(row, sheet);
      if (misshapen) report(misshapen, true);
      const read = readValues(row, sheet, layout, report);

      const refusal = found.find(({ refused }) => refused);
      problems.push(...(refusal ? [refusal] : found));
      if (!refusal) rows.push({ ...place, ...read, has });
    }
  }
  return { rows, problems };
}
