// The workbook reader has no limits of its own, and fills in every cell up to the farthest one. These
// checks take a small part of its time.
import { importLimits } from '@crm/domain/imports/records';
import { inMegabytes } from '@crm/domain/limits';
import { unzipSync } from 'fflate';
import type { UnzipFileFilter } from 'fflate';
import { assertFewEnoughRows, notASpreadsheet, tooLarge, unreadable } from './unreadable';

const FILLED_CELL = /<(?:\w+:)?c [^<>]*?\br="([A-Z]+)(\d+)"[^<>]*(?<!\/)>(?!<\/)/g;

function unzip(bytes: Buffer, filter: UnzipFileFilter): Uint8Array[] {
  try {
    return Object.values(unzipSync(bytes, { filter }));
  } catch {
    throw notASpreadsheet();
  }
}

const columnNumber = (letters: string) =>
  [...letters].reduce((total, letter) => total * 26 + letter.charCodeAt(0) - 64, 0);

function measure(sheet: Uint8Array) {
  const size = { filledRows: 0, height: 0, width: 0 };
  for (const [, letters = '', row] of Buffer.from(sheet).toString('latin1').matchAll(FILLED_CELL)) {
    if (Number(row) > size.height) size.filledRows += 1;
    size.height = Math.max(size.height, Number(row));
    size.width = Math.max(size.width, columnNumber(letters));
  }
  return size;
}

export function assertWorkbookFits(bytes: Buffer): void {
  // The archive's directory states each part's size, and fflate keeps no more of a part than that.
  let unzippedBytes = 0;
  unzip(bytes, ({ originalSize }) => {
    unzippedBytes += originalSize;
    return false;
  });
  if (unzippedBytes > importLimits.unzippedBytes) {
    throw tooLarge(`${inMegabytes(importLimits.unzippedBytes)} of content once unpacked`);
  }

  const sizes = unzip(bytes, ({ name }) => name.endsWith('.xml')).map(measure);
  assertFewEnoughRows(sizes.reduce((total, { filledRows }) => total + filledRows, 0));
  if (sizes.reduce((total, { width, height }) => total + width * height, 0) > importLimits.cells) {
    throw unreadable(
      'That workbook has values far below or beside its list. Copy the list into a new workbook, and import that.',
    );
  }
}
