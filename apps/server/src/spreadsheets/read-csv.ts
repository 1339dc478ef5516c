import { limits } from '@crm/domain/limits';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { filledRows, findHeader, HEADER_SEARCH_ROWS } from './find-header';
import type { IsKnownHeading } from './find-header';
import { unguardFormula } from './formula-text';
import { assertFewEnoughRows, notASpreadsheet, tooManyRows, unreadable } from './unreadable';

const SEPARATORS = [',', ';', '\t', '|'];
/** A short list has few accents to go by, so look-alike code pages are left out of the choice. */
const ENCODINGS = ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252', 'gb18030', 'cp932', 'cp949'];
const SAMPLE_LENGTH = 100_000;
/** Blank ones included: the most that Excel writes. */
const SPREADSHEET_ROWS = 2 ** 20;

/** Titles and decimal commas mislead a count of fields, so the separator that reveals a header wins. */
function separatorOf(text: string, isKnown: IsKnownHeading): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const trial = (delimiter?: string) =>
    Papa.parse<string[]>(sample, {
      delimiter,
      delimitersToGuess: SEPARATORS,
      preview: HEADER_SEARCH_ROWS,
      skipEmptyLines: 'greedy',
    });
  const scoreOf = (separator: string) => findHeader(filledRows(trial(separator).data), isKnown).score;
  return SEPARATORS.reduce(
    (best, next) => (scoreOf(next) > scoreOf(best) ? next : best),
    trial().meta.delimiter,
  );
}

/** A rough count that refuses a hopeless file before it is decoded and parsed. */
function countFilledLines(bytes: Buffer): number {
  const unquoted = bytes.toString('latin1').replace(/"[^"]*"/g, (cell) => (/\w/.test(cell) ? 'x' : ''));
  return unquoted.match(/\w[^\r\n]*/g)?.length ?? 0;
}

export function readCsv(bytes: Buffer, isKnown: IsKnownHeading): { separator: string; grid: string[][] } {
  assertFewEnoughRows(countFilledLines(bytes));
  const { encoding } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: limits.uploadBytes });
  if (!encoding || !iconv.encodingExists(encoding)) throw notASpreadsheet();
  const text = iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');
  if (/\0|^%PDF-|^\s*<[?!a-z]/i.test(text.slice(0, SAMPLE_LENGTH))) throw notASpreadsheet();

  const separator = separatorOf(text, isKnown);
  const grid: string[][] = [];
  Papa.parse<string[]>(text, {
    delimiter: separator,
    newline: '\n',
    step({ data, errors }) {
      // An open quote swallows the rows after it, so none of them can be trusted.
      if (errors.length > 0) {
        throw unreadable(
          `Row ${grid.length + 1} has a quotation mark (") that is not closed properly. Fix it, or save the file as .xlsx.`,
        );
      }
      grid.push(data.map(unguardFormula));
      if (grid.length > SPREADSHEET_ROWS + 1) throw tooManyRows();
    },
  });
  return { separator, grid };
}
