import type { Expense } from '@crm/domain/expenses/records';
import { newestFirst } from '@/components/newest-first';

/** By the day it was spent, and within a day by when it was logged. */
export const latestFirst = (expenses: readonly Expense[]): Expense[] =>
  newestFirst(expenses).sort((a, b) => b.date.localeCompare(a.date));
