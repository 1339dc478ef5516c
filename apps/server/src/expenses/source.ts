import { and, eq, sql } from 'drizzle-orm';
import { onVisibleJob } from '../jobs/access';
import { onWorkingJob } from '../jobs/working-set';
import { defineSource, within } from '../sync/source';
import { expenses } from './tables';

export const expenseSource = defineSource('expenses', {
  noun: 'expense',
  table: expenses,
  visible: (ctx) =>
    within(ctx, 'expenses', and(eq(expenses.memberId, ctx.member.id), onVisibleJob(ctx, expenses.jobId))),
  workingSet: (ctx) => onWorkingJob(ctx, expenses.jobId),
  mediaKeys: sql`array[${expenses.receiptKey}]`,
  present: (_ctx, rows) => rows,
});
