// Where an estimate stands, and what may happen to it next.
import type { Day } from '../calendar';
import { isOpen } from './records';
import type { EstimateStatus } from './records';

/** An estimate is valid through the end of its expiry date. `today` is in the company's time zone. */
export function statusOn(status: EstimateStatus, validThrough: Day | null, today: Day): EstimateStatus {
  return isOpen(status) && validThrough !== null && validThrough < today ? 'expired' : status;
}

export const canEdit = (status: EstimateStatus): boolean => status !== 'signed';
export const canExtend = (status: EstimateStatus): boolean => isOpen(status) || status === 'expired';
export const canWithdraw = canExtend;
