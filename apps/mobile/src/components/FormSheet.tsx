import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Banner } from './Banner';
import { Button, type ButtonVariant } from './Button';
import { Sheet } from './Sheet';
import { useSubmit } from './useSubmit';
import { confirmDiscard } from './useUnsavedGuard';

interface FormSheetProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel?: string;
  submitVariant?: ButtonVariant;
  /** The sheet closes once this resolves. */
  onSave: (values: Output) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a sheet. It shows why a save failed, and asks before dropping what was typed. */
export function FormSheet<Values extends FieldValues, Output>(props: FormSheetProps<Values, Output>) {
  const { title, form, submitLabel = 'Save', submitVariant, onSave, onClose, children } = props;
  const { submit, saving, unsaved, problem } = useSubmit(form, (values) => onSave(values).then(onClose));

  async function close() {
    if (!unsaved || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={close}
      footer={
        <>
          {problem && <Banner tone="danger" message={problem} />}
          <Button label={submitLabel} variant={submitVariant} loading={saving} onPress={submit} />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
