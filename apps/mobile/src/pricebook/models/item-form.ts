import * as f from '@crm/domain/fields';
import { isReachableMargin, MARGIN_TOO_HIGH, marginOf } from '@crm/domain/pricebook/margin';
import { itemInput, type Item } from '@crm/domain/pricebook/records';
import * as z from 'zod';

export const marginField = f.quantity.refine(isReachableMargin, MARGIN_TOO_HIGH);

const {
  name,
  category,
  description,
  icon,
  price,
  cost,
  unit,
  code,
  note,
  defaultQty,
  taxable,
  photoKeys,
  addOnIds,
} = itemInput.required().shape;

export const itemForm = z.object({
  name,
  category,
  description,
  icon,
  cost,
  unit,
  code,
  note,
  taxable,
  photoKeys,
  addOnIds,
  price: z.string().min(1, 'Enter a price').pipe(price),
  defaultQty: z
    .string()
    .transform((typed) => typed || '1')
    .pipe(defaultQty),
  /** Only a way to reach the price or the cost. It is not saved. */
  margin: z.string(),
});

export type ItemFormValues = z.input<typeof itemForm>;
export type ItemFormOutput = z.output<typeof itemForm>;

export function itemFormValues(item: Omit<Item, 'id' | 'createdAt' | 'updatedAt'>): ItemFormValues {
  return {
    name: item.name,
    category: item.category,
    description: item.description ?? '',
    icon: item.icon,
    price: item.price,
    cost: item.cost ?? '',
    margin: marginOf(item) ?? '',
    unit: item.unit ?? '',
    code: item.code ?? '',
    note: item.note ?? '',
    defaultQty: item.defaultQty,
    taxable: item.taxable,
    photoKeys: item.photoKeys,
    addOnIds: item.addOnIds,
  };
}
