import type { CompanyContext } from '../context';
import { updateRow } from '../db/rows';
import { changeOrders } from './tables';
import type { ChangeOrderRow } from './tables';

export const saveChangeOrder = (ctx: CompanyContext, id: string, changes: Partial<ChangeOrderRow>) =>
  updateRow(ctx.tx, changeOrders, id, changes);
