// A sheet keeps one id for as long as it is open, so trying again after a lost reply cannot count twice.
import * as f from '@crm/domain/fields';
import { methodLabels } from '@crm/domain/invoices/labels';
import { paymentInput, recordedMethods, refundInput } from '@crm/domain/invoices/records';
import type { Invoice, Payment } from '@crm/domain/invoices/records';
import { refundable } from '@crm/domain/invoices/standing';
import { formatMoney, isPositive, lesser } from '@crm/domain/money';
import type { Decimal } from '@crm/domain/money';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import * as z from 'zod';
import { isRefusal } from '@/api/errors';
import { DateField } from '@/components/DateField';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { newId } from '@/offline/ids';
import { useToday } from '@/session/company';
import { recordPayment, refundPayment, reversePayment } from '../hooks/invoice-actions';

const methods = recordedMethods.map((value) => ({ value, label: methodLabels[value] }));

export function RecordPaymentSheet({ invoice, onClose }: { invoice: Invoice; onClose: () => void }) {
  const today = useToday();
  const [id] = useState(newId);
  const form = useForm({
    resolver: zodResolver(paymentInput),
    defaultValues: { amount: invoice.balance, method: 'check' as const, receivedOn: today, note: '' },
  });
  const { control } = form;
  return (
    <FormSheet
      title="Record a payment"
      form={form}
      submitLabel="Save payment"
      onSave={(values) => recordPayment(invoice.id, { ...values, id })}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="amount"
        kind="money"
        schema={f.amount}
        label="Amount"
        hint={`The balance is ${formatMoney(invoice.balance)}.`}
        required
      />
      <Controller
        control={control}
        name="method"
        render={({ field }) => (
          <Segmented label="Method" options={methods} value={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="receivedOn"
        render={({ field, fieldState }) => (
          <DateField
            label="Received on"
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormField
        control={control}
        name="note"
        label="Note"
        hint="Such as the check’s number. The client does not see it."
      />
    </FormSheet>
  );
}

interface PaymentSheetProps {
  payment: Payment;
  onClose: () => void;
}

export function RefundSheet({ payment, owed, onClose }: PaymentSheetProps & { owed: Decimal }) {
  const [id, setId] = useState(newId);
  const most = refundable(payment);
  const form = useForm({
    resolver: zodResolver(refundInput),
    defaultValues: { amount: isPositive(owed) ? lesser(owed, most) : most, note: '' },
  });
  const how =
    payment.method === 'card'
      ? 'The money goes back to the card.'
      : 'This records the refund; you pay the client yourself.';

  const save = (values: z.output<typeof refundInput>) =>
    refundPayment(payment.id, { ...values, id }).catch((error: unknown) => {
      if (isRefusal(error) && error.code === 'refund_failed') setId(newId());
      throw error;
    });

  return (
    <FormSheet
      title="Refund a payment"
      form={form}
      submitLabel="Make refund"
      submitVariant="danger"
      onSave={save}
      onClose={onClose}
    >
      <Text color="muted">{how} The invoice does not reopen.</Text>
      <FormField
        control={form.control}
        name="amount"
        kind="money"
        schema={f.amount}
        label="Amount"
        hint={`At most ${formatMoney(most)}.`}
        required
      />
      <FormField control={form.control} name="note" label="Reason" />
    </FormSheet>
  );
}

export function ReverseSheet({ payment, onClose }: PaymentSheetProps) {
  const form = useForm({
    resolver: zodResolver(refundInput.pick({ note: true })),
    defaultValues: { note: '' },
  });
  return (
    <FormSheet
      title={`Reverse ${formatMoney(payment.amount)}?`}
      form={form}
      submitLabel="Reverse payment"
      submitVariant="danger"
      onSave={(values) => reversePayment(payment.id, values)}
      onClose={onClose}
    >
      <Text color="muted">
        For a typo or a bounced check. The payment stops counting, and the client owes it again.
      </Text>
      <FormField control={form.control} name="note" label="Reason" />
    </FormSheet>
  );
}
