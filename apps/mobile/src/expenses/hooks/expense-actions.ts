import { expenseName } from '@crm/domain/expenses/records';
import type { Expense, expenseForm } from '@crm/domain/expenses/records';
import { formatMoney } from '@crm/domain/money';
import type * as z from 'zod';
import { changedFields } from '@/components/changed-fields';
import { deleteJobRecord } from '@/jobs/hooks/job-records';
import { newStamps, queueChanges, queueNew } from '@/offline/record-writes';
import { getMember } from '@/session/company';

type ExpenseValues = z.output<typeof expenseForm>;

const describe = (expense: Expense) => `${formatMoney(expense.amount)}, ${expenseName(expense)}`;

export async function addExpense(body: ExpenseValues): Promise<void> {
  const blank = { ...newStamps(), memberId: getMember().id, vendor: null, receiptKey: null };
  const record: Expense = { ...blank, ...body };
  await queueNew('expenses', { record, body, label: `Expense of ${describe(record)}` });
}

export async function changeExpense(expense: Expense, values: ExpenseValues): Promise<void> {
  const changes = changedFields(expense, values);
  const label = `Changes to the expense of ${describe({ ...expense, ...changes })}`;
  await queueChanges('expenses', { id: expense.id, changes, label });
}

export const deleteExpense = (expense: Expense): Promise<void> =>
  deleteJobRecord('expenses', expense, {
    label: `Delete the expense of ${describe(expense)}`,
    mediaKey: expense.receiptKey,
  });
