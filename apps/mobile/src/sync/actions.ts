// What the user can do about unsent work. Anything that loses work asks first.
import { router } from 'expo-router';
import { reportFailure } from '@/components/attempt';
import { confirm } from '@/components/dialog';
import { toast } from '@/components/toast';
import { discardUpload } from '@/media/uploads';
import type { Device, Resolution } from '@/offline/engine/device';
import { withDependants } from '@/offline/engine/operations';
import type { Operation, Upload } from '@/offline/engine/operations';
import { cancelSend, countChanges } from '@/offline/outbox';
import { currentWorkspace } from '@/offline/workspace';
import type { Conflict } from './hooks/useSyncQueue';

const reporting =
  <Args extends unknown[]>(action: (device: Device, ...args: Args) => Promise<unknown>) =>
  (...args: Args) =>
    void action(currentWorkspace().device, ...args).catch(reportFailure);

export const retryChange = reporting((device, { id }: Operation) => device.commit([{ type: 'retried', id }]));
export const retryFile = reporting((device, { key }: Upload) =>
  device.commit([{ type: 'fileRetried', key }]),
);
export const cancelQueuedSend = reporting((_, { input }: Operation) => cancelSend(input.params?.id ?? ''));

export const discardChange = reporting(async (device, { id, label, state }: Operation) => {
  const others = withDependants(device.snapshot.outbox, id).length - 1;
  const message = [
    `“${label}” will be removed from this device.`,
    others > 0 && `So will ${countChanges(others)} made on top of it.`,
    state === 'sent' && 'If it has already reached the server, it stays there.',
  ]
    .filter(Boolean)
    .join(' ');
  if (
    await confirm({
      title: 'Discard this change?',
      message,
      confirmLabel: 'Discard change',
      destructive: true,
    })
  ) {
    await device.commit([{ type: 'discarded', id }]);
  }
});

export const discardFile = reporting(async (_, { key, name }: Upload) => {
  const message = `${name} will be removed from this device. A job photo or document made of it goes too; anything else is saved without it.`;
  if (
    await confirm({ title: 'Discard this file?', message, confirmLabel: 'Discard file', destructive: true })
  ) {
    await discardUpload(key);
  }
});

const losses = {
  mine: {
    title: 'Replace the other copy?',
    message: 'The changes made elsewhere will be lost.',
    confirmLabel: 'Replace it',
  },
  theirs: {
    title: 'Discard your copy?',
    message: 'Your changes on this device will be lost.',
    confirmLabel: 'Discard my copy',
  },
};

export const resolveConflict = reporting(async (device, { operation }: Conflict, choice: Resolution) => {
  if (choice !== 'both' && !(await confirm({ ...losses[choice], destructive: true }))) return;
  const copyId = await device.resolve(operation.id, choice);
  if (!copyId) return;
  const open = () => router.push(`/estimates/${copyId}`);
  toast.success('Your copy is now a draft of its own', { action: { label: 'Open', onPress: open } });
});
