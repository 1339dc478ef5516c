import * as z from 'zod';
import * as f from '../fields';

export const PDF_MIME = 'application/pdf';

export const documentForm = z.object({ name: f.requiredText('Enter a name') });

export const documentInput = documentForm
  .extend({ jobId: f.id, key: f.mediaKey, clientVisible: z.boolean('Must be true or false') })
  .partial();
export type DocumentInput = z.infer<typeof documentInput>;

export const document = z.object({
  ...f.recordFields,
  jobId: f.out.text,
  name: f.out.text,
  key: f.out.text,
  /** Read from the file's bytes: a PDF, or a picture stored as a JPEG. */
  mime: f.out.text,
  clientVisible: z.boolean(),
  /** One of our own estimates, contracts or invoices, which those who may not see prices never get. */
  priced: z.boolean(),
});
export type JobDocument = z.infer<typeof document>;
