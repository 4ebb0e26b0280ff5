import {reportInputSchema} from '@okolica/core/reports/reportInput';
import type {FastifyRequest} from 'fastify';
import {z} from 'zod';

import {readReportForm} from './readReportForm';
import {reencodePhoto} from './reencodePhoto';
import {type RefusalReason, createRefusal} from './refusals';
import type {ReportSubmission} from './reportRepository';

const idempotencyKeySchema = z.uuid().nullable().default(null);

/** `Number` alone would read "" as 0 and "0x34" as 52. */
const decimalSchema = z
  .string()
  .trim()
  .regex(/^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i)
  .transform(Number);

const {category, description, location} = reportInputSchema.shape;

const coordinatesSchema = z
  .object({lat: decimalSchema, lon: decimalSchema})
  .pipe(location);

function parseValue<Value>(
  value: unknown,
  schema: z.ZodType<Value>,
  refusalReason: RefusalReason,
): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw createRefusal(refusalReason);
  }
  return result.data;
}

/** Throws an `HttpError` that names the first invalid part of the request. */
export async function parseReportRequest(
  request: FastifyRequest,
): Promise<ReportSubmission> {
  const {fields, photoFile} = await readReportForm(request);

  return {
    idempotencyKey: parseValue(
      request.headers['idempotency-key'],
      idempotencyKeySchema,
      'invalidKey',
    ),
    category: parseValue(fields.get('category'), category, 'invalidCategory'),
    description: parseValue(
      fields.get('description'),
      description,
      'invalidDescription',
    ),
    location: parseValue(
      {lat: fields.get('lat'), lon: fields.get('lon')},
      coordinatesSchema,
      'invalidLocation',
    ),
    photo: photoFile && (await reencodePhoto(photoFile)),
  };
}
