import { ApiError } from '@crm/contract/client';
import { get, useFormState, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { errorMessage } from '@/api/errors';

/** Submits a form once at a time. A refusal that names a field appears beside it; any other is `problem`. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
) {
  const { errors, isSubmitting, isDirty } = useFormState({ control: form.control });

  const attempt = form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      const field = error instanceof ApiError ? error.field : undefined;
      const isShown = field !== undefined && get(form.getValues(), field) !== undefined;
      form.setError(isShown ? (field as Path<Values>) : 'root', { message: errorMessage(error) });
    }
  });

  function submit() {
    if (!isSubmitting) void attempt();
  }

  return { submit, saving: isSubmitting, unsaved: isDirty, problem: errors.root?.message };
}
