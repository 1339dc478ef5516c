import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme/useTheme';

/** Dims the page. It takes no focus, because every sheet and dialog has a button that closes it. */
export function Backdrop({ onPress }: { onPress: () => void }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
    >
      <BlurView intensity={8} tint="dark" style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]} />
    </View>
  );
}
