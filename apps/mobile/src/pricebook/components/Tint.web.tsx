import { View, type ViewStyle } from 'react-native';
import type { TintProps } from './Tint';

/** Expo's gradient measures itself and draws twice, which a grid of tiles feels. */
export function Tint({ from, to, style, ...view }: TintProps) {
  const gradient = { backgroundImage: `linear-gradient(to bottom right, ${from}, ${to})` } as ViewStyle;
  return <View style={[style, gradient]} {...view} />;
}
