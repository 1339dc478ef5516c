// One option in full: its lines, sums, add-ons and payments.
import { priceChoice } from '@crm/domain/estimates/client-choice';
import type { PricedChoice } from '@crm/domain/estimates/client-choice';
import type { ClientDocument } from '@crm/domain/estimates/client-document';
import type { ClientLine, ClientOption } from '@crm/domain/estimates/client-view';
import { headedSections, quantityText, totalRows, triggerLabels } from '@crm/domain/estimates/client-wording';
import { formatMoney, isZero } from '@crm/domain/money';
import type { Decimal } from '@crm/domain/money';
import type { Content } from 'pdfmake/interfaces';
import {
  colours,
  column,
  figureRow,
  GAP,
  heading,
  INNER_WIDTH,
  label,
  muted,
  ruledTable,
  textBlocks,
  together,
  totalsTable,
  WIDTH,
} from '../parts';
import { THUMBNAIL_WIDTH } from './photos';
import type { Album } from './photos';

const FIGURE_WIDTH = 78;
const PHOTOS_ACROSS = 4;

const moneyOrBlank = (amount: Decimal | undefined) => (amount === undefined ? '' : formatMoney(amount));

/** A column of prices is left out when no line has one. */
function lineTable(
  title: string,
  groups: ReturnType<typeof headedSections>,
  album: Album,
  prefix = '',
): Content {
  const all = groups.flatMap(({ lines }) => lines);
  const columns: [name: string, cell: (line: ClientLine) => string][] = [['Quantity', quantityText]];
  if (all.some(({ unitPrice }) => unitPrice))
    columns.push(['Price', ({ unitPrice }) => moneyOrBlank(unitPrice)]);
  if (all.some(({ amount }) => amount) || groups.some(({ total }) => total)) {
    columns.push(['Amount', ({ amount }) => moneyOrBlank(amount)]);
  }
  const figures = (texts: string[]) => texts.map((text): [string, number] => [text, FIGURE_WIDTH]);
  const wordsWidth = INNER_WIDTH - columns.length * FIGURE_WIDTH;

  const entries = groups.flatMap(({ heading: name, total, lines }) =>
    lines.map((line, index): Content[] => {
      const [first, ...rest] = textBlocks(line.description).map((text) => muted(text, { fontSize: 8.5 }));
      const style = {
        bold: true,
        fontSize: 10.5,
        color: colours.brand,
        margin: [0, 4, 0, 5] as [number, number, number, number],
      };
      const opening =
        name && index === 0 ? figureRow({ text: name, ...style }, figures([moneyOrBlank(total)]), style) : [];
      const words = [{ text: prefix + line.name, bold: true }, first ?? []];
      const thumbnail = album.thumbnail(line.photos);
      const lead = thumbnail
        ? { columns: [thumbnail, column(wordsWidth - THUMBNAIL_WIDTH - GAP, ...words)], columnGap: GAP }
        : words;
      const photoRows = thumbnail ? [] : album.rows(line.photos, PHOTOS_ACROSS, INNER_WIDTH);
      // A page never starts with photos whose line is on the one before.
      const kept = rest.length === 0 ? photoRows.splice(0, 1) : [];
      return [
        [opening, figureRow(lead, figures(columns.map(([, cell]) => cell(line)))), ...kept],
        ...rest.map((block) => figureRow(block, figures(columns.map(() => '')))),
        ...photoRows,
      ];
    }),
  );
  const header = figureRow(label(title), figures(columns.map(([name]) => name)), label(''));
  return ruledTable(header, entries);
}

function payments({ bills }: PricedChoice, title: string): Content {
  const rows = bills
    .filter(({ total }) => !isZero(total))
    .map(({ name, trigger, total }) => [
      figureRow(name || 'Payment', [
        [triggerLabels[trigger], 130],
        [formatMoney(total), 100],
      ]),
    ]);
  if (rows.length === 0) return [];
  const header = figureRow(
    label('Payment'),
    [
      ['Due', 130],
      ['Amount', 100],
    ],
    label(''),
  );
  return together(heading(title), ruledTable(header, rows));
}

export function optionInFull(document: ClientDocument, option: ClientOption, album: Album): Content[] {
  const { signing, company } = document;
  const priced = priceChoice(document, option, signing?.addOnIds ?? []);
  const taken = option.addOns.filter(({ id }) => signing?.addOnIds.includes(id));
  const offered = signing ? [] : option.addOns;
  const groups = headedSections(option);
  if (taken.length > 0) groups.push({ heading: 'Extras', total: undefined, lines: taken });
  const extras = [{ heading: null, total: undefined, lines: offered }];
  const howYouPay = option.label && !signing ? `How you pay for ${option.label}` : 'How you pay';

  return [
    option.description ? { text: option.description, margin: [0, 0, 0, 6] } : [],
    album.rows(option.photos, 3, WIDTH),
    groups.length > 0 ? { stack: [lineTable('What’s included', groups, album)], margin: [0, 4, 0, 0] } : [],
    totalsTable(totalRows(option, priced), [`Total (${company.currency})`, formatMoney(priced.total)]),
    offered.length > 0
      ? {
          stack: [lineTable('Optional extras, not in the total', extras, album, '□  ')],
          margin: [0, 16, 0, 0],
        }
      : [],
    payments(priced, offered.length > 0 ? `${howYouPay}, without extras` : howYouPay),
  ];
}
