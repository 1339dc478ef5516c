import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be pressed. State goes in `aria-checked`, `aria-selected` and the like. */
export function Touchable({ role = 'button', disabled, style, onPress, ...props }: TouchableProps) {
  // React Native Web presses only buttons with the space bar.
  const needsSpaceKey = Platform.OS === 'web' && role !== 'button' && role !== 'link' && !disabled;
  const spaceKey = {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...(needsSpaceKey && spaceKey)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.45 } });
