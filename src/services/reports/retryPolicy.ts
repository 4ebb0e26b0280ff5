import type {PostReportResult} from '@/api/postReport';

import type {QueuedReport, Report, ReportError} from './report';

const FIRST_RETRY_DELAY_MS = 10_000;
const RETRY_DELAYS_MS = [FIRST_RETRY_DELAY_MS, 60_000, 600_000, 3_600_000];
const DEFAULT_RETRY_AFTER_MS = 60_000;

export const MAX_ATTEMPT_COUNT = RETRY_DELAYS_MS.length + 1;
export const MAX_DELAY_MS = 24 * 3_600_000;

export type UploadResult = PostReportResult | {outcome: 'photoMissing'};

interface UploadConditions {
  /** The upload started before `nextAttemptAtMs`. */
  isEarly: boolean;
  /** The connection or the app's visibility changed during the upload or just before it. */
  isInterrupted: boolean;
}

function omitQueueState(report: QueuedReport) {
  const {failedAttemptCount, nextAttemptAtMs, error, ...fields} = report;
  return fields;
}

function markFailed(report: QueuedReport, error: ReportError): Report {
  return {...omitQueueState(report), status: 'Failed', error};
}

/** Keeps `nextAttemptAtMs` if that is later. */
function postponeReport(
  report: QueuedReport,
  delayMs: number,
  error: ReportError,
): QueuedReport {
  const nextAttemptAtMs = Math.max(
    report.nextAttemptAtMs,
    Date.now() + delayMs,
  );
  return {...report, nextAttemptAtMs, error};
}

function countFailedAttempt(report: QueuedReport, error: ReportError): Report {
  const delayMs = RETRY_DELAYS_MS[report.failedAttemptCount];
  return delayMs === undefined
    ? markFailed(report, error)
    : {
        ...postponeReport(report, delayMs, error),
        failedAttemptCount: report.failedAttemptCount + 1,
      };
}

/** Returns the state of `report` after an upload. */
export function applyUploadResult(
  report: QueuedReport,
  result: UploadResult,
  {isEarly, isInterrupted}: UploadConditions,
): Report {
  switch (result.outcome) {
    case 'accepted':
      return {
        ...omitQueueState(report),
        status: 'Sent',
        serverId: result.serverId,
        sentAt: new Date().toISOString(),
      };
    case 'photoMissing':
      return markFailed(report, {code: 'photoMissing'});
    case 'refused':
      return markFailed(report, {code: 'refused', message: result.message});
    case 'rateLimited':
      return postponeReport(
        report,
        Math.min(result.retryAfterMs ?? DEFAULT_RETRY_AFTER_MS, MAX_DELAY_MS),
        {code: 'rateLimited'},
      );
    default: {
      const error = {code: result.outcome, message: result.message};
      const isClientInterruption =
        isInterrupted && result.outcome === 'noResponse';
      return isEarly || isClientInterruption
        ? postponeReport(report, FIRST_RETRY_DELAY_MS, error)
        : countFailedAttempt(report, error);
    }
  }
}
