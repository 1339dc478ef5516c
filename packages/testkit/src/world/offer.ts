import type { EstimateContent } from '@crm/domain/estimates/content';
import { aLine, anOption, newId } from '../builders';
import { aMilestone } from '../jobs';
import { markers } from './markers';
import type { Shop } from './shop';

/** An estimate's content that uses every field. */
export function fullContent({ item, bundle }: Shop, title: string, photoKey: string): EstimateContent {
  const measureId = newId();
  const line = aLine({
    name: title,
    description: 'Supplied and fitted',
    section: 'Equipment',
    unit: 'each',
    unitPrice: markers.price,
    unitCost: markers.cost,
    bookPrice: markers.price,
    samplePrice: false,
    taxNames: ['Sales tax'],
    icon: 'water-boiler',
    photoKeys: [photoKey],
    pricebookItemId: item.id,
    level: { setId: bundle.id, index: 1, count: 2, groupId: newId() },
    kit: { id: newId(), qtyPerKit: '1', count: '1' },
    measured: { measureId, wastePercent: '0', coverage: '1', roundUp: false },
  });
  const option = anOption({
    description: 'All that the job needs',
    photoKeys: [photoKey],
    lines: [line],
    addOns: [aLine({ name: 'Leak sensor', unitPrice: '49.00' })],
    discount: { type: 'fixed', value: '10' },
  });
  const [from, to] = [
    { x: 0.1, y: 0.1 },
    { x: 0.6, y: 0.6 },
  ];
  return {
    title,
    terms: 'Parts are covered for a year.',
    expiresAt: '2099-12-31',
    taxes: [{ name: 'Sales tax', ratePercent: '8.25' }],
    options: [option],
    recommendedOptionId: option.id,
    paymentSchedule: [
      aMilestone('Deposit', '50', 'on_sign'),
      aMilestone('Rough-in', '25', 'manual'),
      aMilestone('Final balance', '25', 'on_complete'),
    ],
    priceDisplay: 'lines',
    measures: [{ id: measureId, name: 'Tanks', formula: '1', value: '1', unit: 'each' }],
    photoKeys: [photoKey],
    photoNotes: [{ key: photoKey, caption: 'Before', aspect: 1.33, marks: [{ kind: 'arrow', from, to }] }],
  };
}
