import { eq } from 'drizzle-orm';
import type { CompanyContext } from '../context';
import { onlyRow } from '../db/database';
import { changeOrders } from './tables';
import type { ChangeOrderRow } from './tables';

export const saveChangeOrder = async (ctx: CompanyContext, id: string, changes: Partial<ChangeOrderRow>) =>
  onlyRow(await ctx.tx.update(changeOrders).set(changes).where(eq(changeOrders.id, id)).returning());
