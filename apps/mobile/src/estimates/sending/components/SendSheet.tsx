import type { Estimate } from '@crm/domain/estimates/records';
import { useState } from 'react';
import { useOnline } from '@/api/connection';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useQueuedSend } from '@/offline/outbox';
import { useEstimateDraft } from '../../editor/hooks/useEstimateDraft';
import { useRecipient } from '../../shared/useRecipient';
import { useEstimateDocument } from '../hooks/useEstimateDocument';
import { useSendCheck } from '../hooks/useSendCheck';
import { useSendForm } from '../hooks/useSendForm';
import { QueuedSendBanner, queuedTitle } from './QueuedSendBanner';
import { SendForm } from './SendForm';
import { SendOutcome } from './SendOutcome';

interface SendSheetProps {
  estimate: Estimate;
  onRecordAcceptance: () => void;
  onClose: () => void;
}

/** The check and the form, then the wait, then what really happened. */
export function SendSheet({ estimate, onRecordAcceptance, onClose }: SendSheetProps) {
  const { id } = estimate;
  const online = useOnline();
  const queued = useQueuedSend(id);
  const [submitted, setSubmitted] = useState(queued !== null);
  const recipient = useRecipient(estimate);
  const check = useSendCheck(useEstimateDraft(id).content);
  const form = useSendForm(id, recipient, () => setSubmitted(true));
  const pdf = useEstimateDocument(id);
  const blocked = check.blockers.length > 0;

  if (submitted) {
    const outcome = form.hasChannel ? 'Estimate sent' : 'Your link is ready';
    return (
      <Sheet
        title={queued ? queuedTitle(queued, online) : outcome}
        footer={<Button label="Done" onPress={onClose} />}
        onClose={onClose}
      >
        {queued ? (
          <QueuedSendBanner untitled estimateId={id} queued={queued} onLeave={onClose} />
        ) : (
          <SendOutcome estimate={estimate} />
        )}
      </Sheet>
    );
  }

  return (
    <Sheet
      title={blocked ? 'Not ready to send' : `Send to ${recipient.name}`}
      onClose={onClose}
      footer={
        <>
          {form.problem && <Banner tone="danger" message={form.problem} />}
          {!online && !blocked && (
            <Banner icon="cloud-off-outline" message="You’re offline. It will wait here and go by itself." />
          )}
          <Button
            icon="send"
            label="Send estimate"
            disabled={blocked}
            loading={form.sending}
            onPress={form.send}
          />
        </>
      }
    >
      <SendForm estimateId={id} check={check} form={form} onLeave={onClose} />
      {!blocked && online && (
        <Row wrap>
          <Button
            grow
            size="small"
            variant="secondary"
            icon="share-variant-outline"
            label="Share PDF"
            loading={pdf.busy}
            onPress={pdf.sharePdf}
          />
          <Button
            grow
            size="small"
            variant="secondary"
            icon="draw-pen"
            label="Record acceptance"
            onPress={onRecordAcceptance}
          />
        </Row>
      )}
    </Sheet>
  );
}
