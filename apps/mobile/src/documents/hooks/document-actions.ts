import { PDF_MIME } from '@crm/domain/documents/records';
import type { JobDocument } from '@crm/domain/documents/records';
import type { Job } from '@crm/domain/jobs/records';
import { changedFields } from '@/components/changed-fields';
import { openInBrowser } from '@/components/open-in-browser';
import { deleteJobRecord } from '@/jobs/hooks/job-records';
import { linksOf } from '@/media/links';
import { newId } from '@/offline/ids';
import { enqueue } from '@/offline/outbox';

export const isPdf = ({ mime }: { mime: string }): boolean => mime === PDF_MIME;

export async function addDocument(job: Job, { key, name, mime }: Pick<JobDocument, 'key' | 'name' | 'mime'>) {
  const id = newId();
  const now = new Date().toISOString();
  const body = { jobId: job.id, key, name };
  const create = { ...body, id, createdAt: now, updatedAt: now, mime, clientVisible: false, priced: false };
  await enqueue(
    'putDocument',
    { params: { id }, body },
    { label: `Document ${name} on ${job.title}`, effects: [{ collection: 'documents', id, create }] },
  );
}

export async function changeDocument(
  document: JobDocument,
  values: Pick<JobDocument, 'name' | 'clientVisible'>,
): Promise<void> {
  const { id, name } = document;
  const body = changedFields(document, values);
  if (Object.keys(body).length === 0) return;
  await enqueue(
    'putDocument',
    { params: { id }, body },
    { label: `Changes to document ${name}`, effects: [{ collection: 'documents', id, patch: body }] },
  );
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
