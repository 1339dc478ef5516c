import { expenseForm } from '@crm/domain/expenses/records';
import type { ExpenseInput } from '@crm/domain/expenses/records';
import type { StaffContext } from '../context';
import { insertRow, updateRow } from '../db/rows';
import { parseInput } from '../http/refusal';
import { jobSource } from '../jobs/source';
import { assertPicture, fileAs } from '../media/filing';
import { assertNotDeleted } from '../sync/deleted';
import { findForPut, getRow } from '../sync/source';
import { accessChanged } from '../team/members';
import { expenseSource } from './source';
import { expenses } from './tables';
import type { ExpenseRow } from './tables';

/** Creates an expense as the member's own, or changes the fields that are given. */
export async function saveExpense(
  ctx: StaffContext,
  id: string,
  { accountingId, ...input }: ExpenseInput & Partial<Pick<ExpenseRow, 'accountingId'>>,
): Promise<ExpenseRow> {
  const before = await findForPut(ctx, expenseSource, id);
  if (!before) await assertNotDeleted(ctx, expenseSource, id);
  const fields = parseInput(expenseForm, { category: 'other', date: ctx.today, ...before, ...input });
  const isOnNewJob = fields.jobId !== before?.jobId;
  if (isOnNewJob) await getRow(ctx, jobSource, fields.jobId);
  if (input.receiptKey)
    assertPicture(await fileAs(ctx, input.receiptKey, 'receipt', 'receiptKey'), 'receiptKey');

  const values = { ...fields, accountingId };
  if (!before) {
    const row = { ...values, id, memberId: ctx.member.id };
    return insertRow(ctx.tx, expenses, row);
  }
  // Whoever logged it may not see the job that the office moves it to.
  if (isOnNewJob && before.memberId !== ctx.member.id) await accessChanged(ctx, [before.memberId]);
  return updateRow(ctx.tx, expenses, id, values);
}
