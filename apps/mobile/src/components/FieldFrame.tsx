import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import { atBrowserSize } from '@/theme/text-scale';
import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  required?: boolean;
  hint?: string;
  error?: string | null;
  /** Shares a row's width equally with its siblings. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The label above a control, and its hint or error below. */
export function FieldFrame(props: FieldFrameProps & { children: ReactNode }) {
  const { label, hideLabel, required, hint, error, grow, style, children } = props;
  const styles = useFieldStyles();
  return (
    <View style={[styles.frame, grow && styles.grow, style]}>
      {!hideLabel && (
        <Text variant="label" color="muted">
          {label}
          {required && (
            <Text variant="label" color="dangerText">
              {' *'}
            </Text>
          )}
        </Text>
      )}
      {children}
      {error ? (
        <Text variant="label" color="dangerText" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export const useFieldStyles = makeStyles(({ colors, radius, size, space, type }) => ({
  frame: { gap: 6 },
  grow: { flex: 1, minWidth: 0 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.field,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  invalid: { borderColor: colors.danger },
  readOnly: { backgroundColor: 'transparent' },
  input: {
    ...type.input,
    ...atBrowserSize(type.input),
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    padding: 0,
    color: colors.text,
    // The box draws the focus ring instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
}));
