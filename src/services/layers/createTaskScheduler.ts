/** Runs `task` one instance at a time. `task` returns the delay before its next run, or `null` for none. */
export function createTaskScheduler(
  task: (signal: AbortSignal) => Promise<number | null>,
) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let dueAtMs = Infinity;
  let runningTask: AbortController | null = null;

  async function runTask(): Promise<void> {
    dueAtMs = Infinity;
    runningTask = new AbortController();
    const {signal} = runningTask;
    const nextDelayMs = await task(signal);
    if (signal.aborted) {
      return;
    }
    runningTask = null;
    if (nextDelayMs !== null) {
      runWithin(nextDelayMs);
    }
  }

  /** Does nothing if the task is running or is due sooner. */
  function runWithin(delayMs: number): void {
    if (runningTask || dueAtMs <= Date.now() + delayMs) {
      return;
    }
    clearTimeout(timer);
    dueAtMs = Date.now() + delayMs;
    timer = setTimeout(() => void runTask(), delayMs);
  }

  function cancelTask(): void {
    clearTimeout(timer);
    dueAtMs = Infinity;
    runningTask?.abort();
    runningTask = null;
  }

  return {runWithin, cancel: cancelTask};
}
