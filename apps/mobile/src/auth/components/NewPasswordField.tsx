import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { FormField } from '@/components/FormField';

interface NewPasswordFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  onSubmitEditing: () => void;
}

export function NewPasswordField<Values extends FieldValues, Output>(
  props: NewPasswordFieldProps<Values, Output>,
) {
  return (
    <FormField
      label="Password"
      kind="password"
      autoComplete="new-password"
      hint="At least 8 characters."
      {...props}
    />
  );
}
