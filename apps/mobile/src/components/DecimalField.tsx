import * as f from '@crm/domain/fields';
import { isZero, readTypedDecimal } from '@crm/domain/money';
import { useState } from 'react';
import { makeStyles } from '@/theme/makeStyles';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { useTypedNumber, type TypedNumberOptions } from './useTypedNumber';

export interface DecimalFieldProps
  extends Omit<FieldProps, 'value' | 'onChangeText' | 'kind'>, Omit<TypedNumberOptions, 'schema'> {
  /** A number schema of `@crm/domain/fields`; `quantity` unless given. */
  schema?: TypedNumberOptions['schema'];
  /** Adds a button that changes the sign, which phones' number pads lack. */
  signed?: boolean;
}

export function DecimalField(props: DecimalFieldProps) {
  const { value, onChange, onInvalid, schema = f.quantity, signed, error, onFocus, onBlur, ...field } = props;
  const typed = useTypedNumber({ value, onChange, onInvalid, schema });
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  // "-" and "0." are on their way to a number, so they are not called wrong until the field is left.
  const problem = focused && typed.justBegun ? undefined : typed.problem;
  const number = readTypedDecimal(typed.text);

  function changeSign() {
    typed.onChangeText(`-${number}`.replace('--', ''));
    typed.settle();
  }

  return (
    <Field
      keyboardType="decimal-pad"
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
      trailing={
        signed && (
          <IconButton
            icon="plus-minus-variant"
            label={number?.startsWith('-') ? 'Make positive' : 'Make negative'}
            color="muted"
            disabled={number === null || isZero(number)}
            style={styles.sign}
            onPress={changeSign}
          />
        )
      }
      {...field}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({ sign: { marginRight: -space.md, marginLeft: -space.sm } }));
