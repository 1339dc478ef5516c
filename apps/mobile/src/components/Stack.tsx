import { View, type ViewProps, type ViewStyle } from 'react-native';
import type { Space } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

export interface StackProps extends ViewProps {
  gap?: Space | 'none';
  /** Takes the room that its siblings leave, and lets long text inside it wrap. */
  grow?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

/** Children one below another. */
export function Stack({ gap = 'md', grow, align, justify, style, ...props }: StackProps) {
  const { space } = useTheme();
  const layout = { gap: gap === 'none' ? 0 : space[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, grow && { flex: 1, minWidth: 0 }, style]} {...props} />;
}
