import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { safeFileName, type SharedFile } from './shared-file';

/** Opens the system's share sheet. A browser without one downloads the file. */
export async function shareFile(shared: SharedFile): Promise<void> {
  const file = new File(Paths.cache, safeFileName(shared.name));
  if ('url' in shared) {
    await File.downloadFileAsync(shared.url, file, { idempotent: true });
  } else {
    file.create({ overwrite: true });
    file.write(shared.bytes);
  }
  await shareAsync(file.uri, { mimeType: shared.mimeType, dialogTitle: shared.name });
}
