import { addDays, dayIn, instantAt, wallClockIn } from '../calendar';

const OPENS = '09:00';
const CLOSES = '20:00';

/** When an automatic message to a client may leave: now in the daytime, else the next morning. */
export function nextDaytime(now: Date, zone: string): Date {
  const clock = wallClockIn(now, zone);
  if (clock >= OPENS && clock < CLOSES) return now;
  return instantAt(addDays(dayIn(now, zone), clock < OPENS ? 0 : 1), OPENS, zone);
}
