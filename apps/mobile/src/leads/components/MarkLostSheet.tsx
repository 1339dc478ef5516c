import * as f from '@crm/domain/fields';
import type { Lead } from '@crm/domain/people/leads';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { Pills } from '@/components/Pills';
import { changeLead } from '../hooks/save-lead';

const withReason = z.object({ lostReason: f.longText.trim().min(1, 'Say why the lead was lost') });
const usualReasons = ['Price', 'Chose someone else', 'No reply', 'Timing', 'Not our kind of work'].map(
  (label) => ({ value: label, label }),
);

export function MarkLostSheet({ lead, onClose }: { lead: Lead; onClose: () => void }) {
  const form = useForm({
    resolver: zodResolver(withReason),
    defaultValues: { lostReason: lead.lostReason ?? '' },
  });
  const reason = useWatch({ control: form.control, name: 'lostReason' });

  return (
    <FormSheet
      title={`Why was ${lead.name} lost?`}
      form={form}
      submitLabel="Mark lost"
      submitVariant="danger"
      onSave={({ lostReason }) => changeLead(lead, { stage: 'lost', lostReason })}
      onClose={onClose}
    >
      <Pills
        label="Usual answers"
        wrap
        options={usualReasons}
        value={reason}
        onChange={(value) => form.setValue('lostReason', value, { shouldValidate: true })}
      />
      <FormField
        control={form.control}
        name="lostReason"
        label="Reason"
        hint="Follow-ups to this lead stop, and its upcoming visits are cancelled."
        multiline
      />
    </FormSheet>
  );
}
