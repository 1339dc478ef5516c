import { catalogueOf, type Catalogue } from '@crm/domain/pricebook/browse';
import { openBook } from '@crm/domain/pricebook/entries';
import type { Bundle, Item } from '@crm/domain/pricebook/records';
import { getRecords, useRecords } from '@/offline/records';
import { getCompany, useCompany } from '@/session/company';

// Every screen shares one catalogue, so a large book is sorted and indexed once for each change.
const built = new WeakMap<Item[], { bundles: Bundle[]; orderKey: string; catalogue: Catalogue }>();

function catalogueFor(items: Item[], bundles: Bundle[], order: readonly string[]): Catalogue {
  const orderKey = order.join('\n');
  const known = built.get(items);
  if (known?.bundles === bundles && known.orderKey === orderKey) return known.catalogue;
  const catalogue = catalogueOf(openBook(items, bundles), order);
  built.set(items, { bundles, orderKey, catalogue });
  return catalogue;
}

export const getCatalogue = (): Catalogue =>
  catalogueFor(getRecords('items'), getRecords('bundles'), getCompany().categoryOrder);

export function useCatalogue(): Catalogue {
  return catalogueFor(useRecords('items'), useRecords('bundles'), useCompany().categoryOrder);
}
