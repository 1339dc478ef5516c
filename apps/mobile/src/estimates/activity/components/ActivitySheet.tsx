import { canExtend, canWithdraw } from '@crm/domain/estimates/lifecycle';
import type { Estimate } from '@crm/domain/estimates/records';
import { NEEDS_CONNECTION, useOnline } from '@/api/connection';
import { errorMessage } from '@/api/errors';
import { reportFailure } from '@/components/attempt';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { confirm } from '@/components/dialog';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { useMessageLog } from '@/messages/hooks/useMessageLog';
import { MessageResults } from '../../sending/components/MessageResults';
import { PassLinkOn } from '../../sending/components/PassLinkOn';
import { useEstimateDocument } from '../../sending/hooks/useEstimateDocument';
import { useRevokeLink, useWithdraw } from '../hooks/useEstimateLife';
import { Revisions } from './Revisions';
import { Timeline } from './Timeline';

export type ActivityStep = 'send' | 'extend' | 'acceptance';

interface ActivitySheetProps {
  estimate: Estimate;
  onStep: (step: ActivityStep) => void;
  onClose: () => void;
}

export function ActivitySheet({ estimate, onStep, onClose }: ActivitySheetProps) {
  const online = useOnline();
  const { messages = [], error } = useMessageLog({ aboutId: estimate.id });
  const revocation = useRevokeLink(estimate.id);
  const withdrawal = useWithdraw(estimate.id);
  const { sharePdf, openClientPage } = useEstimateDocument(estimate.id);
  const { status, portalUrl } = estimate;
  const look = {
    grow: true,
    size: 'small',
    variant: 'secondary',
    disabled: !online,
    style: { minWidth: '45%' },
  } as const;

  async function withdraw() {
    const sure = await confirm({
      title: 'Withdraw this estimate?',
      message: 'The client will no longer be able to sign it. You can send it again later.',
      confirmLabel: 'Withdraw estimate',
      destructive: true,
    });
    if (sure) withdrawal.mutate(undefined, { onError: reportFailure });
  }

  async function replaceLink() {
    const sure = await confirm({
      title: 'Replace the link?',
      message: 'The link that was sent stops working at once. You’ll need to send the new one.',
      confirmLabel: 'Replace link',
      destructive: true,
    });
    if (sure) revocation.mutate(undefined, { onError: reportFailure });
  }

  return (
    <Sheet title="Activity" onClose={onClose}>
      <Timeline estimate={estimate} />
      <Row wrap>
        {status !== 'signed' && (
          <>
            <Button
              {...look}
              disabled={false}
              icon="send-outline"
              label="Send again"
              onPress={() => onStep('send')}
            />
            <Button
              {...look}
              icon="draw-pen"
              label="Record acceptance"
              onPress={() => onStep('acceptance')}
            />
          </>
        )}
        <Button {...look} icon="eye-outline" label="See as client" onPress={openClientPage} />
        <Button {...look} icon="share-variant-outline" label="Share PDF" onPress={sharePdf} />
        {canExtend(status) && (
          <Button {...look} icon="calendar-arrow-right" label="Extend" onPress={() => onStep('extend')} />
        )}
        {canWithdraw(status) && (
          <Button
            {...look}
            icon="cancel"
            label="Withdraw"
            loading={withdrawal.isPending}
            onPress={withdraw}
          />
        )}
      </Row>
      {!online && (
        <Banner
          tone="neutral"
          icon="cloud-off-outline"
          title={NEEDS_CONNECTION}
          message="The dimmed actions, messages and revisions come back with it."
        />
      )}
      {portalUrl ? (
        <Section
          title="The client’s link"
          action={
            status !== 'signed' && (
              <Button
                size="small"
                variant="ghost"
                label="Replace"
                aria-label="Replace the link"
                disabled={!online}
                onPress={replaceLink}
              />
            )
          }
        >
          <PassLinkOn estimate={estimate} link={portalUrl} />
        </Section>
      ) : null}
      {online && error && <Banner tone="danger" title="Messages didn’t load" message={errorMessage(error)} />}
      {messages.length > 0 && (
        <Section title="Messages">
          <MessageResults messages={messages} />
        </Section>
      )}
      {online && (
        <Section title="Revisions">
          <Revisions estimate={estimate} />
        </Section>
      )}
    </Sheet>
  );
}
