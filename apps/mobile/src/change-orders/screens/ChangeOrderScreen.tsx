import { formatInstant } from '@crm/domain/calendar';
import { changeOrderName, changeOrderStatusLabels, describeDays } from '@crm/domain/change-orders/records';
import { useLocalSearchParams } from 'expo-router';
import { useOnline } from '@/api/connection';
import { useCan } from '@/authorization/useCan';
import { attempt } from '@/components/attempt';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { MissingRecord } from '@/components/MissingRecord';
import { OfflineNote } from '@/components/OfflineNote';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { LineListEditor } from '@/estimates/editor/components/LineListEditor';
import { MessagesCard } from '@/jobs/components/MessagesCard';
import { PortalCard } from '@/jobs/components/PortalCard';
import { useWithHistory } from '@/jobs/hooks/useHistory';
import { useJob } from '@/jobs/hooks/useJobs';
import { syncNow } from '@/offline/sync';
import { useCompany } from '@/session/company';
import { ChangeOrderChip } from '../components/ChangeOrderChip';
import { DraftEditor } from '../components/DraftEditor';
import { PriceCard } from '../components/PriceCard';
import { sendChangeOrder, withdrawChangeOrder } from '../hooks/change-order-actions';

function SentButtons({ id }: { id: string }) {
  const online = useOnline();
  const look = { grow: true, variant: 'secondary', disabled: !online } as const;
  return (
    <>
      <OfflineNote />
      <Row wrap>
        <Button
          {...look}
          label="Take back to edit"
          onPress={() => attempt(() => withdrawChangeOrder(id), 'Removed from the portal')}
        />
        <Button {...look} label="Send again" onPress={() => attempt(() => sendChangeOrder(id))} />
      </Row>
    </>
  );
}

/** A new change order comes with `?jobId=`, and exists from its first save. */
export function ChangeOrderScreen() {
  const { id, jobId } = useLocalSearchParams<{ id: string; jobId?: string }>();
  const order = useWithHistory('changeOrders').find((candidate) => candidate.id === id);
  const job = useJob(order?.jobId ?? jobId);
  const { timezone } = useCompany();
  const edits = useCan('changeOrders.edit');
  if (job && edits && (order?.status ?? 'draft') === 'draft')
    return <DraftEditor key={id} id={id} job={job} order={order} />;
  if (!job || !order) return <MissingRecord kind="Change order" backTo="/jobs" />;

  const name = changeOrderName(order);
  const isWaiting = edits && order.status === 'sent';
  return (
    <Screen
      title={name}
      subtitle={job.title}
      backTo={`/jobs/${job.id}?tab=changes`}
      onRefresh={syncNow}
      footer={isWaiting && <SentButtons id={id} />}
    >
      <Card title="What changes" action={<ChangeOrderChip status={order.status} />}>
        <Text selectable>{order.description || 'No description yet'}</Text>
        <Row wrap gap="md" align="flex-start">
          <Fact label="Timing" value={describeDays(order.daysAdded ?? 0)} />
          <Fact label="Sent" value={order.sentAt && formatInstant(order.sentAt, timezone)} />
          <Fact
            label={changeOrderStatusLabels[order.status]}
            value={order.decidedAt && formatInstant(order.decidedAt, timezone)}
          />
          <Fact label="The client’s reason" value={order.declineReason} />
        </Row>
      </Card>
      {order.lines && (
        <>
          {order.lines.length > 0 && (
            <LineListEditor readOnly lines={order.lines} taxes={job.taxes ?? []} onChange={() => undefined} />
          )}
          <PriceCard lines={order.lines} job={job} />
        </>
      )}
      {isWaiting && (
        <PortalCard
          job={job}
          about={{ tab: 'changes', subject: name, message: `Please review a change to “${job.title}”:` }}
        />
      )}
      {edits && <MessagesCard aboutId={id} version={order.updatedAt} />}
    </Screen>
  );
}
