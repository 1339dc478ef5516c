// The building blocks of every schema. Their messages are shown beside form fields and returned by the API.
import * as z from 'zod';
import { limits } from './limits';
import { isNegative, isPositive, toCents, toQuantity, toUnitPrice } from './money';

export const id = z.guid('Must be a UUID').toLowerCase();

/** A key from `POST /media`. The server finds keys in a body by this schema, to check each one. */
export const mediaKey = z.guid('Must be the key of an uploaded file').toLowerCase();

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /\0|[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?:^|[^\uD800-\uDBFF])[\uDC00-\uDFFF]/;

export function text(maxLength: number = limits.textLength) {
  return z
    .string('Must be text')
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en-US')} characters`)
    .refine((value) => !UNSTORABLE.test(value), 'Contains a character that cannot be stored');
}

export const shortText = text(limits.nameLength).trim();
export const longText = text();
export const requiredText = (message: string) => shortText.min(1, message);

/** An optional form field: leaving it out keeps its value, and null or a blank clears it. */
export function clearable<Schema extends z.ZodType<string, string>>(schema: Schema) {
  return z
    .string('Must be text')
    .transform((value) => (value.trim() === '' ? null : value))
    .pipe(schema.nullable())
    .nullish();
}

export const email = shortText.toLowerCase().pipe(z.email('Enter an email address, like name@example.com'));

export const phone = shortText.regex(
  /^\+?(?:[\s().\-‐-–/]*\d){7,15}\)?(?:\s*(?:x|ext\.?)\s*\d{1,6})?$/i,
  'Enter a phone number, like 555 010 0199',
);

export const webAddress = text(2000)
  .trim()
  .pipe(z.url({ protocol: /^https?$/, error: 'Enter a web address that starts with https://' }));

function decimal(places: number, wholeDigits: number, example: string) {
  const abort = true;
  return z
    .string(`Enter a number, like "${example}"`)
    .regex(/^-?\d+(\.\d+)?$/, { error: `Enter a number, like ${example}`, abort })
    .regex(new RegExp(`^-?\\d{1,${wholeDigits}}(\\.|$)`), { error: 'That number is too large', abort })
    .regex(new RegExp(`^[^.]*(\\.\\d{1,${places}}0{0,20})?$`), {
      error: `Use at most ${places} decimals`,
      abort,
    });
}

// zod runs overwrites and refinements only while no aborting check has failed, so both see a valid decimal.
export const amount = decimal(2, 12, '45.00').overwrite(toCents);
export const positiveAmount = amount.refine(isPositive, 'Enter an amount above 0');
export const unitPrice = decimal(4, 9, '45.00').overwrite(toUnitPrice);
export const quantity = decimal(4, 9, '2.5').overwrite(toQuantity);
export const positiveQuantity = quantity.refine(isPositive, 'Enter a number above 0');
export const percent = decimal(4, 3, '8.25')
  .overwrite(toQuantity)
  .refine((value) => !isNegative(value) && Number(value) <= 100, 'Enter a percentage from 0 to 100');

const IN_LIVING_MEMORY = /^(19[7-9]|2\d\d)\d-/;
export const day = z.iso.date('Enter a date as YYYY-MM-DD').regex(IN_LIVING_MEMORY, 'Check the year');
export const instant = z.iso
  .datetime({ offset: true, error: 'Enter a date and time', abort: true })
  .regex(IN_LIVING_MEMORY, 'Check the year')
  .overwrite((value) => new Date(value).toISOString());

/** Output fields. The server made these values, so they are not checked again. */
export const out = { text: z.string(), maybeText: z.string().nullable() };

/** What each `stored` field holds, for the API's description. */
export const storedShapes = new WeakMap<object, z.ZodType>();

/** An output field that was checked on its way in and is shown whole, so it is not parsed again. */
export function stored<Shape extends z.ZodType>(shape: Shape) {
  const field = z.custom<z.output<Shape>>();
  storedShapes.set(field, shape);
  return field;
}

export const recordFields = { id: out.text, createdAt: out.text, updatedAt: out.text };
