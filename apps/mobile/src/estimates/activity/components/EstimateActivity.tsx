import { formatDay, formatIn } from '@crm/domain/calendar';
import { isOpen } from '@crm/domain/estimates/records';
import type { Estimate, EstimateEvent } from '@crm/domain/estimates/records';
import { useState } from 'react';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useMessageLog } from '@/messages/hooks/useMessageLog';
import { useQueuedSend } from '@/offline/outbox';
import { useRecord } from '@/offline/records';
import { useCompany } from '@/session/company';
import { useTheme } from '@/theme/useTheme';
import { QueuedSendBanner } from '../../sending/components/QueuedSendBanner';
import { SendSheet } from '../../sending/components/SendSheet';
import { RecordAcceptanceSheet } from '../../signing/components/RecordAcceptanceSheet';
import { eventLook } from '../events';
import { ActivitySheet, type ActivityStep } from './ActivitySheet';
import { ExtendSheet } from './ExtendSheet';

/** Where the estimate stands with the client. A draft that never went out shows nothing. */
export function EstimateActivity({ estimateId }: { estimateId: string }) {
  const estimate = useRecord('estimates', estimateId);
  const queued = useQueuedSend(estimateId);
  const [sheet, setSheet] = useState<ActivityStep | 'activity' | null>(null);
  if (!estimate) return null;
  const latest = estimate.timeline.at(-1);
  const shared = { estimate, onClose: () => setSheet(null) };

  return (
    <>
      {queued && <QueuedSendBanner estimateId={estimateId} queued={queued} />}
      {latest && (
        <Latest
          key={estimate.timeline.length}
          estimate={estimate}
          event={latest}
          onPress={() => setSheet('activity')}
        />
      )}
      {sheet === 'activity' && <ActivitySheet {...shared} onStep={setSheet} />}
      {sheet === 'send' && <SendSheet {...shared} onRecordAcceptance={() => setSheet('acceptance')} />}
      {sheet === 'extend' && <ExtendSheet {...shared} />}
      {sheet === 'acceptance' && <RecordAcceptanceSheet {...shared} />}
    </>
  );
}

function Latest({
  estimate,
  event,
  onPress,
}: {
  estimate: Estimate;
  event: EstimateEvent;
  onPress: () => void;
}) {
  const { timezone } = useCompany();
  const { space } = useTheme();
  const { status, validThrough, hasUnsentChanges } = estimate;
  const { messages } = useMessageLog({ aboutId: estimate.id });
  const undelivered =
    status === 'sent' &&
    Boolean(messages?.length) &&
    messages?.every((message) => message.status === 'failed');
  const look = eventLook(event, estimate);
  const validity = isOpen(status) && validThrough ? ` · valid to ${formatDay(validThrough, 'MMM D')}` : '';

  return (
    <Card flush>
      <ListRow
        {...look}
        aria-label={`Activity: ${look.title}`}
        subtitle={`${formatIn(event.at, timezone, 'MMM D, h:mm a')}${validity}`}
        trailing={
          <Text variant="label" color="brandText">
            Activity
          </Text>
        }
        onPress={onPress}
      />
      {(undelivered || hasUnsentChanges) && (
        <Row wrap style={{ paddingHorizontal: space.lg, paddingBottom: space.md }}>
          {undelivered && (
            <Chip tone="danger" icon="email-alert-outline" label="No message reached the client" />
          )}
          {hasUnsentChanges && <Chip tone="warning" icon="pencil-outline" label="Edits not sent yet" />}
        </Row>
      )}
    </Card>
  );
}
