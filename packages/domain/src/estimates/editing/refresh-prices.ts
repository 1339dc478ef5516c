// Lines copy their prices, so the pricebook moves on without them until someone asks.
import { compare } from '../../money';
import type { Decimal } from '../../money';
import type { Item } from '../../pricebook/records';
import type { EstimateContent, Line } from '../content';
import { distinctLines, mapLines, patched } from './lines';

export interface PriceChange {
  line: Line;
  now: Pick<Item, 'price' | 'cost' | 'samplePrice'>;
  /** Someone priced this line by hand, so a refresh leaves it unless they say otherwise. */
  setByHand: boolean;
}

const differ = (a: Decimal | null | undefined, b: Decimal | null | undefined) =>
  a == null || b == null ? (a == null) !== (b == null) : compare(a, b) !== 0;

export function priceChanges(content: EstimateContent, items: ReadonlyMap<string, Item>): PriceChange[] {
  return distinctLines(content).flatMap((line) => {
    const item = items.get(line.pricebookItemId ?? '');
    if (!item) return [];
    // A blank cost in the book is unknown, and never erases one that the line knows.
    const now = {
      price: item.price,
      cost: item.cost ?? line.unitCost ?? null,
      samplePrice: item.samplePrice,
    };
    if (!differ(line.unitPrice, now.price) && !differ(line.unitCost, now.cost)) return [];
    return [{ line, now, setByHand: differ(line.unitPrice, line.bookPrice ?? line.unitPrice) }];
  });
}

export function refreshPrices(content: EstimateContent, changes: readonly PriceChange[]): EstimateContent {
  const byLine = new Map(changes.map(({ line, now }) => [line.id, now]));
  return mapLines(content, (line) => {
    const now = byLine.get(line.id);
    if (!now) return line;
    const { price, cost, samplePrice } = now;
    return patched(line, { unitPrice: price, bookPrice: price, unitCost: cost, samplePrice });
  });
}

export const confirmSamplePrices = (content: EstimateContent): EstimateContent =>
  mapLines(content, (line) => (line.samplePrice ? { ...line, samplePrice: null } : line));
