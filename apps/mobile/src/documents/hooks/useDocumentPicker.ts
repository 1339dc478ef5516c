import { formatInstant } from '@crm/domain/calendar';
import { PDF_MIME } from '@crm/domain/documents/records';
import type { Job } from '@crm/domain/jobs/records';
import { limits } from '@crm/domain/limits';
import { choosePhotos, preparePhoto } from '@/media/photo-source';
import type { Candidate } from '@/media/photo-source';
import { pickFiles } from '@/media/pick-file';
import { queueFile } from '@/media/uploads';
import { useFileIntake } from '@/media/useFileIntake';
import { getCompany } from '@/session/company';
import { addDocument, isPdf } from './document-actions';

// Cut between whole characters, each of which may count twice towards the limit.
const fitName = (name: string) => [...name.trim()].slice(0, limits.nameLength / 2).join('') || 'Document';

async function takeIn(job: Job, picked: Candidate): Promise<void> {
  const isPdfFile = isPdf(picked) || /\.pdf$/i.test(picked.name);
  const file = isPdfFile ? { ...picked, mime: PDF_MIME } : await preparePhoto(picked);
  if (!file) throw new Error(`${picked.name} is neither a PDF nor a picture. Save it as a PDF first.`);
  const key = await queueFile(file, 'document');
  await addDocument(job, { key, name: fitName(picked.name), mime: file.mime });
}

/** A camera's file names say nothing, so a picture is named for when it was added. */
async function choosePicture(): Promise<Candidate[]> {
  const pictures = await choosePhotos(1);
  const name = `Picture of ${formatInstant(new Date(), getCompany().timezone)}`;
  return pictures.map((picture) => ({ ...picture, name }));
}

/** Neither function rejects. Show `error` beside the buttons. */
export function useDocumentPicker(job: Job) {
  const { takeEach, busy, error } = useFileIntake();
  const add = (choosing: Promise<Candidate[]>) => takeEach(choosing, (file) => takeIn(job, file));

  return {
    addFiles: () => add(pickFiles([PDF_MIME, 'image/*'])),
    addPicture: () => add(choosePicture()),
    busy,
    error,
  };
}
