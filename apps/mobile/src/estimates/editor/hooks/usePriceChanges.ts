import type { EstimateContent } from '@crm/domain/estimates/content';
import { priceChanges } from '@crm/domain/estimates/editing/refresh-prices';
import type { PriceChange } from '@crm/domain/estimates/editing/refresh-prices';
import { useMemo } from 'react';
import { useRecords } from '@/offline/records';

/** The lines whose price or cost is not the pricebook's. */
export function usePriceChanges(content: EstimateContent): PriceChange[] {
  const items = useRecords('items');
  const byId = useMemo(() => new Map(items.map((item) => [item.id, item])), [items]);
  return useMemo(() => priceChanges(content, byId), [content, byId]);
}
