import {
  type ReportInput,
  reportReceiptSchema,
} from '@okolica/core/reports/reportInput';
import type {AxiosInstance, AxiosResponse} from 'axios';
import {z} from 'zod';

import type {Photos} from '@/platform/Photos';

/** 2 MB take 131 s at 128 kbit/s. */
const PHOTO_UPLOAD_TIMEOUT_MS = 180_000;
const TEXT_UPLOAD_TIMEOUT_MS = 30_000;
const MAX_RESPONSE_BYTES = 1_000_000;

const errorBodySchema = z.object({message: z.string().trim().min(1).max(500)});

export interface ReportUpload extends ReportInput {
  id: string;
  photoFileName: string | null;
}

export type PostReportResult =
  | {outcome: 'accepted'; serverId: string}
  | {
      outcome: 'noResponse' | 'unexpectedResponse' | 'serverError' | 'refused';
      /** `message` of the error response, if it has one. */
      message?: string;
    }
  | {outcome: 'rateLimited'; retryAfterMs: number | null};

/** `Retry-After` holds either seconds or an HTTP date. */
function parseRetryAfterMs(header: string): number | null {
  const delayMs = /^\d+$/.test(header)
    ? Number(header) * 1000
    : Date.parse(header) - Date.now();
  return delayMs > 0 ? delayMs : null;
}

function interpretResponse({
  status,
  headers,
  data,
}: AxiosResponse<unknown>): PostReportResult {
  const message = errorBodySchema.safeParse(data).data?.message;
  if (status === 429) {
    const retryAfterMs = parseRetryAfterMs(String(headers['retry-after']));
    return {outcome: 'rateLimited', retryAfterMs};
  }
  if (status === 408) {
    return {outcome: 'noResponse', message};
  }
  if (status >= 400) {
    return {outcome: status >= 500 ? 'serverError' : 'refused', message};
  }
  const receipt = reportReceiptSchema.safeParse(data).data;
  return receipt
    ? {outcome: 'accepted', ...receipt}
    : {outcome: 'unexpectedResponse'};
}

function buildFormData(report: ReportUpload, photos: Photos): FormData {
  const formData = new FormData();
  formData.append('category', report.category);
  formData.append('description', report.description);
  formData.append('lat', String(report.location.lat));
  formData.append('lon', String(report.location.lon));
  if (report.photoFileName) {
    photos.appendFilePart(formData, 'photo', report.photoFileName);
  }
  return formData;
}

/** Never rejects: every failure is a result. */
export async function postReport(
  apiClient: AxiosInstance,
  report: ReportUpload,
  {photos, signal}: {photos: Photos; signal: AbortSignal},
): Promise<PostReportResult> {
  try {
    return interpretResponse(
      await apiClient.post('/reports', buildFormData(report, photos), {
        headers: {'Idempotency-Key': report.id},
        timeout: report.photoFileName
          ? PHOTO_UPLOAD_TIMEOUT_MS
          : TEXT_UPLOAD_TIMEOUT_MS,
        maxContentLength: MAX_RESPONSE_BYTES,
        validateStatus: null,
        signal,
      }),
    );
  } catch {
    return {outcome: 'noResponse'};
  }
}
