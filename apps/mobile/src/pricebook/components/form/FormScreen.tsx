import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { goBack } from '@/components/go-back';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { useSubmit } from '@/components/useSubmit';
import { useUnsavedGuard } from '@/components/useUnsavedGuard';
import { CostsSwitch } from '../CostsSwitch';

interface FormScreenProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  onSave: (values: Output) => Promise<unknown>;
  /** Where to go after saving; back unless given. */
  onDone?: () => void;
  children: ReactNode;
}

/** The frame of the item, level set and kit forms: it saves, goes back, and guards what is unsaved. */
export function FormScreen<Values extends FieldValues, Output extends { name: string }>(
  props: FormScreenProps<Values, Output>,
) {
  const { title, form, onSave, onDone = () => goBack('/pricebook'), children } = props;
  const { errors, isDirty } = useFormState({ control: form.control });
  const release = useUnsavedGuard(isDirty);
  const { submit, saving, problem } = useSubmit(form, async (values) => {
    await onSave(values);
    release();
    onDone();
    toast.success(`Saved ${values.name}`);
  });

  return (
    <Screen
      title={title}
      backTo="/pricebook"
      actions={<CostsSwitch />}
      footer={
        <>
          {problem && <Banner tone="danger" message={problem} />}
          {!problem && Object.keys(errors).length > 0 && (
            <Text variant="label" color="dangerText" align="center">
              Not saved yet. Correct what is marked above.
            </Text>
          )}
          <Button label="Save" loading={saving} onPress={submit} />
        </>
      }
    >
      {children}
    </Screen>
  );
}
