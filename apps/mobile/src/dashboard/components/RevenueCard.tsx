import type { Dashboard } from '@crm/contract/areas/dashboard';
import { formatMoney } from '@crm/domain/money';
import { router } from 'expo-router';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useCompany } from '@/session/company';
import { RevenueChart } from './RevenueChart';

export function RevenueCard({ figures }: { figures: Dashboard }) {
  const { paymentAccount } = useCompany();
  const thisMonth = formatMoney(figures.revenueThisMonth);

  return (
    <Card>
      <Row wrap justify="space-between" align="flex-end">
        <Touchable
          aria-label={`Revenue this month: ${thisMonth}`}
          onPress={() => router.push('/invoices?status=paid')}
        >
          <Text variant="label" color="muted">
            Revenue this month
          </Text>
          <Text variant="number" color="brandText">
            {thisMonth}
          </Text>
        </Touchable>
        <Stack gap="none">
          <Text variant="caption" color="muted">
            Last 12 months
          </Text>
          <Text variant="heading">{formatMoney(figures.revenueTwelveMonths)}</Text>
        </Stack>
      </Row>
      <RevenueChart months={figures.revenue} />
      {paymentAccount === 'test' && (
        <Chip tone="warning" icon="flask-outline" label="Test mode: card payments move no money" />
      )}
    </Card>
  );
}
