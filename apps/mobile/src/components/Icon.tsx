import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';
import type { ColorName } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour that is not one of `theme.colors`, such as a tone's text. */
  tint?: string;
}

/** Decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'muted', tint }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <MaterialCommunityIcons name={name} size={size} color={tint ?? colors[color]} />
    </View>
  );
}
