import * as f from '@crm/domain/fields';
import { compare, greater, toQuantity, type Decimal } from '@crm/domain/money';
import Big from 'big.js';
import { TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import { FieldFrame, useFieldStyles } from './FieldFrame';
import { IconButton } from './IconButton';
import { selectOnWeb, selectsItself } from './select-on-focus';
import { useTypedNumber } from './useTypedNumber';

interface StepperProps {
  /** What is counted, such as "Copper pipe quantity". The buttons say "Decrease …" and "Increase …". */
  label: string;
  value: Decimal;
  onChange: (value: Decimal) => void;
  /** Where the minus button stops. */
  min?: Decimal;
  step?: Decimal;
  style?: StyleProp<ViewStyle>;
}

/** A number between a minus and a plus, which can also be typed. */
export function Stepper({ label, value, onChange, min = '0', step = '1', style }: StepperProps) {
  const styles = useStyles();
  const field = useFieldStyles();
  const typed = useTypedNumber({
    value,
    schema: f.quantity,
    // Zero often removes what is counted, and "0" is how "0.5" begins.
    onChange: (number) => {
      if (number !== null && compare(number, '0') !== 0 && compare(number, min) >= 0) onChange(number);
    },
  });

  function finish() {
    if (/^0+$/.test(typed.text) && compare(min, '0') <= 0 && compare(value, '0') !== 0) onChange('0');
    typed.settle();
  }

  return (
    <FieldFrame label={label} hideLabel error={typed.justBegun ? null : typed.problem} style={style}>
      <View style={styles.track}>
        <IconButton
          icon="minus"
          label={`Decrease ${label}`}
          disabled={compare(value, min) <= 0}
          onPress={() => onChange(greater(min, toQuantity(new Big(value).minus(step))))}
        />
        <TextInput
          aria-label={label}
          keyboardType="decimal-pad"
          selectTextOnFocus={selectsItself}
          onFocus={selectOnWeb}
          value={typed.text}
          style={[field.input, styles.number]}
          onChangeText={typed.onChangeText}
          onBlur={finish}
        />
        <IconButton
          icon="plus"
          label={`Increase ${label}`}
          onPress={() => onChange(toQuantity(new Big(value).plus(step)))}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  number: { width: 44, flexBasis: 'auto', textAlign: 'center', fontWeight: '700' },
}));
