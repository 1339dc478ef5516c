import { useEffect, useState } from 'react';
import { useOnline } from '@/api/connection';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Loading } from '@/components/Loading';
import { syncNow, useSyncError } from '@/offline/sync';
import { signOut } from '@/session/session';

const PATIENCE_MS = 15_000;

/** Stands in for content until this device holds its first copy of the company. */
export function FirstSync() {
  const online = useOnline();
  const failure = useSyncError();
  const [slow, setSlow] = useState(false);

  useEffect(() => {
    if (slow) return;
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [slow]);

  if (online && !slow && !failure) return <Loading label="Loading your company…" />;

  function retry() {
    setSlow(false);
    void syncNow();
  }

  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="warning"
      title={online ? (failure ?? 'This is taking a while') : 'Can’t reach the server'}
      message="This device needs a connection once, to copy your company’s records."
      action={{ label: 'Try again', icon: 'refresh', onPress: retry }}
    >
      <Button label="Sign out" variant="ghost" onPress={signOut} />
    </EmptyState>
  );
}
