import type { Expense } from '@crm/domain/expenses/records';
import { useMemo } from 'react';
import { useRecords } from '@/offline/records';
import { latestFirst } from '../order';

/** Those on the device, latest first. */
export function useExpenses(): Expense[] {
  const expenses = useRecords('expenses');
  return useMemo(() => latestFirst(expenses), [expenses]);
}
