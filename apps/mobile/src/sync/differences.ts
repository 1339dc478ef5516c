import type { EstimateContent } from '@crm/domain/estimates/content';
import { lineAmount } from '@crm/domain/estimates/pricing';
import { formatMoney } from '@crm/domain/money';

const linesOf = ({ options }: EstimateContent) =>
  options.flatMap(({ lines, addOns }) =>
    [...lines, ...addOns].map((line) => `${line.name || 'Unnamed line'} · ${formatMoney(lineAmount(line))}`),
  );

const factsOf = (content: EstimateContent) => [
  `Title: ${content.title || 'none'}`,
  `Options: ${content.options.map(({ label }) => label).join(', ') || 'none'}`,
  ...linesOf(content),
  `Site photos: ${content.photoKeys.length}`,
  `Taxes: ${content.taxes.map(({ name, ratePercent }) => `${name} ${ratePercent}%`).join(', ') || 'none'}`,
  `Payments: ${content.paymentSchedule.map(({ name, value }) => `${name} ${value ?? ''}`.trim()).join(', ') || 'none'}`,
  `Terms: ${content.terms || 'none'}`,
];

/** In a few words each, what one copy of an estimate says and the other does not. */
export function differences(copy: EstimateContent, other: EstimateContent): string[] {
  const shared = new Set(factsOf(other));
  return [...new Set(factsOf(copy))].filter((fact) => !shared.has(fact));
}
