import type {BackgroundTask, TaskNotification} from '@/platform/BackgroundTask';

export class FakeBackgroundTask implements BackgroundTask {
  isPermitted = false;
  /** What the user answers to the system prompt. */
  isPromptAccepted = true;
  /** `null` while the task is not running. */
  notification: TaskNotification | null = null;

  checkPermission = async () => this.isPermitted;

  requestPermission = async () => {
    this.isPermitted ||= this.isPromptAccepted;
  };

  start = async (notification: TaskNotification) => {
    this.notification = notification;
  };

  stop = async () => {
    this.notification = null;
  };
}
