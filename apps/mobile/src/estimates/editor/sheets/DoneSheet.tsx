import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';

interface DoneSheetProps {
  title: string;
  tall?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet whose changes apply as they are made, so that its one button only closes it. */
export function DoneSheet(props: DoneSheetProps) {
  return <Sheet {...props} footer={<Button label="Done" onPress={props.onClose} />} />;
}
