import { signingMethodLabels } from '@crm/domain/estimates/client-document';
import type { Estimate, EstimateEvent } from '@crm/domain/estimates/records';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme/tokens';

interface EventLook {
  title: string;
  icon: IconName;
  tone: Tone;
}

const looks: Record<EstimateEvent['kind'], EventLook> = {
  sent: { title: 'Sent', icon: 'send-outline', tone: 'info' },
  resent: { title: 'Sent again', icon: 'send-outline', tone: 'info' },
  viewed: { title: 'Viewed by the client', icon: 'eye-outline', tone: 'purple' },
  signed: { title: 'Signed', icon: 'check-decagram-outline', tone: 'success' },
  declined: { title: 'Declined', icon: 'close-circle-outline', tone: 'danger' },
  extended: { title: 'Extended', icon: 'calendar-arrow-right', tone: 'cyan' },
  withdrawn: { title: 'Withdrawn', icon: 'cancel', tone: 'neutral' },
  expired: { title: 'Expired', icon: 'timer-sand-complete', tone: 'warning' },
};

export function eventLook({ kind, revision }: EstimateEvent, { signature }: Estimate): EventLook {
  const look = looks[kind];
  if (kind === 'signed' && signature)
    return { ...look, title: `${signingMethodLabels[signature.method]} by ${signature.name}` };
  return kind === 'sent' && revision > 1 ? { ...look, title: `Revision ${revision} sent` } : look;
}
