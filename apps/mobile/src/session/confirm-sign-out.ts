import { confirm } from '@/components/dialog';
import { countChanges, unsentCount } from '@/offline/outbox';
import { signOut } from './session';

/** Signs out, asking first if some work exists only on this device. */
export async function confirmSignOut(): Promise<void> {
  const count = unsentCount();
  const isSure =
    count === 0 ||
    (await confirm({
      title: `${countChanges(count)} not sent yet`,
      message: 'Unsent work stays on this device, and goes to the server only when you sign in here again.',
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
      destructive: true,
    }));
  if (isSure) await signOut();
}
