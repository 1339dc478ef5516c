// What an estimate says: the part that staff edit and that a revision freezes.
import * as z from 'zod';
import * as f from '../fields';
import { limits } from '../limits';

const atMost = <Item extends z.ZodType>(item: Item, count: number, what: string) =>
  z.array(item).max(count, `Use at most ${count} ${what}`);

const hasDistinctIds = (items: readonly { id: string }[]) =>
  new Set(items.map((item) => item.id)).size === items.length;

export const tax = z.object({ name: f.requiredText('Name the tax'), ratePercent: f.percent });
export type Tax = z.infer<typeof tax>;

/** What one tax comes to on a bill. */
export const taxShare = tax.extend({ amount: f.out.text });

export const taxes = atMost(tax, limits.taxes, 'taxes').refine(
  (list) => new Set(list.map(({ name }) => name)).size === list.length,
  'Give each tax its own name',
);

/** A named measurement. `value` is what `formula` works out to. */
export const measure = z.object({
  id: f.id,
  name: f.shortText,
  formula: f.shortText,
  value: f.quantity,
  unit: f.shortText.nullish(),
});
export type Measure = z.infer<typeof measure>;

export const line = z.object({
  id: f.id,
  name: f.shortText,
  qty: f.quantity,
  unitPrice: f.unitPrice,
  taxable: z.boolean(),
  unitCost: f.unitPrice.nullish(),
  unit: f.shortText.nullish(),
  description: f.longText.nullish(),
  section: f.shortText.nullish(),
  taxNames: atMost(f.shortText, limits.taxes, 'taxes').nullish(),
  photoKeys: atMost(f.mediaKey, limits.photosPerEstimate, 'photos').nullish(),
  pricebookItemId: f.id.nullish(),
  /** The glyph on the line's tile when it has no photo. */
  icon: f.shortText.nullish(),
  /** The pricebook's price when the line took it, which tells a price set by hand from a stale one. */
  bookPrice: f.unitPrice.nullish(),
  /** Set on a line that came from a level set. `index` counts from 0. */
  level: z
    .object({
      setId: f.id,
      index: z.int().min(0).max(2),
      count: z.int().min(2).max(3),
      /** Ties together the levels that one tap added, when a set is used more than once. */
      groupId: f.id.nullish(),
    })
    .nullish(),
  /** Set while `qty` follows a kit: it is `qtyPerKit` × `count`. */
  kit: z.object({ id: f.id, qtyPerKit: f.quantity, count: f.quantity }).nullish(),
  /** Set when `qty` follows a measure. */
  measured: z
    .object({
      measureId: f.id,
      wastePercent: f.percent.nullish(),
      coverage: f.positiveQuantity.nullish(),
      roundUp: z.boolean(),
    })
    .nullish(),
  /** The price came from a starter pricebook, and nobody has confirmed it. */
  samplePrice: z.boolean().nullish(),
});
export type Line = z.infer<typeof line>;

export const discount = z.object({ type: z.enum(['percent', 'fixed']), value: f.quantity });
export type Discount = z.infer<typeof discount>;

export const option = z
  .object({
    id: f.id,
    label: f.shortText,
    description: f.longText.nullish(),
    /** The first is the cover. */
    photoKeys: atMost(f.mediaKey, limits.photosPerEstimate, 'photos').nullish(),
    lines: atMost(line, limits.linesPerOption, 'lines in an option'),
    addOns: atMost(line, limits.addOnsPerOption, 'add-ons in an option'),
    discount: discount.nullish(),
  })
  .refine(({ lines, addOns }) => hasDistinctIds([...lines, ...addOns]), 'Two lines of an option share an id');
export type Option = z.infer<typeof option>;

export const milestoneTriggers = ['on_sign', 'manual', 'on_complete'] as const;

export const milestone = z.object({
  id: f.id,
  name: f.shortText,
  type: z.enum(['percent', 'fixed', 'remainder']),
  value: f.quantity.nullish(),
  trigger: z.enum(milestoneTriggers),
});
export type Milestone = z.infer<typeof milestone>;

export const paymentSchedule = atMost(milestone, limits.milestones, 'milestones').refine(
  hasDistinctIds,
  'Two milestones share an id',
);

// Marks are vectors over the untouched photo, placed in fractions of its width and height.
const point = z.object({ x: z.number().min(0).max(1), y: z.number().min(0).max(1) });
export const mark = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('arrow'), from: point, to: point }),
  z.object({ kind: z.literal('circle'), from: point, to: point }),
  z.object({ kind: z.literal('text'), at: point, text: f.shortText }),
]);
export type Mark = z.infer<typeof mark>;

export const photoNote = z.object({
  key: f.mediaKey,
  caption: f.shortText.nullish(),
  marks: atMost(mark, limits.marksPerPhoto, 'marks on a photo').nullish(),
  /** Width ÷ height of the photo that the marks were drawn on. */
  aspect: z.number().min(0.01).max(100).nullish(),
});
export type PhotoNote = z.infer<typeof photoNote>;

export const priceDisplays = ['lines', 'sections', 'total'] as const;
export type PriceDisplay = (typeof priceDisplays)[number];

export const estimateContent = z.object({
  title: f.shortText,
  terms: f.longText.nullable(),
  expiresAt: f.day.nullable(),
  taxes,
  options: atMost(option, limits.options, 'options').refine(hasDistinctIds, 'Two options share an id'),
  recommendedOptionId: f.id.nullable(),
  paymentSchedule,
  priceDisplay: z.enum(priceDisplays),
  measures: atMost(measure, limits.measures, 'measures'),
  /** Site photos, in order. */
  photoKeys: atMost(f.mediaKey, limits.photosPerEstimate, 'photos'),
  /** Captions and marks for any photo of the estimate, its options or its lines. */
  photoNotes: atMost(photoNote, limits.linesPerOption, 'captions'),
});
export type EstimateContent = z.infer<typeof estimateContent>;

export const defaultOptionLabels = ['Good', 'Better', 'Best'] as const;

export const blankContent: EstimateContent = {
  title: '',
  terms: null,
  expiresAt: null,
  taxes: [],
  options: [],
  recommendedOptionId: null,
  paymentSchedule: [],
  priceDisplay: 'lines',
  measures: [],
  photoKeys: [],
  photoNotes: [],
};

/** The content alone, out of a record or template that holds more. */
export function contentOf(source: EstimateContent): EstimateContent {
  const entries = estimateContent.keyof().options.map((key) => [key, source[key]]);
  return Object.fromEntries(entries) as EstimateContent;
}
