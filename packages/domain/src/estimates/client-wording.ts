// How the portal and the PDF word the parts of a client view.
import { formatMoney, formatPercent, isNegative, isZero, negate } from '../money';
import type { Decimal } from '../money';
import type { PricedChoice } from './client-choice';
import type { ClientLine, ClientOption } from './client-view';
import type { Milestone } from './content';
import { taxLabel } from './tax-label';

export const quantityText = ({ qty, unit }: Pick<ClientLine, 'qty' | 'unit'>): string =>
  unit ? `${qty} ${unit}` : qty;

/** "12 ft × $18.50", without the price when it is hidden, and null when there is nothing to say. */
export function workingText(line: ClientLine): string | null {
  if (line.qty === '1' && (line.unit ?? 'each') === 'each') return null;
  if (line.unitPrice !== undefined) return `${quantityText(line)} × ${formatMoney(line.unitPrice)}`;
  return line.unit ? quantityText(line) : `Quantity ${line.qty}`;
}

export const signedMoney = (amount: Decimal): string =>
  `${isNegative(amount) ? '' : '+'}${formatMoney(amount)}`;

/** Options often show the same glyph, so their place gives them their colour. */
export const tierTints = ['slate', 'blue', 'amber'] as const;

export const triggerLabels: Record<Milestone['trigger'], string> = {
  on_sign: 'On signing',
  manual: 'As work progresses',
  on_complete: 'On completion',
};

/** The rows above the total; none when they would only repeat it. */
export function totalRows(
  { discount }: ClientOption,
  priced: PricedChoice,
): [label: string, amount: string][] {
  const rate = discount?.type === 'percent' ? ` (${formatPercent(discount.value)})` : '';
  const rows = priced.taxes.map((tax): [string, string] => [taxLabel(tax), formatMoney(tax.amount)]);
  if (!isZero(priced.discount)) rows.unshift([`Discount${rate}`, formatMoney(negate(priced.discount))]);
  return rows.length > 0 ? [['Subtotal', formatMoney(priced.subtotal)], ...rows] : [];
}

/** Lines under their headings. A lone section without a name needs neither heading nor total. */
export function headedSections({ sections, lines }: ClientOption) {
  const isPlain = sections.length === 1 && sections[0]?.name === null;
  return sections.map(({ name, total }) => ({
    heading: isPlain ? null : (name ?? 'General'),
    total: isPlain ? undefined : total,
    lines: lines.filter(({ section }) => section === name),
  }));
}

/** What one option's cell of a comparison says; null is a plain tick. */
export function cellText(row: { name: string | null; cells: (ClientLine | null)[] }, line: ClientLine) {
  const varies = (text: (cell: ClientLine) => string | null) =>
    row.cells.some((cell) => cell && text(cell) !== text(line)) ? text(line) : null;
  const parts = [varies(({ name }) => name), varies(quantityText)].filter((part) => part !== null);
  return parts.length > 0 ? parts.join(', ') : varies(({ description }) => description);
}
