import { invalidField, Refusal, type Endpoint } from '@seller-console/domain';
import type { FastifyRequest } from 'fastify';
import { withoutBlanks } from './input';

export interface UploadedFile {
  name: string;
  bytes: Buffer;
}

export async function readUpload(
  request: FastifyRequest,
  { maxFiles, maxBytes }: NonNullable<Endpoint['upload']>,
): Promise<{ files: UploadedFile[]; fields: Record<string, unknown> }> {
  const missing = (): Refusal => invalidField('file', 'Send the file as multipart form data, named "file".');
  if (!request.isMultipart()) throw missing();
  const files: UploadedFile[] = [];
  const fields = new Map<string, unknown>();
  try {
    for await (const part of request.parts({ limits: { files: maxFiles, fileSize: maxBytes, fields: 20 } })) {
      if (part.type === 'file') files.push({ name: part.filename, bytes: await part.toBuffer() });
      else fields.set(part.fieldname, part.value);
    }
  } catch (error) {
    if ((error as { statusCode?: number }).statusCode !== 413) throw missing();
    const message = `Send at most ${maxFiles} ${maxFiles === 1 ? 'file' : 'files'} of up to ${maxBytes / 2 ** 20} MB.`;
    throw new Refusal(413, { code: 'too_large', message });
  }
  if (files.length === 0) throw missing();
  return { files, fields: withoutBlanks(Object.fromEntries(fields)) };
}
