import type { CompanyInput } from '@crm/domain/company/records';
import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { saveCompany } from '@/company/hooks/useSaveCompany';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { changedFields } from '@/components/changed-fields';
import { Screen } from '@/components/Screen';
import { toast } from '@/components/toast';
import { useSubmit } from '@/components/useSubmit';
import { useUnsavedGuard } from '@/components/useUnsavedGuard';
import { getCompany } from '@/session/company';

interface SettingsFormProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values, unknown, CompanyInput>;
  children: ReactNode;
}

/** A page of company settings with one Save button. Only what changed is sent. */
export function SettingsForm<Values extends FieldValues>({
  title,
  form,
  children,
}: SettingsFormProps<Values>) {
  const { submit, saving, unsaved, problem } = useSubmit(form, async (values) => {
    await saveCompany(changedFields(getCompany(), values), `${title} settings`);
    form.reset(form.getValues());
    toast.success('Settings saved');
  });
  useUnsavedGuard(unsaved);
  return (
    <Screen
      title={title}
      backTo="/settings"
      footer={
        <>
          {problem && <Banner tone="danger" message={problem} />}
          <Button label="Save" disabled={!unsaved} loading={saving} onPress={submit} />
        </>
      }
    >
      {children}
    </Screen>
  );
}
