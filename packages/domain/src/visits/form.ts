// A visit as people enter it: days and clocks of the company's zone.
import * as z from 'zod';
import { dayIn, daysBetween, instantKeeping, showsWallTime, wallClockIn } from '../calendar';
import type { Day } from '../calendar';
import * as f from '../fields';
import { visitInput, visitKinds, whyNotSpan } from './records';
import type { Span } from './records';
import { MINUTES_A_DAY, minuteOfClock, wallTime } from './times';

const USUAL_MINUTES = 60;

export interface WallSpan {
  startDay: Day;
  startClock: string;
  endDay: Day;
  endClock: string;
}

export const wallSpanOf = ({ start, end }: Span, zone: string): WallSpan => ({
  startDay: dayIn(start, zone),
  startClock: wallClockIn(start, zone),
  endDay: dayIn(end, zone),
  endClock: wallClockIn(end, zone),
});

export function wallSpanFrom(day: Day, minute: number, length = USUAL_MINUTES): WallSpan {
  const [start, end] = [wallTime(day, minute), wallTime(day, minute + length)];
  return { startDay: start.day, startClock: start.clock, endDay: end.day, endClock: end.clock };
}

/** A new start takes the end along. */
export function withStart(span: WallSpan, day: Day, clock: string): WallSpan {
  const days = daysBetween(span.startDay, span.endDay);
  const length = days * MINUTES_A_DAY + minuteOfClock(span.endClock) - minuteOfClock(span.startClock);
  return wallSpanFrom(day, minuteOfClock(clock), length > 0 ? length : USUAL_MINUTES);
}

const clock = z.iso.time({ precision: -1, error: 'Enter a time' });

const fields = z.object({
  subjectId: z.string().min(1, 'Choose a job or a lead'),
  kind: z.enum(visitKinds),
  startDay: f.day,
  startClock: clock,
  endDay: f.day,
  endClock: clock,
  memberIds: visitInput.shape.memberIds.unwrap(),
});
export type VisitFormValues = z.infer<typeof fields>;

/** `before` keeps a time that was left alone, which matters in the hour that a clock change repeats. */
export function visitForm(zone: string, before?: Span) {
  return fields.transform(({ startDay, startClock, endDay, endClock, ...rest }, ctx) => {
    const refuse = (field: keyof WallSpan, message: string) =>
      ctx.addIssue({ code: 'custom', path: [field], message });

    function instantOf(day: Day, time: string, field: keyof WallSpan, known: string | undefined): string {
      const at = instantKeeping(day, time, zone, known);
      if (!showsWallTime(at, day, time, zone)) refuse(field, 'The clocks skip this time on that day');
      return at;
    }

    const start = instantOf(startDay, startClock, 'startClock', before?.start);
    const end = instantOf(endDay, endClock, 'endClock', before?.end);
    const problem = whyNotSpan({ start, end });
    if (problem) refuse(endDay === startDay ? 'endClock' : 'endDay', problem);
    return { ...rest, start, end };
  });
}
export type VisitDetails = z.output<ReturnType<typeof visitForm>>;
