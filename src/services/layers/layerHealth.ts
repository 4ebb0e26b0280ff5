import type {ProbeResult} from '@/api/probeTile';

/** Services drop single requests at random, so only this many equal probe results in a row are conclusive. */
const CONCLUSIVE_PROBE_COUNT = 3;

export const CONFIRMATION_DELAY_MS = 1000;
const SAMPLING_DELAY_MS = 3000;
const BASE_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;

export interface LayerHealth {
  availability: 'unknown' | 'responding' | 'notResponding';
  hasMissingTiles: boolean;
  /** An unmounted source holds no slot of the request queue that all overlays share. */
  isMounted: boolean;
  /** Counts remounts, which are the only way to make MapLibre request failed tiles again. */
  generation: number;
  consecutiveSuccessCount: number;
  consecutiveFailureCount: number;
  /** Survives a remount, so that a layer which keeps failing is remounted less and less often. */
  backoffExponent: number;
}

export const INITIAL_HEALTH: LayerHealth = {
  availability: 'unknown',
  hasMissingTiles: false,
  isMounted: true,
  generation: 0,
  consecutiveSuccessCount: 0,
  consecutiveFailureCount: 0,
  backoffExponent: 0,
};

function remountSource(health: LayerHealth): LayerHealth {
  return {
    ...INITIAL_HEALTH,
    availability: health.availability,
    generation: health.generation + 1,
    backoffExponent: health.backoffExponent,
  };
}

function increaseBackoff(health: LayerHealth): LayerHealth {
  return {...health, backoffExponent: health.backoffExponent + 1};
}

export function recordTileError(health: LayerHealth): LayerHealth {
  return {...health, hasMissingTiles: true, consecutiveSuccessCount: 0};
}

function recordProbeSuccess(previous: LayerHealth): LayerHealth {
  const health: LayerHealth = {
    ...previous,
    availability: 'responding',
    consecutiveSuccessCount: previous.consecutiveSuccessCount + 1,
    consecutiveFailureCount: 0,
  };
  const isConclusive = health.consecutiveSuccessCount >= CONCLUSIVE_PROBE_COUNT;

  if (!health.isMounted) {
    return remountSource(health);
  }
  if (health.hasMissingTiles) {
    return isConclusive ? remountSource(health) : increaseBackoff(health);
  }
  return isConclusive ? {...health, backoffExponent: 0} : health;
}

function recordProbeFailure(
  previous: LayerHealth,
  isTimeout: boolean,
): LayerHealth {
  const consecutiveFailureCount = previous.consecutiveFailureCount + 1;
  const health = {...recordTileError(previous), consecutiveFailureCount};
  // A hanging host delays the other overlays, so a timeout is tolerated only directly after a response.
  const isHanging =
    isTimeout &&
    (health.availability === 'unknown' || consecutiveFailureCount > 1);

  if (
    !health.isMounted ||
    isHanging ||
    consecutiveFailureCount >= CONCLUSIVE_PROBE_COUNT
  ) {
    return increaseBackoff({
      ...health,
      availability: 'notResponding',
      isMounted: false,
    });
  }
  return health;
}

export function recordProbeResult(
  health: LayerHealth,
  result: ProbeResult,
): LayerHealth {
  return result === 'image'
    ? recordProbeSuccess(health)
    : recordProbeFailure(health, result === 'timeout');
}

/** Reloads missing tiles at once. An unmounted source waits for a successful probe. */
export function recordRetry(health: LayerHealth): LayerHealth {
  if (!health.hasMissingTiles) {
    return health;
  }
  return {
    ...(health.isMounted ? remountSource(health) : health),
    availability: 'unknown',
    backoffExponent: 0,
  };
}

/** `null` when the layer has proved healthy and needs no probe until the camera moves. */
export function getNextProbeDelayMs(health: LayerHealth): number | null {
  if (health.isMounted && health.consecutiveFailureCount > 0) {
    return CONFIRMATION_DELAY_MS;
  }
  if (health.hasMissingTiles) {
    return Math.min(
      BASE_BACKOFF_MS * 2 ** health.backoffExponent,
      MAX_BACKOFF_MS,
    );
  }
  return health.consecutiveSuccessCount < CONCLUSIVE_PROBE_COUNT
    ? SAMPLING_DELAY_MS
    : null;
}
