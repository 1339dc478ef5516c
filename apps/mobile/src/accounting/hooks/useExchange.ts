import type { DateOrder, Entity, PullResult, PushResult, PushScope } from '@crm/domain/accounting/records';
import { exportMimeTypes } from '@crm/domain/imports/records';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { api } from '@/api/client';
import { shareFile } from '@/components/share-file';
import { spreadsheetForm } from '@/imports/spreadsheet-file';
import type { PickedFile } from '@/media/pick-file';
import { syncNow } from '@/offline/sync';
import { useToday } from '@/session/company';
import { SYNC_LOG_KEY } from './useSyncLog';

const PATIENT = { timeoutMs: 5 * 60_000 };

export type Step = { entity: Entity } & (
  | { action: 'download' | 'send'; scope: PushScope }
  | { action: 'upload'; file: PickedFile; dateOrder?: DateOrder }
  | { action: 'fetch' }
);

export type Outcome = { fileName: string } | PushResult | PullResult;

async function take(step: Step, today: string): Promise<Outcome> {
  const { entity } = step;
  switch (step.action) {
    case 'download': {
      const bytes = await api.downloadAccountingFile({ body: { entity, scope: step.scope } }, PATIENT);
      const name = `${entity}-${today}.csv`;
      await shareFile({ name, mimeType: exportMimeTypes.csv, bytes: new Uint8Array(bytes) });
      return { fileName: name };
    }
    case 'upload':
      return api.uploadAccountingFile({
        query: { entity, dateOrder: step.dateOrder },
        body: spreadsheetForm(step.file),
      });
    case 'send':
      return api.pushToAccounting({ body: { entity, scope: step.scope } }, PATIENT);
    case 'fetch':
      return api.pullFromAccounting({ body: { entity } }, PATIENT);
  }
}

/** One push or pull at a time, and how the last one went. */
export function useExchange() {
  const today = useToday();
  const client = useQueryClient();
  return useMutation({
    async mutationFn(step: Step) {
      // Edits that still wait on this device must be there to be sent, or to be kept.
      await syncNow();
      return take(step, today);
    },
    onSettled() {
      void syncNow();
      void client.invalidateQueries({ queryKey: [SYNC_LOG_KEY] });
    },
  });
}

export type Exchange = ReturnType<typeof useExchange>;
