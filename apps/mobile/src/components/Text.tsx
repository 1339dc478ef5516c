import { use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import { atBrowserSize, largestScaleOf } from '@/theme/text-scale';
import type { ColorName, TextVariant } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { TextScaleLimit } from './Abreast';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { type } = useTheme();
  const styles = useStyles();
  const inks = useInks();
  const roomFor = Math.min(use(TextScaleLimit), largestScaleOf(type[variant].fontSize));
  const limit = props.allowFontScaling === false ? 1 : (props.maxFontSizeMultiplier ?? roomFor);
  return (
    <NativeText
      maxFontSizeMultiplier={limit}
      style={[
        styles[variant],
        atBrowserSize(type[variant], limit),
        inks[color],
        align && { textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = makeStyles((theme) => theme.type);

// From a sheet, because the web converts an inline style again at every render.
const useInks = makeStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
