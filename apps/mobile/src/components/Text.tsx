import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import type { ColorName, TextVariant } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <NativeText style={[styles[variant], { color: colors[color], textAlign: align }, style]} {...props} />
  );
}

const useStyles = makeStyles((theme) => theme.type);
