import type { FieldFrameProps } from './FieldFrame';

export interface CalendarInputProps extends FieldFrameProps {
  mode: 'date' | 'time';
  /** YYYY-MM-DD for a date, HH:mm for a time. Neither belongs to a time zone. */
  value: string | null | undefined;
  onChange: (value: string) => void;
  /** Makes the value optional. */
  onClear?: () => void;
  /** The earliest day on offer. */
  min?: string;
  disabled?: boolean;
}
