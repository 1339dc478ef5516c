// Builders for a job's photos, documents and expenses.
import type { CallInput, Client } from '@crm/contract/client';
import { addPhoto, newId } from './builders';
import { fileBody } from './http-client';

type Body<Name extends 'putPhoto' | 'putDocument' | 'putExpense'> = CallInput<Name>['body'];

/** A PDF of one page that shows a line of plain ASCII text. */
export function aPdf(text = 'Building permit'): Buffer {
  const drawing = `BT /F1 24 Tf 72 700 Td (${text.replace(/[()\\]/g, '\\$&')}) Tj ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${drawing.length} >>\nstream\n${drawing}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];
  let body = '%PDF-1.4\n';
  let offsets = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    offsets += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + offsets + trailer, 'latin1');
}

export async function uploadDocument(api: Client, bytes: Uint8Array = aPdf()): Promise<string> {
  return (await api.uploadMedia({ query: { accept: 'document' }, body: fileBody(bytes, 'document') })).key;
}

/** Uploads a plain picture unless `photo` names a key. */
export const addJobPhoto = async (api: Client, jobId: string, photo: Body<'putPhoto'> = {}) =>
  api.putPhoto({
    params: { id: newId() },
    body: { jobId, ...photo, key: photo.key ?? (await addPhoto(api)) },
  });

/** Uploads a one-page PDF unless `document` names a key. */
export const addDocument = async (api: Client, jobId: string, document: Body<'putDocument'> = {}) =>
  api.putDocument({
    params: { id: newId() },
    body: { jobId, name: 'Building permit', ...document, key: document.key ?? (await uploadDocument(api)) },
  });

/** 120.00 of materials, dated today, unless the expense says otherwise. */
export const addExpense = (api: Client, jobId: string, expense: Body<'putExpense'> = {}) =>
  api.putExpense({
    params: { id: newId() },
    body: { jobId, category: 'materials', amount: '120.00', vendor: 'Northside Supply', ...expense },
  });
