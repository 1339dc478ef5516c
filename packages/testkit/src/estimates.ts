// Estimates on their way to a client, for tests and benchmarks.
import type { Client } from '@crm/contract/client';
import { priceOption } from '@crm/domain/estimates/pricing';
import type { Channel, Estimate, EstimateInput } from '@crm/domain/estimates/records';
import { addEstimate, aLine, anOption, newId } from './builders';

/** Three options that differ by one level, with four shared lines and two add-ons. Better comes to 2,869.71. */
export function threeOptions() {
  const setId = newId();
  const shared = [
    aLine({ name: 'Expansion tank', unitPrice: '165.00', unitCost: '62.17' }),
    aLine({ name: 'Copper pipe, ¾″', qty: '12', unit: 'ft', unitPrice: '18.50', unitCost: '7.43' }),
    aLine({ name: 'Install labor', qty: '4', unit: 'hr', unitPrice: '125.00' }),
    aLine({ name: 'Haul away old unit', unitPrice: '75.00' }),
  ];
  const addOns = [
    aLine({ name: 'Leak sensor and shut-off', unitPrice: '249.00', unitCost: '118.19' }),
    aLine({ name: 'Yearly flush plan', unitPrice: '149.00' }),
  ];
  const levels = [
    ['Good', '40 gal standard tank', '6-year warranty', '1149.00'],
    ['Better', '50 gal high-recovery tank', '12-year warranty, quicker reheat', '1689.00'],
    ['Best', 'Condensing tankless', 'Endless hot water, 15-year warranty', '3195.00'],
  ] as const;
  const options = levels.map(([label, name, description, unitPrice], index) => {
    const level = aLine({
      name,
      description,
      unitPrice,
      icon: 'water-boiler',
      level: { setId, index, count: 3 },
    });
    return anOption({ label, lines: [level, ...shared], addOns });
  });
  return {
    title: 'Water heater replacement',
    taxes: [{ name: 'Sales tax', ratePercent: '8.25' }],
    options,
    recommendedOptionId: options[1]?.id,
  } satisfies EstimateInput;
}

export async function addSentEstimate(
  api: Client,
  input: EstimateInput = threeOptions(),
  channels: Channel[] = [],
) {
  const { id } = await addEstimate(api, input);
  const { portalUrl } = await api.sendEstimate({ params: { id }, body: { channels } });
  const link = { token: portalUrl.slice(portalUrl.lastIndexOf('/') + 1) };
  return { estimate: await api.getEstimate({ params: { id } }), portalUrl, link };
}

/** The body of a signature for an option and add-ons, each given by its position. */
export function aSignature(estimate: Estimate, optionIndex = 0, addOnIndexes: number[] = []) {
  const option = estimate.options[optionIndex];
  if (!option) throw new Error(`The estimate has no option ${optionIndex}`);
  const addOnIds = option.addOns.filter((_, index) => addOnIndexes.includes(index)).map(({ id }) => id);
  const { total } = priceOption(option, estimate.taxes, addOnIds);
  const consent = true as const;
  return {
    revision: estimate.revision,
    optionId: option.id,
    addOnIds,
    total,
    name: 'Dana Whitfield',
    consent,
  };
}

/** The text of each page, with its runs of white space as single spaces. */
export async function pdfPages(bytes: ArrayBuffer | Buffer): Promise<string[]> {
  const { extractText } = await import('unpdf');
  const { text } = await extractText(new Uint8Array(bytes));
  return text.map((page) => page.replace(/\s+/g, ' '));
}
