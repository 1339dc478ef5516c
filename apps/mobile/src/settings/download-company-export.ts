import { api } from '@/api/client';
import { rebaseUrl } from '@/api/server';
import { openInBrowser } from '@/components/open-in-browser';
import { syncNow } from '@/offline/sync';

async function exportUrl(): Promise<string> {
  // Edits still waiting on this device belong in the file.
  await syncNow();
  return rebaseUrl((await api.getCompanyExportUrl()).url);
}

/** The browser downloads it, because years of photos would not fit in the app's memory. */
export const downloadCompanyExport = (): Promise<void> => openInBrowser(exportUrl());
