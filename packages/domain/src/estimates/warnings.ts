// What looks wrong before sending. Unlike a blocker, a warning never stops the send.
import type { CompanySettings } from '../company/records';
import { compare, formatPercent, isZero } from '../money';
import type { Decimal } from '../money';
import { offeredOptions } from './client-view';
import { compareOptions } from './compare';
import { defaultOptionLabels } from './content';
import type { EstimateContent, Line, Option } from './content';
import { distinctLines, holds } from './editing/lines';
import { shownPhotoKeys } from './photo-keys';
import { lineAmount, optionMargin, priceOption } from './pricing';

export interface Warning {
  code:
    | 'zero_line'
    | 'empty_option'
    | 'same_options'
    | 'low_margin'
    | 'sample_prices'
    | 'tax_never_set'
    | 'no_tax'
    | 'photos_waiting'
    | 'local_link';
  message: string;
  optionId?: string;
  lineId?: string;
}

export interface Surroundings extends Pick<CompanySettings, 'taxes' | 'marginFloorPercent'> {
  /** Media keys that the server does not have yet. */
  waitingKeys: readonly string[];
  linksAreLocal: boolean;
}

export function isUnderFloor(marginPercent: Decimal | null, floorPercent: Decimal | null): boolean {
  return marginPercent !== null && floorPercent !== null && compare(marginPercent, floorPercent) < 0;
}

export const optionName = (option: Pick<Option, 'label'>, index: number): string =>
  option.label.trim() || (defaultOptionLabels[index] ?? 'Option');

function lineWarnings(content: EstimateContent): Warning[] {
  const lines = distinctLines(content);
  const about = (code: Warning['code'], [first, ...others]: Line[], one: string, many: string): Warning[] => {
    if (!first) return [];
    const name = first.name.trim() || 'A line';
    const message = others.length === 0 ? `${name} ${one}` : `${name} and ${others.length} more ${many}`;
    const optionId = content.options.find((option) => holds(option, first.id))?.id;
    return [{ code, message, optionId, lineId: first.id }];
  };
  const free = lines.filter((line) => isZero(lineAmount(line)));
  const samples = lines.filter(({ samplePrice }) => samplePrice);
  return [
    ...about('zero_line', free, 'comes to $0.00', 'come to $0.00'),
    ...about('sample_prices', samples, 'still has a sample price', 'still have sample prices'),
  ];
}

function areAlike(a: Option, b: Option): boolean {
  const { different, addOns } = compareOptions([a, b]);
  const sameTotal = priceOption(a, []).total === priceOption(b, []).total;
  return sameTotal && different.length === 0 && !addOns.some(({ differs }) => differs);
}

function optionWarnings(content: EstimateContent, floor: Decimal | null): Warning[] {
  const { options } = content;
  const offered = offeredOptions(content);
  return options.flatMap((option, index): Warning[] => {
    const name = optionName(option, index);
    const found = (code: Warning['code'], message: string) => [{ code, message, optionId: option.id }];
    if (option.lines.length === 0) {
      // With no line anywhere, a blocker says so.
      if (options.every(({ lines }) => lines.length === 0)) return [];
      const effect = offered.includes(option) ? 'could be signed for $0.00' : 'is left out for the client';
      return found('empty_option', `${name} has no lines, and ${effect}`);
    }
    const twin = options.slice(0, index).find((earlier) => areAlike(earlier, option));
    if (twin)
      return found('same_options', `${name} is the same as ${optionName(twin, options.indexOf(twin))}`);
    const { percent } = optionMargin(option);
    if (percent === null || floor === null || !isUnderFloor(percent, floor)) return [];
    const whose = options.length > 1 ? `The margin on ${name}` : 'The margin';
    return found(
      'low_margin',
      `${whose} is ${formatPercent(percent)}, under your ${formatPercent(floor)} floor`,
    );
  });
}

function taxWarnings(content: EstimateContent, companyTaxes: Surroundings['taxes']): Warning[] {
  if (content.taxes.length > 0 || !distinctLines(content).some(({ taxable }) => taxable)) return [];
  if (companyTaxes === null) return [{ code: 'tax_never_set', message: 'No tax rate has been set' }];
  return companyTaxes.length > 0 ? [{ code: 'no_tax', message: 'This estimate charges no tax' }] : [];
}

function deliveryWarnings(content: EstimateContent, { waitingKeys, linksAreLocal }: Surroundings): Warning[] {
  const shown = shownPhotoKeys(content);
  const waiting = waitingKeys.filter((key) => shown.has(key)).length;
  const warnings: Warning[] = [];
  if (waiting > 0) {
    const message =
      waiting === 1
        ? '1 photo is not uploaded yet, and sending waits for it'
        : `${waiting} photos are not uploaded yet, and sending waits for them`;
    warnings.push({ code: 'photos_waiting', message });
  }
  if (linksAreLocal) {
    const message = 'The link opens only on the server’s own computer, until its PUBLIC_URL is set';
    warnings.push({ code: 'local_link', message });
  }
  return warnings;
}

export function sendWarnings(content: EstimateContent, surroundings: Surroundings): Warning[] {
  return [
    ...taxWarnings(content, surroundings.taxes),
    ...lineWarnings(content),
    ...optionWarnings(content, surroundings.marginFloorPercent),
    ...deliveryWarnings(content, surroundings),
  ];
}
