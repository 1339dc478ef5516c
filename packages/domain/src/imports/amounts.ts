// Reads numbers as spreadsheets write them: "$1,234.50", "1 234,50 $", "(12.00)", "1.5E+3".
import Big from 'big.js';
import type { Decimal } from '../money';
import type { Cell } from './table';

export const decimalMarks = ['point', 'comma'] as const;
export type DecimalMark = (typeof decimalMarks)[number];

/** What a cell means under each decimal mark; null where it is no number under that mark. */
type Readings = Record<DecimalMark, Decimal | null>;

const MAX_LENGTH = 60;
const CURRENCY = /(?:us|ca|c)?\$(?:us|ca)?|usd|cad|[€£]/i;
const GROUPING_SPACE = /(\d)[\s'’](?=\d{3}(?!\d))/g;

const shapes: Record<DecimalMark, RegExp> = {
  point: /^(?:[1-9]\d{0,2}(?:,\d{3})+|\d+|(?=\.\d))(?:\.\d*)?(?:e[+-]?\d{1,2})?$/i,
  comma: /^(?:[1-9]\d{0,2}(?:\.\d{3})+|\d+|(?=,\d))(?:,\d+)?(?:e[+-]?\d{1,2})?$/i,
};

const both = (value: Decimal | null): Readings => ({ point: value, comma: value });

function readingsOf(cell: Cell): Readings {
  if (typeof cell === 'number') return both(Number.isFinite(cell) ? new Big(cell).toFixed() : null);
  if (cell.length > MAX_LENGTH) return both(null);

  const signed = cell.replace(CURRENCY, '').replace(CURRENCY, '').replace(/[−–]/, '-').trim();
  // Excel's accounting format writes zero as "$ -".
  if (signed === '-' && CURRENCY.test(cell)) return both('0');

  const negative = /^(?:-(.+)|(.+)-|\((.+)\))$/.exec(signed);
  const unsigned = negative ? negative.slice(1).join('') : signed.replace(/^\+/, '');
  const digits = unsigned.trim().replace(GROUPING_SPACE, '$1');
  const read = (mark: DecimalMark, plain: string) =>
    shapes[mark].test(digits) ? new Big(negative ? `-${plain}` : plain).toFixed() : null;
  return {
    point: read('point', digits.replace(/,/g, '')),
    comma: read('comma', digits.replace(/\./g, '').replace(',', '.')),
  };
}

const disagree = ({ point, comma }: Readings) => point !== null && comma !== null && point !== comma;

/** "1,250" is either 1250 or 1.25. */
export const isAmbiguous = (cell: Cell): boolean => disagree(readingsOf(cell));

/** The marks that the file's unmistakable numbers use. */
export function marksUsedIn(cells: readonly Cell[]): DecimalMark[] {
  const used = new Set<DecimalMark>();
  for (const cell of cells) {
    const { point, comma } = readingsOf(cell);
    if ((point === null) !== (comma === null)) used.add(point === null ? 'comma' : 'point');
  }
  return [...used];
}

export type AmountReading = { value: Decimal } | { fault: string };

/** `mark` settles only a cell that can be read both ways. A fault continues a sentence about the cell. */
export function readAmount(cell: Cell, mark: DecimalMark | null): AmountReading {
  const readings = readingsOf(cell);
  if (!mark && disagree(readings)) {
    return {
      fault: `could mean ${readings.point} or ${readings.comma}. Choose the decimal mark, or write it with two decimals`,
    };
  }
  const value = readings[mark ?? 'point'] ?? readings.point ?? readings.comma;
  return value === null ? { fault: 'is not a number' } : { value };
}
