import type { CompanyInput } from '@crm/domain/company/records';
import { useRef } from 'react';
import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useFormState } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { changedFields } from '@/components/changed-fields';
import { Screen } from '@/components/Screen';
import { toast } from '@/components/toast';
import { useSubmit } from '@/components/useSubmit';
import { useUnsavedGuard } from '@/components/useUnsavedGuard';
import { useCompany } from '@/session/company';
import { saveCompany } from '../hooks/save-company';

interface SettingsFormProps<Values extends FieldValues> {
  title: string;
  /** What is saved, where the title would mislead. */
  subject?: string;
  form: UseFormReturn<Values, unknown, CompanyInput>;
  children: ReactNode;
}

/** A page of company settings with one Save. It sends only what was changed on it, and asks before that is left. */
export function SettingsForm<Values extends FieldValues>(props: SettingsFormProps<Values>) {
  const { title, subject = title, form, children } = props;
  const saved = useRef(useCompany());
  const { errors } = useFormState({ control: form.control });
  const { submit, saving, unsaved, problem } = useSubmit(form, async (values) => {
    await saveCompany(changedFields(saved.current, values), `Save the ${subject.toLowerCase()}`);
    saved.current = { ...saved.current, ...values };
    form.reset(form.getValues());
    toast.success(`${subject} saved`);
  });
  useUnsavedGuard(unsaved);
  // The field at fault may be scrolled out of sight.
  const refusal =
    problem ?? (Object.keys(errors).length > 0 ? 'Not saved yet. Check what is marked above.' : null);

  return (
    <Screen
      title={title}
      backTo="/settings"
      footer={
        <>
          {refusal ? <Banner tone="danger" message={refusal} /> : null}
          <Button label="Save" disabled={!unsaved} loading={saving} onPress={submit} />
        </>
      }
    >
      {children}
    </Screen>
  );
}
