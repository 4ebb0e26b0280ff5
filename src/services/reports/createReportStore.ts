import type {KeyValueStore} from '@/platform/KeyValueStore';
import {createRecordStore} from '@/storage/createRecordStore';

import type {ReportPhotos} from './createReportPhotos';
import {
  type CompleteReportContent,
  type Report,
  type ReportContent,
  isEditable,
  reportSchema,
} from './report';

export const REPORT_KEY_PREFIX = 'report/';

/**
 * The stored reports and the user's changes to them. A change throws when the write fails, and is
 * ignored for a Queued or Sent report, so a second tap on Send does nothing.
 */
export function createReportStore(
  storage: KeyValueStore,
  photos: ReportPhotos,
) {
  const store = createRecordStore({
    storage,
    keyPrefix: REPORT_KEY_PREFIX,
    schema: reportSchema,
  });

  function replaceReport(id: string, replacement: Report | null): void {
    const current = store.getRecord(id);
    if (current && !isEditable(current)) {
      return;
    }
    if (replacement) {
      store.saveRecord(replacement);
    } else {
      store.removeRecord(id);
    }
    const previousPhoto = current?.photoFileName;
    if (previousPhoto && previousPhoto !== replacement?.photoFileName) {
      photos.deletePhoto(previousPhoto);
    }
  }

  function getCreatedAt(id: string): string {
    return store.getRecord(id)?.createdAt ?? new Date().toISOString();
  }

  function saveDraft(id: string, content: ReportContent): void {
    replaceReport(id, {
      ...content,
      id,
      createdAt: getCreatedAt(id),
      status: 'Draft',
    });
  }

  function queueReport(id: string, content: CompleteReportContent): void {
    replaceReport(id, {
      ...content,
      id,
      createdAt: getCreatedAt(id),
      status: 'Queued',
      failedAttemptCount: 0,
      nextAttemptAtMs: 0,
      error: null,
    });
  }

  function deleteReport(id: string): void {
    replaceReport(id, null);
  }

  return {...store, saveDraft, queueReport, deleteReport};
}

export type ReportStore = ReturnType<typeof createReportStore>;
