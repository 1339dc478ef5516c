import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useFormState } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { toast } from '@/components/toast';
import { useSubmit } from '@/components/useSubmit';
import { useUnsavedGuard } from '@/components/useUnsavedGuard';

interface SettingsFormProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  onSave: (values: Output) => Promise<void>;
  children: ReactNode;
}

/** A page of settings with one Save, which asks before unsaved changes are left. */
export function SettingsForm<Values extends FieldValues, Output>(props: SettingsFormProps<Values, Output>) {
  const { title, form, onSave, children } = props;
  const { errors } = useFormState({ control: form.control });
  const { submit, saving, unsaved, problem } = useSubmit(form, async (values) => {
    await onSave(values);
    form.reset(form.getValues());
    toast.success(`${title} saved`);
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
