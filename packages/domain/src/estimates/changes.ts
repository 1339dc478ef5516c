// What changed for the client between two revisions, in sentences.
import { formatDay } from '../calendar';
import { formatMoney, formatPercent } from '../money';
import type { EstimateContent, Line, Option, PriceDisplay } from './content';
import { linesOf } from './editing/lines';
import { priceOption } from './pricing';
import { optionName } from './warnings';

export const priceDisplayNames: Record<PriceDisplay, string> = {
  lines: 'Every line’s price',
  sections: 'Section totals only',
  total: 'The total only',
};

/** A missing value, a blank and an empty list all say nothing. */
function differs(a: unknown, b: unknown): boolean {
  const plain = (value: unknown) => JSON.stringify(value ?? '').replace(/^\[\]$/, '""');
  return plain(a) !== plain(b);
}

const when = (changed: boolean, sentence: string) => (changed ? [sentence] : []);
const fromTo = (what: string, before: string, after: string) =>
  when(before !== after, `${what}: ${before} → ${after}`);

function lineChanges(before: Line, after: Line): string[] {
  const quantity = ({ qty, unit }: Line) => `${qty} ${unit ?? ''}`.trim();
  const { name } = after;
  return [
    ...when(before.name !== name, `Renamed ${before.name} to ${name}`),
    ...fromTo(`${name}, quantity`, quantity(before), quantity(after)),
    ...fromTo(`${name}, price`, formatMoney(before.unitPrice), formatMoney(after.unitPrice)),
    ...when(differs(before.description, after.description), `${name}: description changed`),
    ...when(differs(before.section, after.section), `${name}: section changed`),
    ...when(differs(before.photoKeys, after.photoKeys), `${name}: photos changed`),
    ...when(
      before.taxable !== after.taxable || differs(before.taxNames, after.taxNames),
      `${name}: tax changed`,
    ),
  ];
}

/** A line that was split off has a new id, but is the same line to the client. */
function linesChanges(before: Option, after: Option): string[] {
  const gone = linesOf(before).filter((old) => !linesOf(after).some(({ id }) => id === old.id));
  const takeNamesake = (line: Line) => {
    const index = gone.findIndex(({ name }) => name === line.name);
    return index < 0 ? undefined : gone.splice(index, 1)[0];
  };
  const sentences = linesOf(after).flatMap((line) => {
    const isAddOn = after.addOns.includes(line);
    const old = linesOf(before).find(({ id }) => id === line.id) ?? takeNamesake(line);
    if (!old) return [`Added ${isAddOn ? 'the add-on ' : ''}${line.name}`];
    const moved = before.addOns.includes(old) !== isAddOn;
    return [
      ...when(moved, `${line.name} is now ${isAddOn ? 'an add-on' : 'included'}`),
      ...lineChanges(old, line),
    ];
  });
  return [...sentences, ...gone.map(({ name }) => `Removed ${name}`)];
}

function optionChanges(before: Option, after: Option): string[] {
  const discount = ({ discount: given }: Option) =>
    given ? (given.type === 'percent' ? formatPercent : formatMoney)(given.value) : 'none';
  return [
    ...linesChanges(before, after),
    ...fromTo('Discount', discount(before), discount(after)),
    ...when(differs(before.description, after.description), 'Description changed'),
    ...when(differs(before.photoKeys, after.photoKeys), 'Photos changed'),
  ];
}

function optionsChanges(before: EstimateContent, after: EstimateContent): string[] {
  const isTiered = Math.max(before.options.length, after.options.length) > 1;
  const named = ({ options }: EstimateContent) =>
    options.map((option, index) => ({ option, name: optionName(option, index) }));
  const [olds, news] = [named(before), named(after)];
  const onlyIn = (these: typeof olds, others: typeof olds) =>
    these.filter(({ option }) => !others.some((other) => other.option.id === option.id));
  const kept = news.flatMap((now) => {
    const old = olds.find(({ option }) => option.id === now.option.id);
    return old ? [{ old, now, sentences: optionChanges(old.option, now.option) }] : [];
  });

  // A shared line changes in every option that holds it, and is told once.
  const edits = [...new Set(kept.flatMap(({ sentences }) => sentences))].map((sentence) => {
    const where = kept.filter(({ sentences }) => sentences.includes(sentence)).map(({ now }) => now.name);
    return where.length === news.length ? sentence : `${sentence} (${where.join(', ')})`;
  });
  const total = (option: Option, { taxes }: EstimateContent) => formatMoney(priceOption(option, taxes).total);
  return [
    ...kept.flatMap(({ old, now }) =>
      fromTo(isTiered ? `${now.name} total` : 'Total', total(old.option, before), total(now.option, after)),
    ),
    ...onlyIn(news, olds).map(({ name }) => `Added the option ${name}`),
    ...onlyIn(olds, news).map(({ name }) => `Removed the option ${name}`),
    ...kept.flatMap(({ old, now }) =>
      when(isTiered && old.name !== now.name, `Renamed ${old.name} to ${now.name}`),
    ),
    ...edits,
  ];
}

/** Totals come first. Costs, measures and the order of lines are left out. */
export function changesBetween(before: EstimateContent, after: EstimateContent): string[] {
  const compared = (what: string, say: (content: EstimateContent) => string) =>
    fromTo(what, say(before), say(after));
  const schedule = ({ paymentSchedule }: EstimateContent) =>
    paymentSchedule.map(({ name, type, value, trigger }) => [name, type, value ?? null, trigger]);
  const notes = ({ photoNotes }: EstimateContent) =>
    photoNotes.map(({ key, caption, marks }) => [key, caption ?? '', (marks ?? []).length]);
  const recommended = ({ options, recommendedOptionId }: EstimateContent) =>
    options.map(optionName)[options.findIndex(({ id }) => id === recommendedOptionId)] ?? 'none';

  return [
    ...optionsChanges(before, after),
    ...compared('Title', ({ title }) => title),
    ...(before.recommendedOptionId === after.recommendedOptionId ? [] : compared('Recommended', recommended)),
    ...compared(
      'Tax',
      ({ taxes }) => taxes.map(({ name, ratePercent }) => `${name} ${ratePercent}%`).join(' + ') || 'none',
    ),
    ...when(differs(schedule(before), schedule(after)), 'Payment schedule changed'),
    ...compared('Valid through', ({ expiresAt }) => (expiresAt ? formatDay(expiresAt) : 'the usual period')),
    ...compared('Prices shown', ({ priceDisplay }) => priceDisplayNames[priceDisplay].toLowerCase()),
    ...when(differs(before.terms, after.terms), 'Terms changed'),
    ...when(differs(before.photoKeys, after.photoKeys), 'Site photos changed'),
    ...when(differs(notes(before), notes(after)), 'Photo captions or marks changed'),
  ];
}
