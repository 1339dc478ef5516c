import { compare, formatPercent } from '@crm/domain/money';
import { kitMargin, priceLabel, type KitEntry } from '@crm/domain/pricebook/entries';
import { Divider } from '@/components/Divider';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useCostsHidden } from '../hooks/useCostsHidden';

export function KitTotal({ kit }: { kit: KitEntry }) {
  const [costsHidden] = useCostsHidden();
  const margin = costsHidden ? null : kitMargin(kit);
  const hasLevels = compare(kit.low, kit.high) !== 0;
  return (
    <>
      <Divider />
      <Row justify="space-between" wrap>
        <Stack gap="none">
          <Text variant="strong">Total before tax</Text>
          {margin !== null && (
            <Text variant="caption" color="muted">
              {formatPercent(margin, 0)} margin{hasLevels && ' at the lowest level'}
            </Text>
          )}
        </Stack>
        <Text variant="title" color="brandText">
          {priceLabel(kit)}
        </Text>
      </Row>
    </>
  );
}
