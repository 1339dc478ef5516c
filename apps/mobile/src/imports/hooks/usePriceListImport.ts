import type { ImportChoices } from '@crm/domain/imports/records';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '@/api/client';
import type { PickedFile } from '@/media/pick-file';
import { syncNow } from '@/offline/sync';
import { spreadsheetForm } from '../spreadsheet-file';

const uploadOf = (file: PickedFile, choices: ImportChoices) => ({
  body: spreadsheetForm(file),
  query: { choices: JSON.stringify(choices) },
});

/** The server keeps nothing between calls, so each correction sends the file again. */
export function usePriceListImport(file: PickedFile) {
  const [choices, setChoices] = useState<ImportChoices>({});
  const [sent, setSent] = useState(0);
  const [saved, setSaved] = useState(false);

  const preview = useQuery({
    queryKey: ['import-preview', file.uri, choices],
    queryFn: ({ signal }) =>
      api.previewImport(uploadOf(file, choices), { signal, onUploadProgress: setSent }),
    placeholderData: keepPreviousData,
    gcTime: 0,
    staleTime: Infinity,
  });

  const commit = useMutation({
    async mutationFn() {
      setSent(0);
      const result = await api.importPricebook(uploadOf(file, choices), { onUploadProgress: setSent });
      setSaved(true);
      await syncNow();
      return result;
    },
  });

  const correct = (change: ImportChoices) => setChoices((before) => ({ ...before, ...change }));
  return { preview, choices, correct, commit, sent, saved };
}
