import { isKnownHeading } from '@crm/domain/imports/headings';
import { importLimits } from '@crm/domain/imports/records';
import { limits } from '@crm/domain/limits';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { guardFormula, unguardFormula } from './formula-text';
import { readTables } from './read-tables';
import { writeCsv } from './write-csv';

const read = (file: Uint8Array | string) => readTables(Buffer.from(file), isKnownHeading);
const grid = [
  ['Name', 'Price'],
  ['Céramique posée', '14.75'],
  ['Douche vitrée', '780'],
];
const csv = (separator = ',', newline = '\n') => grid.map((row) => row.join(separator)).join(newline);

describe('the same list, saved another way', () => {
  test.each([
    ['semicolons', csv(';')],
    ['tabs in UTF-16', iconv.encode(csv('\t'), 'utf16')],
    ['Windows text', iconv.encode(csv(',', '\r\n'), 'windows-1252')],
    ['a byte order mark', `\uFEFF${csv()}`],
    ['old Mac line ends', csv(',', '\r')],
    ['a title with commas over semicolons', `Hale, Hart, and Co.\nPrices, 2027\n\n${csv(';')}`],
    ['a separator hint', `sep=|\n${csv('|')}`],
    ['blank rows and a repeated header', csv().replace('\nDouche', '\n,\n\nName,Price\nDouche')],
  ])('%s', async (_, file) => {
    const [table] = await read(file);
    expect([table?.headings, ...(table?.rows ?? []).map(({ cells }) => cells)]).toEqual(grid);
  });

  test.each(['utf8', 'windows-1252', 'utf16'])(
    'a lone accent in %s, in the first row or the last',
    async (encoding) => {
      for (const name of ['¾ pipe', '• bullet', '¢ rounding', 'Baño', 'Owner’s manual']) {
        for (const rowsBefore of [0, 7000]) {
          const text = `Name,Price\n${'A plain item with its installation,1.00\n'.repeat(rowsBefore)}${name},12.00\n`;
          const [table] = await read(iconv.encode(text, encoding));
          expect(table?.rows.at(-1)?.cells).toEqual([name, '12.00']);
        }
      }
    },
  );

  test('a workbook keeps its row numbers and its numbers', async () => {
    const [table] = await read(
      await writeXlsxFile([['Price list'], [], ['Name', 'Price'], ['Cable', 4.875]]).toBuffer(),
    );
    expect(table?.rows).toEqual([{ number: 4, cells: ['Cable', 4.875] }]);
  });
});

test('a list with no header keeps its first row', async () => {
  const [table] = await read('Ceiling fan,210\nSmoke alarm,89');
  expect(table).toMatchObject({ headings: ['', ''], rows: [{ number: 1 }, { number: 2 }] });
});

describe('refusals name their cause', () => {
  const sheet = (xml: string) => zipSync({ 'xl/worksheets/sheet1.xml': Buffer.from(xml) }, { level: 0 });
  const cell = (address: string) => `<c r="${address}"><v>1</v></c>`;

  function claimingSize(bytes: number) {
    const zip = Buffer.from(sheet(''));
    const ORIGINAL_SIZE_OFFSET = 24;
    zip.writeUInt32LE(bytes, zip.indexOf('PK\x01\x02') + ORIGINAL_SIZE_OFFSET);
    return zip;
  }

  test.each([
    ['an old workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old Excel file \(\.xls\).*Save As/],
    ['an empty file', () => '', /no rows/],
    ['a PDF', () => '%PDF-1.7\n1 0 obj', /not a CSV file/],
    ['a cut-off workbook', () => sheet('<worksheet/>').slice(0, 40), /damaged/],
    ['an open quote', () => 'Name,Price\nFan,210\n"Pipe,12\nTap,30', /Row 3 has a quotation mark/],
    [
      'one row too many',
      () => `Name,Price\n${'A,1\n'.repeat(limits.importRows + 1)}`,
      /more than 60,000 rows/,
    ],
    [
      'a workbook of too many rows',
      () => sheet(Array.from({ length: 70_000 }, (_, row) => cell(`A${row + 1}`)).join('')),
      /more than 60,000 rows/,
    ],
    ['a value in the far corner', () => sheet(cell('A1') + cell('XFD1048576')), /far below or beside/],
    ['a workbook that unpacks too large', () => claimingSize(importLimits.unzippedBytes + 1), /150 MB/],
  ])('%s', async (_, file, message) => {
    await expect(read(file())).rejects.toThrow(message);
  });
});

test('formula-like text is written as text, and numbers as numbers', () => {
  expect(writeCsv([['=1+1', '@home', '-5% off', { decimal: '-5.00' }, null]]).toString()).toBe(
    "\uFEFF'=1+1,'@home,'-5% off,-5.00,\r\n",
  );
});

test('guarding text can always be undone', () => {
  const texts = fc.string({ unit: fc.constantFrom(...`'"=+-@\ta1`) });
  fc.assert(
    fc.property(texts, (text) => unguardFormula(guardFormula(text)) === text),
    { seed: 3 },
  );
});
