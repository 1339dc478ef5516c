import * as z from 'zod';
import * as f from '../fields';

export const expenseCategories = ['materials', 'subcontractor', 'equipment', 'other'] as const;
export type ExpenseCategory = (typeof expenseCategories)[number];

export const expenseCategoryLabels: Record<ExpenseCategory, string> = {
  materials: 'Materials',
  subcontractor: 'Subcontractor',
  equipment: 'Equipment',
  other: 'Other',
};

export const expenseForm = z.object({
  jobId: z.string('Choose a job').min(1, 'Choose a job').pipe(f.id),
  category: z.enum(expenseCategories, `Choose one of: ${expenseCategories.join(', ')}`),
  amount: z.string('Enter an amount, like "45.00"').min(1, 'Enter an amount').pipe(f.positiveAmount),
  date: f.day,
  vendor: f.clearable(f.shortText),
  receiptKey: f.mediaKey.nullish(),
});

export const expenseInput = expenseForm.partial();
export type ExpenseInput = z.infer<typeof expenseInput>;

export const expenseForStaff = z.object({
  ...f.recordFields,
  jobId: f.out.text,
  /** Who logged it. */
  memberId: f.out.text,
  category: z.enum(expenseCategories),
  amount: f.out.text,
  date: f.out.text,
  vendor: f.out.maybeText,
  receiptKey: f.out.maybeText,
});

export const expense = expenseForStaff.extend({ accountingId: f.out.maybeText });
export type Expense = z.infer<typeof expenseForStaff> & Partial<z.infer<typeof expense>>;

export const expenseName = ({ vendor, category }: Pick<Expense, 'vendor' | 'category'>): string =>
  vendor ?? expenseCategoryLabels[category];
