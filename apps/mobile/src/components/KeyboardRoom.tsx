import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';

/** Shrinks to the room above the keyboard. Android draws edge to edge, so it needs this as much as iOS. */
export function KeyboardRoom({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
