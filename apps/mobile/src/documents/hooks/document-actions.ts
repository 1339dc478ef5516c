import { PDF_MIME } from '@crm/domain/documents/records';
import type { JobDocument } from '@crm/domain/documents/records';
import type { Job } from '@crm/domain/jobs/records';
import { changedFields } from '@/components/changed-fields';
import { openInBrowser } from '@/components/open-in-browser';
import { deleteJobRecord } from '@/jobs/hooks/job-records';
import { linksOf } from '@/media/links';
import { newStamps, queueChanges, queueNew } from '@/offline/record-writes';

export const isPdf = ({ mime }: { mime: string }): boolean => mime === PDF_MIME;

export async function addDocument(job: Job, { key, name, mime }: Pick<JobDocument, 'key' | 'name' | 'mime'>) {
  const body = { jobId: job.id, key, name };
  const record = { ...newStamps(), ...body, mime, clientVisible: false, priced: false };
  await queueNew('documents', { record, body, label: `Document ${name} on ${job.title}` });
}

export async function changeDocument(
  document: JobDocument,
  values: Pick<JobDocument, 'name' | 'clientVisible'>,
): Promise<void> {
  const { id, name } = document;
  await queueChanges('documents', {
    id,
    changes: changedFields(document, values),
    label: `Changes to document ${name}`,
  });
}

export const deleteDocument = (document: JobDocument): Promise<void> =>
  deleteJobRecord('documents', document, {
    label: `Delete document ${document.name}`,
    mediaKey: document.key,
  });

async function addressOf(key: string): Promise<string> {
  const links = await linksOf(key);
  if (!links) throw new Error('This document is no longer available.');
  return links.full;
}

export const openPdf = ({ key }: JobDocument): Promise<void> => openInBrowser(addressOf(key));
