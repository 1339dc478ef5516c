import { blankItem, itemChanges } from '@crm/domain/pricebook/edits';
import type { Item, ItemInput } from '@crm/domain/pricebook/records';
import type { StaffContext } from '../context';
import { insertRow, updateRow } from '../db/rows';
import { invalid } from '../http/refusal';
import { findRow } from '../sync/source';
import { kindsOf, otherKind } from './kinds';
import { itemOf, itemSource } from './sources';
import { items } from './tables';

export async function saveItem(ctx: StaffContext, id: string, input: ItemInput): Promise<Item> {
  const before = await findRow(ctx, itemSource, id);
  const { photoKey, ...changes } = itemChanges(id, before ?? blankItem, input);
  const { name = before?.name, price = before?.price, addOnIds = [] } = changes;
  if (name === undefined) throw invalid('Enter a name', 'name');
  if (price === undefined) throw invalid('Enter a price', 'price');

  const kinds = await kindsOf(ctx, [id, ...addOnIds]);
  if (!before && kinds.has(id)) throw otherKind();
  if (addOnIds.some((addOnId) => kinds.get(addOnId) !== 'item')) {
    throw invalid('One of the add-ons is not an item of the pricebook', 'addOnIds');
  }

  const values = { ...changes, name, price };
  const saved = before
    ? await updateRow(ctx.tx, items, id, values)
    : await insertRow(ctx.tx, items, { ...values, id });
  return itemOf(saved);
}
