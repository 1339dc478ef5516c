import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { confirm } from './dialog';

/** For a sheet's `onClose`; a screen uses the hook. */
export const confirmDiscard = () =>
  confirm({
    title: 'Discard your changes?',
    message: 'What you entered hasn’t been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });

/** Asks before the screen is left with unsaved changes. Call the result just before leaving after a save. */
export function useUnsavedGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (released.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!unsaved) return;
    released.current = false;
    if (Platform.OS !== 'web') return;
    const warn = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [unsaved]);

  return () => {
    released.current = true;
  };
}
