import type { Option } from '@crm/domain/estimates/content';
import type { Pricing } from '@crm/domain/estimates/pricing';
import { formatMoney } from '@crm/domain/money';
import { useDeferredValue } from 'react';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useMargin } from '../hooks/useMargin';

interface FooterTotalProps {
  option: Option;
  /** Null when it is the only option. */
  name: string | null;
  pricing: Pricing;
}

export function FooterTotal({ option, name, pricing }: FooterTotalProps) {
  // The margin prices every line again, so it follows a moment after the total.
  const margin = useMargin(useDeferredValue(option));
  const what = `${name ?? 'Total'}${pricing.taxes.length > 0 ? ', with tax' : ''}`;
  return (
    <Stack gap="none" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 110 }} testID="footer-total">
      <Text variant="caption" color={margin?.missedFloor ? 'warningText' : 'muted'} numberOfLines={2}>
        {margin?.percent ? `${what} · ${margin.percent} margin` : what}
      </Text>
      <Text variant="total">{formatMoney(pricing.total)}</Text>
    </Stack>
  );
}
