import * as f from '@crm/domain/fields';
import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/theme/useTheme';
import type { CalendarInputProps } from './calendar-input';
import { FieldFrame, useFieldStyles } from './FieldFrame';

export function CalendarInput({
  mode,
  value,
  onChange,
  onClear,
  min,
  disabled,
  ...frame
}: CalendarInputProps) {
  const { colors, size, type } = useTheme();
  const styles = useFieldStyles();
  // A date typed digit by digit passes through blanks and years like 0002, which are kept here.
  const [unfinished, setUnfinished] = useState<string | null>(null);
  const [focused, setFocused] = useState(false);

  function change(text: string) {
    const whole = mode === 'date' ? f.day.safeParse(text).success : text !== '';
    setUnfinished(whole ? null : text);
    if (whole) onChange(text);
    else if (text === '') onClear?.();
  }

  return (
    <FieldFrame {...frame}>
      <View style={[styles.box, Boolean(frame.error) && styles.invalid, focused && styles.focused]}>
        <input
          type={mode}
          aria-label={frame.label}
          aria-invalid={Boolean(frame.error)}
          value={unfinished ?? value ?? ''}
          min={min}
          max={mode === 'date' ? '2999-12-31' : undefined}
          disabled={disabled}
          onChange={(event) => change(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            setUnfinished(null);
          }}
          style={{
            flex: 1,
            minWidth: 0,
            height: size.touch,
            padding: 0,
            border: 0,
            outline: 0,
            background: 'none',
            color: colors.text,
            fontFamily: 'system-ui, sans-serif',
            fontSize: type.input.fontSize,
          }}
        />
      </View>
    </FieldFrame>
  );
}
