import { addMonths, instantAt, startOfMonth } from '../calendar';
import type { Day } from '../calendar';
import { negate } from '../money';
import type { Decimal } from '../money';
import type { Invoice } from './records';
import { isReceived } from './standing';

const MONTHS = 12;

const firstMonth = (today: Day): Day => addMonths(startOfMonth(today), 1 - MONTHS);

/** The first days of the twelve months that end with this one. */
export const revenueMonths = (today: Day): Day[] =>
  Array.from({ length: MONTHS }, (_, index) => addMonths(firstMonth(today), index));

/** When this month began, and those twelve. */
export const revenueStarts = (today: Day, zone: string) => ({
  month: instantAt(startOfMonth(today), '00:00', zone).toISOString(),
  year: instantAt(firstMonth(today), '00:00', zone).toISOString(),
});

/** What an invoice has added to revenue: each payment received, and each refund as a negative amount. */
export function movementsSince({ payments }: Pick<Invoice, 'payments'>, start: string): Decimal[] {
  const isSince = ({ at }: { at: string }) => at >= start;
  const received = payments.filter(isReceived);
  const refunds = received
    .flatMap((payment) => payment.refunds)
    .filter(({ status }) => status === 'succeeded');
  return [
    ...received.filter(isSince).map(({ amount }) => amount),
    ...refunds.filter(isSince).map(({ amount }) => negate(amount)),
  ];
}
