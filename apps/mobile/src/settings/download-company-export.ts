import { openURL } from 'expo-linking';
import { api } from '@/api/client';
import { rebaseUrl } from '@/api/server';
import { syncNow } from '@/offline/sync';

/** The device's browser downloads it, because years of photos would not fit in the app's memory. */
export async function downloadCompanyExport(): Promise<void> {
  // Edits still waiting on this device belong in the file.
  await syncNow();
  await openURL(rebaseUrl((await api.getCompanyExportUrl()).url));
}
