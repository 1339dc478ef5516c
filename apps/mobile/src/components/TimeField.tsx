import type { CalendarInputProps } from './calendar-input';
import { CalendarInput } from './CalendarInput';

/** Holds a wall-clock time as HH:mm. */
export function TimeField(props: Omit<CalendarInputProps, 'mode' | 'min'>) {
  return <CalendarInput mode="time" {...props} />;
}
