import { and, eq, lt } from 'drizzle-orm';
import type { Stages } from '../area';
import type { CompanyContext } from '../context';
import { payments, refunds } from '../invoices/tables';
import type { GatewayResult } from '../ports/payment-gateway';
import { later, MINUTE } from '../runtime/durations';
import { ask, gatewayFor, gatewayKey } from './gateways';
import { settleCharge } from './pay-by-card';
import { settleRefund } from './refund-payment';

/** Well past the time for which a request waits on the gateway. */
const STALE_AFTER = 5 * MINUTE;

const NEVER_ARRIVED: GatewayResult = { status: 'failed', reason: 'It was interrupted, and no money moved.' };

const settlers = { charge: settleCharge, refund: settleRefund };

async function findStale(ctx: CompanyContext) {
  const before = later(ctx.now, -STALE_AFTER).toISOString();
  const isStale = (table: typeof payments | typeof refunds) =>
    and(eq(table.status, 'pending'), lt(table.at, before));
  const { companyId, test } = payments;
  const charges = await ctx.tx
    .select({ id: payments.id, companyId, test })
    .from(payments)
    .where(isStale(payments));
  const returns = await ctx.tx
    .select({ id: refunds.id, companyId, test })
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .where(isStale(refunds));
  return [
    ...charges.map((row) => ({ ...row, kind: 'charge' as const })),
    ...returns.map((row) => ({ ...row, kind: 'refund' as const })),
  ];
}

/** Finishes the charges and refunds that a crash or a silent gateway left pending. */
export async function settleStalePayments(stages: Stages<CompanyContext>): Promise<void> {
  for (const stale of await stages.read(findStale)) {
    const key = gatewayKey(stale.kind, stale.companyId, stale.id);
    const result = await ask(gatewayFor(stages.services, stale), (gateway) => gateway.lookUp(key));
    if (result === undefined) continue;
    await stages.write<unknown>((ctx) => settlers[stale.kind](ctx, stale.id, result ?? NEVER_ARRIVED));
  }
}
