import { inMegabytes, limits } from '@crm/domain/limits';
import { useShallow } from 'zustand/react/shallow';
import { StorageError } from '@/offline/engine/ledger';
import type { Upload } from '@/offline/engine/operations';
import { newId } from '@/offline/ids';
import { currentWorkspace, useWorkspace } from '@/offline/workspace';
import type { PickedFile } from './pick-file';

/** Keeps a copy on the device and resolves to its media key, which a queued write may name at once. */
export async function queueFile(file: PickedFile, accept: Upload['accept']): Promise<string> {
  const { name, mime, size = 0 } = file;
  if (size > limits.uploadBytes)
    throw new Error(`${name} is too large. The limit is ${inMegabytes(limits.uploadBytes)}.`);
  const { device, files } = currentWorkspace();
  const key = newId();
  await files.put('queued', key, file).catch((cause: unknown) => Promise.reject(new StorageError(cause)));
  try {
    await device.commit([{ type: 'fileAdded', upload: { key, accept, name, mime } }]);
  } catch (error) {
    await files.remove('queued', key);
    throw error;
  }
  return key;
}

/** Gives up on a file. Changes that named it go on without it. */
export async function discardUpload(key: string): Promise<void> {
  const { device, files } = currentWorkspace();
  await device.commit([{ type: 'fileDiscarded', key }]);
  await files.remove('queued', key);
}

export interface UploadState {
  /** From 0 to 1 while its bytes are moving. */
  fraction?: number;
  /** Why the server refused it. */
  problem?: string;
}

/** Null once the server has the file. */
export function useUpload(key: string): UploadState | null {
  return useWorkspace(
    useShallow(({ snapshot, uploading }) => {
      const upload = snapshot?.outbox.uploads.find((other) => other.key === key);
      if (!upload) return null;
      return {
        fraction: uploading?.key === key ? uploading.fraction : undefined,
        problem: upload.problem?.message,
      };
    }),
  );
}
