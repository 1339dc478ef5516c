import type { Dashboard } from '@crm/contract/areas/dashboard';
import { formatMoney } from '@crm/domain/money';
import { router } from 'expo-router';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useCompany } from '@/session/company';
import { useTheme } from '@/theme/useTheme';
import { RevenueChart } from './RevenueChart';

export function RevenueCard({ figures }: { figures: Dashboard }) {
  const { paymentAccount } = useCompany();
  const { size } = useTheme();
  const thisMonth = formatMoney(figures.revenueThisMonth);
  const twelveMonths = formatMoney(figures.revenueTwelveMonths);

  return (
    <Card>
      <Row wrap justify="space-between" align="flex-end">
        <Touchable
          aria-label={`Revenue this month: ${thisMonth}`}
          onPress={() => router.push('/invoices?status=month')}
        >
          <Text variant="label" color="muted">
            Revenue this month
          </Text>
          <Text variant="number" color="brandText">
            {thisMonth}
          </Text>
        </Touchable>
        <Touchable
          aria-label={`Revenue in the last 12 months: ${twelveMonths}`}
          style={{ minHeight: size.touch, justifyContent: 'flex-end' }}
          onPress={() => router.push('/invoices?status=year')}
        >
          <Text variant="caption" color="muted">
            Last 12 months
          </Text>
          <Text variant="heading">{twelveMonths}</Text>
        </Touchable>
      </Row>
      <RevenueChart months={figures.revenue} />
      {paymentAccount === 'test' && (
        <Chip tone="warning" icon="flask-outline" label="Test mode: card payments move no money" />
      )}
    </Card>
  );
}
