import { sql } from 'drizzle-orm';
import type { CompanyContext } from '../context';
import { onlyRow } from '../db/database';
import { counters } from './tables';

/** The company's next estimate or invoice number. It is never given twice, even after a delete. */
export async function nextNumber(ctx: CompanyContext, counter: 'lastEstimateNumber' | 'lastInvoiceNumber') {
  const raised = await ctx.tx
    .update(counters)
    .set({ [counter]: sql`${counters[counter]} + 1` })
    .returning({ number: counters[counter] });
  return onlyRow(raised).number;
}
