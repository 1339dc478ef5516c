import { daysBetween } from '../calendar';
import type { Day } from '../calendar';

/** How many steps of the schedule have come due. After downtime only the last of them is sent. */
export const followUpsDue = (schedule: readonly number[], since: Day, today: Day): number =>
  schedule.filter((days) => daysBetween(since, today) >= days).length;
