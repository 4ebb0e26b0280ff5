import {postReport} from '@/api/postReport';
import {
  type Unsubscribe,
  combineUnsubscribes,
  createObservable,
} from '@/utils/observable';

import type {ServiceDependencies} from '../ServiceDependencies';
import type {ReportPhotos} from './createReportPhotos';
import type {ReportStore} from './createReportStore';
import {type QueuedReport, compareByCreation} from './report';
import {
  MAX_DELAY_MS,
  type UploadResult,
  applyUploadResult,
} from './retryPolicy';

/** A connection counts as stable once it has not changed for this long. */
const CONNECTION_SETTLING_MS = 10_000;
const STORAGE_RETRY_DELAY_MS = 600_000;

/** Uploads Queued reports one at a time, oldest first. */
export function createReportQueue(
  {platform, apiClient}: ServiceDependencies,
  store: ReportStore,
  reportPhotos: ReportPhotos,
) {
  const {isOnline, isForeground, photos} = platform;
  const sendingReportId = createObservable<string | null>(null);
  const hasStorageError = createObservable(false);
  /** Reports that get one upload ahead of their schedule. */
  const flushedIds = new Set<string>();
  /** `null` while the queue is stopped. */
  let abortController: AbortController | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastInterruptionAtMs = -Infinity;

  function listQueuedReports(): QueuedReport[] {
    return store.records
      .get()
      .filter(report => report.status === 'Queued')
      .sort(compareByCreation);
  }

  function isReady({id, nextAttemptAtMs, error}: QueuedReport): boolean {
    return (
      nextAttemptAtMs <= Date.now() ||
      (flushedIds.has(id) && error?.code !== 'rateLimited')
    );
  }

  async function uploadReport(
    report: QueuedReport,
    signal: AbortSignal,
  ): Promise<UploadResult> {
    const {photoFileName} = report;
    // Android reports an unreadable file part as a network error.
    return photoFileName && (await reportPhotos.isPhotoMissing(photoFileName))
      ? {outcome: 'photoMissing'}
      : postReport(apiClient, report, {photos, signal});
  }

  async function sendReport(report: QueuedReport, signal: AbortSignal) {
    const startedAtMs = Date.now();
    flushedIds.delete(report.id);
    sendingReportId.set(report.id);
    const result = await uploadReport(report, signal);
    if (signal.aborted) {
      return;
    }
    sendingReportId.set(null);

    const conditions = {
      isEarly: startedAtMs < report.nextAttemptAtMs,
      isInterrupted:
        startedAtMs < lastInterruptionAtMs + CONNECTION_SETTLING_MS,
    };
    // A rate limit applies to the client, not to one report.
    const affectedReports =
      result.outcome === 'rateLimited' ? listQueuedReports() : [report];
    try {
      for (const affectedReport of affectedReports) {
        store.saveRecord(applyUploadResult(affectedReport, result, conditions));
      }
    } catch {
      // The report stays Queued. Its idempotency key makes another upload safe.
      hasStorageError.set(true);
      timer = setTimeout(processQueue, STORAGE_RETRY_DELAY_MS);
      return;
    }
    hasStorageError.set(false);
    processQueue();
  }

  function processQueue(): void {
    clearTimeout(timer);
    if (!abortController || sendingReportId.get() || !isOnline.get()) {
      return;
    }
    const reports = listQueuedReports();
    const readyReport = reports.find(isReady);
    if (readyReport) {
      void sendReport(readyReport, abortController.signal);
    } else if (reports.length > 0) {
      const delaysMs = reports.map(
        report => report.nextAttemptAtMs - Date.now(),
      );
      timer = setTimeout(processQueue, Math.min(...delaysMs, MAX_DELAY_MS));
    }
  }

  /** Tries each report now. An upload ahead of the schedule uses no attempt. */
  function flushQueue(): void {
    listQueuedReports().forEach(report => flushedIds.add(report.id));
    processQueue();
  }

  /** Makes the next attempt of a Queued report now. Throws when the write fails. */
  function sendNow(id: string): void {
    const report = store.getRecord(id);
    if (report?.status === 'Queued') {
      store.saveRecord({...report, nextAttemptAtMs: 0, error: null});
      processQueue();
    }
  }

  function handleAvailabilityChange(isAvailable: boolean): void {
    lastInterruptionAtMs = Date.now();
    if (isAvailable) {
      flushQueue();
    }
  }

  function stopQueue(): void {
    abortController?.abort();
    abortController = null;
    sendingReportId.set(null);
    clearTimeout(timer);
  }

  function startQueue(): Unsubscribe {
    abortController = new AbortController();
    flushQueue();
    return combineUnsubscribes([
      isOnline.subscribe(handleAvailabilityChange),
      isForeground.subscribe(handleAvailabilityChange),
      stopQueue,
    ]);
  }

  return {sendingReportId, hasStorageError, flushQueue, sendNow, startQueue};
}
