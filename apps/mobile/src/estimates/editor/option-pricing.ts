import type { Option, Tax } from '@crm/domain/estimates/content';
import { priceOption } from '@crm/domain/estimates/pricing';
import type { Pricing } from '@crm/domain/estimates/pricing';

const priced = new WeakMap<Option, { taxes: readonly Tax[]; pricing: Pricing }>();

/** The picker, the tabs, the totals card and the footer all show this, so an option is priced once for each edit. */
export function pricingOf(option: Option, taxes: readonly Tax[]): Pricing {
  const known = priced.get(option);
  if (known?.taxes === taxes) return known.pricing;
  const pricing = priceOption(option, taxes);
  priced.set(option, { taxes, pricing });
  return pricing;
}
