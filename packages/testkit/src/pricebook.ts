import type { Client } from '@crm/contract/client';
import type { BundleInput, ItemInput } from '@crm/domain/pricebook/records';
import { newId } from './builders';

export const addItem = (api: Client, name: string, price: string, fields: ItemInput = {}) =>
  api.putItem({ params: { id: newId() }, body: { name, price, ...fields } });

export function addBundle(
  api: Client,
  kind: 'levels' | 'kit',
  name: string,
  parts: { id: string; qty?: string }[],
  fields: BundleInput = {},
) {
  const body = { kind, name, parts: parts.map(({ id, qty = '1' }) => ({ id, qty })), ...fields };
  return api.putBundle({ params: { id: newId() }, body });
}
