import { readAmount } from '@crm/domain/imports/amounts';
import { isBlank, textOf } from '@crm/domain/imports/table';
import type { Cell, TableRow } from '@crm/domain/imports/table';

/** How far down a header is looked for, past titles and notes. */
export const HEADER_SEARCH_ROWS = 100;

export type IsKnownHeading = (heading: string) => boolean;

export const filledRows = (grid: readonly Cell[][]): TableRow[] =>
  grid.flatMap((cells, index) => (cells.every(isBlank) ? [] : [{ number: index + 1, cells }]));

const isNumber = (cell: Cell) => 'value' in readAmount(cell, 'point');

/** The row that is most like a header. A score of 0 means that no heading was recognised. */
export function findHeader(
  rows: readonly TableRow[],
  isKnown: IsKnownHeading,
): { index: number; score: number } {
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS).map(({ cells }, index) => {
    const filled = cells.filter((cell) => !isBlank(cell));
    const numbers = filled.filter(isNumber).length;
    const known = filled.filter((cell) => isKnown(textOf(cell))).length;
    return { index, score: Math.max(0, known - numbers), width: filled.length, numbers };
  });

  const [best] = [...candidates].sort((a, b) => b.score - a.score || b.width - a.width);
  if (best && best.score > 0) return best;

  // Unknown headings are words above the first row of numbers. An index of -1 means that there are none.
  const first = candidates.find(({ width }) => width > 1);
  return { index: first?.numbers === 0 ? first.index : -1, score: 0 };
}
