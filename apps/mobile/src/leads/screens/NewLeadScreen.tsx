import { router } from 'expo-router';
import { useFormState } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { useSubmit } from '@/components/useSubmit';
import { useUnsavedGuard } from '@/components/useUnsavedGuard';
import { LeadFields } from '../components/LeadFields';
import { addLead } from '../hooks/save-lead';
import { useLeadForm } from '../hooks/useLeadForm';

export function NewLeadScreen() {
  const form = useLeadForm();
  const release = useUnsavedGuard(useFormState({ control: form.control }).isDirty);
  const { submit, saving, problem } = useSubmit(form, async (values) => {
    const id = await addLead(values);
    release();
    router.replace(`/leads/${id}`);
  });

  return (
    <Screen
      title="New lead"
      backTo="/leads"
      footer={
        <>
          {problem && <Banner tone="danger" message={problem} />}
          <Button label="Save lead" loading={saving} onPress={submit} />
        </>
      }
    >
      <Card>
        <LeadFields form={form} autoFocus />
      </Card>
    </Screen>
  );
}
