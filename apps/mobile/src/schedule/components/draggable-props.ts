import type { Offset } from '@crm/domain/visits/board';
import type { ReactNode } from 'react';

/** A finger rests this long to pick a visit up. Sooner, it scrolls. */
export const HOLD_MS = 300;

export interface DraggableProps {
  /** Where it rests in its parent. */
  box: { left: number; top: number; width: number; height: number };
  enabled: boolean;
  /** How far it has been carried, or null once it is let go. */
  onDrag: (offset: Offset | null) => void;
  onDrop: (offset: Offset) => void;
  testID: string;
  children: ReactNode;
}
