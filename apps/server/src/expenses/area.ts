import { endpoints } from '@crm/contract/areas/expenses';
import { defineArea } from '../area';
import { eqIfGiven } from '../db/rows';
import { listPage } from '../sync/list-page';
import { getRow, removeVisibleRow } from '../sync/source';
import { saveExpense } from './save-expense';
import { expenseSource as source } from './source';
import { expenses } from './tables';

export const area = defineArea(endpoints, {
  sources: [source],
  handlers: {
    listExpenses: (ctx, { query }) =>
      listPage(ctx, source, query, {
        where: eqIfGiven(expenses.jobId, query.jobId),
        order: { by: expenses.date, descending: true },
      }),
    getExpense: (ctx, { params }) => getRow(ctx, source, params.id),
    putExpense: (ctx, { params, body }) => saveExpense(ctx, params.id, body),
    async deleteExpense(ctx, { params }) {
      await removeVisibleRow(ctx, source, params.id);
      return { ok: true };
    },
  },
});
