import { formatMoney, formatPercent, isNegative } from '@crm/domain/money';
import { marginOf } from '@crm/domain/pricebook/margin';
import type { Item } from '@crm/domain/pricebook/records';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { countOf } from '@/components/count-of';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useCostsHidden } from '../../hooks/useCostsHidden';

export function ItemFacts({ item }: { item: Item }) {
  const [costsHidden] = useCostsHidden();
  const margin = marginOf(item);
  return (
    <>
      <Card>
        <Row align="flex-start">
          <Fact label="Code" value={item.code ?? 'None'} />
          <Fact label="Default quantity" value={[item.defaultQty, item.unit].filter(Boolean).join(' ')} />
          <Fact label="Tax" value={item.taxable ? 'Taxable' : 'Not taxed'} />
        </Row>
      </Card>
      {!costsHidden && (
        <Card title="For your team" action={<Chip icon="lock-outline" label="Private" />}>
          <Row align="flex-start">
            <Fact label="Cost" value={item.cost === null ? 'Unknown' : formatMoney(item.cost)} />
            <Fact
              label="Margin"
              value={margin === null ? 'Unknown' : formatPercent(margin, 1)}
              isAlarming={margin !== null && isNegative(margin)}
            />
            <Fact label="Used in" value={countOf(item.useCount, 'estimate')} />
          </Row>
          {item.note && <Text>{item.note}</Text>}
        </Card>
      )}
    </>
  );
}

function Fact({ label, value, isAlarming }: { label: string; value: string; isAlarming?: boolean }) {
  return (
    <Stack grow gap="none">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="strong" color={isAlarming ? 'dangerText' : 'text'}>
        {value}
      </Text>
    </Stack>
  );
}
