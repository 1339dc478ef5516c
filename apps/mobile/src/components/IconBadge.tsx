import { View } from 'react-native';
import type { Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';

/** An icon on a tinted square. */
export function IconBadge({
  name,
  tone = 'success',
  size = 40,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}) {
  const { text, fill } = useTheme().tones[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: fill,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={Math.round(size * 0.52)} tint={text} />
    </View>
  );
}
