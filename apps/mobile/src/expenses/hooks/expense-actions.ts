import { expenseName } from '@crm/domain/expenses/records';
import type { Expense, expenseForm } from '@crm/domain/expenses/records';
import { formatMoney } from '@crm/domain/money';
import type * as z from 'zod';
import { changedFields } from '@/components/changed-fields';
import { deleteJobRecord } from '@/jobs/hooks/job-records';
import { newId } from '@/offline/ids';
import { enqueue } from '@/offline/outbox';
import { getMember } from '@/session/company';

type ExpenseValues = z.output<typeof expenseForm>;

const describe = (expense: Expense) => `${formatMoney(expense.amount)}, ${expenseName(expense)}`;

export async function addExpense(body: ExpenseValues): Promise<void> {
  const id = newId();
  const now = new Date().toISOString();
  const blank = {
    id,
    createdAt: now,
    updatedAt: now,
    memberId: getMember().id,
    vendor: null,
    receiptKey: null,
  };
  const create: Expense = { ...blank, ...body };
  await enqueue(
    'putExpense',
    { params: { id }, body },
    { label: `Expense of ${describe(create)}`, effects: [{ collection: 'expenses', id, create }] },
  );
}

export async function changeExpense(expense: Expense, values: ExpenseValues): Promise<void> {
  const { id } = expense;
  const body = changedFields(expense, values);
  if (Object.keys(body).length === 0) return;
  await enqueue(
    'putExpense',
    { params: { id }, body },
    {
      label: `Changes to the expense of ${describe({ ...expense, ...body })}`,
      effects: [{ collection: 'expenses', id, patch: body }],
    },
  );
}

export const deleteExpense = (expense: Expense): Promise<void> =>
  deleteJobRecord('expenses', expense, {
    label: `Delete the expense of ${describe(expense)}`,
    mediaKey: expense.receiptKey,
  });
