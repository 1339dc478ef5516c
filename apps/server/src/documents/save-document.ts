import { documentForm } from '@crm/domain/documents/records';
import type { DocumentInput } from '@crm/domain/documents/records';
import type { StaffContext } from '../context';
import { insertRow, updateRow } from '../db/rows';
import { parseInput } from '../http/refusal';
import { admitJobFile, assertSameFile, demandToShowOrHide } from '../jobs/job-files';
import { findForPut } from '../sync/source';
import { documentSource } from './source';
import { documents } from './tables';

async function addDocument(ctx: StaffContext, id: string, input: DocumentInput) {
  const { job, file } = await admitJobFile(ctx, documentSource, id, input);
  const { name } = parseInput(documentForm, { name: '', ...input });
  const { id: key, mime, priced } = file;
  const row = { id, jobId: job.id, name, key, mime, priced, clientVisible: input.clientVisible };
  return insertRow(ctx.tx, documents, row);
}

export async function saveDocument(ctx: StaffContext, id: string, input: DocumentInput) {
  const before = await findForPut(ctx, documentSource, id);
  demandToShowOrHide(ctx, 'documents.visibility', before, input);
  if (!before) return addDocument(ctx, id, input);

  assertSameFile(documentSource.noun, before, input);
  const { name, clientVisible } = { ...before, ...input };
  return updateRow(ctx.tx, documents, id, { name, clientVisible });
}
