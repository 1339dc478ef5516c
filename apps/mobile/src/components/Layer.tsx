import type { ReactNode } from 'react';
import { Modal } from 'react-native';

interface LayerProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the page. The platform gives it a dialog's role, traps focus, and closes it on Escape or Back. */
export function Layer({ label, onClose, children }: LayerProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
