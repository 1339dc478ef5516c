// An import as the API takes and returns it.
import * as z from 'zod';
import * as f from '../fields';
import { decimalMarks } from './amounts';

export const importLimits = {
  sheets: 50,
  columns: 500,
  /** In the rectangles that a workbook's sheets span, blank cells included. */
  cells: 10_000_000,
  unzippedBytes: 150 * 1024 * 1024,
  /** How many created and how many updated rows a preview lists. Problems are all listed. */
  previewRows: 500,
} as const;

export const columnRoles = [
  'name',
  'price',
  'cost',
  'priceOrCost',
  'description',
  'category',
  'subcategory',
  'unit',
  'code',
  'sourceId',
  'variation',
  'defaultQty',
  'taxable',
  'active',
  'archived',
  'note',
] as const;
export type ColumnRole = (typeof columnRoles)[number];

export const roleLabels: Record<ColumnRole, string> = {
  name: 'Name',
  price: 'Price',
  cost: 'Cost',
  priceOrCost: 'Price if new, else cost',
  description: 'Description',
  category: 'Category',
  subcategory: 'Subcategory',
  unit: 'Unit',
  code: 'Code',
  sourceId: 'Source ID',
  variation: 'Variation',
  defaultQty: 'Default quantity',
  taxable: 'Taxable',
  active: 'Active',
  archived: 'Archived',
  note: 'Private note',
};

/** The column that plays each role, counted from 0. */
export const columnMatch = z.partialRecord(z.enum(columnRoles), z.int().min(0).max(importLimits.columns));
export type ColumnMatch = z.infer<typeof columnMatch>;

export const roleOfColumn = (match: ColumnMatch, column: number): ColumnRole | null =>
  columnRoles.find((role) => match[role] === column) ?? null;

/** A column plays one role, and a role has one column. */
export function withRole(match: ColumnMatch, column: number, role: ColumnRole | null): ColumnMatch {
  const others = Object.fromEntries(Object.entries(match).filter(([, index]) => index !== column));
  return role ? { ...others, [role]: column } : others;
}

export const sheetChoice = z.object({ included: z.boolean(), columns: columnMatch });
export type SheetChoice = z.infer<typeof sheetChoice>;

/** The user's corrections. Whatever is left out follows the proposal. */
export const importChoices = z
  .object({
    sheets: z.array(sheetChoice).max(importLimits.sheets),
    /** Read "Roofing: Ridge vent" as a category and a name. */
    splitNames: z.boolean(),
    decimalMark: z.enum(decimalMarks),
  })
  .partial();
export type ImportChoices = z.infer<typeof importChoices>;

const place = { row: z.int(), sheet: f.out.maybeText };

export const importProblem = z.object({
  ...place,
  message: f.out.text,
  /** False when the row is imported all the same. */
  refused: z.boolean(),
});
export type ImportProblem = z.infer<typeof importProblem>;

export const importResult = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  problems: z.array(importProblem),
  /** What was assumed about the file as a whole. */
  notices: z.array(f.out.text),
});
export type ImportResult = z.infer<typeof importResult>;

export const previewRow = z.object({
  ...place,
  name: f.out.text,
  category: f.out.maybeText,
  price: f.out.text,
  /** For an update: the price that it replaces, if it differs, and the other fields that change. */
  oldPrice: f.out.maybeText,
  changes: z.array(f.out.text),
});
export type PreviewRow = z.infer<typeof previewRow>;

export const previewSheet = sheetChoice.extend({
  name: f.out.maybeText,
  rowCount: z.int(),
  headings: z.array(f.out.text),
  /** The first value in each column. */
  samples: z.array(f.out.text),
});
export type PreviewSheet = z.infer<typeof previewSheet>;

export const importPreview = importResult.extend({
  sheets: z.array(previewSheet),
  /** Why nothing can be imported until the columns are matched differently. */
  blocker: f.out.maybeText,
  /** Null when no name has a prefix. */
  splitNames: z.boolean().nullable(),
  /** Null when no number can be read two ways. */
  ambiguousNumber: f.out.maybeText,
  decimalMark: z.enum(decimalMarks).nullable(),
  createdRows: z.array(previewRow),
  updatedRows: z.array(previewRow),
});
export type ImportPreview = z.infer<typeof importPreview>;

export const exportFormats = ['csv', 'xlsx'] as const;
export type ExportFormat = (typeof exportFormats)[number];

export const exportMimeTypes: Record<ExportFormat, string> = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export const starterSummary = z.object({
  id: f.out.text,
  trade: f.out.text,
  icon: f.out.text,
  summary: f.out.text,
  itemCount: z.int(),
  fitsTrade: z.boolean(),
  installed: z.boolean(),
});
export type StarterSummary = z.infer<typeof starterSummary>;
