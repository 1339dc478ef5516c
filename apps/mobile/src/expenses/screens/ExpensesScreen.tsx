import { expenseCategories, expenseCategoryLabels } from '@crm/domain/expenses/records';
import type { Expense } from '@crm/domain/expenses/records';
import { router } from 'expo-router';
import { useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { FilteredScreen } from '@/components/FilteredScreen';
import { useFilteredList } from '@/components/useFilteredList';
import { useJobs } from '@/jobs/hooks/useJobs';
import { useTeam } from '@/team/hooks/useTeam';
import { ExpenseCard } from '../components/ExpenseCard';
import { ExpenseSheet } from '../components/ExpenseSheet';
import { ExpenseTotals } from '../components/ExpenseTotals';
import { useExpenses } from '../hooks/useExpenses';

const labels = { all: 'All', ...expenseCategoryLabels };

function NoExpenses({ onAdd }: { onAdd?: () => void }) {
  return (
    <EmptyState
      icon="cash-multiple"
      title="No expenses yet"
      message={
        onAdd
          ? 'Log what is spent on a job, with a photo of the receipt.'
          : 'An expense belongs to a job, and you have none yet.'
      }
      action={
        onAdd
          ? { label: 'Add an expense', icon: 'plus', onPress: onAdd }
          : { label: 'Go to jobs', onPress: () => router.navigate('/jobs') }
      }
    />
  );
}

export function ExpensesScreen() {
  const jobTitles = new Map(useJobs().map(({ id, title }) => [id, title]));
  const names = new Map(useTeam().map(({ id, name }) => [id, name]));
  const [open, setOpen] = useState<{ expense?: Expense } | null>(null);
  const onAdd = jobTitles.size > 0 ? () => setOpen({}) : undefined;
  const list = useFilteredList({
    items: useExpenses(),
    filters: ['all', ...expenseCategories],
    labelOf: (filter) => labels[filter],
    isWithin: ({ category }, filter) => filter === 'all' || category === filter,
    wordsOf: ({ category, vendor, amount, jobId, memberId }) => [
      vendor,
      amount,
      labels[category],
      jobTitles.get(jobId),
      names.get(memberId),
    ],
  });

  return (
    <FilteredScreen
      title="Expenses"
      list={list}
      filterName="Category"
      add={onAdd && { label: 'Add expense', onPress: onAdd }}
      minColumnWidth={340}
      renderItem={(expense) => (
        <ExpenseCard
          expense={expense}
          jobTitle={jobTitles.get(expense.jobId)}
          onPress={() => setOpen({ expense })}
        />
      )}
      header={list.shown.length > 0 ? <ExpenseTotals expenses={list.shown} /> : null}
      empty={<NoExpenses onAdd={onAdd} />}
    >
      {open && <ExpenseSheet {...open} onClose={() => setOpen(null)} />}
    </FilteredScreen>
  );
}
