import { formatDayAndClock } from '@crm/domain/calendar';
import type { Shift } from '@crm/domain/time/records';
import { describeSpan } from '@crm/domain/visits/times';

export const NO_JOB = 'No job';

/** "Mon, Jun 9, 8:00 am – 4:30 pm". The end names its day when that is another. */
export function describeTimes({ clockIn, clockOut }: Shift, zone: string): string {
  if (!clockOut) return `Since ${formatDayAndClock(clockIn, zone)}`;
  return describeSpan({ start: clockIn, end: clockOut }, zone);
}
