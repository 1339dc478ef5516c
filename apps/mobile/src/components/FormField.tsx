import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { DecimalField, type DecimalFieldProps } from './DecimalField';
import { Field, type FieldProps } from './Field';
import { MoneyField } from './MoneyField';

interface FormFieldProps<Values extends FieldValues, Output>
  extends
    Omit<FieldProps, 'kind' | 'value' | 'onChangeText' | 'ref'>,
    Pick<DecimalFieldProps, 'schema' | 'signed'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** A field whose error typing here can mend. */
  alsoChecks?: FieldPath<Values>;
  kind?: FieldProps['kind'] | 'money' | 'decimal';
}

/** A field of a react-hook-form form. A blank is ''; a wrong number reaches the form's schema as typed. */
export function FormField<Values extends FieldValues, Output>(props: FormFieldProps<Values, Output>) {
  const { control, name, alsoChecks, kind, schema, signed, ...rest } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { deps: alsoChecks } });
  const shared = { ref, onBlur, value: String(value ?? ''), error: fieldState.error?.message, ...rest };

  if (kind !== 'money' && kind !== 'decimal')
    return <Field kind={kind} onChangeText={onChange} {...shared} />;

  const NumberField = kind === 'money' ? MoneyField : DecimalField;
  return (
    <NumberField
      schema={schema}
      signed={signed}
      onChange={(number) => onChange(number ?? '')}
      onInvalid={onChange}
      {...shared}
    />
  );
}
