import { daysBetween } from '../calendar';
import type { Day } from '../calendar';
import type { Invoice } from './records';

/**
 * The latest step of the schedule that today has reached, in days from the due date. Steps that fall on
 * or before the day of issue never count, since the invoice itself has only just gone.
 */
export function latestReminderStep(
  invoice: Pick<Invoice, 'issueDate' | 'dueDate'>,
  reminderDays: readonly number[],
  today: Day,
): number | null {
  const issued = daysBetween(invoice.dueDate, invoice.issueDate);
  const now = daysBetween(invoice.dueDate, today);
  const reached = reminderDays.filter((step) => step > issued && step <= now);
  return reached.length > 0 ? Math.max(...reached) : null;
}
