import { exportMimeTypes } from '@crm/domain/imports/records';
import type { ExportFormat } from '@crm/domain/imports/records';
import { useMutation } from '@tanstack/react-query';
import { api } from '@/api/client';
import { shareFile } from '@/components/share-file';
import { syncNow } from '@/offline/sync';
import { useToday } from '@/session/company';

const EXPORT_TIMEOUT_MS = 120_000;

export function useExportPricebook() {
  const today = useToday();
  return useMutation({
    async mutationFn(format: ExportFormat) {
      // Edits still waiting on this device belong in the file.
      await syncNow();
      const bytes = await api.exportPricebook({ query: { format } }, { timeoutMs: EXPORT_TIMEOUT_MS });
      await shareFile({
        name: `pricebook-${today}.${format}`,
        mimeType: exportMimeTypes[format],
        bytes: new Uint8Array(bytes),
      });
    },
  });
}
