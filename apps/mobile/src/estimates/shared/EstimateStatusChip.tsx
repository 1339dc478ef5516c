import { statusOn } from '@crm/domain/estimates/lifecycle';
import type { EstimateStatus, EstimateSummary } from '@crm/domain/estimates/records';
import type { Day } from '@crm/domain/calendar';
import { Chip } from '@/components/Chip';
import { useToday } from '@/session/company';
import type { Tone } from '@/theme/tokens';

export const statusLooks: Record<EstimateStatus, { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'info' },
  viewed: { label: 'Viewed', tone: 'purple' },
  signed: { label: 'Signed', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
  expired: { label: 'Expired', tone: 'warning' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
};

type Dated = Pick<EstimateSummary, 'status' | 'expiresAt' | 'hasUnsentChanges'>;

/** An estimate runs out at midnight, with or without a sync. An unsent date is not the client's. */
export const statusToday = ({ status, expiresAt, hasUnsentChanges }: Dated, today: Day): EstimateStatus =>
  hasUnsentChanges ? status : statusOn(status, expiresAt, today);

export function EstimateStatusChip({ estimate }: { estimate: Dated }) {
  return <Chip {...statusLooks[statusToday(estimate, useToday())]} />;
}
