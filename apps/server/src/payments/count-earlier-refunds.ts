import { isReceived } from '@crm/domain/invoices/standing';
import { isPositive, lesser, subtract, sum } from '@crm/domain/money';
import type { Decimal } from '@crm/domain/money';
import { and, eq, inArray } from 'drizzle-orm';
import type { CompanyContext } from '../context';
import type { LoadedInvoice } from '../invoices/rows';
import { refunds } from '../invoices/tables';

/**
 * A job cannot owe back more than it still holds. Where it would, earlier refunds count as having paid the
 * difference. Returns what is left owing.
 */
export async function countEarlierRefunds(
  ctx: CompanyContext,
  invoices: readonly LoadedInvoice[],
  owed: Decimal,
): Promise<Decimal> {
  if (!isPositive(owed)) return owed;
  const received = invoices.flatMap(({ payments }) => payments).filter(isReceived);
  const paymentIds = received.map(({ id }) => id);
  const given = await ctx.tx
    .select()
    .from(refunds)
    .where(and(inArray(refunds.paymentId, paymentIds), eq(refunds.status, 'succeeded')))
    .orderBy(refunds.at, refunds.id);
  const held = subtract(sum(received.map(({ amount }) => amount)), sum(given.map(({ amount }) => amount)));

  let left = owed;
  for (const { id, amount, repaid } of given) {
    const counted = lesser(subtract(left, held), subtract(amount, repaid));
    if (!isPositive(counted)) continue;
    await ctx.tx
      .update(refunds)
      .set({ repaid: sum([repaid, counted]) })
      .where(eq(refunds.id, id));
    left = subtract(left, counted);
  }
  return left;
}
