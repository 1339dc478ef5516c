import type { PricedChoice } from '@crm/domain/estimates/client-choice';
import { formatMoney, formatPercent, isZero, negate } from '@crm/domain/money';
import type { Decimal } from '@crm/domain/money';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useCompany } from '@/session/company';

const whenDue = { on_sign: 'on signing', manual: 'as the work goes on', on_complete: 'on completion' };

/** An amount that the client may not see is left out. */
export function AmountRow({ label, amount, strong }: { label: string; amount?: Decimal; strong?: boolean }) {
  const variant = strong ? 'strong' : 'body';
  return (
    <Row align="flex-start">
      <Text variant={variant} color={strong ? 'text' : 'muted'} style={{ flex: 1 }}>
        {label}
      </Text>
      {amount !== undefined && <Text variant={variant}>{formatMoney(amount)}</Text>}
    </Row>
  );
}

export function PriceSummary({ pricing }: { pricing: PricedChoice }) {
  const { currency } = useCompany();
  return (
    <Card>
      <AmountRow label="Subtotal" amount={pricing.subtotal} />
      {!isZero(pricing.discount) && <AmountRow label="Discount" amount={negate(pricing.discount)} />}
      {pricing.taxes.map(({ name, ratePercent, amount }) => (
        <AmountRow key={name} label={`${name} ${formatPercent(ratePercent)}`} amount={amount} />
      ))}
      <AmountRow strong label={`Total (${currency})`} amount={pricing.total} />
      <Divider />
      {pricing.bills.map(({ milestoneId, name, trigger, total }) => (
        <AmountRow key={milestoneId} label={`${name || 'Payment'}, ${whenDue[trigger]}`} amount={total} />
      ))}
    </Card>
  );
}
