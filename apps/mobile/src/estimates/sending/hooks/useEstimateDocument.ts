import { useMutation } from '@tanstack/react-query';
import { api } from '@/api/client';
import { rebaseUrl } from '@/api/server';
import { reportFailure } from '@/components/attempt';
import { openInBrowser } from '@/components/open-in-browser';
import { shareFile } from '@/components/share-file';
import { getRecord } from '@/offline/records';
import { savedEstimate } from '../../shared/saved-estimate';

async function linkTo(id: string, call: 'getEstimatePdfUrl' | 'getEstimatePreviewUrl'): Promise<string> {
  await savedEstimate(id);
  return rebaseUrl((await api[call]({ params: { id } })).url);
}

export const openEstimatePdf = (id: string): Promise<void> => openInBrowser(linkTo(id, 'getEstimatePdfUrl'));

async function shareEstimatePdf(id: string): Promise<void> {
  const url = await linkTo(id, 'getEstimatePdfUrl');
  const estimate = getRecord('estimates', id);
  const name = ['Estimate', estimate?.number, estimate?.title.slice(0, 60)].filter(Boolean).join(' ');
  await shareFile({ url, name: `${name}.pdf`, mimeType: 'application/pdf' });
}

/** The server draws the PDF and the client's page, so each waits for unsaved edits to reach it. */
export function useEstimateDocument(id: string) {
  // The work starts in the press itself, as browsers open a tab only then; the mutation follows it.
  const { mutate: follow, isPending: busy } = useMutation({
    mutationFn: (work: Promise<void>) => work,
    onError: reportFailure,
  });
  return {
    busy,
    openPdf: () => follow(openEstimatePdf(id)),
    sharePdf: () => follow(shareEstimatePdf(id)),
    openClientPage: () => follow(openInBrowser(linkTo(id, 'getEstimatePreviewUrl'))),
  };
}
