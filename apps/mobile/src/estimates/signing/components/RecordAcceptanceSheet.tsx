import { clientView } from '@crm/domain/estimates/client-view';
import type { Estimate } from '@crm/domain/estimates/records';
import { formatMoney, isPositive } from '@crm/domain/money';
import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { endpoints } from '@crm/contract/areas/estimates';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Checkbox } from '@/components/Checkbox';
import { FieldFrame } from '@/components/FieldFrame';
import { FormField } from '@/components/FormField';
import { Segmented } from '@/components/Segmented';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { useSubmit } from '@/components/useSubmit';
import { confirmDiscard } from '@/components/useUnsavedGuard';
import { useEstimateDraft } from '../../editor/hooks/useEstimateDraft';
import { useRecipient } from '../../shared/useRecipient';
import { useAcceptance } from '../hooks/useAcceptance';
import { useChoice } from '../hooks/useChoice';

const methods = [
  { value: 'paper', label: 'On paper' },
  { value: 'phone', label: 'By phone' },
] as const;

const evidence = endpoints.acceptEstimate.body.pick({ method: true, name: true, note: true });

/** Records a yes that the client gave outside the app. It is marked as such, never as their signature. */
export function RecordAcceptanceSheet({ estimate, onClose }: { estimate: Estimate; onClose: () => void }) {
  const { content } = useEstimateDraft(estimate.id);
  const view = clientView(content);
  const choice = useChoice(view, estimate);
  const { accept, obstacle } = useAcceptance(estimate.id, content);
  const { name } = useRecipient(estimate);
  const form = useForm({
    resolver: zodResolver(evidence),
    defaultValues: { method: 'paper', name, note: '' },
  });
  const { submit, saving, unsaved, problem } = useSubmit(form, async (values) => {
    if (!choice) return;
    await accept(choice, { ...values, note: values.note || null });
    toast.success('Acceptance recorded');
    onClose();
  });
  if (!choice) return null;
  const { option, addOnIds, pricing } = choice;
  const deposit = isPositive(pricing.dueOnSigning)
    ? ` and sends a ${formatMoney(pricing.dueOnSigning)} invoice`
    : '';
  const refusal = obstacle ?? problem;

  return (
    <Sheet
      title="Record an acceptance"
      onClose={async () => (!unsaved || (await confirmDiscard())) && onClose()}
      footer={
        <>
          {refusal ? <Banner tone="danger" message={refusal} /> : null}
          <Text variant="caption" color="muted">
            This creates the job{deposit}. An accepted estimate can’t be changed.
          </Text>
          <Button
            label={`Accept for ${formatMoney(pricing.total)}`}
            disabled={obstacle !== null}
            loading={saving}
            onPress={submit}
          />
        </>
      }
    >
      {estimate.hasUnsentChanges && (
        <Banner
          tone="warning"
          message="This accepts your latest edits, which the client’s link doesn’t show yet."
        />
      )}
      <Controller
        control={form.control}
        name="method"
        render={({ field }) => (
          <FieldFrame label="How it was given">
            <Segmented
              label="How it was given"
              options={methods}
              value={field.value}
              onChange={field.onChange}
            />
          </FieldFrame>
        )}
      />
      {view.options.length > 1 && (
        <FieldFrame label="Option">
          <Segmented
            label="Option"
            options={view.options.map(({ id, label, totals }) => ({
              value: id,
              label: label ?? '',
              detail: formatMoney(totals.total),
            }))}
            value={option.id}
            onChange={choice.chooseOption}
          />
        </FieldFrame>
      )}
      {option.addOns.map(({ id, name: addOn, amount }) => (
        <Checkbox
          key={id}
          label={addOn}
          hint={`${formatMoney(amount)} before tax`}
          value={addOnIds.includes(id)}
          onChange={(ticked) => choice.tick(id, ticked)}
        />
      ))}
      <FormField control={form.control} name="name" kind="name" label="Accepted by" required />
      <FormField
        control={form.control}
        name="note"
        label="Note"
        placeholder="Such as where the signed copy is filed"
        multiline
      />
    </Sheet>
  );
}
