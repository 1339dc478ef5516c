// What stops an estimate from being sent. The app lists these, and the server refuses by them.
import Big from 'big.js';
import type { Day } from '../calendar';
import { amount } from '../fields';
import { compare, formatMoney, isNegative, isPositive, isZero, sum, ZERO } from '../money';
import type { EstimateContent, Milestone, Option, Tax } from './content';
import { bearsTax, lineAmount, priceOption } from './pricing';
import type { Pricing } from './pricing';
import { billSchedule, milestoneAmount } from './schedule';

export interface Blocker {
  code: string;
  message: string;
  /** The part of the editor that mends it. */
  place: 'title' | 'lines' | 'discount' | 'schedule' | 'expiry';
  optionId?: string;
  lineId?: string;
}

/**
 * The extremes among the client's choices: no add-on, one paid add-on, all of them, and the credits
 * among them, both together and for each tax.
 */
function extremeChoices(option: Option, taxes: readonly Tax[]): Pricing[] {
  const credits = option.addOns.filter((addOn) => isNegative(lineAmount(addOn)));
  const creditsByTax = taxes.map((tax) => credits.filter((credit) => bearsTax(credit, tax)));
  const oneCharge = option.addOns.filter((addOn) => isPositive(lineAmount(addOn))).slice(0, 1);
  const ticked = [option.addOns, oneCharge, credits, ...creditsByTax].filter((set) => set.length > 0);
  return [[], ...ticked].map((set) =>
    priceOption(
      option,
      taxes,
      set.map(({ id }) => id),
    ),
  );
}

function optionBlockers(option: Option, choices: Pricing[], name: string): Blocker[] {
  const found = (code: string, message: string, place: Blocker['place'], lineId?: string): Blocker[] => [
    { code, message, place, optionId: option.id, lineId },
  ];
  const unnamed = [...option.lines, ...option.addOns].find((line) => line.name === '');
  if (unnamed) return found('unnamed_line', `A line in ${name} has no name`, 'lines', unnamed.id);
  if (isNegative(option.discount?.value ?? ZERO)) {
    return found('negative_discount', `The discount on ${name} is negative`, 'discount');
  }
  if (choices.some(({ subtotal }) => isNegative(subtotal))) {
    return found('negative_total', `The total of ${name} can be negative`, 'lines');
  }
  if (choices.some(({ discount, subtotal }) => compare(discount, subtotal) > 0)) {
    return found('discount_too_large', `The discount on ${name} is more than its subtotal`, 'discount');
  }
  if (choices.some(({ taxes }) => taxes.some(({ base }) => isNegative(base)))) {
    return found('negative_tax_base', `The taxable amount of ${name} can be negative`, 'lines');
  }
  // A signature names its total as an amount.
  if (choices.some(({ total }) => !amount.safeParse(total).success)) {
    return found('total_too_large', `The total of ${name} is too large`, 'lines');
  }
  return [];
}

/** What is wrong with a schedule whatever it bills, as for a company's default. */
export function scheduleShapeProblem(
  schedule: readonly Milestone[],
): Pick<Blocker, 'code' | 'message'> | null {
  const last = schedule.at(-1);
  if (!last) return null;
  if (schedule.slice(0, -1).some(({ type }) => type === 'remainder')) {
    return { code: 'remainder_not_last', message: 'Only the last milestone can be the remainder' };
  }
  if (schedule.some(({ value }) => isNegative(value ?? ZERO))) {
    return { code: 'negative_milestone', message: 'A milestone cannot be negative' };
  }
  if (last.type !== 'remainder' && schedule.some(({ type }) => type !== last.type)) {
    const message = 'To mix percentages and amounts, make the last milestone the remainder';
    return { code: 'needs_remainder', message };
  }
  const percentages = schedule.reduce((total, { value }) => total.plus(value ?? 0), new Big(0));
  if (last.type === 'percent' && !percentages.eq(100)) {
    return { code: 'milestones_not_100', message: 'Milestones must total 100%' };
  }
  return null;
}

function scheduleProblem(schedule: readonly Milestone[], choices: Pricing[]) {
  const shapeProblem = scheduleShapeProblem(schedule);
  if (shapeProblem) return shapeProblem;
  if (schedule.at(-1)?.type === 'fixed') {
    const fixed = sum(schedule.map((milestone) => milestoneAmount(milestone, ZERO)));
    const unmatched = choices.find(({ total }) => compare(total, fixed) !== 0);
    if (unmatched) {
      const message = `Milestones total ${formatMoney(fixed)}, but the estimate can come to ${formatMoney(unmatched.total)}. Make the last milestone the remainder`;
      return { code: 'needs_remainder', message };
    }
  }
  const overbilled = choices.find(
    (choice) =>
      !isNegative(choice.total) && billSchedule(schedule, choice).some(({ total }) => isNegative(total)),
  );
  if (!overbilled) return null;
  const total = isZero(overbilled.total)
    ? 'an empty option'
    : `the total of ${formatMoney(overbilled.total)}`;
  return { code: 'negative_remainder', message: `Milestones come to more than ${total}` };
}

export function sendBlockers(content: EstimateContent, today: Day): Blocker[] {
  const { options, taxes, paymentSchedule, expiresAt } = content;
  const priced = options.map((option) => ({ option, choices: extremeChoices(option, taxes) }));
  const blockers: Blocker[] = [];

  const problem = scheduleProblem(
    paymentSchedule,
    priced.flatMap(({ choices }) => choices),
  );
  if (problem) blockers.push({ ...problem, place: 'schedule' });
  if (options.every(({ lines }) => lines.length === 0)) {
    blockers.push({ code: 'no_lines', message: 'Add at least one line', place: 'lines' });
  }
  for (const { option, choices } of priced) {
    const name = options.length > 1 && option.label ? option.label : 'the estimate';
    blockers.push(...optionBlockers(option, choices, name));
  }
  if (content.title === '') blockers.push({ code: 'no_title', message: 'Add a title', place: 'title' });
  if (expiresAt !== null && expiresAt < today) {
    blockers.push({ code: 'expiry_passed', message: 'The expiry date has passed', place: 'expiry' });
  }
  return blockers;
}
