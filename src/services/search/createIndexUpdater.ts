import {IndexTooLargeError} from '@/api/fetchIndexPage';
import {
  type Unsubscribe,
  combineUnsubscribes,
  createObservable,
} from '@/utils/observable';

import type {ServiceDependencies} from '../ServiceDependencies';
import {StorageWriteError} from './blockList';
import type {IndexStore} from './createIndexStore';
import {downloadIndex} from './downloadIndex';

const MAX_METERED_BYTES = 5_000_000;
const MAX_INDEX_BYTES = 500_000_000;
const CHECK_INTERVAL_MS = 60 * 60_000;
const FIRST_RETRY_DELAY_MS = 30_000;

export type IndexUpdate =
  | {status: 'idle'}
  | {status: 'checking' | 'upToDate' | 'failed' | 'storageFull'}
  | {status: 'downloading'; progress: number}
  | {status: 'waitingForWifi'; sizeBytes: number | undefined};

function toFailureState(error: unknown): IndexUpdate {
  if (
    error instanceof IndexTooLargeError &&
    error.maxBytes === MAX_METERED_BYTES
  ) {
    return {status: 'waitingForWifi', sizeBytes: error.sizeBytes};
  }
  return {
    status: error instanceof StorageWriteError ? 'storageFull' : 'failed',
  };
}

function getCheckDelayMs(failureCount: number): number {
  return failureCount === 0
    ? CHECK_INTERVAL_MS
    : Math.min(
        FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
        CHECK_INTERVAL_MS,
      );
}

/** Decides when the offline copy is downloaded. */
export function createIndexUpdater(
  {apiClient, platform}: Pick<ServiceDependencies, 'apiClient' | 'platform'>,
  store: IndexStore,
) {
  const {isOnline, isConnectionMetered, isForeground} = platform;
  const update = createObservable<IndexUpdate>({status: 'idle'});
  let activeDownload: AbortController | undefined;
  let cancelScheduledCheck: (() => void) | undefined;
  let isCheckDue = true;
  let failureCount = 0;

  function scheduleCheck(delayMs: number): void {
    isCheckDue = false;
    const timer = setTimeout(() => {
      isCheckDue = true;
      updateIfDue();
    }, delayMs);
    cancelScheduledCheck = () => clearTimeout(timer);
  }

  function cancelUpdate(): void {
    cancelScheduledCheck?.();
    isCheckDue = true;
    activeDownload?.abort();
    activeDownload = undefined;
    update.set({status: 'idle'});
  }

  async function runUpdate(isRequestedByUser: boolean): Promise<void> {
    cancelUpdate();
    activeDownload = new AbortController();
    const {signal} = activeDownload;
    const getMaxBytes = () =>
      isConnectionMetered.get() && !isRequestedByUser
        ? MAX_METERED_BYTES
        : MAX_INDEX_BYTES;
    update.set({status: 'checking'});

    const outcome = await downloadIndex(store, {
      apiClient,
      getMaxBytes,
      signal,
      onProgress: progress => update.set({status: 'downloading', progress}),
    }).then((): IndexUpdate => ({status: 'upToDate'}), toFailureState);
    if (signal.aborted) {
      return;
    }

    activeDownload = undefined;
    failureCount = outcome.status === 'failed' ? failureCount + 1 : 0;
    scheduleCheck(getCheckDelayMs(failureCount));
    update.set(outcome);
    // Wi-Fi was reported during the request, as happens just after a launch.
    if (outcome.status === 'waitingForWifi' && !isConnectionMetered.get()) {
      resumeUpdates();
    }
  }

  function updateIfDue(): void {
    if (isCheckDue && !activeDownload && isOnline.get() && isForeground.get()) {
      void runUpdate(false);
    }
  }

  /** Does not wait for the next scheduled check when the last one did not succeed. */
  function resumeUpdates(): void {
    isCheckDue ||= update.get().status !== 'upToDate';
    updateIfDue();
  }

  function startUpdates(): Unsubscribe {
    updateIfDue();
    return combineUnsubscribes([
      isOnline.subscribe(resumeUpdates),
      isConnectionMetered.subscribe(resumeUpdates),
      isForeground.subscribe(updateIfDue),
      cancelUpdate,
    ]);
  }

  return {
    update,
    start: startUpdates,
    cancelUpdate,
    resumeUpdates,
    requestUpdate: () => runUpdate(true),
  };
}
