import { database } from './database.web';
import type { OpenStore } from './device-store';
import { HEAD } from './engine/ledger';

/** Tabs share the database. A transaction checks the head, and a channel tells the others of each commit. */
export function openDeviceStore(scope: string, onOutsideChange: () => void): OpenStore {
  let channel: BroadcastChannel | undefined = new BroadcastChannel(scope);
  channel.onmessage = onOutsideChange;

  return {
    async read(keys) {
      const { store } = (await database()).transaction('parts');
      return Promise.all(keys.map(async (key) => (await store.get([scope, key])) ?? null));
    },
    async swap({ expectedHead, head, put, remove }) {
      const { store, done } = (await database()).transaction('parts', 'readwrite', { durability: 'strict' });
      if (((await store.get([scope, HEAD])) ?? null) !== expectedHead) return false;
      await Promise.all([
        done,
        ...put.map(([key, value]) => store.put(value, [scope, key])),
        ...remove.map((key) => store.delete([scope, key])),
        store.put(head, [scope, HEAD]),
      ]);
      channel?.postMessage(null);
      return true;
    },
    close() {
      channel?.close();
      channel = undefined;
    },
  };
}
