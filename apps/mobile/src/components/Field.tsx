import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '@/theme/useTheme';
import { FieldFrame, useFieldStyles, type FieldFrameProps } from './FieldFrame';
import { IconButton } from './IconButton';
import { selectOnWeb, selectsItself } from './select-on-focus';
import { Text } from './Text';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

const keypads = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...verbatim, inputMode: 'email' },
  phone: { inputMode: 'tel' },
  url: { ...verbatim, inputMode: 'url' },
  code: verbatim,
  password: verbatim,
} satisfies Record<string, TextInputProps>;

export interface FieldProps extends FieldFrameProps, Omit<TextInputProps, 'style' | 'onChange'> {
  /** Chooses the keypad and its corrections. */
  kind?: keyof typeof keypads;
  prefix?: string;
  suffix?: string;
  /** A control at the end of the box. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field(props: FieldProps) {
  const { label, hideLabel, required, hint, error, grow, style, ...rest } = props;
  const { kind = 'text', prefix, suffix, trailing, selectTextOnFocus, onFocus, onBlur, ...input } = rest;
  const theme = useTheme();
  const styles = useFieldStyles();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const invalid = Boolean(error);

  return (
    <FieldFrame {...{ label, hideLabel, required, hint, error, grow, style }}>
      <View
        style={[
          styles.box,
          input.readOnly && styles.readOnly,
          invalid && styles.invalid,
          focused && styles.focused,
        ]}
      >
        {prefix ? <Text color="muted">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          aria-invalid={invalid}
          aria-required={required}
          accessibilityHint={error ?? hint}
          placeholderTextColor={theme.colors.placeholder}
          keyboardAppearance={theme.dark ? 'dark' : 'light'}
          secureTextEntry={kind === 'password' && !revealed}
          style={[styles.input, input.multiline && styles.multiline]}
          selectTextOnFocus={selectTextOnFocus && selectsItself}
          onFocus={(event) => {
            if (selectTextOnFocus) selectOnWeb(event);
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...keypads[kind]}
          {...input}
        />
        {suffix ? <Text color="muted">{suffix}</Text> : null}
        {kind === 'password' && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide characters' : 'Show characters'}
            color="muted"
            style={{ marginRight: -theme.space.md }}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
      </View>
    </FieldFrame>
  );
}
