import type {MultipartFile} from '@fastify/multipart';
import {PHOTO_MAX_BYTES} from '@okolica/core/reports/reportInput';
import type {FastifyRequest} from 'fastify';

import {HttpError} from '../http/HttpError';
import {createRefusal} from './refusals';

const MULTIPART_LIMITS = {
  parts: 16,
  fieldSize: 16_384,
  files: 1,
  fileSize: PHOTO_MAX_BYTES,
};

interface ReportForm {
  fields: Map<string, unknown>;
  photoFile: Buffer | null;
}

/** A form whose file input was left empty sends a part of no bytes, which gives `null`. */
async function readPhotoFile(part: MultipartFile): Promise<Buffer | null> {
  // On its own, `toBuffer` reports the limit only after the whole file has arrived.
  const abortRead = () => part.file.destroy(createRefusal('photoFileTooLarge'));
  part.file.once('limit', abortRead);
  if (part.file.truncated) {
    abortRead();
  }
  const file = await part.toBuffer();
  return file.length > 0 ? file : null;
}

async function readParts(request: FastifyRequest): Promise<ReportForm> {
  const form: ReportForm = {fields: new Map(), photoFile: null};
  for await (const part of request.parts({limits: MULTIPART_LIMITS})) {
    if (part.type === 'file' && part.fieldname === 'photo') {
      form.photoFile = await readPhotoFile(part);
    } else if (part.type === 'field' && !form.fields.has(part.fieldname)) {
      form.fields.set(part.fieldname, part.value);
    } else {
      throw createRefusal('malformedBody');
    }
  }
  if (form.fields.get('photo')) {
    throw createRefusal('invalidPhoto');
  }
  return form;
}

export async function readReportForm(
  request: FastifyRequest,
): Promise<ReportForm> {
  try {
    return await readParts(request);
  } catch (error) {
    // Discards the rest of the body: a phone reads the response only after it has sent everything.
    request.raw.unpipe().resume();
    throw error instanceof HttpError ? error : createRefusal('malformedBody');
  }
}
