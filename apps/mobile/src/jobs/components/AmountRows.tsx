import type { TaxShare } from '@crm/domain/estimates/schedule';
import { taxLabel } from '@crm/domain/estimates/tax-label';
import { formatMoney, isNegative } from '@crm/domain/money';
import type { Decimal } from '@crm/domain/money';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';

interface AmountRowProps {
  label: string;
  amount: Decimal;
  main?: boolean;
  /** Below zero is bad news, and shows red. */
  signed?: boolean;
}

export function AmountRow({ label, amount, main, signed }: AmountRowProps) {
  const usualColor = main ? 'brandText' : 'text';
  return (
    <Row justify="space-between">
      <Text variant={main ? 'heading' : 'body'} color={main ? 'text' : 'muted'} style={{ flexShrink: 1 }}>
        {label}
      </Text>
      <Text
        variant={main ? 'total' : 'body'}
        color={signed && isNegative(amount) ? 'dangerText' : usualColor}
        testID={main ? 'main-amount' : undefined}
      >
        {formatMoney(amount)}
      </Text>
    </Row>
  );
}

export function TaxRows({ taxes }: { taxes: readonly TaxShare[] }) {
  return taxes.map((tax) => <AmountRow key={tax.name} label={taxLabel(tax)} amount={tax.amount} />);
}
