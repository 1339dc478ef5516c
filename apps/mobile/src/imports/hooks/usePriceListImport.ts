import { exportMimeTypes } from '@crm/domain/imports/records';
import type { ImportChoices } from '@crm/domain/imports/records';
import { inMegabytes, limits } from '@crm/domain/limits';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '@/api/client';
import { fileForm } from '@/api/file-form';
import type { PickedFile } from '@/media/pick-file';
import { syncNow } from '@/offline/sync';

/** Phones give a CSV file several types. An old .xls file may be picked too, to be told how to save it. */
export const priceListTypes = [
  ...Object.values(exportMimeTypes),
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
];

function uploadOf(file: PickedFile, choices: ImportChoices) {
  if ((file.size ?? 0) > limits.uploadBytes) {
    throw new Error(`That file is too large. The limit is ${inMegabytes(limits.uploadBytes)}.`);
  }
  return { body: fileForm(file), query: { choices: JSON.stringify(choices) } };
}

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
