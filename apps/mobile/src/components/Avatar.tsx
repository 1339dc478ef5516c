import { View } from 'react-native';
import type { Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { Text } from './Text';

const palette: Tone[] = ['success', 'info', 'warning', 'purple', 'cyan', 'pink'];

/** The same name always gets the same tone. */
function toneOfName(name: string): Tone {
  const total = [...name].reduce((sum, letter) => sum + (letter.codePointAt(0) ?? 0), 0);
  return palette[total % palette.length] ?? 'success';
}

export function Avatar({ name, size = 44, brand }: { name: string; size?: number; brand?: boolean }) {
  const { tones, colors } = useTheme();
  const { text, fill } = brand ? { text: colors.onBrand, fill: colors.brand } : tones[toneOfName(name)];
  const [initial = ''] = name.trim();
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: fill,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Text
        variant={size < 32 ? 'label' : size < 44 ? 'strong' : 'title'}
        allowFontScaling={false}
        style={{ color: text }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
