// The signed-in member's device, wired to this platform's storage, network and app state.
import type { SyncPage } from '@crm/contract/areas/sync';
import { ApiError } from '@crm/contract/client';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { api, transport } from '@/api/client';
import { isOnline, useOnline } from '@/api/connection';
import { errorMessage } from '@/api/errors';
import { openDeviceStore } from './device-store';
import { Device } from './engine/device';
import { nextToSend } from './engine/operations';
import type { Upload } from './engine/operations';
import { Repeater } from './engine/repeater';
import { Syncer } from './engine/syncer';
import type { Snapshot } from './engine/view';
import { openFileStore } from './files';
import type { FileStore } from './files';
import { newId } from './ids';

const POLL_MS = 4000;
/** The editor stores every keystroke. Its saves wait this long, so that a burst of them is one request. */
const GATHER_SAVES_MS = 800;

export interface Workspace {
  scope: string;
  device: Device;
  syncer: Syncer;
  files: FileStore;
  /** The server's last reply by "operation/record id". */
  replies: Map<string, unknown>;
  /** Tries both lanes now. Never rejects. */
  wake: () => Promise<void>;
  close: () => void;
}

interface WorkspaceState {
  workspace: Workspace | null;
  snapshot: Snapshot | null;
  /** Why the last sync failed. */
  syncError: string | null;
  uploading: { key: string; fraction: number } | null;
}

const closed: WorkspaceState = { workspace: null, snapshot: null, syncError: null, uploading: null };
export const useWorkspace = create<WorkspaceState>(() => closed);

export function currentWorkspace(): Workspace {
  const { workspace } = useWorkspace.getState();
  if (!workspace) throw new Error('Sign in to continue.');
  return workspace;
}

async function sendFile(files: FileStore, upload: Upload): Promise<void> {
  const { key, accept } = upload;
  const body = await files.formOf(upload);
  if (!body)
    throw new ApiError(410, { code: 'file_missing', message: 'The file is no longer on this device.' });
  const onUploadProgress = (fraction: number) => useWorkspace.setState({ uploading: { key, fraction } });
  try {
    await api.uploadMedia({ query: { key, accept }, body }, { onUploadProgress });
  } finally {
    useWorkspace.setState({ uploading: null });
  }
}

export async function openWorkspace(
  scope: string,
  onMember: (member: SyncPage['member']) => void,
): Promise<void> {
  let opened: Device | undefined = undefined;
  // A failed read shows as the next sync's error.
  const store = openDeviceStore(scope, () => void opened?.refresh().catch(() => undefined));
  const device = (opened = await Device.open({ store, now: () => new Date(), newId }));
  const files = openFileStore(scope);
  const replies = new Map<string, unknown>();
  const syncer = new Syncer({
    device,
    transport,
    upload: (upload) => sendFile(files, upload),
    seemsOnline: isOnline,
    onMember,
    onReply: ({ name, input }, reply) => replies.set(`${name}/${input.params?.id}`, reply),
  });

  const report = (syncError: string | null) => {
    const state = useWorkspace.getState();
    if (state.workspace?.device === device && state.syncError !== syncError)
      useWorkspace.setState({ syncError });
  };
  const records = new Repeater(
    () =>
      syncer.sync().then(
        () => report(null),
        (error: unknown) => {
          report(errorMessage(error));
          throw error;
        },
      ),
    () => (AppState.currentState === 'background' ? undefined : POLL_MS),
  );
  const uploads = new Repeater(syncer.uploadFiles, () => undefined);
  const wake = async () => {
    void uploads.run();
    await records.run();
  };

  let lastReady: string | undefined;
  let lastFiles = '';
  let gathering: ReturnType<typeof setTimeout> | undefined;
  const stopWatching = device.subscribe(() => {
    useWorkspace.setState({ snapshot: device.snapshot });
    const ready = nextToSend(device.stored, new Set());
    const waitingFiles = device.stored.uploads.flatMap(({ key, problem }) => (problem ? [] : key)).join();
    if (ready && ready.id !== lastReady && isOnline()) {
      clearTimeout(gathering);
      if (ready.name !== 'putEstimate') void records.run();
      else gathering = setTimeout(() => void records.run(), GATHER_SAVES_MS);
    }
    if (waitingFiles && waitingFiles !== lastFiles) void uploads.run();
    lastReady = ready?.id;
    lastFiles = waitingFiles;
  });
  const stopReconnects = useOnline.subscribe((online) => online && void wake());
  const appState = AppState.addEventListener('change', (state) => state === 'active' && void wake());

  const close = () => {
    for (const part of [syncer, records, uploads]) part.stop();
    clearTimeout(gathering);
    stopWatching();
    stopReconnects();
    appState?.remove();
    store.close?.();
    useWorkspace.setState(closed);
  };
  useWorkspace.setState({
    ...closed,
    workspace: { scope, device, syncer, files, replies, wake, close },
    snapshot: device.snapshot,
  });
}

/** Stops syncing, and removes all that came from the server. Unsent work stays for the same member. */
export async function leaveWorkspace(): Promise<void> {
  const { workspace } = useWorkspace.getState();
  if (!workspace) return;
  const { device, files } = workspace;
  workspace.close();
  await device.forgetServerData();
  const unsent = new Set(device.stored.uploads.map(({ key }) => key));
  for (const key of await files.keys('cached')) await files.remove('cached', key);
  for (const key of await files.keys('queued')) if (!unsent.has(key)) await files.remove('queued', key);
}
