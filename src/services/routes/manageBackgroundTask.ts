import {
  type Observable,
  type Unsubscribe,
  type WritableObservable,
  combineUnsubscribes,
  createObservable,
} from '@/utils/observable';

import type {ServiceDependencies} from '../ServiceDependencies';
import type {Recording} from './Recording';

/** `denied` means that the task is needed, but the system does not allow it. */
export type BackgroundStatus = 'stopped' | 'running' | 'denied';

/** Runs the background task while a route is Recording with the setting on, and reports it in `status`. */
export function manageBackgroundTask(
  {
    platform: {backgroundTask, isForeground},
    settings,
    i18n,
  }: Omit<ServiceDependencies, 'apiClient'>,
  recording: Observable<Recording | null>,
  status: WritableObservable<BackgroundStatus>,
): Unsubscribe {
  const isNeeded = createObservable(false);
  let pendingUpdate = Promise.resolve();

  async function updateTask(): Promise<void> {
    const isPermitted =
      isNeeded.get() && (await backgroundTask.checkPermission());
    const isRunning = status.get() === 'running';

    if (!isNeeded.get() || !isPermitted) {
      status.set(isNeeded.get() ? 'denied' : 'stopped');
      if (isRunning) {
        await backgroundTask.stop();
      }
    } else if (!isRunning && isForeground.get()) {
      await backgroundTask.start({
        title: i18n.t('routes.notification.title'),
        description: i18n.t('routes.notification.description'),
      });
      status.set('running');
    }
  }

  /** Updates run one at a time, so that a stop cannot overtake a start. */
  function enqueueUpdate(): void {
    pendingUpdate = pendingUpdate
      .then(updateTask)
      .catch(() => status.set('denied'));
  }

  function updateIsNeeded(): void {
    isNeeded.set(
      settings.get().backgroundTracking &&
        recording.get()?.route.status === 'Recording',
    );
  }

  return combineUnsubscribes([
    // First, while `enqueueUpdate` is still subscribed.
    () => isNeeded.set(false),
    isNeeded.subscribe(enqueueUpdate),
    isForeground.subscribe(enqueueUpdate),
    recording.subscribe(updateIsNeeded),
    settings.subscribe(updateIsNeeded),
  ]);
}
