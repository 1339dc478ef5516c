import { expenseForm } from '@crm/domain/expenses/records';
import type { Expense } from '@crm/domain/expenses/records';
import * as f from '@crm/domain/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { DateField } from '@/components/DateField';
import { DeleteButton } from '@/components/DeleteButton';
import { FieldFrame } from '@/components/FieldFrame';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { RefusedBanner } from '@/components/RefusedBanner';
import { Row } from '@/components/Row';
import { Select } from '@/components/Select';
import { useJobChoices } from '@/jobs/hooks/useJobChoices';
import { PhotoGrid } from '@/media/PhotoGrid';
import { useToday } from '@/session/company';
import { categoryChoices } from '../categories';
import { addExpense, changeExpense, deleteExpense } from '../hooks/expense-actions';

interface ExpenseSheetProps {
  /** The expense as it stood when the sheet opened. Left out, the sheet adds one. */
  expense?: Expense;
  jobId?: string;
  onClose: () => void;
}

export function ExpenseSheet({ expense, jobId, onClose }: ExpenseSheetProps) {
  const jobChoices = useJobChoices();
  const today = useToday();
  const onlyJobId = jobChoices.length === 1 ? jobChoices[0]?.value : undefined;
  const form = useForm({
    resolver: zodResolver(expenseForm),
    defaultValues: {
      jobId: expense?.jobId ?? jobId ?? onlyJobId ?? '',
      category: expense?.category ?? 'materials',
      amount: expense?.amount ?? '',
      date: expense?.date ?? today,
      vendor: expense?.vendor ?? '',
      receiptKey: expense?.receiptKey ?? null,
    },
  });
  const { control } = form;

  return (
    <FormSheet
      title={expense ? 'Edit expense' : 'New expense'}
      form={form}
      submitLabel="Save expense"
      onSave={(values) => (expense ? changeExpense(expense, values) : addExpense(values))}
      onClose={onClose}
    >
      {expense && <RefusedBanner collection="expenses" id={expense.id} />}
      <Controller
        control={control}
        name="jobId"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <Select label="Job" required options={jobChoices} error={error?.message} {...{ value, onChange }} />
        )}
      />
      <Row gap="md" align="flex-start">
        <FormField
          control={control}
          name="amount"
          label="Amount"
          kind="money"
          schema={f.positiveAmount}
          required
          grow
        />
        <Controller
          control={control}
          name="date"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <DateField label="Date" required grow error={error?.message} {...{ value, onChange }} />
          )}
        />
      </Row>
      <Controller
        control={control}
        name="category"
        render={({ field: { value, onChange } }) => (
          <Select label="Category" options={categoryChoices} {...{ value, onChange }} />
        )}
      />
      <FormField control={control} name="vendor" label="Vendor" kind="name" autoComplete="off" />
      <Controller
        control={control}
        name="receiptKey"
        render={({ field: { value, onChange } }) => (
          <FieldFrame label="Receipt" hint="The client never sees expenses or receipts.">
            <PhotoGrid
              keys={value ? [value] : []}
              max={1}
              addLabel="Add receipt"
              onChange={([key]) => onChange(key ?? null)}
            />
          </FieldFrame>
        )}
      />
      {expense && (
        <DeleteButton
          noun="expense"
          message="It will no longer count towards the job’s costs."
          onDelete={() => deleteExpense(expense).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
