import {type TileCoordinates, buildTileUrl} from '@okolica/core/wms/getMapUrl';
import {getNearbyTile} from '@okolica/core/wms/nearbyTile';
import type {WmsLayer} from '@okolica/core/wms/wmsLayer';
import {
  getNearestTileZoom,
  getScalePosition,
} from '@okolica/core/wms/zoomRange';

import {probeTile} from '@/api/probeTile';
import type {MapViewport} from '@/platform/MapView';
import {
  type Observable,
  combineUnsubscribes,
  createObservable,
} from '@/utils/observable';

import type {ServiceDependencies} from '../ServiceDependencies';
import {createTaskScheduler} from './createTaskScheduler';
import {getFocusPoint} from './focusPoint';
import {
  CONFIRMATION_DELAY_MS,
  INITIAL_HEALTH,
  getNextProbeDelayMs,
  recordProbeResult,
  recordRetry,
  recordTileError,
} from './layerHealth';

/** Lets the map's own tile requests reach the service first, so that the probe does not delay them. */
const PROBE_DELAY_MS = 400;

/** Limits the probes that camera movements cause. */
const MIN_MOVEMENT_PROBE_INTERVAL_MS = 10_000;

export interface MonitorDependencies extends ServiceDependencies {
  viewport: Observable<MapViewport | null>;
}

/** Tracks the health of one enabled layer. It probes only while online, in the foreground and in scale. */
export function startLayerMonitor(
  layer: WmsLayer,
  {platform, apiClient, viewport}: MonitorDependencies,
) {
  const {isOnline, isForeground, municipality} = platform;
  const health = createObservable(INITIAL_HEALTH);
  const scheduler = createTaskScheduler(runProbe);
  let isActive = false;
  let probeCount = 0;
  let lastProbeAtMs = 0;
  let failedTile: TileCoordinates | null = null;

  /** Alternates between a tile that keeps failing and others, to tell one bad tile from a failed service. */
  function chooseTile({center, zoom}: MapViewport): TileCoordinates {
    if (failedTile && health.get().consecutiveFailureCount === 0) {
      return failedTile;
    }
    const point = getFocusPoint(center, municipality.boundary);
    return getNearbyTile(point, getNearestTileZoom(layer, zoom), probeCount++);
  }

  async function runProbe(signal: AbortSignal): Promise<number | null> {
    const currentViewport = viewport.get();
    if (!currentViewport) {
      return null;
    }
    const tile = chooseTile(currentViewport);
    lastProbeAtMs = Date.now();
    const result = await probeTile(
      apiClient,
      buildTileUrl(layer, tile),
      signal,
    );
    if (signal.aborted) {
      return null;
    }
    health.set(recordProbeResult(health.get(), result));
    failedTile = health.get().hasMissingTiles ? (failedTile ?? tile) : null;
    return getNextProbeDelayMs(health.get());
  }

  function retryLayer(): void {
    scheduler.cancel();
    if (isActive) {
      health.set(recordRetry(health.get()));
      scheduler.runWithin(PROBE_DELAY_MS);
    }
  }

  function reportTileError(tile: TileCoordinates): void {
    failedTile ??= tile;
    health.set(recordTileError(health.get()));
    if (isActive) {
      scheduler.runWithin(CONFIRMATION_DELAY_MS);
    }
  }

  function updateActivity(): void {
    const zoom = viewport.get()?.zoom;
    const wasActive = isActive;
    isActive =
      isOnline.get() &&
      isForeground.get() &&
      zoom !== undefined &&
      getScalePosition(layer, zoom) === 'inRange';

    if (!isActive) {
      scheduler.cancel();
    } else if (!wasActive) {
      retryLayer();
    }
  }

  /** A movement loads new tiles, which can fail without a tile error. */
  function handleViewportChange(): void {
    failedTile = null;
    updateActivity();
    if (isActive && health.get().isMounted) {
      const remainingIntervalMs =
        lastProbeAtMs + MIN_MOVEMENT_PROBE_INTERVAL_MS - Date.now();
      scheduler.runWithin(Math.max(PROBE_DELAY_MS, remainingIntervalMs));
    }
  }

  updateActivity();
  const stop = combineUnsubscribes([
    isOnline.subscribe(updateActivity),
    isForeground.subscribe(updateActivity),
    viewport.subscribe(handleViewportChange),
    scheduler.cancel,
  ]);

  return {health, retry: retryLayer, reportTileError, stop};
}

export type LayerMonitor = ReturnType<typeof startLayerMonitor>;
