import { endpoints } from '@crm/contract/areas/expenses';
import { eq } from 'drizzle-orm';
import { defineArea } from '../area';
import { listPage } from '../sync/list-page';
import { getRow, removeRows } from '../sync/source';
import { saveExpense } from './save-expense';
import { expenseSource as source } from './source';
import { expenses } from './tables';

export const area = defineArea(endpoints, {
  sources: [source],
  handlers: {
    listExpenses: (ctx, { query }) =>
      listPage(ctx, source, query, {
        where: query.jobId ? eq(expenses.jobId, query.jobId) : undefined,
        order: { by: expenses.date, descending: true },
      }),
    getExpense: (ctx, { params }) => getRow(ctx, source, params.id),
    putExpense: (ctx, { params, body }) => saveExpense(ctx, params.id, body),
    async deleteExpense(ctx, { params }) {
      await getRow(ctx, source, params.id);
      await removeRows(ctx, source, [params.id]);
      return { ok: true };
    },
  },
});
