import type { Area } from './area';
import type { Config } from './config';
import type { Database } from './db/database';
import type { MediaStore } from './ports/media-store';
import type { Messenger } from './ports/messenger';
import type { Repeater } from './runtime/repeat';
import type { Sealer } from './runtime/seal';

/** What lives as long as the server. */
export interface Services {
  config: Config;
  database: Database;
  now: () => Date;
  /** Where links start. It never comes from a request. */
  publicUrl(): string;
  sealer: Sealer;
  setupCode: string;
  historyId: string;
  mediaStore: MediaStore;
  messenger: Messenger;
  areas: readonly Area[];
  /** Sends the messages that are due. */
  courier: Repeater;
  scheduler: Repeater;
  /** Database upkeep; run it after a large import. */
  upkeep: Repeater;
}
