import { useState } from 'react';
import { Button } from '@/components/Button';
import { canChooseServer, useServerAddress } from '@/session/session';
import { ServerSheet } from './ServerSheet';

/** A browser talks to the server that it was loaded from, so only phones show this. */
export function ServerButton() {
  const address = useServerAddress();
  const [open, setOpen] = useState(false);
  if (!canChooseServer) return null;

  return (
    <>
      <Button
        label={address ? `Server: ${address.replace(/^https:\/\//, '')}` : 'Choose your server'}
        icon="server-network-outline"
        variant={address ? 'ghost' : 'primary'}
        onPress={() => setOpen(true)}
      />
      {open && <ServerSheet onClose={() => setOpen(false)} />}
    </>
  );
}
