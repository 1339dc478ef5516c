import { refreshPrices } from '@crm/domain/estimates/editing/refresh-prices';
import type { PriceChange } from '@crm/domain/estimates/editing/refresh-prices';
import { compare, formatMoney } from '@crm/domain/money';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Checkbox } from '@/components/Checkbox';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useCostsHidden } from '@/pricebook/hooks/useCostsHidden';
import { countOf } from '@/components/count-of';
import { OptionTotals } from '../components/OptionTotals';
import { lineName } from '../editing';
import type { SheetProps } from '../editing';
import { usePriceChanges } from '../hooks/usePriceChanges';
import { DoneSheet } from './DoneSheet';

function describeChange({ line, now, setByHand }: PriceChange, costsHidden: boolean): string {
  if (compare(line.unitPrice, now.price) !== 0) {
    return `${formatMoney(line.unitPrice)} → ${formatMoney(now.price)}${setByHand ? ' · you set this price' : ''}`;
  }
  return costsHidden || now.cost === null
    ? 'Same price'
    : `Same price · cost is now ${formatMoney(now.cost)}`;
}

export function RefreshPricesSheet({ content, dispatch, onClose }: SheetProps) {
  const changes = usePriceChanges(content);
  const [costsHidden] = useCostsHidden();
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const isTicked = ({ line, setByHand }: PriceChange) => ticks[line.id] ?? !setByHand;
  const chosen = changes.filter(isTicked);

  function apply() {
    dispatch({ type: 'refreshPrices', changes: chosen });
    onClose();
  }

  if (changes.length === 0) {
    return (
      <DoneSheet title="Refresh prices" onClose={onClose}>
        <Text color="muted">Every line from the pricebook has its current price.</Text>
      </DoneSheet>
    );
  }
  return (
    <Sheet
      title="Refresh prices"
      onClose={onClose}
      footer={
        <>
          <Text variant="label">With these prices</Text>
          <OptionTotals content={refreshPrices(content, chosen)} />
          <Button
            label={`Update ${countOf(chosen.length, 'line')}`}
            disabled={chosen.length === 0}
            onPress={apply}
          />
        </>
      }
    >
      {changes.map((change) => (
        <Checkbox
          key={change.line.id}
          label={lineName(change.line)}
          hint={describeChange(change, costsHidden)}
          value={isTicked(change)}
          onChange={(ticked) => setTicks({ ...ticks, [change.line.id]: ticked })}
        />
      ))}
    </Sheet>
  );
}
