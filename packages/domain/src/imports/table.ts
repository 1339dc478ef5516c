import type { Decimal } from '../money';

/** A number comes from a workbook's numeric cell, whose decimal mark is never in doubt. */
export type Cell = string | number;

/** Text is written so that no spreadsheet runs it as a formula; a decimal is written as a number. */
export type OutputCell = string | { decimal: Decimal } | null;

export interface TableRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: Cell[];
}

/** One sheet, from its header down and without blank rows. */
export interface Table {
  /** Null for a CSV file. */
  sheet: string | null;
  /** A CSV file's separator; null for a workbook. */
  separator: string | null;
  /** Blank for a column that has none. */
  headings: string[];
  rows: TableRow[];
}

export const textOf = (cell: Cell | undefined): string => String(cell ?? '').trim();
export const isBlank = (cell: Cell | undefined): boolean => textOf(cell) === '';

/** A, B, … Z, AA. */
export function columnLetter(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : columnLetter(Math.floor(index / 26) - 1) + letter;
}

/** Without NUL, or half of a character that a cut has split. The database takes neither. */
export const storable = (text: string): string => text.replace(/[\0\uD800-\uDFFF]/gu, '');

const SHOWN_LENGTH = 40;

/** A cell's text, in quotes and short enough for a message. */
export function quoted(cell: Cell | undefined): string {
  const text = textOf(cell).replace(/\s+/g, ' ');
  return `“${storable(text.slice(0, SHOWN_LENGTH))}${text.length > SHOWN_LENGTH ? '…' : ''}”`;
}

/** Values past the last heading mean that the row's cells have slipped, so none can be trusted. */
export function overflowOf({ cells }: TableRow, { headings, separator }: Table): string | null {
  const extra = cells.slice(headings.length).find((cell) => !isBlank(cell));
  if (extra === undefined) return null;
  const advice = separator === null ? '' : ` Put quotes around text that holds “${separator}”.`;
  return `${quoted(extra)} stands past the last heading.${advice}`;
}
