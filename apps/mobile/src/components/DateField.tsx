import type { CalendarInputProps } from './calendar-input';
import { CalendarInput } from './CalendarInput';

/** Holds a day as YYYY-MM-DD. */
export function DateField(props: Omit<CalendarInputProps, 'mode'>) {
  return <CalendarInput mode="date" {...props} />;
}
