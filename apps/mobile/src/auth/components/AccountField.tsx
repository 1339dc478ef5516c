import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { FormField } from '@/components/FormField';

const fields = {
  name: { label: 'Your name', kind: 'name', autoComplete: 'name' },
  email: { label: 'Email', kind: 'email', autoComplete: 'email' },
  password: {
    label: 'Password',
    kind: 'password',
    autoComplete: 'new-password',
    hint: 'At least 8 characters.',
  },
} as const;

interface AccountFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values> & keyof typeof fields;
  /** What the keyboard's Enter does. */
  onEnter: () => void;
}

/** One of the user's own details. The password is a new one. */
export function AccountField<Values extends FieldValues, Output>({
  control,
  name,
  onEnter,
}: AccountFieldProps<Values, Output>) {
  const key: keyof typeof fields = name;
  return <FormField control={control} name={name} onSubmitEditing={onEnter} {...fields[key]} />;
}
