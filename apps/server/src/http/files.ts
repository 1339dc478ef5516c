import { finished } from 'node:stream/promises';
import { inMegabytes, limits } from '@crm/domain/limits';
import contentDisposition from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { FileOutput, Upload } from '../area';
import { invalid, Refusal } from './refusal';

const MULTIPART_OVERHEAD = 64 * 1024;

const tooLarge = () =>
  new Refusal(
    413,
    'too_large',
    `That file is too large. The limit is ${inMegabytes(limits.uploadBytes)}.`,
    'file',
  );

/** A sender that is cut off sees a broken connection instead of our message, so a plausible body is heard out. */
export async function discardRest({ raw, headers }: FastifyRequest): Promise<void> {
  if (!(Number(headers['content-length']) <= 5 * limits.uploadBytes)) return;
  await finished(raw.unpipe().resume()).catch(() => undefined);
}

async function readFilePart(request: FastifyRequest): Promise<Upload> {
  if (Number(request.headers['content-length']) > limits.uploadBytes + MULTIPART_OVERHEAD) throw tooLarge();
  const upload = await request
    .file({ throwFileSizeLimit: false, limits: { fileSize: limits.uploadBytes + 1, files: 1, fields: 20 } })
    .then(async (part) => part && { name: part.filename, bytes: await part.toBuffer() })
    .catch(() => undefined);
  // The parser can cut a file at its limit without an error, so it reads one byte more than is allowed.
  if (upload && upload.bytes.length > limits.uploadBytes) throw tooLarge();
  if (upload) return upload;
  throw invalid('Send one whole file as multipart form data, in a part named "file"', 'file');
}

export async function readUpload(request: FastifyRequest): Promise<Upload> {
  try {
    return await readFilePart(request);
  } catch (refusal) {
    await discardRest(request);
    throw refusal;
  }
}

/** A browser may show the file, and the file may load and run nothing. */
const FILE_POLICY =
  "default-src 'none'; object-src 'self'; style-src 'unsafe-inline'; frame-ancestors 'self'";

export function sendFile(reply: FastifyReply, { name, mime, bytes, download }: FileOutput): FastifyReply {
  // Names hold users' text, so only letters, digits and a few marks reach a file's name.
  const plainName = name.replace(/[^\p{L}\p{M}\p{N} ._-]+/gu, '');
  return reply
    .type(mime)
    .header('content-security-policy', FILE_POLICY)
    .header(
      'content-disposition',
      contentDisposition(plainName, { type: download ? 'attachment' : 'inline' }),
    )
    .send(bytes);
}
