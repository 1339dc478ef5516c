import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { Overlays } from '@/components/Overlays';

export interface FullScreenProps {
  /** Android's back button. */
  onBack: () => void;
  children: ReactNode;
}

/** Covers the rail, the tabs and the navigator, so no swipe reaches the screen beneath. */
export function FullScreen({ onBack, children }: FullScreenProps) {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onBack}
    >
      {children}
      <Overlays />
    </Modal>
  );
}
