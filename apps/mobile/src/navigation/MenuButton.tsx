import { useState } from 'react';
import { IconButton } from '@/components/IconButton';
import { MenuSheet } from './MenuSheet';

export function MenuButton() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="menu" label="Menu" onPress={() => setOpen(true)} />
      {open && <MenuSheet onClose={() => setOpen(false)} />}
    </>
  );
}
