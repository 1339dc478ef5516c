import * as f from '@crm/domain/fields';
import { readTypedDecimal } from '@crm/domain/money';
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

const fields = z.object({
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

export const nameAndPrice = fields.pick({ name: true, price: true });

// A wrong margin leaves the price at whatever its last good digits gave, so that price must not be saved.
export const itemForm = fields.superRefine((item, context) => {
  if (item.margin === '' || context.issues.length > 0 || item.margin === marginOf(item)) return;
  const message = marginField.safeParse(readTypedDecimal(item.margin) ?? item.margin).error?.issues[0]
    ?.message;
  if (message) context.addIssue({ code: 'custom', path: ['margin'], message });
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
