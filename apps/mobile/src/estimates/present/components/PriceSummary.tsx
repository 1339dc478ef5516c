import { totalRows, triggerLabels } from '@crm/domain/estimates/client-wording';
import { formatMoney } from '@crm/domain/money';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useCompany } from '@/session/company';
import type { Choice } from '../../signing/hooks/useChoice';

/** An amount that the client may not see is left out. */
export function AmountRow({ label, amount, strong }: { label: string; amount?: string; strong?: boolean }) {
  const variant = strong ? 'strong' : 'body';
  return (
    <Row align="flex-start">
      <Text variant={variant} color={strong ? 'text' : 'muted'} style={{ flex: 1 }}>
        {label}
      </Text>
      {amount !== undefined && <Text variant={variant}>{amount}</Text>}
    </Row>
  );
}

export function PriceSummary({ choice: { option, pricing } }: { choice: Choice }) {
  const { currency } = useCompany();
  return (
    <Card>
      {totalRows(option, pricing).map(([label, shown]) => (
        <AmountRow key={label} label={label} amount={shown} />
      ))}
      <AmountRow strong label={`Total (${currency})`} amount={formatMoney(pricing.total)} />
      <Divider />
      {pricing.bills.map(({ milestoneId, name, trigger, total }) => (
        <AmountRow
          key={milestoneId}
          label={`${name || 'Payment'}, ${triggerLabels[trigger].toLowerCase()}`}
          amount={formatMoney(total)}
        />
      ))}
    </Card>
  );
}
