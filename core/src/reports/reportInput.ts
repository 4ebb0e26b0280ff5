import {z} from 'zod';

import {latLonSchema} from '../geo/geometry';

/** In Unicode code points. */
export const DESCRIPTION_LENGTH = {min: 10, max: 1000};

export const PHOTO_MAX_SIDE_PX = 1600;
export const PHOTO_MAX_BYTES = 2 * 1024 * 1024;

export const reportCategorySchema = z.enum([
  'lighting',
  'roads',
  'greenery',
  'waste',
  'other',
]);

export type ReportCategory = z.infer<typeof reportCategorySchema>;

/**
 * Multipart encoding turns a line break into CRLF, which must not count twice. Control characters are
 * dropped: PostgreSQL rejects NUL, and a terminal would execute an escape sequence.
 */
export function normalizeDescription(description: string): string {
  return description
    .replace(/\r\n?/g, '\n')
    .replace(/[^\t\n\u0020-\u007e\u00a0-\uffff]/g, '')
    .normalize('NFC')
    .trim();
}

/** The rules of the Report form and of `POST /reports`. */
export const reportInputSchema = z.object({
  category: reportCategorySchema,
  description: z
    .string()
    .overwrite(normalizeDescription)
    .min(DESCRIPTION_LENGTH.min)
    .max(DESCRIPTION_LENGTH.max),
  location: latLonSchema,
});

export type ReportInput = z.infer<typeof reportInputSchema>;

/** The response of `POST /reports`. */
export const reportReceiptSchema = z.object({
  serverId: z.string().min(1).max(100),
});

export type ReportReceipt = z.infer<typeof reportReceiptSchema>;
