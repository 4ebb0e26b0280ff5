import {setTimeout} from 'node:timers/promises';

export interface ThrottleOptions {
  latencyMs: number;
  maxConcurrentRequests: number;
}

/** Simulates a host with `maxConcurrentRequests` workers that each need `latencyMs` per request. */
export class Throttle {
  private activeCount = 0;
  private readonly queue: (() => void)[] = [];

  constructor(private readonly options: ThrottleOptions) {}

  /** A request that the client aborted while it was queued takes no worker time. */
  async delayRequest(isAborted: () => boolean): Promise<void> {
    await this.acquireWorker();
    if (!isAborted()) {
      await setTimeout(this.options.latencyMs);
    }
    this.releaseWorker();
  }

  private async acquireWorker(): Promise<void> {
    if (this.activeCount < this.options.maxConcurrentRequests) {
      this.activeCount += 1;
    } else {
      await new Promise<void>(resolve => this.queue.push(resolve));
    }
  }

  private releaseWorker(): void {
    const startNextRequest = this.queue.shift();
    if (startNextRequest) {
      startNextRequest();
    } else {
      this.activeCount -= 1;
    }
  }
}
