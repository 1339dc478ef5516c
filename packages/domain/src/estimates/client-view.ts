// All that a client may see of an estimate. The portal's page and data, the PDF and present mode are drawn
// from this alone, so a field that is not copied here cannot reach the client.
import Big from 'big.js';
import { compare } from '../money';
import type { Decimal } from '../money';
import { tileLook } from '../pricebook/look';
import { defaultOptionLabels } from './content';
import type { Discount, EstimateContent, Line, Mark, Milestone, Option, PriceDisplay, Tax } from './content';
import { slotOf } from './editing/lines';
import { sectionsOf, sectionSubtotal } from './editing/sections';
import { bearsTax, lineAmount, priceOption } from './pricing';
import type { Totals } from './records';

export interface ClientPhoto {
  key: string;
  caption: string | null;
  marks: Mark[];
  aspect: number | null;
}

export interface ClientLine {
  id: string;
  name: string;
  description: string | null;
  section: string | null;
  qty: Decimal;
  unit: string | null;
  /** Both are absent unless the estimate shows every line's price. */
  unitPrice?: Decimal;
  amount?: Decimal;
  /** For `tileLook`, when there is no photo. */
  icon: string;
  photos: ClientPhoto[];
  /** Lines up the levels of one thing across options. Absent when there is one option. */
  level?: { setId: string };
}

/** An add-on always shows its amount: the client has to decide on it. */
export interface ClientAddOn extends ClientLine {
  amount: Decimal;
  taxNames: string[];
}

export interface ClientSection {
  name: string | null;
  /** Absent when only the option's total is shown. */
  total?: Decimal;
}

export interface ClientOption {
  id: string;
  /** Null when this is the only option. */
  label: string | null;
  description: string | null;
  recommended: boolean;
  photos: ClientPhoto[];
  /** The line that best tells this option from the others. */
  featuredLineId: string | null;
  /** In the order of `sections`. */
  lines: ClientLine[];
  sections: ClientSection[];
  addOns: ClientAddOn[];
  discount: Discount | null;
  /** Without add-ons. */
  totals: Totals;
  /** Each tax on the lines before discount and rounding, which keeps `priceChoice` exact with prices hidden. */
  unroundedTaxes: Decimal[];
}

export interface ClientView {
  title: string;
  terms: string | null;
  expiresAt: string | null;
  priceDisplay: PriceDisplay;
  taxes: Tax[];
  paymentSchedule: Milestone[];
  options: ClientOption[];
  photos: ClientPhoto[];
}

const written = (text: string | null | undefined) => text?.trim() || null;

/** An empty option is not offered: the client could sign it for nothing. */
export function offeredOptions({ options }: Pick<EstimateContent, 'options'>): Option[] {
  const filled = options.filter(({ lines, addOns }) => lines.length + addOns.length > 0);
  return filled.length > 0 ? filled : options.slice(0, 1);
}

function photosOf(content: EstimateContent, keys: readonly string[] | null | undefined): ClientPhoto[] {
  return [...new Set(keys)].map((key) => {
    const note = content.photoNotes.find((candidate) => candidate.key === key);
    return { key, caption: written(note?.caption), marks: note?.marks ?? [], aspect: note?.aspect ?? null };
  });
}

function clientLine(content: EstimateContent, line: Line, isTiered: boolean): ClientLine {
  return {
    id: line.id,
    name: line.name,
    description: written(line.description),
    section: written(line.section),
    qty: line.qty,
    unit: written(line.unit),
    ...(content.priceDisplay === 'lines' && { unitPrice: line.unitPrice, amount: lineAmount(line) }),
    icon: tileLook(line).icon,
    photos: photosOf(content, line.photoKeys),
    ...(isTiered && line.level && { level: { setId: slotOf(line) } }),
  };
}

/** The dearest line that the fewest other options have, a level before anything else. */
function featuredLine(option: Option, offered: readonly Option[]): Line | undefined {
  const holders = (line: Line) =>
    offered.filter(({ lines }) => lines.some(({ name }) => name === line.name)).length;
  return option.lines
    .map((line) => ({ line, holders: holders(line), level: line.level ? 1 : 0, amount: lineAmount(line) }))
    .sort((a, b) => a.holders - b.holders || b.level - a.level || compare(b.amount, a.amount))[0]?.line;
}

function clientOption(content: EstimateContent, option: Option, offered: readonly Option[]): ClientOption {
  const isTiered = offered.length > 1;
  const sections = sectionsOf(option.lines);
  const { subtotal, discount, tax, total, taxes } = priceOption(option, content.taxes);
  const standingLabel = defaultOptionLabels[content.options.indexOf(option)] ?? null;
  return {
    id: option.id,
    label: isTiered ? (written(option.label) ?? standingLabel) : null,
    description: written(option.description),
    recommended: isTiered && option.id === content.recommendedOptionId,
    photos: photosOf(content, option.photoKeys),
    featuredLineId: featuredLine(option, offered)?.id ?? null,
    lines: sections.flatMap(({ lines }) => lines.map((line) => clientLine(content, line, isTiered))),
    sections: sections.map((section) => ({
      name: section.name,
      ...(content.priceDisplay !== 'total' && { total: sectionSubtotal(section) }),
    })),
    addOns: option.addOns.map((addOn) => ({
      ...clientLine(content, addOn, isTiered),
      amount: lineAmount(addOn),
      taxNames: content.taxes.filter((candidate) => bearsTax(addOn, candidate)).map(({ name }) => name),
    })),
    discount: option.discount ? { type: option.discount.type, value: option.discount.value } : null,
    totals: { subtotal, discount, tax, total },
    unroundedTaxes: taxes.map(({ base, ratePercent }) =>
      new Big(base).times(ratePercent).times('0.01').toFixed(),
    ),
  };
}

export function clientView(content: EstimateContent): ClientView {
  const offered = offeredOptions(content);
  return {
    title: content.title,
    terms: written(content.terms),
    expiresAt: content.expiresAt,
    priceDisplay: content.priceDisplay,
    taxes: content.taxes.map(({ name, ratePercent }) => ({ name, ratePercent })),
    paymentSchedule: content.paymentSchedule.map(({ id, name, type, value, trigger }) => ({
      id,
      name,
      type,
      value: value ?? null,
      trigger,
    })),
    options: offered.map((option) => clientOption(content, option, offered)),
    photos: photosOf(content, content.photoKeys),
  };
}

/** Every photo that the view shows, once. */
export function photosIn(view: ClientView): ClientPhoto[] {
  const holders = [view, ...view.options.flatMap((option) => [option, ...option.lines, ...option.addOns])];
  return [...new Map(holders.flatMap(({ photos }) => photos).map((photo) => [photo.key, photo])).values()];
}
