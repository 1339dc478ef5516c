import { formatMoney, formatPercent } from '@crm/domain/money';
import { levelNames } from '@crm/domain/pricebook/edits';
import { kitMargin, type Entry } from '@crm/domain/pricebook/entries';
import { marginOf } from '@crm/domain/pricebook/margin';
import type { Item } from '@crm/domain/pricebook/records';
import { countOf } from '@/components/count-of';

export const kindNames = { item: 'item', levels: 'level set', kit: 'kit' } as const;

export const unitPriceLabel = ({ price, unit }: Item): string =>
  formatMoney(price) + (unit ? ` / ${unit}` : '');

export function tagOf(entry: Entry): string | null {
  if (entry.kind === 'item') return null;
  return entry.kind === 'kit' ? 'Kit' : countOf(entry.levels.length, 'level');
}

function costLine(item: Item): string | null {
  if (item.cost === null) return null;
  const margin = marginOf(item);
  return `Cost ${formatMoney(item.cost)}${margin === null ? '' : ` · ${formatPercent(margin, 0)}`}`;
}

/** The line under a tile's price. With costs hidden it says only what a client may read. */
export function captionOf(entry: Entry, costsHidden: boolean): string {
  if (entry.kind === 'item') return (costsHidden ? null : costLine(entry.item)) ?? entry.description ?? '';
  if (entry.kind === 'levels')
    return levelNames(entry.levels.length).slice(0, entry.levels.length).join(' · ');
  const margin = costsHidden ? null : kitMargin(entry);
  return (
    countOf(entry.parts.length, 'item') + (margin === null ? '' : ` · ${formatPercent(margin, 0)} margin`)
  );
}
