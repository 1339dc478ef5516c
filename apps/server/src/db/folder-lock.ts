import fs from 'node:fs';
import path from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { SetupError } from '../config';

export class FolderInUse extends SetupError {}

/** Takes the operating system's lock on the data folder, which a crash releases. Returns its release. */
export function lockFolder(dataDir: string): () => void {
  fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const descriptor = fs.openSync(path.join(dataDir, 'lock'), 'a+');
  if (!tryLock(descriptor)) {
    fs.closeSync(descriptor);
    throw new FolderInUse(`Another process is using the data folder ${dataDir}`);
  }
  return () => fs.closeSync(descriptor);
}
