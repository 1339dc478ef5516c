import type { Company } from '@crm/domain/company/records';
import { receivedStatuses } from '@crm/domain/invoices/records';
import { and, inArray } from 'drizzle-orm';
import type { CompanyContext } from '../context';
import { conflict } from '../http/refusal';
import { payments } from '../invoices/tables';
import { saveSettings } from '../team/update-company';
import { processorOf } from './gateways';
import { undoPayment } from './reverse-payment';

export async function setPaymentAccount(
  ctx: CompanyContext,
  paymentAccount: Company['paymentAccount'],
): Promise<Company> {
  if (paymentAccount === 'live' && !processorOf(ctx.services)) {
    throw conflict(
      'no_processor',
      'This server has no card processor. Its operator sets one with PAYMENT_GATEWAY.',
    );
  }
  if (paymentAccount !== 'test') {
    const made = await ctx.tx
      .select()
      .from(payments)
      .where(and(payments.test, inArray(payments.status, ['pending', ...receivedStatuses])));
    for (const payment of made) await undoPayment(ctx, payment, 'Test mode was disconnected');
  }
  return saveSettings(ctx, { paymentAccount });
}
