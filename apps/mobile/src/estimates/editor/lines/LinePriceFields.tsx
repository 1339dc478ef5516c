import type { Line } from '@crm/domain/estimates/content';
import { limits } from '@crm/domain/limits';
import { formatPercent, isZero, marginPercent, ZERO } from '@crm/domain/money';
import { Field } from '@/components/Field';
import { MoneyField } from '@/components/MoneyField';
import { SplitRow } from '@/components/SplitRow';
import { useCostsHidden } from '@/pricebook/hooks/useCostsHidden';
import { useState } from 'react';
import type { Editing } from '../editing';
import { QuantityField } from './QuantityField';

export interface LineFieldsProps extends Editing {
  line: Line;
}

export function LinePriceFields({
  line,
  dispatch,
  startOnPrice,
}: LineFieldsProps & { startOnPrice: boolean }) {
  const [costsHidden] = useCostsHidden();
  // A line needs a price, but its field may be blank: that shows a 0.00 which nobody typed.
  const [isPriceBlank, setPriceBlank] = useState(true);
  const lineId = line.id;
  const margin = line.unitCost == null ? null : marginPercent(line.unitPrice, line.unitCost);

  return (
    <>
      <SplitRow align="flex-start">
        <QuantityField
          grow
          label="Quantity"
          hint="Sums work: 12′ 6″ × 8"
          value={line.qty}
          onChange={(qty) => dispatch({ type: 'setQuantity', lineId, qty }, `${lineId} qty`)}
        />
        <Field
          grow
          kind="code"
          label="Unit"
          placeholder="each, hr, sq ft"
          maxLength={limits.nameLength}
          value={line.unit ?? ''}
          onChangeText={(unit) =>
            dispatch({ type: 'updateLine', lineId, patch: { unit: unit || null } }, `${lineId} unit`)
          }
        />
      </SplitRow>
      <SplitRow align="flex-start">
        <MoneyField
          grow
          signed
          label="Unit price"
          placeholder="0.00"
          autoFocus={startOnPrice}
          hint={line.samplePrice ? 'A sample price. Type your own.' : undefined}
          value={isPriceBlank && isZero(line.unitPrice) ? null : line.unitPrice}
          onChange={(price) => {
            setPriceBlank(price === null);
            dispatch({ type: 'updateLine', lineId, patch: { unitPrice: price ?? ZERO } }, `${lineId} price`);
          }}
        />
        {!costsHidden && (
          <MoneyField
            grow
            label="Your cost"
            hint={margin === null ? 'The client never sees it' : `${formatPercent(margin, 0)} margin`}
            value={line.unitCost}
            onChange={(unitCost) =>
              dispatch({ type: 'updateLine', lineId, patch: { unitCost } }, `${lineId} cost`)
            }
          />
        )}
      </SplitRow>
    </>
  );
}
