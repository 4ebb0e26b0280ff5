export interface TaskNotification {
  title: string;
  description: string;
}

/** Keeps the app, and its location watch, running outside the foreground. */
export interface BackgroundTask {
  /** Resolves to whether the task may run. Never prompts. */
  checkPermission: () => Promise<boolean>;
  requestPermission: () => Promise<void>;
  /** Call it only in the foreground and with location permission: Android ends the process otherwise. */
  start: (notification: TaskNotification) => Promise<void>;
  stop: () => Promise<void>;
}
