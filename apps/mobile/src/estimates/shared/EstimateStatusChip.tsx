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

type Dated = Pick<EstimateSummary, 'status' | 'validThrough'>;

/** An estimate runs out at midnight, with or without a sync. */
export const statusToday = ({ status, validThrough }: Dated, today: Day): EstimateStatus =>
  statusOn(status, validThrough ?? null, today);

export function EstimateStatusChip({ estimate }: { estimate: Dated }) {
  return <Chip {...statusLooks[statusToday(estimate, useToday())]} />;
}
