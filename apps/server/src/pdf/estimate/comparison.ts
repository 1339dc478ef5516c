import type { ClientLine, ClientOption } from '@crm/domain/estimates/client-view';
import { cellText, tierTints } from '@crm/domain/estimates/client-wording';
import { compareOptions } from '@crm/domain/estimates/compare';
import type { ComparisonRow } from '@crm/domain/estimates/compare';
import { formatMoney, isZero } from '@crm/domain/money';
import { tints } from '@crm/domain/pricebook/look';
import type { Content, TableCell } from 'pdfmake/interfaces';
import { colours, label, muted, shortened, WIDTH } from '../parts';
import type { Album } from './photos';

const NAME_WIDTH = 128;
const PADDING = 6;
const COVER_HEIGHT = 60;
const CELL_LENGTH = 160;

const tick = () => ({ text: '✓', bold: true, color: colours.brand });

/** The option's own page has the rest. */
const brief = (text: string) => shortened(text, CELL_LENGTH);

function optionHead(option: ClientOption, index: number, album: Album, width: number): Content[] {
  const featured = option.lines.find(({ id }) => id === option.featuredLineId);
  const glyph = { icon: featured?.icon ?? '', tint: tints[tierTints[index] ?? 'green'] };
  return [
    {
      stack: [album.cover(option.photos[0] ?? featured?.photos[0], glyph, width, COVER_HEIGHT)],
      alignment: 'left',
    },
    { text: option.label ?? '', bold: true, fontSize: 12, margin: [0, 6, 0, 0] },
    { text: formatMoney(option.totals.total), bold: true, fontSize: 14, color: colours.brand },
    isZero(option.totals.tax) ? [] : muted('with tax', { fontSize: 8 }),
    option.recommended ? label('★ Recommended', { color: colours.brand, margin: [0, 2, 0, 0] }) : [],
  ];
}

/** The options side by side, differences first. */
export function comparison(options: ClientOption[], album: Album): Content {
  const width = (WIDTH - NAME_WIDTH - 2 * PADDING) / options.length - 2 * PADDING;
  const { different, shared, addOns } = compareOptions(options);
  const across = (first: Content, cell: (option: ClientOption, index: number) => Content): TableCell[] => [
    first,
    ...options.map((option, index) => ({
      stack: [cell(option, index)],
      alignment: 'center' as const,
      fillColor: option.recommended ? colours.wash : undefined,
    })),
  ];
  const group = <Line extends ClientLine>(
    title: string,
    rows: ComparisonRow<Line>[],
    say: (row: ComparisonRow<Line>, line: Line) => Content,
  ): TableCell[][] => {
    const band = { ...label(title), colSpan: options.length + 1, fillColor: colours.fill };
    const lines = rows.map((row) =>
      across(row.name ?? 'Includes', (_, index) => {
        const line = row.cells[index];
        return line ? say(row, line) : muted('—');
      }),
    );
    return rows.length > 0 ? [[band, ...options.map(() => '')], ...lines] : [];
  };
  const included = (row: ComparisonRow<ClientLine>, line: ClientLine) => {
    const text = cellText(row, line);
    return text === null ? tick() : { text: brief(text), bold: row.name === null };
  };

  return {
    fontSize: 9,
    table: {
      widths: [NAME_WIDTH, ...options.map(() => width)],
      headerRows: 1,
      dontBreakRows: true,
      body: [
        across({ text: 'Compare your options', bold: true, fontSize: 11 }, (option, index) =>
          optionHead(option, index, album, width),
        ),
        ...group('What differs', different, included),
        ...group('In every option', shared, included),
        ...group('Optional extras, before tax', addOns, (row, line) =>
          [row.name === null && line.name, formatMoney(line.amount)].filter(Boolean).join(', '),
        ),
      ],
    },
    layout: {
      vLineWidth: () => 0,
      hLineWidth: (row) => (row === 0 ? 0 : 0.5),
      hLineColor: () => colours.border,
      paddingLeft: () => PADDING,
      paddingRight: () => PADDING,
      paddingTop: (row) => (row === 0 ? PADDING : 3),
      paddingBottom: (row) => (row === 0 ? PADDING : 3),
    },
  };
}
