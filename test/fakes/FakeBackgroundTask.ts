import type {BackgroundTask, TaskNotification} from '@/platform/BackgroundTask';

export class FakeBackgroundTask implements BackgroundTask {
  isPermitted = true;
  /** `null` while the task is not running. */
  notification: TaskNotification | null = null;

  requestPermission = async () => this.isPermitted;

  start = async (notification: TaskNotification) => {
    this.notification = notification;
  };

  stop = async () => {
    this.notification = null;
  };
}
