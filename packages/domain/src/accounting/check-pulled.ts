// Holds what any adapter pulls to the rules of the app's own forms.
import * as z from 'zod';
import { expenseCategories } from '../expenses/records';
import * as f from '../fields';
import { quoted, storable, textOf } from '../imports/table';
import { columnsOf } from './columns';
import type { PulledRecord, ValueType } from './columns';
import type { Entity } from './records';

const schemas: Record<ValueType, z.ZodType<string>> = {
  id: f.shortText,
  number: f.shortText,
  currency: f.shortText.toUpperCase(),
  text: f.shortText,
  address: f.text(500),
  email: f.email,
  phone: f.phone,
  amount: f.amount,
  day: f.day,
  category: z.enum(expenseCategories, `Choose one of: ${expenseCategories.join(', ')}`),
};

/** The record with its values in their stored form and its blanks left out, or with its first fault. */
export function checkPulled(entity: Entity, given: PulledRecord): PulledRecord {
  const checked: PulledRecord = { row: given.row, error: given.error && storable(given.error) };
  for (const { field, heading, type, role } of columnsOf[entity]) {
    const text = textOf(given[field] ?? '');
    if (role === 'sent' || text === '') continue;
    const { data, error } = schemas[type].safeParse(text);
    if (error) checked.error ??= `${heading} ${quoted(text)} cannot be used. ${error.issues[0]?.message}.`;
    else checked[field] = data;
  }
  return checked;
}
