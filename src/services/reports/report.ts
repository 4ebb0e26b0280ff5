import {latLonSchema} from '@okolica/core/geo/geometry';
import {
  type ReportInput,
  reportCategorySchema,
} from '@okolica/core/reports/reportInput';
import {z} from 'zod';

const reportErrorSchema = z.object({
  code: z.enum([
    'noResponse',
    'unexpectedResponse',
    'serverError',
    'rateLimited',
    'refused',
    'photoMissing',
  ]),
  /** `message` of the error response, shown in place of the text for `code`. */
  message: z.string().optional(),
});

/** What the form holds, complete or not. */
export const reportContentSchema = z.object({
  category: reportCategorySchema.nullable(),
  description: z.string(),
  location: latLonSchema.nullable(),
  photoFileName: z.string().nullable(),
});

const baseSchema = reportContentSchema.extend({
  /** Also the `Idempotency-Key` of every upload. */
  id: z.string(),
  createdAt: z.string(),
});

const submittedSchema = baseSchema.extend({
  category: reportCategorySchema,
  location: latLonSchema,
});

export const reportSchema = z.discriminatedUnion('status', [
  baseSchema.extend({status: z.literal('Draft')}),
  submittedSchema.extend({
    status: z.literal('Queued'),
    failedAttemptCount: z.number(),
    nextAttemptAtMs: z.number(),
    error: reportErrorSchema.nullable(),
  }),
  submittedSchema.extend({
    status: z.literal('Sent'),
    serverId: z.string(),
    sentAt: z.string(),
  }),
  submittedSchema.extend({
    status: z.literal('Failed'),
    error: reportErrorSchema,
  }),
]);

export type Report = z.infer<typeof reportSchema>;
export type ReportContent = z.infer<typeof reportContentSchema>;
export type CompleteReportContent = ReportContent & ReportInput;
export type ReportError = z.infer<typeof reportErrorSchema>;
export type QueuedReport = Extract<Report, {status: 'Queued'}>;

export function compareByCreation(first: Report, second: Report): number {
  return Date.parse(first.createdAt) - Date.parse(second.createdAt);
}

export function isEditable({status}: Report): boolean {
  return status === 'Draft' || status === 'Failed';
}

/** A location alone does not count, since the map or GPS fills it in. */
export function hasUserInput(content: ReportContent): boolean {
  return (
    content.category !== null ||
    content.description.trim() !== '' ||
    content.photoFileName !== null
  );
}
