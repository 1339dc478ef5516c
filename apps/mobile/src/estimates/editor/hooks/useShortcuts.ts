import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** By key: "/", "1", or with Ctrl or ⌘ held, "mod+z" and "mod+shift+z". */
export type Shortcuts = Record<string, (() => void) | undefined>;

const isTypingIn = (target: EventTarget | null): target is HTMLInputElement | HTMLTextAreaElement =>
  target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;

/** Keys for a browser. A field keeps its keys, except that an empty one lets Ctrl+Z reach the estimate. */
export function useShortcuts(shortcuts: Shortcuts, enabled: boolean): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const { target } = event;
    const isChord = event.ctrlKey || event.metaKey;
    const isInSheet =
      target instanceof Element && target.closest('[role="dialog"], [role="alertdialog"]') !== null;
    if (event.altKey || isInSheet || (isTypingIn(target) && (!isChord || target.value !== ''))) return;
    const run =
      shortcuts[
        `${isChord ? 'mod+' : ''}${isChord && event.shiftKey ? 'shift+' : ''}${event.key.toLowerCase()}`
      ];
    if (!run) return;
    event.preventDefault();
    run();
  });

  useEffect(() => {
    if (!enabled || Platform.OS !== 'web') return;
    const listener = (event: KeyboardEvent) => onKey(event);
    // React Native Web's inputs stop their key events from bubbling.
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, [enabled]);
}
