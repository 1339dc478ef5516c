import { estimateStatuses, isOpen } from '@crm/domain/estimates/records';
import type { EstimateStatus } from '@crm/domain/estimates/records';

export const filters = ['all', 'open', ...estimateStatuses] as const;
export type Filter = (typeof filters)[number];

export const passes = (status: EstimateStatus, filter: Filter): boolean =>
  filter === 'all' || filter === status || (filter === 'open' && isOpen(status));
