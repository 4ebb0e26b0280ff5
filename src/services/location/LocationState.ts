import type {LocationFix} from '@/platform/Geolocation';

export type LocationStatus =
  'notAsked' | 'denied' | 'blocked' | 'servicesOff' | 'waiting' | 'ready';

export interface LocationState {
  status: LocationStatus;
  /** The user allowed only an approximate location, which is accurate to kilometres. */
  isApproximate: boolean;
  /** A recent fix while `status` is `ready`, otherwise `null`. */
  fix: LocationFix | null;
}

/** Whether a fix has arrived, or can arrive without an action of the user. */
export function canReceiveFixes({status}: LocationState): boolean {
  return status === 'waiting' || status === 'ready';
}

export function canReceivePreciseFixes(state: LocationState): boolean {
  return canReceiveFixes(state) && !state.isApproximate;
}
