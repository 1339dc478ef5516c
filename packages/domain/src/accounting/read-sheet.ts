// Turns an uploaded sheet into pulled records.
import { marksUsedIn } from '../imports/amounts';
import { isBlank, overflowOf, quoted, textOf } from '../imports/table';
import type { Cell, Table, TableRow } from '../imports/table';
import { cellReaders } from './cells';
import type { Conventions } from './cells';
import type { Field, PulledRecord, ValueType } from './columns';
import { orderUsedIn, readDay } from './days';
import { findColumns, unreadHeadings } from './headings';
import type { SheetColumn } from './headings';
import { entities } from './records';
import type { AmbiguousDate, DateOrder, Entity } from './records';

interface SheetRecords {
  records: PulledRecord[];
  notices: string[];
  ambiguousDate: AmbiguousDate | null;
}

interface Sheet {
  table: Table;
  columns: SheetColumn[];
}

/** Without an id, a row needs these to be about anything. */
const needs: Record<Entity, { fields: Field[]; headings: string }> = {
  customers: { fields: ['name'], headings: 'Name' },
  jobs: { fields: ['title'], headings: 'Job' },
  invoices: { fields: ['number'], headings: 'Invoice number' },
  expenses: { fields: ['date', 'amount'], headings: 'Date, Amount and Job' },
};

const TOTAL = /^(?:grand |sub-?)?totals?(?: for .*)?:?$/i;
/** Reports end with the time at which they were made. */
const PRINTED_AT = /\b\d{4}\b.*\b\d{1,2}:\d\d/;
const FOOTER_LENGTH = 200;
const LISTED_AT_MOST = 8;

const has = (columns: readonly SheetColumn[], field: Field) =>
  columns.some((column) => column.field === field);
const suffice = (entity: Entity, columns: readonly SheetColumn[]) =>
  needs[entity].fields.every((field) => has(columns, field));

function whyNotReadable(entity: Entity, { table, columns }: Sheet): string | null {
  const likelier = entities.find((other) => {
    const theirs = findColumns(other, table.headings);
    return suffice(other, theirs) && theirs.length > columns.length + 1;
  });
  if (likelier)
    return `That file’s headings are those of ${likelier}, not ${entity}. Upload it under ${likelier}.`;
  if (suffice(entity, columns) || has(columns, 'id') || has(columns, 'accountingId')) return null;
  return `A file of ${entity} needs headings above its rows, among them ${needs[entity].headings}. Download one to see them all.`;
}

function cellOf({ cells }: TableRow, { positions, type }: SheetColumn): Cell {
  // A town with no street must not replace a whole address.
  if (type === 'address' && isBlank(cells[positions[0] ?? -1])) return '';
  const parts = positions.map((position) => cells[position] ?? '').filter((cell) => !isBlank(cell));
  return parts.length > 1 ? parts.map(textOf).join(type === 'address' ? ', ' : ' ') : (parts[0] ?? '');
}

/** Unlike a rule such as "-----". */
const hasContent = ({ cells }: TableRow) => cells.some((cell) => /[\p{L}\p{N}]/u.test(textOf(cell)));

function isSummary({ cells }: TableRow): boolean {
  const [first = '', ...rest] = cells.map(textOf).filter(Boolean);
  if (TOTAL.test(first)) return !rest.some((text) => /[a-z]{4}/i.test(text));
  return rest.length === 0 && first.length < FOOTER_LENGTH && PRINTED_AT.test(first);
}

function conventionsOf({ table, columns }: Sheet, dateOrder: DateOrder | undefined): Conventions {
  const distinct = (type: ValueType) => [
    ...new Set(
      columns
        .filter((column) => column.type === type)
        .flatMap((column) => table.rows.map((row) => cellOf(row, column))),
    ),
  ];
  const [mark = null, otherMark] = marksUsedIn(distinct('amount'));
  return {
    decimalMark: otherMark ? null : mark,
    dateOrder: dateOrder ?? orderUsedIn(distinct('day').map(textOf).map(readDay)),
  };
}

function listOf(texts: Iterable<string>): string {
  const all = [...texts];
  const more = all.length > LISTED_AT_MOST ? ` and ${all.length - LISTED_AT_MOST} more` : '';
  return all.slice(0, LISTED_AT_MOST).map(quoted).join(', ') + more;
}

function readRows(sheet: Sheet, conventions: Conventions): SheetRecords {
  const { table, columns } = sheet;
  const unknownCategories = new Set<string>();
  let ambiguousDate: AmbiguousDate | null = null;

  function recordOf(row: TableRow): PulledRecord {
    const record: PulledRecord = { row: row.number, error: overflowOf(row, table) ?? undefined };
    for (const column of columns) {
      const cell = cellOf(row, column);
      if (column.role === 'sent' || cell === '') continue;
      const reading = cellReaders[column.type](cell, conventions);
      if ('fault' in reading) {
        record.error ??= `${column.heading} ${quoted(cell)} ${reading.fault}.`;
        ambiguousDate ??= reading.ambiguousDate ?? null;
      } else if (reading.value === null) unknownCategories.add(textOf(cell));
      else record[column.field] = reading.value;
    }
    return record;
  }

  const records = table.rows.filter((row) => hasContent(row) && !isSummary(row)).map(recordOf);
  const summaries = table.rows
    .filter(isSummary)
    .map(({ cells }) => textOf(cells.find((cell) => !isBlank(cell))));
  const unread = unreadHeadings(table.headings, columns);
  const notices = [
    unread.length > 0 && `These columns are not read: ${listOf(unread)}.`,
    summaries.length > 0 && `These rows are taken for totals or footers, and left out: ${listOf(summaries)}.`,
    unknownCategories.size > 0 &&
      `We have no category for ${listOf(unknownCategories)}. New expenses with it go under Other.`,
  ];
  return { records, notices: notices.filter((notice) => notice !== false), ambiguousDate };
}

/** Reads the sheet whose headings fit best. `blocker` says why the file cannot be read at all. */
export function readSheet(
  entity: Entity,
  tables: readonly Table[],
  dateOrder?: DateOrder,
): SheetRecords | { blocker: string } {
  const sheets = tables
    .map((table) => ({ table, columns: findColumns(entity, table.headings) }))
    .sort((a, b) => b.columns.length - a.columns.length)
    .map((sheet) => ({ ...sheet, blocker: whyNotReadable(entity, sheet) }));
  const sheet = sheets.find(({ blocker }) => !blocker);
  if (!sheet) return { blocker: sheets[0]?.blocker ?? 'That file has no rows.' };

  const read = readRows(sheet, conventionsOf(sheet, dateOrder));
  if (sheets.length > 1) read.notices.unshift(`Only the sheet ${quoted(sheet.table.sheet ?? '')} is read.`);
  return read;
}
