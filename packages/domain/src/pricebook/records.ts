import * as z from 'zod';
import * as f from '../fields';
import { limits } from '../limits';

/** Joins a category to its subcategory: "Panels > Upgrades". */
export const CATEGORY_SEPARATOR = ' > ';

export const MOST_ADD_ONS = 20;
export const MOST_PARTS = 100;

const sharedInput = {
  name: f.requiredText('Enter a name'),
  category: f.clearable(f.shortText),
  description: f.clearable(f.longText),
  /** The glyph on its tile when there is no photo; left out, one is picked from the name. */
  icon: f.clearable(f.shortText),
  favourite: z.boolean(),
  archived: z.boolean(),
};

const sharedOutput = {
  ...f.recordFields,
  name: f.out.text,
  category: f.out.maybeText,
  description: f.out.maybeText,
  icon: f.out.maybeText,
  favourite: z.boolean(),
  archived: z.boolean(),
};

/** A new item needs a name and a price; an edit carries only what changed. */
export const itemInput = z
  .object({
    ...sharedInput,
    price: f.unitPrice,
    cost: f.clearable(f.unitPrice),
    unit: f.clearable(f.shortText),
    code: f.clearable(f.shortText),
    note: f.clearable(f.longText),
    defaultQty: f.positiveQuantity,
    taxable: z.boolean(),
    /** Sets the cover alone. */
    photoKey: f.mediaKey.nullable(),
    photoKeys: z.array(f.mediaKey).max(limits.photosPerItem, `Use at most ${limits.photosPerItem} photos`),
    addOnIds: z.array(f.id).max(MOST_ADD_ONS, `Suggest at most ${MOST_ADD_ONS} add-ons`),
    samplePrice: z.boolean(),
  })
  .partial();
export type ItemInput = z.infer<typeof itemInput>;

export const item = z.object({
  ...sharedOutput,
  price: f.out.text,
  cost: f.out.maybeText,
  unit: f.out.maybeText,
  code: f.out.maybeText,
  /** Private: it never reaches an estimate or a client. */
  note: f.out.maybeText,
  defaultQty: f.out.text,
  taxable: z.boolean(),
  /** The cover, which is the first of `photoKeys`. */
  photoKey: f.out.maybeText,
  photoKeys: z.array(f.out.text),
  /** The items that the picker offers as add-ons once this one is added. */
  addOnIds: z.array(f.out.text),
  /** The price came from a starter pricebook, and nobody has changed or confirmed it. */
  samplePrice: z.boolean(),
  /** How many sent estimates have held it. */
  useCount: z.int(),
  /** Its id in the file that it was imported from. */
  sourceId: f.out.maybeText,
});
export type Item = z.infer<typeof item>;

const bundleKinds = ['levels', 'kit'] as const;

/** A level set's parts are two or three items, lowest first. A kit's parts are items and level sets. */
export const bundlePart = z.object({ id: f.id, qty: f.positiveQuantity });
export type BundlePart = z.infer<typeof bundlePart>;

export const bundleInput = z
  .object({
    ...sharedInput,
    kind: z.enum(bundleKinds),
    parts: z.array(bundlePart).max(MOST_PARTS, `Use at most ${MOST_PARTS} parts`),
  })
  .partial();
export type BundleInput = z.infer<typeof bundleInput>;

export const bundle = z.object({ ...sharedOutput, kind: z.enum(bundleKinds), parts: z.array(bundlePart) });
export type Bundle = z.infer<typeof bundle>;

const manyOf = <Row extends z.ZodType>(row: Row) =>
  z
    .array(row)
    .max(limits.importRows, `Change at most ${limits.importRows.toLocaleString('en-US')} items at once`);

/** It applies only while the price is still `from`, so neither it nor its undo overwrites a later edit. */
export const priceChange = z.object({
  id: f.id,
  from: f.unitPrice,
  to: f.unitPrice,
  samplePrice: z.boolean().optional(),
});
export type PriceChange = z.infer<typeof priceChange>;

export const priceChanges = z.object({ changes: manyOf(priceChange) });

/** One change to many items, level sets and kits. */
export const bulkEdit = z.object({
  ids: manyOf(f.id),
  set: z
    .object({
      category: sharedInput.category,
      favourite: z.boolean(),
      archived: z.boolean(),
      /** Confirms sample prices as the company's own. */
      samplePrice: z.literal(false),
    })
    .partial(),
});
export type BulkEdit = z.infer<typeof bulkEdit>;

export const categoryRename = z.object({
  from: f.requiredText('Name the category to rename'),
  to: f.requiredText('Enter a name'),
});
