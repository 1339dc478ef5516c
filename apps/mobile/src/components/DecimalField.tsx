import * as f from '@crm/domain/fields';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Field, type FieldProps } from './Field';
import { useTypedNumber, type TypedNumberOptions } from './useTypedNumber';

export interface DecimalFieldProps
  extends Omit<FieldProps, 'value' | 'onChangeText' | 'kind'>, Omit<TypedNumberOptions, 'schema'> {
  /** A number schema of `@crm/domain/fields`; `quantity` unless given. */
  schema?: TypedNumberOptions['schema'];
  /** Offers a keypad with a minus sign. */
  signed?: boolean;
}

const signedKeypad = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function DecimalField(props: DecimalFieldProps) {
  const { value, onChange, onInvalid, schema = f.quantity, signed, error, onFocus, onBlur, ...field } = props;
  const typed = useTypedNumber({ value, onChange, onInvalid, schema });
  const [focused, setFocused] = useState(false);
  // "-" and "0." are on their way to a number, so they are not called wrong until the field is left.
  const problem = focused && typed.justBegun ? undefined : typed.problem;

  return (
    <Field
      keyboardType={signed ? (Platform.OS === 'web' ? 'default' : signedKeypad) : 'decimal-pad'}
      selectTextOnFocus
      autoCorrect={false}
      value={typed.text}
      error={problem ?? error}
      onChangeText={typed.onChangeText}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        typed.settle();
        onBlur?.(event);
      }}
      {...field}
    />
  );
}
