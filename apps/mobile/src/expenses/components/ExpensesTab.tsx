import type { Expense } from '@crm/domain/expenses/records';
import type { Job } from '@crm/domain/jobs/records';
import { sum } from '@crm/domain/money';
import { reachOf } from '@crm/domain/permissions';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { AmountRow } from '@/jobs/components/AmountRows';
import { OlderRecordsNote } from '@/jobs/components/OlderRecordsNote';
import { useJobRecords } from '@/jobs/hooks/job-records';
import { useMember } from '@/session/company';
import { latestFirst } from '../order';
import { ExpenseCard } from './ExpenseCard';
import { ExpenseSheet } from './ExpenseSheet';

export function ExpensesTab({ job }: { job: Job }) {
  const { records, older } = useJobRecords('expenses', job);
  const seesAll = reachOf(useMember().role, 'expenses') === 'all';
  const [open, setOpen] = useState<{ expense?: Expense } | null>(null);
  const add = { label: 'Add expense', icon: 'plus', onPress: () => setOpen({}) } as const;

  return (
    <>
      <OlderRecordsNote noun="expenses" older={older} />
      {records.length === 0 ? (
        !older.loading && (
          <EmptyState
            icon="cash-multiple"
            title={seesAll ? 'No expenses yet' : 'You have no expenses here'}
            message="Log what is spent on this job, with a photo of the receipt."
            action={add}
          />
        )
      ) : (
        <Card>
          <AmountRow
            main
            label={seesAll ? 'Spent on this job' : 'Your expenses'}
            amount={sum(records.map(({ amount }) => amount))}
          />
          <Button {...add} />
        </Card>
      )}
      {latestFirst(records).map((expense) => (
        <ExpenseCard key={expense.id} expense={expense} onPress={() => setOpen({ expense })} />
      ))}
      {open && <ExpenseSheet {...open} jobId={job.id} onClose={() => setOpen(null)} />}
    </>
  );
}
