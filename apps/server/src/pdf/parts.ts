// The pieces that estimates and invoices are both made of. Sizes are in points, on US Letter.
import type { Column, Content, ContentText, CustomTableLayout } from 'pdfmake/interfaces';

export const MARGIN = 44;
export const WIDTH = 612 - 2 * MARGIN;
export const GAP = 10;
const PADDING = 8;
/** The width inside a row of `ruledTable`, or inside a `panel`. */
export const INNER_WIDTH = WIDTH - 2 * PADDING;

export const colours = {
  text: '#0f172a',
  muted: '#475569',
  brand: '#047857',
  wash: '#ecfdf5',
  fill: '#f1f5f9',
  border: '#e2e8f0',
} as const;

type TextStyle = Omit<ContentText, 'text'>;

export const muted = (text: string, style?: TextStyle): ContentText => ({
  text,
  color: colours.muted,
  ...style,
});

export const label = (text: string, style?: TextStyle): ContentText =>
  muted(text, { fontSize: 8, bold: true, ...style });

export const heading = (text: string): ContentText => ({
  text,
  bold: true,
  fontSize: 11,
  margin: [0, 16, 0, 6],
});

/** At most this many characters, on one line when it has to be cut. */
export function shortened(text: string, length: number): string {
  const letters = [...text];
  return letters.length > length ? `${letters.slice(0, length).join('').replace(/\s+/g, ' ')}…` : text;
}

/** Keeps short things on one page, such as a heading and what it heads. */
export const together = (...stack: Content[]): Content => ({ stack, unbreakable: true });

/** A fixed width, unlike a flexible one, also breaks a word that is too long for it. */
export const column = (width: number, ...stack: Content[]): Column => ({ width, stack });

const padded: CustomTableLayout = {
  vLineWidth: () => 0,
  hLineWidth: () => 0,
  hLineColor: () => colours.border,
  paddingLeft: () => PADDING,
  paddingRight: () => PADDING,
};

export const panel = (content: Content, fillColor: string = colours.fill): Content => ({
  table: { widths: [INNER_WIDTH], body: [[{ stack: [content], fillColor }]] },
  layout: { ...padded, paddingTop: () => PADDING, paddingBottom: () => PADDING },
});

/**
 * Entries under a header that repeats on each page. An entry is a list of blocks; a page may break between
 * them, but not inside one that fits on a page.
 */
export function ruledTable(header: Content, entries: Content[][]): Content {
  const rows = entries.flatMap((blocks) => blocks.map((block, index) => ({ block, opens: index === 0 })));
  const opensEntry = (row: number) => rows[row - 1]?.opens ?? true;
  return {
    table: {
      widths: [INNER_WIDTH],
      headerRows: 1,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      body: [[{ stack: [header], fillColor: colours.fill }], ...rows.map(({ block }) => [block])],
    },
    layout: {
      ...padded,
      hLineWidth: (row) => (row > 1 && opensEntry(row) ? 0.5 : 0),
      paddingTop: (row) => (opensEntry(row) ? 5 : 0),
      paddingBottom: (row) => (opensEntry(row + 1) ? 5 : 0),
    },
  };
}

/** Text on the left, and right-aligned figures of the given widths after it. */
export function figureRow(
  first: Content,
  figures: [text: string, width: number][],
  style?: TextStyle,
): Content {
  const taken = figures.reduce((total, [, width]) => total + width, 0);
  const columns = figures.map(([text, width]): Column => ({ ...style, text, width, alignment: 'right' }));
  return { columns: [column(INNER_WIDTH - taken, first), ...columns] };
}

const TOTALS_WIDTHS = [140, 90];

/** Sums at the right margin, ending in a bold one. */
export function totalsTable(rows: [string, string][], [name, amount]: [string, string]): Content {
  const strong = { bold: true, fillColor: colours.wash, margin: [0, 3] as [number, number] };
  const body = [
    ...rows.map(([text, figure]) => [muted(text), { text: figure, alignment: 'right' as const }]),
    [
      { text: name, fontSize: 11, ...strong },
      { text: amount, fontSize: 11, color: colours.brand, alignment: 'right' as const, ...strong },
    ],
  ];
  const width = TOTALS_WIDTHS.reduce((total, each) => total + each + 2 * PADDING, 0);
  return together({
    margin: [WIDTH - width, 8, 0, 0],
    table: { widths: TOTALS_WIDTHS, body },
    layout: { ...padded, paddingTop: () => 2, paddingBottom: () => 2 },
  });
}

const BLOCK_LINES = 4;

/** Long text as several blocks, so that it can start on this page and go on to the next. */
export function textBlocks(text: string | null): string[] {
  const lines = text?.split(/\r?\n/) ?? [];
  return lines.flatMap((_, at) =>
    at % BLOCK_LINES === 0 ? lines.slice(at, at + BLOCK_LINES).join('\n') : [],
  );
}
