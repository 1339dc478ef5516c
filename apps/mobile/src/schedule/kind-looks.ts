import type { VisitKind } from '@crm/domain/visits/records';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme/tokens';

export const kindLooks: Record<VisitKind, { icon: IconName; tone: Tone }> = {
  site_visit: { icon: 'map-marker-outline', tone: 'info' },
  work: { icon: 'hammer-wrench', tone: 'success' },
};
