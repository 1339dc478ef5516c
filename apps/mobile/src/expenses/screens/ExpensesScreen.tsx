import { expenseCategories, expenseCategoryLabels } from '@crm/domain/expenses/records';
import type { Expense } from '@crm/domain/expenses/records';
import { router } from 'expo-router';
import { useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { List } from '@/components/List';
import { matchesQuery } from '@/components/matches-query';
import { Pills } from '@/components/Pills';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useJobs, useTeam } from '@/jobs/hooks/useJobs';
import { useStatusParam } from '@/navigation/useStatusParam';
import { syncNow } from '@/offline/sync';
import { categoryChoices } from '../categories';
import { ExpenseCard } from '../components/ExpenseCard';
import { ExpenseSheet } from '../components/ExpenseSheet';
import { ExpenseTotals } from '../components/ExpenseTotals';
import { useExpenses } from '../hooks/useExpenses';

const filters = [{ value: 'all', label: 'All' } as const, ...categoryChoices];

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
  const expenses = useExpenses();
  const jobTitles = new Map(useJobs().map(({ id, title }) => [id, title]));
  const names = new Map(useTeam().map(({ id, name }) => [id, name]));
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useStatusParam(['all', ...expenseCategories]);
  const [open, setOpen] = useState<{ expense?: Expense } | null>(null);
  const add = jobTitles.size > 0 ? () => setOpen({}) : undefined;
  const shown = expenses.filter(
    ({ category, vendor, amount, jobId, memberId }) =>
      (filter === 'all' || category === filter) &&
      matchesQuery(query, [
        vendor,
        amount,
        expenseCategoryLabels[category],
        jobTitles.get(jobId),
        names.get(memberId),
      ]),
  );

  return (
    <Screen
      title="Expenses"
      scroll={false}
      toolbar={
        <>
          <Row>
            <SearchField grow value={query} onChangeText={setQuery} placeholder="Search expenses" />
            {add && <IconButton icon="plus" label="Add expense" variant="primary" onPress={add} />}
          </Row>
          <Pills label="Show" options={filters} value={filter} onChange={setFilter} />
        </>
      }
    >
      <List
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={({ item: expense }) => (
          <ExpenseCard
            expense={expense}
            jobTitle={jobTitles.get(expense.jobId)}
            onPress={() => setOpen({ expense })}
          />
        )}
        minColumnWidth={340}
        resetKey={`${filter}/${query}`}
        onRefresh={syncNow}
        header={shown.length > 0 ? <ExpenseTotals expenses={shown} /> : null}
        empty={
          expenses.length === 0 ? (
            <NoExpenses onAdd={add} />
          ) : (
            <EmptyState
              icon="magnify"
              tone="neutral"
              title="No expenses match"
              message="Try another category, or fewer words."
            />
          )
        }
      />
      {open && <ExpenseSheet {...open} onClose={() => setOpen(null)} />}
    </Screen>
  );
}
