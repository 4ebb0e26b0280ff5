import type {Geolocation, LocationFix} from '@/platform/Geolocation';
import {type Unsubscribe, createObservable} from '@/utils/observable';

const MAX_FIX_AGE_MS = 60_000;
const RESTART_DELAY_MS = 3000;

/** The single native watch. `reading` is its latest result; a fix expires to `null`. */
export function createPositionWatch(
  geolocation: Geolocation,
  onUnavailable: () => void,
) {
  const reading = createObservable<LocationFix | 'servicesOff' | null>(null);
  let stopNativeWatch: Unsubscribe | null = null;
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  function handleFix(fix: LocationFix): void {
    const remainingMs = fix.timestampMs + MAX_FIX_AGE_MS - Date.now();
    if (remainingMs > 0) {
      clearTimeout(expiryTimer);
      expiryTimer = setTimeout(() => reading.set(null), remainingMs);
      reading.set(fix);
    }
  }

  /** Android sends no event when location services are enabled again, so the watch is restarted until it works. */
  function handleServicesOff(): void {
    clearTimeout(expiryTimer);
    clearTimeout(restartTimer);
    restartTimer = setTimeout(restartNativeWatch, RESTART_DELAY_MS);
    reading.set('servicesOff');
  }

  function restartNativeWatch(): void {
    stopNativeWatch?.();
    stopNativeWatch = geolocation.watchPosition({
      onFix: handleFix,
      onError: error =>
        error === 'servicesOff' ? handleServicesOff() : onUnavailable(),
    });
  }

  function startWatch(): void {
    if (!stopNativeWatch) {
      restartNativeWatch();
    }
  }

  function stopWatch(): void {
    clearTimeout(restartTimer);
    stopNativeWatch?.();
    stopNativeWatch = null;
    if (reading.get() === 'servicesOff') {
      reading.set(null);
    }
  }

  function disposeWatch(): void {
    stopWatch();
    clearTimeout(expiryTimer);
  }

  return {reading, start: startWatch, stop: stopWatch, dispose: disposeWatch};
}
