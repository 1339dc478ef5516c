import { leadInput, type Lead } from '@crm/domain/people/leads';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { toast } from '@/components/toast';
import { useSubmit } from '@/components/useSubmit';
import { useUnsavedGuard } from '@/components/useUnsavedGuard';
import { changeLead } from '../hooks/save-lead';

const notesOnly = leadInput.pick({ notes: true });

export function NotesCard({ lead }: { lead: Lead }) {
  const form = useForm({
    resolver: zodResolver(notesOnly),
    values: { notes: lead.notes ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const { submit, saving, unsaved, problem } = useSubmit(form, async (values) => {
    await changeLead(lead, values);
    form.reset({ notes: values.notes ?? '' }, { keepDirtyValues: false });
    toast.success('Notes saved');
  });
  useUnsavedGuard(unsaved);

  return (
    <Card title="Notes">
      <FormField
        control={form.control}
        name="notes"
        label="Notes"
        hideLabel
        multiline
        placeholder="Only your team sees these."
      />
      {problem && <Banner tone="danger" message={problem} />}
      {unsaved && <Button label="Save notes" variant="soft" loading={saving} onPress={submit} />}
    </Card>
  );
}
