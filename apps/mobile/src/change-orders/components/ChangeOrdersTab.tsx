import { changeOrderName, describeDays } from '@crm/domain/change-orders/records';
import type { Job } from '@crm/domain/jobs/records';
import { formatMoney } from '@crm/domain/money';
import { router } from 'expo-router';
import { useCan } from '@/authorization/useCan';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { newestFirst } from '@/components/newest-first';
import { PendingChip } from '@/components/PendingChip';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useWithHistory } from '@/jobs/hooks/useHistory';
import { newId } from '@/offline/ids';
import { ChangeOrderChip } from './ChangeOrderChip';

export function ChangeOrdersTab({ job }: { job: Job }) {
  const orders = newestFirst(useWithHistory('changeOrders').filter(({ jobId }) => jobId === job.id));
  const mayAdd = useCan('changeOrders.edit') && job.status !== 'cancelled';
  const add = {
    label: 'New change order',
    icon: 'plus',
    onPress: () => router.push(`/change-orders/${newId()}?jobId=${job.id}`),
  } as const;

  if (orders.length === 0) {
    return (
      <EmptyState
        icon="file-replace-outline"
        title="No change orders"
        message="When the work changes, the client approves the new price and timing in the portal."
        action={mayAdd ? add : undefined}
      />
    );
  }
  return (
    <>
      {mayAdd && <Button {...add} />}
      {orders.map((order) => (
        <Card
          key={order.id}
          title={changeOrderName(order)}
          action={<ChangeOrderChip status={order.status} />}
          onPress={() => router.push(`/change-orders/${order.id}`)}
        >
          <Text numberOfLines={3}>{order.description || 'No description yet'}</Text>
          {order.amount && (
            <Row wrap justify="space-between">
              <Text color="muted">{describeDays(order.daysAdded ?? 0) ?? 'No change in timing'}</Text>
              <Text variant="strong" color="brandText">
                {formatMoney(order.amount)} before tax
              </Text>
            </Row>
          )}
          <PendingChip collection="changeOrders" id={order.id} />
        </Card>
      ))}
    </>
  );
}
