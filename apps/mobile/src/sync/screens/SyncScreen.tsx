import { useState } from 'react';
import { useOnline } from '@/api/connection';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useOutboxCounts } from '@/offline/outbox';
import { syncNow, useSyncError } from '@/offline/sync';
import { discardChange, discardFile, retryChange, retryFile } from '../actions';
import { ConflictCard } from '../components/ConflictCard';
import { RefusalCard } from '../components/RefusalCard';
import { WaitingCard } from '../components/WaitingCard';
import { useSyncQueue } from '../hooks/useSyncQueue';

export function SyncScreen() {
  const queue = useSyncQueue();
  const { waiting, attention } = useOutboxCounts();
  const online = useOnline();
  const error = useSyncError();
  const [isSyncing, setSyncing] = useState(false);

  function sync() {
    setSyncing(true);
    void syncNow().then(() => setSyncing(false));
  }

  return (
    <Screen
      title="Sync"
      backTo="/"
      onRefresh={syncNow}
      actions={
        <Button
          label="Sync now"
          icon="sync"
          size="small"
          variant="ghost"
          loading={isSyncing}
          onPress={sync}
        />
      }
    >
      {!online && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title="You’re offline"
          message="Your work is saved on this device, and goes to the server by itself once you’re connected."
        />
      )}
      {online && error ? (
        <Banner tone="danger" title="Sync failed, and will try again" message={error} />
      ) : null}
      {waiting + attention === 0 && (
        <EmptyState
          icon="cloud-check-outline"
          title="Nothing is waiting"
          message="The server has everything that you did on this device."
        />
      )}
      {queue && attention > 0 && (
        <Section title={`Needs attention (${attention})`}>
          {queue.conflicts.map((conflict) => (
            <ConflictCard key={conflict.operation.id} conflict={conflict} />
          ))}
          {queue.refused.map((change) => (
            <RefusalCard
              key={change.id}
              title={change.label}
              reason={change.problem?.message ?? ''}
              onRetry={() => retryChange(change)}
              onDiscard={() => discardChange(change)}
            />
          ))}
          {queue.refusedFiles.map((file) => (
            <RefusalCard
              key={file.key}
              title={file.name}
              reason={file.problem?.message ?? ''}
              onRetry={() => retryFile(file)}
              onDiscard={() => discardFile(file)}
            />
          ))}
        </Section>
      )}
      {queue && waiting > 0 && (
        <Section title={`Waiting (${waiting})`}>
          <WaitingCard changes={queue.waiting} files={queue.waitingFiles} />
        </Section>
      )}
    </Screen>
  );
}
