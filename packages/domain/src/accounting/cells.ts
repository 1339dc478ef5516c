// Turns a spreadsheet's cell into a field's value. A fault continues a sentence about the cell.
import { formatDay } from '../calendar';
import type { ExpenseCategory } from '../expenses/records';
import { isAmbiguous, readAmount } from '../imports/amounts';
import type { DecimalMark } from '../imports/amounts';
import { textOf } from '../imports/table';
import type { Cell } from '../imports/table';
import { toQuantity } from '../money';
import { fold } from '../pricebook/words';
import type { ValueType } from './columns';
import { readDay } from './days';
import type { AmbiguousDate, DateOrder } from './records';

/** How the file writes what can be read two ways; null where that is not known. */
export interface Conventions {
  decimalMark: DecimalMark | null;
  dateOrder: DateOrder | null;
}

type Reading = { value: string | null } | { fault: string; ambiguousDate?: AmbiguousDate };

const CATEGORY_WORDS: [ExpenseCategory, RegExp][] = [
  ['subcontractor', /contract|\bsubs?\b|sous-trait/],
  ['equipment', /equip|\btools?\b/],
  ['materials', /materia|supplies|\bparts\b/],
  ['other', /^(other|autre)/],
];

/** "INV-1001", "#1001" and "1,001" are all our 1001. */
const INVOICE_NUMBER = /^(?:inv(?:oice)?|no)?[\s#.-]{0,3}(\d{1,3}(?:[,.\s]\d{3})+|\d+)(?:[.,]0{1,2})?$/;

function amountIn(cell: Cell, { decimalMark }: Conventions): Reading {
  if (/[€£]/.test(textOf(cell))) return { fault: 'is not in dollars' };
  if (!decimalMark && isAmbiguous(cell)) {
    return {
      fault: 'could have a decimal mark or a thousands separator. Write it with two decimals, like 1250.00',
    };
  }
  const reading = readAmount(cell, decimalMark);
  // Rounding takes off the noise of a spreadsheet's arithmetic, and leaves a third decimal to be refused.
  return 'value' in reading ? { value: toQuantity(reading.value) } : reading;
}

function dayIn(cell: Cell, { dateOrder }: Conventions): Reading {
  const text = textOf(cell);
  const readings = readDay(text);
  const { month_first, day_first } = readings;
  if (!dateOrder && month_first && day_first && month_first !== day_first) {
    return {
      fault: `could be ${formatDay(month_first)} or ${formatDay(day_first)}. Choose which, or write it as YYYY-MM-DD`,
      ambiguousDate: { text, month_first, day_first },
    };
  }
  const value = (dateOrder && readings[dateOrder]) ?? month_first ?? day_first;
  if (value) return { value };
  return /^\d{5}(\.\d+)?$/.test(text)
    ? { fault: 'is a spreadsheet’s count of days. Format the column as dates, and save the file again' }
    : { fault: 'is not a date. Write it as YYYY-MM-DD' };
}

function digitsIn(cell: Cell): Reading {
  const text = textOf(cell);
  return /^\d([.,]\d+)?e\+\d+$/i.test(text)
    ? { fault: 'has lost digits in a spreadsheet. Format the column as text, and enter it again' }
    : { value: text.replace(/^(\d+)\.0$/, '$1') };
}

const plain = (cell: Cell): Reading => ({ value: textOf(cell) });

export const cellReaders: Record<ValueType, (cell: Cell, conventions: Conventions) => Reading> = {
  id: digitsIn,
  number: (cell) => ({
    value: INVOICE_NUMBER.exec(fold(textOf(cell)))?.[1]?.replace(/\D/g, '') ?? textOf(cell),
  }),
  currency: (cell) => ({ value: fold(textOf(cell)).replace(/[\s.$]/g, '') }),
  text: (cell) => ({ value: textOf(cell).replace(/\s+/g, ' ') }),
  address: plain,
  email: plain,
  // Some packages label each number, as in "Phone: 555 010 0199 Mobile: 555 010 0142".
  phone: (cell) =>
    digitsIn(
      textOf(cell)
        .split(/(?:phone|mobile|fax):/i)
        .find(Boolean) ?? '',
    ),
  amount: amountIn,
  day: dayIn,
  category: (cell) => ({
    value: CATEGORY_WORDS.find(([, words]) => words.test(fold(textOf(cell))))?.[0] ?? null,
  }),
};
