import { readQuantity } from '@crm/domain/estimates/quantity-expression';
import { limits } from '@crm/domain/limits';
import { readTypedDecimal } from '@crm/domain/money';
import type { Decimal } from '@crm/domain/money';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Field } from '@/components/Field';
import type { FieldProps } from '@/components/Field';

// The keypads that have digits and the signs of arithmetic on one page.
const keyboardType = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
  default: 'default',
} as const);

/** Text that can still become a sum: empty, ending in a sign, a bracket left open, or "1 1" on its way to "1 1/2". */
const isUnfinished = (text: string) =>
  /(^|[-−+*x×/÷(.,]|\d\s+\d+|[fi][a-z]*)\s*$/i.test(text) || text.split('(').length > text.split(')').length;

interface SumFieldProps extends FieldProps {
  value: string;
  /** Reports a blank or unfinished sum too, as after a try at saving. */
  strict?: boolean;
}

/** Takes a number, a sum, a fraction, or feet and inches, and shows what it works out to. */
export function SumField({ value: text, strict, hint, ...field }: SumFieldProps) {
  const [focus, setFocus] = useState<'never' | 'in' | 'left'>('never');
  const { value, problem } = readQuantity(text);
  const isQuiet = !strict && focus !== 'left' && isUnfinished(text);
  const isSum = value !== undefined && readTypedDecimal(text) !== value;

  return (
    <Field
      kind="code"
      keyboardType={keyboardType}
      maxLength={limits.nameLength}
      value={text}
      error={isQuiet ? null : problem}
      hint={isSum ? `= ${value}` : hint}
      onFocus={() => setFocus('in')}
      onBlur={() => setFocus('left')}
      {...field}
    />
  );
}

interface QuantityFieldProps extends Omit<FieldProps, 'value' | 'onChangeText'> {
  value: Decimal;
  /** Called only for text that works out to a quantity. */
  onChange: (value: Decimal) => void;
}

/** Keeps the sum as it is typed, while its owner holds the quantity. */
export function QuantityField({ value, onChange, ...field }: QuantityFieldProps) {
  const [typed, setTyped] = useState<{ text: string; over: Decimal } | null>(null);
  return (
    <SumField
      selectTextOnFocus
      // A value that the typing did not cause, such as an undo, replaces the text.
      value={typed?.over === value ? typed.text : value}
      onChangeText={(text) => {
        const read = readQuantity(text).value;
        setTyped({ text, over: read ?? value });
        if (read !== undefined) onChange(read);
      }}
      {...field}
    />
  );
}
