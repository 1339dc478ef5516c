import { changeOrderStatusLabels } from '@crm/domain/change-orders/records';
import type { ChangeOrderStatus } from '@crm/domain/change-orders/records';
import { Chip } from '@/components/Chip';
import type { Tone } from '@/theme/tokens';

const tones: Record<ChangeOrderStatus, Tone> = {
  draft: 'neutral',
  sent: 'info',
  approved: 'success',
  declined: 'danger',
};

export const ChangeOrderChip = ({ status }: { status: ChangeOrderStatus }) => (
  <Chip label={changeOrderStatusLabels[status]} tone={tones[status]} />
);
