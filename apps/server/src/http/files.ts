import { inMegabytes, limits } from '@crm/domain/limits';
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

export async function readUpload(request: FastifyRequest): Promise<Upload> {
  if (Number(request.headers['content-length']) > limits.uploadBytes + MULTIPART_OVERHEAD) throw tooLarge();
  try {
    const part = await request.file({ limits: { fileSize: limits.uploadBytes, files: 1, fields: 20 } });
    if (part) return { name: part.filename, bytes: await part.toBuffer() };
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge();
  }
  throw invalid('Send one whole file as multipart form data, in a part named "file"', 'file');
}

export function sendFile(reply: FastifyReply, { name, mime, bytes, download }: FileOutput): FastifyReply {
  // Names hold users' text, so only plain characters reach the header.
  const plainName = name.normalize('NFKD').replace(/[^\w .-]+/g, '');
  return reply
    .type(mime)
    .header('content-disposition', `${download ? 'attachment' : 'inline'}; filename="${plainName}"`)
    .send(bytes);
}
