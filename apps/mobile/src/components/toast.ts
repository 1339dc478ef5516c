import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

interface ToastOptions {
  /** One button, such as Undo. */
  action?: { label: string; onPress: () => void };
}

export interface ToastMessage extends ToastOptions {
  kind: 'success' | 'error' | 'info';
  message: string;
  until: number;
}

const GLANCE_MS = 3000;
const READ_MS = 7000;

/** Held here, so that a toast outlives the sheet that raised it. */
export const useToast = create<{ current: ToastMessage | null }>(() => ({ current: null }));

const show = (kind: ToastMessage['kind']) => (message: string, options?: ToastOptions) => {
  const until = Date.now() + (kind === 'error' || options?.action ? READ_MS : GLANCE_MS);
  useToast.setState({ current: { kind, message, until, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
};

export const toast = {
  success: show('success'),
  error: show('error'),
  info: show('info'),
  hide: () => useToast.setState({ current: null }),
};
