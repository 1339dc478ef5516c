import Big from 'big.js';
import * as z from 'zod';
import * as f from '../fields';
import { marginPercent, share, subtract, sum } from '../money';
import type { Decimal } from '../money';
import { isOpen, minutesWorked } from '../time/hours';
import type { Shift } from '../time/records';

export const jobProfit = z.object({
  /** Before tax, without voids, and less credits. */
  invoiced: f.out.text,
  expenses: f.out.text,
  labor: f.out.text,
  profit: f.out.text,
  /** Null while nothing is invoiced. */
  marginPercent: f.out.maybeText,
  minutes: z.int(),
  /** Time that `labor` leaves out because its hourly cost is unknown, and whose it is. */
  uncostedMinutes: z.int(),
  uncostedMemberIds: z.array(f.out.text),
  /** Entries that will count once they are clocked out. */
  openEntries: z.int(),
});
export type JobProfit = z.infer<typeof jobProfit>;

type CostedShift = Shift & { memberId: string; hourlyCost: Decimal | null };

/** Labor is each entry's time at the hourly cost it was worked at, rounded once for the whole job. */
export function profitOf(invoiced: Decimal, expenses: Decimal, entries: readonly CostedShift[]): JobProfit {
  const costMinutes = entries.reduce(
    (total, entry) => total.plus(new Big(entry.hourlyCost ?? 0).times(minutesWorked([entry]))),
    new Big(0),
  );
  const labor = share(costMinutes, '1', '60');
  const costs = sum([expenses, labor]);
  const uncosted = entries.filter((entry) => entry.hourlyCost === null && minutesWorked([entry]) > 0);
  return {
    invoiced,
    expenses,
    labor,
    profit: subtract(invoiced, costs),
    marginPercent: marginPercent(invoiced, costs),
    minutes: minutesWorked(entries),
    uncostedMinutes: minutesWorked(uncosted),
    uncostedMemberIds: [...new Set(uncosted.map(({ memberId }) => memberId))],
    openEntries: entries.filter(isOpen).length,
  };
}
