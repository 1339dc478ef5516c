import { createPortal } from 'react-dom';
import type { FullScreenProps } from './FullScreen';

/** The gate hides the rest of the page, so this is a page of its own and not a dialog. */
export function FullScreen({ children }: FullScreenProps) {
  return createPortal(
    <div style={{ position: 'fixed', inset: 0, display: 'flex' }}>{children}</div>,
    document.body,
  );
}
