import type {Unsubscribe} from '@/utils/observable';

import type {ServiceDependencies} from '../ServiceDependencies';
import {createReportPhotos} from './createReportPhotos';
import {createReportQueue} from './createReportQueue';
import {createReportStore} from './createReportStore';
import type {CompleteReportContent} from './report';

export function createReportServices(dependencies: ServiceDependencies) {
  const {platform} = dependencies;
  const photos = createReportPhotos(platform.photos);
  const store = createReportStore(platform.userStorage, photos);
  const queue = createReportQueue(dependencies, store, photos);

  function submitReport(id: string, content: CompleteReportContent) {
    store.queueReport(id, content);
    queue.flushQueue();
  }

  function retryReport(id: string) {
    const report = store.getRecord(id);
    if (report?.status === 'Failed') {
      submitReport(id, report);
    }
  }

  function startReports(): Unsubscribe {
    // Any file may belong to an unreadable record.
    if (store.unreadableCount === 0) {
      void photos.deleteUnusedPhotos(store.records.get());
    }
    return queue.startQueue();
  }

  return {
    records: store.records,
    unreadableCount: store.unreadableCount,
    sendingReportId: queue.sendingReportId,
    hasStorageError: queue.hasStorageError,
    getReport: store.getRecord,
    saveDraft: store.saveDraft,
    deleteReport: store.deleteReport,
    storePhoto: photos.storePhoto,
    sendNow: queue.sendNow,
    submitReport,
    retryReport,
    start: startReports,
  };
}
