import { instantAt } from '@crm/domain/calendar';
import type { paymentInput } from '@crm/domain/invoices/records';
import type * as z from 'zod';
import type { CompanyContext } from '../context';
import { invalid } from '../http/refusal';
import { sendReceipt } from '../invoices/messages';
import { loadInvoice, restate } from '../invoices/rows';
import { payments } from '../invoices/tables';
import { assertPayable, earlierTry } from './assert-payable';

export async function recordPayment(
  ctx: CompanyContext,
  invoiceId: string,
  input: z.output<typeof paymentInput>,
) {
  const before = await loadInvoice(ctx, invoiceId);
  if (await earlierTry(ctx, invoiceId, input)) return before;
  assertPayable(before, input);

  const { receivedOn, ...payment } = input;
  const day = receivedOn ?? ctx.today;
  if (day > ctx.today) throw invalid('Choose today or an earlier day', 'receivedOn');
  const at = day === ctx.today ? ctx.now : instantAt(day, '12:00', ctx.company.timezone);
  await ctx.tx.insert(payments).values({ ...payment, invoiceId, status: 'succeeded', at: at.toISOString() });

  const invoice = await restate(ctx, invoiceId);
  await sendReceipt(ctx, invoice, { ...payment, test: false });
  return invoice;
}
