// Prices a client's choice from the client view alone. It runs in the portal's script, so it stays light.
import Big from 'big.js';
import { isZero, subtract, sum, ZERO } from '../money';
import type { Decimal } from '../money';
import type { ClientOption, ClientView } from './client-view';
import { priceOption } from './pricing';
import type { PricedLine, Pricing } from './pricing';
import { billSchedule, dueOnSigning } from './schedule';
import type { MilestoneBill } from './schedule';

export interface PricedChoice extends Pricing {
  bills: MilestoneBill[];
  dueOnSigning: Decimal;
}

const lump = (unitPrice: Decimal, taxNames: string[]): PricedLine => ({
  qty: '1',
  unitPrice,
  taxable: true,
  taxNames,
});

/** A few lumps with the same subtotal and tax bases as the option's lines, whose prices may be hidden. */
function lumpsOf({ totals, unroundedTaxes }: ClientOption, taxes: ClientView['taxes']): PricedLine[] {
  const taxed = taxes.map(({ name, ratePercent }, index) => {
    const unrounded = new Big(unroundedTaxes[index] ?? ZERO);
    return lump(isZero(ratePercent) ? ZERO : unrounded.times(100).div(ratePercent).toFixed(), [name]);
  });
  return [...taxed, lump(subtract(totals.subtotal, sum(taxed.map(({ unitPrice }) => unitPrice))), [])];
}

export function priceChoice(
  view: Pick<ClientView, 'taxes' | 'paymentSchedule'>,
  option: ClientOption,
  addOnIds: readonly string[],
): PricedChoice {
  const addOns = option.addOns.map(({ id, amount, taxNames }) => ({ id, ...lump(amount, taxNames) }));
  const lines = lumpsOf(option, view.taxes);
  const pricing = priceOption({ lines, addOns, discount: option.discount }, view.taxes, addOnIds);
  const bills = billSchedule(view.paymentSchedule, pricing);
  return { ...pricing, bills, dueOnSigning: dueOnSigning(bills) };
}

/** The option that is selected when the client first looks. */
export const firstChoice = <Choice extends { recommended: boolean }>(options: readonly Choice[]) =>
  options.find(({ recommended }) => recommended) ?? options[0];
