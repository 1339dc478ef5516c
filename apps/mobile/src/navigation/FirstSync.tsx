import { useEffect, useState } from 'react';
import { useOnline } from '@/api/connection';
import { Button } from '@/components/Button';
import { countOf } from '@/components/count-of';
import { EmptyState } from '@/components/EmptyState';
import { Loading } from '@/components/Loading';
import { useCopiedCount } from '@/offline/records';
import { syncNow, useSyncError } from '@/offline/sync';
import { signOut } from '@/session/session';

const PATIENCE_MS = 15_000;

/** Stands in for content until this device holds its first copy of the company. */
export function FirstSync() {
  const online = useOnline();
  const failure = useSyncError();
  const copied = useCopiedCount();
  const [stuckAt, setStuckAt] = useState<number | null>(null);
  const slow = stuckAt === copied;
  const progress = copied > 0 ? ` ${countOf(copied, 'record')} so far.` : '';

  useEffect(() => {
    if (slow) return;
    const timer = setTimeout(() => setStuckAt(copied), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [slow, copied]);

  if (online && !slow && !failure) return <Loading label={`Loading your company…${progress}`} />;

  function retry() {
    setStuckAt(null);
    void syncNow();
  }

  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="warning"
      title={online ? (failure ?? 'This is taking a while') : 'Can’t reach the server'}
      message={`This device needs a connection once, to copy your company’s records. It goes on from where it stops.${progress}`}
      action={{ label: 'Try again', icon: 'refresh', onPress: retry }}
    >
      <Button label="Sign out" variant="ghost" onPress={signOut} />
    </EmptyState>
  );
}
