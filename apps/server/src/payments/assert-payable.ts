import type { PaymentMethod } from '@crm/domain/invoices/records';
import { whyNotAmount, whyNotPayable, whyNotYet } from '@crm/domain/invoices/standing';
import { compare } from '@crm/domain/money';
import type { Decimal } from '@crm/domain/money';
import { eq } from 'drizzle-orm';
import type { CompanyContext } from '../context';
import { conflict, invalid } from '../http/refusal';
import type { LoadedInvoice } from '../invoices/rows';
import { payments } from '../invoices/tables';

interface Attempt {
  id?: string;
  amount: Decimal;
  method: PaymentMethod;
}

export const idTaken = () =>
  conflict('id_taken', 'That id was already used for a different amount or payment.');

/** The payment that an earlier try of this attempt made. */
export async function earlierTry(ctx: CompanyContext, invoiceId: string, { id, amount, method }: Attempt) {
  const [earlier] = id ? await ctx.tx.select().from(payments).where(eq(payments.id, id)) : [];
  if (!earlier) return undefined;
  const isSame =
    earlier.invoiceId === invoiceId && earlier.method === method && compare(earlier.amount, amount) === 0;
  if (!isSame) throw idTaken();
  return earlier;
}

export function assertUnpaid(invoice: LoadedInvoice): void {
  const closed = whyNotPayable(invoice);
  if (closed) throw conflict('not_payable', closed);
}

export function assertPayable(invoice: LoadedInvoice, { amount, method }: Attempt): void {
  assertUnpaid(invoice);
  const wrongAmount = whyNotAmount(amount, invoice.balance, method);
  if (wrongAmount) throw invalid(wrongAmount, 'amount');
  const busy = whyNotYet(invoice, amount, method);
  if (busy) throw conflict('card_in_progress', busy);
}
