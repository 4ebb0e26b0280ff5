import type {
  Geolocation,
  LocationFix,
  LocationPermission,
  PositionListener,
} from '@/platform/Geolocation';

export class FakeGeolocation implements Geolocation {
  /** Set it before the launch to start with a permission. `denied` is also the state before the first prompt. */
  permission: LocationPermission = 'denied';
  /** What the user answers to the system prompt. */
  promptAnswer: LocationPermission = 'precise';
  promptCount = 0;
  hasOpenedSettings = false;
  private areServicesEnabled = true;
  private cachedFix: LocationFix | null = null;
  private listener: PositionListener | null = null;

  get isWatching(): boolean {
    return this.listener !== null;
  }

  /** Delivers a fix, by default a current one at 52.1° N, 21° E. A watch that starts later also receives it. */
  emitFix(overrides: Partial<LocationFix> = {}): void {
    this.cachedFix = {
      lat: 52.1,
      lon: 21,
      alt: 110,
      accuracyM: 5,
      timestampMs: Date.now(),
      ...overrides,
    };
    this.notifyListener();
  }

  setServicesEnabled(areEnabled: boolean): void {
    this.areServicesEnabled = areEnabled;
    if (!areEnabled) {
      this.notifyListener();
    }
  }

  revokePermission(): void {
    this.permission = 'blocked';
    this.listener?.onError('unavailable');
  }

  checkPermission = async () => this.permission;

  requestPermission = async () => {
    if (this.permission === 'denied') {
      this.promptCount++;
      this.permission = this.promptAnswer;
    }
    return this.permission;
  };

  watchPosition = (listener: PositionListener) => {
    if (this.listener) {
      throw new Error('watchPosition was called while a watch was running.');
    }
    this.listener = listener;
    void Promise.resolve().then(() => this.notifyListener());
    return () => {
      this.listener = null;
    };
  };

  openLocationSettings = async () => {
    this.hasOpenedSettings = true;
  };

  private notifyListener(): void {
    const {listener} = this;
    if (!this.areServicesEnabled) {
      // As on Android, the watch does not recover by itself.
      this.listener = null;
      listener?.onError('servicesOff');
    } else if (this.cachedFix) {
      listener?.onFix(this.cachedFix);
    }
  }
}
